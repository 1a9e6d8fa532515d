import { fireEvent, screen } from 'expo-router/testing-library';

import { createMessage, receiveDocument, setAppState, typeMessage } from './support/chat';
import { COUPLE_ID, flushUpdates, renderApp } from './support/renderApp';

const unreadMessage = createMessage('Hello', { sentAt: 1000 });

async function renderWithUnreadMessage(url, markMessagesRead = jest.fn()) {
  const services = await renderApp(url, {
    documents: { 'messages/a': unreadMessage },
    prepare: ({ database }) => Object.assign(database.callables, { markMessagesRead }),
  });
  return { ...services, markMessagesRead };
}

describe('read state', () => {
  test('a message stays unread outside the chat', async () => {
    const { markMessagesRead } = await renderWithUnreadMessage('/workouts');
    expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
    expect(markMessagesRead).not.toHaveBeenCalled();
  });

  test('opening the chat sends one read receipt', async () => {
    const { markMessagesRead } = await renderWithUnreadMessage('/chat');
    expect(markMessagesRead.mock.calls).toEqual([[{ coupleId: COUPLE_ID, lastSeenAt: 1000 }]]);
  });

  test('the badge clears without waiting for the server', async () => {
    await renderWithUnreadMessage('/chat', jest.fn().mockReturnValue(new Promise(() => {})));
    expect(screen.queryByLabelText('1 unread message')).toBeNull();
  });

  test('a failed read receipt is sent again', async () => {
    const markMessagesRead = jest.fn().mockRejectedValueOnce(new Error('Unavailable'));
    await renderWithUnreadMessage('/chat', markMessagesRead);
    await flushUpdates(1_000);
    expect(markMessagesRead).toHaveBeenCalledTimes(2);
  });

  test("reading the chat removes its notifications from the phone's list", async () => {
    const { notificationClient } = await renderWithUnreadMessage('/chat');
    expect(notificationClient.state.dismissedRoutes).toEqual(['/chat']);
  });

  test('a message that arrives in the background is read only on return', async () => {
    const { database } = await renderWithUnreadMessage('/chat');
    await setAppState('background');
    await receiveDocument(database, 'messages/b', createMessage('Still there?'));
    expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();

    await setAppState('active');

    expect(screen.queryByLabelText('1 unread message')).toBeNull();
  });

  test('a message that arrives below the viewport stays unread', async () => {
    const { database, markMessagesRead } = await renderWithUnreadMessage('/chat');
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { width: 390, height: 3000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
    markMessagesRead.mockClear();

    await receiveDocument(database, 'messages/b', createMessage('Still there?'));

    expect(screen.getByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
    expect(markMessagesRead).not.toHaveBeenCalled();
  });
});

describe('typing state', () => {
  async function renderWithTypingPartner() {
    const { database } = await renderApp('/chat');
    await receiveDocument(database, 'presence/partner', { typedAt: 1000 });
    expect(screen.getByText('typing…')).toBeOnTheScreen();
    return database;
  }

  test('expires by itself', async () => {
    await renderWithTypingPartner();
    await flushUpdates(6_000);
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test("ends with the partner's message", async () => {
    const database = await renderWithTypingPartner();
    await receiveDocument(database, 'messages/a', createMessage('Hello', { sentAt: 1001 }));
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('is not started by presence from before the chat opened', async () => {
    await renderApp('/chat', { documents: { 'presence/partner': { typedAt: 1000 } } });
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('is written once in three seconds', async () => {
    const { database } = await renderApp('/chat');
    const write = jest.spyOn(database, 'write');
    for (const text of ['ㅇ', '아', '안', '안ㄴ']) {
      typeMessage(text);
      await flushUpdates(1_000);
    }
    expect(write).toHaveBeenCalledTimes(2);
  });
});
