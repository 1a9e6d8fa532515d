import { randomUUID } from 'node:crypto';

import { getRecordPath } from '@/lib/domain/paths';
import type { Message } from '@/types/chat';

import type { SeededCouple } from './accounts';
import { drawLandscape } from './illustrations';
import { createRandom } from './random';
import { seedPhoto, seedRecords } from './records';

const MINUTE_MS = 60_000;

/** Each exchange is one sitting, in which the partners take turns. */
const EXCHANGES = [
  ['Did you eat yet?', 'Just a coffee so far', 'That is not lunch', 'Fine, fine. Going now'],
  ['Running ten minutes late, order for me', 'The usual?', 'With extra pickles', 'Done'],
  ['오늘도 수고했어', '너도! 얼른 자', 'Good night ❤️', 'Sleep well'],
  ['Can you pick up tangerines?', 'How many?', 'More than last time', 'A whole box it is'],
  [
    'That was the best walk we have had all winter. Same route on Sunday, and coffee after?',
    'Yes, if we start after nine',
    'Half past eight',
    'Deal',
  ],
];
const EXCHANGE_LENGTH = 4;

/** Each entry is `[minutes ago, sender, content]`. */
const DEMO_MESSAGES: [number, 'first' | 'second', Partial<Message>][] = [
  [1510, 'second', { body: 'Found our Saturday plan: example.com/night-market' }],
  [1508, 'first', { body: 'Only if we get hotteok first' }],
  [1507, 'second', { body: '당연하지! 두 개 먹자' }],
  [1506, 'first', { body: '🥰' }],
  [1440, 'first', { kind: 'call_summary', callDurationSeconds: 1124 }],
  [52, 'first', { body: 'Look what I saw on my run' }],
  [51, 'first', { kind: 'image', imageAspectRatio: 4 / 3 }],
  [47, 'second', { body: 'Worth the early alarm 😍' }],
  [31, 'second', { kind: 'missed_call' }],
  [12, 'first', { body: 'Noodles at eight?' }],
  [5, 'second', { body: "Yes! I'll book the corner table", readAt: null }],
  [4, 'second', { body: 'Gym after work, promise 💪', readAt: null }],
];

/** A text message that was read as soon as it was sent, unless `overrides` says otherwise. */
export function createMessageFields(
  coupleId: string,
  senderId: string,
  overrides: Partial<Message> = {},
) {
  const { sentAt = Date.now() } = overrides;
  const defaults = { kind: 'text', body: null, imagePath: null, sentAt, readAt: sentAt };
  return { id: randomUUID(), coupleId, senderId, ...defaults, ...overrides };
}

/** Writes `messageCount` read messages, about 27 a day up to `endAt`. Resolves with them, oldest first. */
export async function seedMessageHistory(
  { coupleId, first, second }: SeededCouple,
  messageCount: number,
  endAt = Date.now(),
) {
  const random = createRandom(messageCount);
  const texts = EXCHANGES.flat().reverse();
  let sentAt = endAt;
  const messages = Array.from({ length: messageCount }, (_, index) => {
    const isLastOfExchange = index % EXCHANGE_LENGTH === 0;
    sentAt -= (isLastOfExchange ? random.getInteger(90, 320) : random.getInteger(1, 4)) * MINUTE_MS;
    const sender = (index + Math.floor(index / EXCHANGE_LENGTH)) % 2 === 0 ? first : second;
    return createMessageFields(coupleId, sender.id, { body: texts[index % texts.length], sentAt });
  }).reverse();
  await seedRecords(coupleId, 'messages', messages);
  return messages;
}

export async function seedDemoChat(couple: SeededCouple): Promise<void> {
  const { coupleId } = couple;
  const now = Date.now();
  const messages = DEMO_MESSAGES.map(([minutesAgo, sender, content]) =>
    createMessageFields(coupleId, couple[sender].id, {
      ...content,
      sentAt: now - minutesAgo * MINUTE_MS,
    }),
  );
  for (const message of messages.filter(({ kind }) => kind === 'image')) {
    const path = getRecordPath(coupleId, 'messages', message.id);
    message.imagePath = await seedPhoto(path, message.senderId, drawLandscape(3));
  }
  await seedRecords(coupleId, 'messages', messages);
  await seedMessageHistory(couple, 36, now - 2000 * MINUTE_MS);
}
