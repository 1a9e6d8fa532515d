import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { requestCall } from '@/lib/stores/callActions';

import { createMessage, sendMessage, typeMessage } from './support/chat';
import { chooseSheetAction, pressControl } from './support/interactions';
import { renderApp, setOffline } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/lib/stores/callActions', () => ({
  ...jest.requireActual('@/lib/stores/callActions'),
  requestCall: jest.fn(async () => undefined),
}));

const renderChatWith = (message) => renderApp('/chat', { documents: { 'messages/a': message } });

const renderChatInMode = (mode) =>
  renderApp('/chat', { prepare: ({ database }) => database.setMode(mode, '/messages') });

async function selectAction(text, name) {
  fireEvent(screen.getByText(text), 'longPress');
  await chooseSheetAction(name);
}

test('an empty chat offers a greeting', async () => {
  await renderApp('/chat');
  await pressControl('Say hello');
  expect(screen.getByLabelText('You: 👋')).toBeOnTheScreen();
});

test('a chat that is still loading shows a skeleton', async () => {
  await renderChatInMode('offline');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a refused chat shows an error, not an empty chat', async () => {
  await renderChatInMode('refusing');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a message sent offline is pending', async () => {
  await renderChatInMode('offline');
  setOffline();
  await sendMessage('Hello');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a refused message can be retried', async () => {
  const { database } = await renderApp('/chat');
  act(() => database.setMode('refusing', '/messages/'));
  await sendMessage('Hello');
  act(() => database.setMode('online', '/messages/'));

  await pressControl('Retry');

  expect([...database.records.values()]).toContainEqual(expect.objectContaining({ body: 'Hello' }));
});

test('a failed local save returns the text to the composer', async () => {
  await renderApp('/chat');
  typeMessage('Hello');
  const storeValues = jest.mocked(AsyncStorage.multiSet).getMockImplementation();
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (entries) => {
    if (entries[0][0].startsWith('outbox:')) throw new Error('The disk is full');
  });

  await sendMessage('Hello');
  jest.mocked(AsyncStorage.multiSet).mockImplementation(storeValues);

  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
});

test('a draft over the limit is kept and cannot be sent', async () => {
  const draft = `${'a'.repeat(2000)}👏`;
  await renderApp('/chat');
  await sendMessage(draft);
  expect(screen.getByText('Too long to send · 2,001 / 2,000')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(draft)).toBeOnTheScreen();
});

test('white space cannot be sent', async () => {
  await renderApp('/chat');
  typeMessage(' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a tap on a link opens it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderChatWith(createMessage('See example.com/menu'));
  fireEvent.press(screen.getByText('example.com/menu'));
  expect(openUrl).toHaveBeenCalledWith('https://example.com/menu');
});

test('a message can be copied', async () => {
  await renderChatWith(createMessage('Door code 4812'));
  await selectAction('Door code 4812', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Door code 4812');
});

test("one's own message can be deleted", async () => {
  await renderChatWith(createMessage('Oops', { senderId: 'me' }));
  await selectAction('Oops', 'Delete message');
  expect(screen.queryByText('Oops')).toBeNull();
});

test("the partner's message cannot be deleted", async () => {
  await renderChatWith(createMessage('Hello'));
  fireEvent(screen.getByText('Hello'), 'longPress');
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete message' })).toBeNull();
});

test('a missed call offers to call back', async () => {
  await renderChatWith(createMessage(null, { kind: 'missed_call' }));
  fireEvent.press(screen.getByRole('button', { name: /^Missed call .* Call back$/ }));
  expect(requestCall).toHaveBeenCalledTimes(1);
});

test('Home shows the last message', async () => {
  await renderApp('/', { documents: { 'messages/a': createMessage('Hi', { senderId: 'me' }) } });
  expect(screen.getByText('You: Hi')).toBeOnTheScreen();
});
