import * as fc from 'fast-check';

import { buildTimeline, splitConversation } from '@/lib/domain/chatTimeline';

const NOON = new Date(2027, 0, 10, 12).getTime();

function createMessage(id, minute, overrides = {}) {
  const defaults = { coupleId: 'couple', senderId: 'me', kind: 'text' as const, imagePath: null };
  const sentAt = NOON + minute * 60_000;
  return { ...defaults, id, documentPath: id, body: id, sentAt, readAt: null, ...overrides };
}

const toQueued = ({ documentPath, sentAt }, isAcknowledged = false) => ({
  documentPath,
  sentAt,
  isAcknowledged,
});
const listIds = (messages) => messages.map(({ id }) => id);
const buildItems = (delivered, { queued = [], hasOlder = false } = {}) =>
  buildTimeline({ delivered, queued }, 'me', hasOlder);
const listRows = (items) => items.filter(({ type }) => type === 'message');
const listSeparatorDates = (items) =>
  items.filter(({ type }) => type === 'separator').map(({ date }) => date);

describe('splitConversation', () => {
  test('queued messages keep their queue order whatever their times are', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -9999, max: 9999 })), (minutes) => {
        const queued = minutes.map((minute, index) => createMessage(`queued${index}`, minute));
        const records = [createMessage('delivered', 0), ...queued].sort(
          (first, second) => second.sentAt - first.sentAt,
        );
        const queuedMessages = queued.map((message) => toQueued(message));
        const conversation = splitConversation(records, queuedMessages);
        expect(listIds(conversation.delivered)).toEqual(['delivered']);
        expect(conversation.queued).toEqual(queued);
      }),
      { seed: 1 },
    );
  });

  test("an acknowledged message stays last until the server's copy arrives", () => {
    const message = createMessage('own', -5);
    const records = [createMessage('other', 0), message];
    expect(splitConversation(records, [toQueued(message, true)]).queued).toEqual([message]);
  });

  test("the server's copy takes its position by the server's time", () => {
    const records = [createMessage('other', 2), createMessage('own', 1)];
    const conversation = splitConversation(records, [toQueued(createMessage('own', 60))]);
    expect(listIds(conversation.delivered)).toEqual(['own', 'other']);
  });

  test('an acknowledged message that has left the loaded page does not reappear last', () => {
    const [first, second] = [createMessage('first', 0), createMessage('second', 1)];
    const conversation = splitConversation(
      [createMessage('second', 9), first],
      [toQueued(first, true), toQueued(second, true)],
    );
    expect(conversation.queued).toEqual([]);
  });

  test('a failed message stays after a later one is delivered', () => {
    const [failed, later] = [createMessage('failed', 0), createMessage('later', 1)];
    const conversation = splitConversation(
      [createMessage('later', 2), failed],
      [toQueued(failed), toQueued(later, true)],
    );
    expect(conversation.queued).toEqual([failed]);
  });
});

describe('buildTimeline', () => {
  test('each day starts with a separator', () => {
    const items = buildItems([createMessage('a', 719), createMessage('b', 720)]);
    expect(listSeparatorDates(items)).toEqual(['2027-01-10', '2027-01-11']);
  });

  test('a pause of an hour adds a separator without a date', () => {
    const items = buildItems([createMessage('a', 0), createMessage('b', 60)]);
    expect(listSeparatorDates(items)).toEqual(['2027-01-10', null]);
  });

  test('the oldest loaded message has no separator while older ones exist', () => {
    expect(listSeparatorDates(buildItems([createMessage('a', 0)], { hasOlder: true }))).toEqual([]);
  });

  test('a queued message with an earlier date adds no separator', () => {
    const items = buildItems([createMessage('a', 0)], { queued: [createMessage('b', -3000)] });
    expect(listSeparatorDates(items)).toEqual(['2027-01-10']);
  });

  test("one sender's messages within five minutes form a group", () => {
    const items = buildItems([createMessage('a', 0), createMessage('b', 4)]);
    expect(listRows(items)).toMatchObject([
      { isGroupStart: true, isGroupEnd: false },
      { isGroupStart: false, isGroupEnd: true },
    ]);
  });

  test.each([
    ['another sender', createMessage('b', 1, { senderId: 'partner' })],
    ['a pause of five minutes', createMessage('b', 5)],
    ['a call', createMessage('b', 1, { kind: 'missed_call' })],
  ])('%s ends a group', (_, next) => {
    expect(listRows(buildItems([createMessage('a', 0), next]))[0].isGroupEnd).toBe(true);
  });

  test('only the latest read message and the latest delivered one have a receipt', () => {
    const read = { readAt: NOON };
    const items = buildItems(
      [
        createMessage('a', 0, read),
        createMessage('b', 1, read),
        createMessage('c', 2),
        createMessage('d', 3),
        createMessage('e', 4, { ...read, senderId: 'partner' }),
      ],
      { queued: [createMessage('f', 5)] },
    );
    const receipts = listRows(items).map(({ receipt }) => receipt);
    expect(receipts).toEqual([null, 'read', null, 'sent', null, null]);
  });
});
