import { splitLinks } from '@/lib/domain/messageText';

import { createMessage, receiveDocument, sendMessage, typeMessage } from './support/chat';
import { flushUpdates, renderApp } from './support/renderApp';

// A text row calls `splitLinks` once for each render, so the calls identify the rendered rows.
jest.mock('@/lib/domain/messageText', () => {
  const actual = jest.requireActual('@/lib/domain/messageText');
  return { ...actual, splitLinks: jest.fn(actual.splitLinks) };
});

/** More than one page, so that a new message also pushes the oldest loaded one out. */
const HISTORY = Array.from({ length: 40 }, (_, index) => `old ${index}`);

function takeRenderedTexts() {
  const texts = new Set(jest.mocked(splitLinks).mock.calls.map(([text]) => text));
  jest.mocked(splitLinks).mockClear();
  return [...texts].sort();
}

async function renderHistory() {
  takeRenderedTexts();
  const documents = Object.fromEntries(
    HISTORY.map((body, index) => [
      `messages/${body}`,
      createMessage(body, { sentAt: Date.now() - 100 + index, readAt: Date.now() }),
    ]),
  );
  const services = await renderApp('/chat', { documents });
  await flushUpdates(500);
  expect(takeRenderedTexts()).toEqual(expect.arrayContaining(HISTORY.slice(-5)));
  return services;
}

test('a keystroke renders no row', async () => {
  await renderHistory();
  typeMessage('H');
  await flushUpdates();
  expect(takeRenderedTexts()).toEqual([]);
});

test("the partner's keystroke renders no row", async () => {
  const { database } = await renderHistory();
  await receiveDocument(database, 'presence/partner', { typedAt: Date.now() });
  expect(takeRenderedTexts()).toEqual([]);
});

test('a sent message renders only its own row', async () => {
  await renderHistory();
  await sendMessage('reply');
  expect(takeRenderedTexts()).toEqual(['reply']);
});

test('a received message renders its own row and the row that it joins', async () => {
  const { database } = await renderHistory();
  await receiveDocument(database, 'messages/new', createMessage('new'));
  expect(takeRenderedTexts()).toEqual(['new', 'old 39']);
});
