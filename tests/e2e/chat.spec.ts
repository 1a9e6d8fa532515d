import { listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedUser } from '@/dev/seed/accounts';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import { callAcceptInvite } from '@/lib/firestore/account';
import { connectAs, disconnectClients } from '@/tests/support/clients';
import { createPhotoFile } from '@/tests/support/photoFiles';

import {
  getBubble,
  isWriteUrl,
  listBubbleTexts,
  openChat,
  pressAndHold,
  sendMessage,
} from './support/chat';
import {
  answerDialog,
  choosePhotos,
  disconnect,
  expect,
  getField,
  getVisibleText,
  reconnect,
  restartWhileDisconnected,
  tapButton,
  test,
} from './support/fixtures';

const countDocuments = async (coupleId, collection) =>
  (await getCoupleCollection(coupleId, collection).get()).size;

const openBothChats = (openPhone, { first, second }) =>
  Promise.all([first, second].map((user) => openPhone(user).then(openChat)));

test.afterAll(disconnectClients);

test('acceptance 9: an offline message is pending, then sends on reconnect', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await openBothChats(openPhone, couple);
  await disconnect(phoneA);

  await sendMessage(phoneA, 'Landing at six <b>&"x"');
  await expect(getVisibleText(phoneA, 'Pending')).toBeVisible();

  await reconnect(phoneA);
  await expect(getBubble(phoneB, 'Landing at six <b>&"x"')).toBeVisible();
  await expect(getVisibleText(phoneA, 'Pending')).toBeHidden();
});

test('messages queued offline keep their order on both phones, with a slow clock', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await openBothChats(openPhone, couple);
  await sendMessage(phoneB, '0');
  await expect(getBubble(phoneA, '0')).toBeVisible();
  await disconnect(phoneA);
  await phoneA.clock.setSystemTime(Date.now() - 600_000);

  for (const text of ['1', '2', '3']) await sendMessage(phoneA, text);
  await expect.poll(() => listBubbleTexts(phoneA)).toEqual(['0', '1', '2', '3']);
  await reconnect(phoneA);

  await expect.poll(() => listBubbleTexts(phoneB)).toEqual(['0', '1', '2', '3']);
  await expect(getVisibleText(phoneA, 'Pending')).toHaveCount(0);
  await expect.poll(() => listBubbleTexts(phoneA)).toEqual(['0', '1', '2', '3']);
});

test('a lost acknowledgement gives one message, one push and no failure', async ({
  openPhone,
  couple,
}) => {
  const phone = await openChat(await openPhone(couple.first));
  let attemptCount = 0;
  await phone.route(isWriteUrl, async (route) => {
    const isMessageWrite = route.request().postData()?.includes('/messages/');
    if (!isMessageWrite || ++attemptCount > 1) return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });

  await sendMessage(phone, 'Only once');

  await expect(getVisibleText(phone, 'Sent', { exact: true })).toBeVisible();
  expect(attemptCount).toBe(2);
  expect(await countDocuments(couple.coupleId, 'messages')).toBe(1);
  await expect.poll(() => listRecordedPushes(couple.second.id)).toHaveLength(1);
});

test('a message queued for a former partner fails visibly and reaches nobody', async ({
  openPhone,
  couple,
}) => {
  const { coupleId, first, second, today } = couple;
  const phone = await openChat(await openPhone(first));
  await disconnect(phone);
  await sendMessage(phone, 'For Jun');
  const purgeAt = new Date(Date.now() + 86_400_000);
  await getDocument(getCouplePath(coupleId)).update({ status: 'unlinked', purgeAt });
  for (const { id } of [first, second])
    await getDocument(getUserPath(id)).update({ coupleId: null });
  const newPartner = await connectAs(await seedUser({ displayName: 'Alex' }));
  await callAcceptInvite(newPartner, { inviteCode: first.inviteCode, startDate: today });

  await reconnect(phone);

  await expect(getVisibleText(phone, "1 change couldn't be sent")).toBeVisible();
  const newCoupleId = (await getDocument(getUserPath(first.id)).get()).get('coupleId');
  expect(await countDocuments(coupleId, 'messages')).toBe(0);
  expect(await countDocuments(newCoupleId, 'messages')).toBe(0);
});

test('a message is read once the partner opens the chat from its banner', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  await expect(getVisibleText(phoneB, 'Say hello in your chat')).toBeAttached();
  await sendMessage(await openChat(phoneA), 'Noodles at eight?');
  const banner = phoneB.getByRole('alert').filter({ hasText: 'Noodles at eight?' });

  await banner.getByRole('button').click();

  await expect(getVisibleText(phoneA, /^Read \d/)).toBeVisible();
});

test('the partner sees the typing state', async ({ openPhone, couple }) => {
  const [phoneA, phoneB] = await openBothChats(openPhone, couple);
  await expect(async () => {
    await getField(phoneA, 'Message').press('a');
    await expect(getVisibleText(phoneB, 'typing…')).toBeVisible({ timeout: 1_000 });
  }).toPass();
});

test('a draft composed in Korean survives a restart', async ({ openPhone, couple }) => {
  const phone = await openChat(await openPhone(couple.first));
  const inputMethod = await phone.context().newCDPSession(phone);
  await getField(phone, 'Message').focus();
  for (const steps of ['ㅇ아안', 'ㄴ녀녕']) {
    for (const text of steps) {
      await inputMethod.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
    }
    await inputMethod.send('Input.insertText', { text: steps.at(-1) });
  }
  await disconnect(phone);

  await restartWhileDisconnected(phone, '/chat');

  await expect(getField(phone, 'Message')).toHaveValue('안녕');
});

test("deleting a photo message removes the partner's copy and its bytes", async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await openBothChats(openPhone, couple);
  await tapButton(phoneA, 'Send a photo');
  await choosePhotos(phoneA, await createPhotoFile());
  await expect(phoneB.getByRole('button', { name: 'Mina: Photo' }).locator('img')).toBeVisible();
  await expect.poll(() => countDocuments(couple.coupleId, 'media')).toBe(2);

  await pressAndHold(phoneA.getByRole('button', { name: 'You: Photo' }));
  await tapButton(phoneA, 'Delete message');
  await answerDialog(phoneA, 'Delete');

  await expect(phoneB.getByTestId('message-bubble')).toHaveCount(0);
  await expect.poll(() => countDocuments(couple.coupleId, 'media')).toBe(0);
});

test('a tapped notification opens its screen', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await phone.evaluate(() => globalThis.notificationClient.tapNotification('/chat'));
  await expect(getField(phone, 'Message')).toBeVisible();
});
