import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { flushUpdates } from './renderApp';

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** Presses a button in an action sheet, whose action iOS runs once the sheet has been dismissed. */
export async function chooseSheetAction(name) {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  await pressButton(name);
  if (Platform.OS === 'ios') act(() => sheet.props.onDismiss());
  await flushUpdates();
}
