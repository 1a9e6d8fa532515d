// Turns the loaded messages into the rows of the chat.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Message, MessageItem, QueuedMessage, TimelineItem } from '@/types/chat';

import { toCalendarDate } from './calendar';
import { isCallMessage } from './chat';

const GROUP_GAP_MS = 5 * millisecondsInMinute;
const SEPARATOR_GAP_MS = millisecondsInHour;

/** Both lists are oldest first. */
export interface Conversation {
  /** The server's messages, in the server's order. */
  delivered: Message[];
  /** Messages that the server has not returned yet, in queue order whatever the phone's clock says. */
  queued: Message[];
}

/** `records` are newest first, and include the phone's copies of `queuedMessages`. */
export function splitConversation(
  records: Message[],
  queuedMessages: QueuedMessage[],
): Conversation {
  const recordsByPath = new Map(records.map((record) => [record.documentPath, record]));
  const localCopies = new Set<Message>();
  let queued: { record: Message; isAcknowledged: boolean }[] = [];
  for (const { documentPath, sentAt, isAcknowledged } of queuedMessages) {
    const record = recordsByPath.get(documentPath);
    if (record?.sentAt === sentAt) {
      localCopies.add(record);
      queued.push({ record, isAcknowledged });
    } else if (record) {
      // This one has been delivered, so acknowledged ones before it have left the loaded pages.
      queued = queued.filter((entry) => !entry.isAcknowledged);
    }
  }
  return {
    delivered: records.filter((record) => !localCopies.has(record)).reverse(),
    queued: queued.map(({ record }) => record),
  };
}

function areGrouped(earlier: Message, later: Message): boolean {
  return (
    earlier.senderId === later.senderId &&
    !isCallMessage(earlier) &&
    !isCallMessage(later) &&
    later.sentAt - earlier.sentAt < GROUP_GAP_MS
  );
}

/** A call's row shows its own time. */
function needsTimeSeparator(earlier: Message, later: Message): boolean {
  return !isCallMessage(later) && later.sentAt - earlier.sentAt >= SEPARATOR_GAP_MS;
}

function findReceipts(delivered: Message[], userId: string) {
  const own = delivered.filter((message) => message.senderId === userId && !isCallMessage(message));
  return new Map<Message | undefined, MessageItem['receipt']>([
    [own.at(-1), 'sent'],
    [own.findLast(({ readAt }) => readAt !== null), 'read'],
  ]);
}

/**
 * While `hasOlder`, the first message gets no separator: whether it needs one depends on the next
 * page, and removing it then would move the rows on screen.
 */
export function buildTimeline(
  { delivered, queued }: Conversation,
  userId: string,
  hasOlder: boolean,
): TimelineItem[] {
  const receipts = findReceipts(delivered, userId);
  const items: TimelineItem[] = [];
  let previous: MessageItem | undefined;
  let latestDate = '';

  for (const message of [...delivered, ...queued]) {
    const date = toCalendarDate(message.sentAt);
    const isNewDay = date > latestDate;
    if (isNewDay) latestDate = date;
    const hasSeparator = previous
      ? isNewDay || needsTimeSeparator(previous.message, message)
      : !hasOlder;
    if (hasSeparator) {
      const key = `separator-${message.id}`;
      items.push({
        type: 'separator',
        key,
        date: isNewDay ? date : null,
        startedAt: message.sentAt,
      });
    }

    const isGrouped = !!previous && !hasSeparator && areGrouped(previous.message, message);
    if (previous && isGrouped) previous.isGroupEnd = false;
    previous = {
      type: 'message',
      key: message.id,
      message,
      isOwn: message.senderId === userId,
      isGroupStart: !isGrouped,
      isGroupEnd: true,
      receipt: receipts.get(message) ?? null,
    };
    items.push(previous);
  }
  return items;
}
