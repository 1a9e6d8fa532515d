import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { pressControl } from './interactions';
import { COUPLE_ID, flushUpdates } from './renderApp';

/** An unread text message from the partner. */
export function createMessage(body, overrides = {}) {
  const defaults = { coupleId: COUPLE_ID, senderId: 'partner', kind: 'text', imagePath: null };
  return { ...defaults, body, sentAt: Date.now(), readAt: null, ...overrides };
}

/** Stores a document below the couple, as the partner or a function would. */
export async function receiveDocument(database, path, fields) {
  act(() => database.setDocument(`couples/${COUPLE_ID}/${path}`, fields));
  await flushUpdates();
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendMessage(text) {
  typeMessage(text);
  await pressControl('Send');
}

export async function setAppState(state) {
  act(() => {
    AppState.currentState = state;
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
  await flushUpdates();
}
