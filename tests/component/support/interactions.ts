import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { flushUpdates } from './renderApp';

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses a button in an action sheet, whose action iOS runs once the sheet has been dismissed. */
export async function chooseSheetAction(name) {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  await pressControl(name);
  if (Platform.OS === 'ios') act(() => sheet.props.onDismiss());
  await flushUpdates();
}
