import { seedCouple } from '@/dev/seed/accounts';
import { createMessageFields, seedDemoChat } from '@/dev/seed/chat';
import { seedRecords } from '@/dev/seed/records';

import {
  getBubble,
  isWriteUrl,
  openChat,
  pressAndHold,
  scrollMessages,
  sendMessage,
} from '../support/chat';
import { checkScreen } from '../support/checkScreen';
import { disconnect, expect, getField, getVisibleText, tapButton, test } from '../support/fixtures';

test('screens: chat with history', async ({ openPhone, couple }) => {
  await seedDemoChat(couple);
  const phone = await openPhone(couple.first);
  await getVisibleText(phone, 'Gym after work').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'chat-home-card');

  await openChat(phone);
  await expect(getBubble(phone, 'Gym after work')).toBeInViewport();
  await checkScreen(phone, 'chat');

  await pressAndHold(getBubble(phone, 'Noodles at eight?'));
  await expect(phone.getByRole('button', { name: 'Delete message' })).toBeVisible();
  await checkScreen(phone, 'chat-actions');
  await tapButton(phone, 'Dismiss');

  await scrollMessages(phone, -800);
  await expect(phone.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await checkScreen(phone, 'chat-scrolled');

  await disconnect(phone);
  await sendMessage(phone, 'See you there');
  await expect(getVisibleText(phone, 'Pending')).toBeInViewport();
  await checkScreen(phone, 'chat-offline');
});

test('screens: a new chat with a long name in another time zone', async ({ openPhone }) => {
  const { coupleId, first, second } = await seedCouple({
    second: { displayName: 'Maximiliana Featherstonehaughs', timeZone: 'Asia/Seoul' },
  });
  const phone = await openPhone(first);
  await openChat(phone);
  await expect(phone.getByRole('button', { name: 'Say hello', exact: true })).toBeVisible();
  await checkScreen(phone, 'chat-empty');

  const body = `오늘 저녁에 한강에서 산책할까? https://example.com/${'a'.repeat(60)}`;
  await seedRecords(coupleId, 'messages', [createMessageFields(coupleId, second.id, { body })]);
  await expect(getBubble(phone, '한강')).toBeVisible();
  await phone.route(isWriteUrl, (route) =>
    route.fulfill({ status: 400, json: { error: { status: 'INVALID_ARGUMENT' } } }),
  );
  await sendMessage(phone, '좋아! 일곱 시에 만나');
  await expect(getVisibleText(phone, 'Not sent', { exact: true })).toBeVisible();
  await getVisibleText(phone, 'Not sent: ').waitFor({ state: 'hidden' });
  await getField(phone, 'Message').fill('사랑해 '.repeat(501));
  await expect(phone.getByText('Too long to send')).toBeVisible();
  await checkScreen(phone, 'chat-errors');
});
