import { createMessageFields } from '@/dev/seed/chat';
import { seedRecords } from '@/dev/seed/records';
import { getDocument } from '@/functions/src/shared/firestore';
import { getUserPath } from '@/lib/domain/paths';

import { getBubble, listBubbleTexts, openChat, scrollMessages, sendMessage } from './support/chat';
import { disconnect, expect, openTab, reconnect, tapButton, test } from './support/fixtures';

const HISTORY_LENGTH = 70;

const getNumberedBubble = (page, number) => getBubble(page, `#${number}.`);

function seedNumberedMessages({ coupleId, second }, firstNumber, count) {
  const messages = Array.from({ length: count }, (_, index) =>
    createMessageFields(coupleId, second.id, {
      body: `#${firstNumber + index}.`,
      sentAt: Date.now() - count + index,
      readAt: null,
    }),
  );
  return seedRecords(coupleId, 'messages', messages);
}

async function openHistory(openPhone, couple) {
  await getDocument(getUserPath(couple.first.id)).update({ notifyMessages: false });
  await seedNumberedMessages(couple, 1, HISTORY_LENGTH);
  const phone = await openChat(await openPhone(couple.first));
  await expect(getNumberedBubble(phone, HISTORY_LENGTH)).toBeInViewport();
  return phone;
}

async function scrollUntilVisible(phone, locator, onStep = async () => {}) {
  await expect(async () => {
    await scrollMessages(phone, -300);
    await onStep();
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [150] });
}

test('scrolling back shows every message with no gap', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  const seenTexts = new Set(await listBubbleTexts(phone));

  await scrollUntilVisible(phone, getNumberedBubble(phone, 1), async () => {
    for (const text of await listBubbleTexts(phone)) seenTexts.add(text);
  });

  expect(new Set([...seenTexts, ...(await listBubbleTexts(phone))]).size).toBe(HISTORY_LENGTH);
});

test('an older page does not move the rows on screen', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  await disconnect(phone);
  const oldestLoaded = getNumberedBubble(phone, 41);
  await expect(async () => {
    await scrollMessages(phone, -5_000);
    await expect(phone.getByText('Earlier messages load when')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const { y } = await oldestLoaded.boundingBox();
  const { y: listTop } = await phone.getByTestId('message-list').boundingBox();

  await reconnect(phone);

  await expect(getNumberedBubble(phone, 40)).toBeVisible();
  const { y: newListTop } = await phone.getByTestId('message-list').boundingBox();
  expect((await oldestLoaded.boundingBox()).y - newListTop).toBeCloseTo(y - listTop, 0);
});

test('the list follows a burst of new messages', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  for (let number = 71; number <= 80; number += 1) await seedNumberedMessages(couple, number, 1);
  await expect(getNumberedBubble(phone, 80)).toBeInViewport();
});

test('the list follows many messages that arrive together', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  await seedNumberedMessages(couple, 71, 20);
  await expect(getNumberedBubble(phone, 90)).toBeInViewport();
  await expect(phone.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});

test('returning to the tab shows the messages that arrived meanwhile', async ({
  openPhone,
  couple,
}) => {
  const phone = await openHistory(openPhone, couple);
  await openTab(phone, 'workouts');
  await seedNumberedMessages(couple, 71, 9);
  await expect(phone.getByRole('tab').getByLabel('9 unread messages')).toBeVisible();

  await openChat(phone);

  await expect(getNumberedBubble(phone, 79)).toBeInViewport();
});

test('a new message waits below until the jump to latest', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  await scrollUntilVisible(phone, getNumberedBubble(phone, 30));
  await seedNumberedMessages(couple, 71, 1);
  await expect(phone.getByRole('tab').getByLabel('1 unread message')).toBeVisible();

  await tapButton(phone, 'Jump to latest');

  await expect(getNumberedBubble(phone, 71)).toBeInViewport();
  await expect(phone.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});

test('sending from far back scrolls to the new message', async ({ openPhone, couple }) => {
  const phone = await openHistory(openPhone, couple);
  await scrollUntilVisible(phone, getNumberedBubble(phone, 30));
  await sendMessage(phone, 'Back again');
  await expect(getBubble(phone, 'Back again')).toBeInViewport();
});
