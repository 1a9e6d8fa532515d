import { seedCouple } from '@/dev/seed/accounts';

import {
  connectPhones,
  dialPartner,
  expectVideoFrames,
  MEDIA_PERMISSIONS,
  openBothPhones,
} from '../support/calls';
import { checkScreen } from '../support/checkScreen';
import { expect, getVisibleText, tapButton, test } from '../support/fixtures';

const LONG_NAME = 'Alexandria Montgomery-Whitlock';
const KOREAN_NAME = '김준서';

const seedNamedCouple = () =>
  seedCouple({ first: { displayName: LONG_NAME }, second: { displayName: KOREAN_NAME } });

test('screens of a call that is declined', async ({ openPhone }) => {
  const [caller, callee] = await openBothPhones(openPhone, await seedNamedCouple());
  await dialPartner(caller);
  await expect(getVisibleText(caller, 'Ringing…')).toBeVisible();
  await expect(getVisibleText(callee, 'Incoming video call')).toBeVisible();
  await Promise.all([checkScreen(caller, 'call-ringing'), checkScreen(callee, 'call-incoming')]);

  await tapButton(callee, 'Decline');
  await expect(getVisibleText(caller, 'Call declined')).toBeVisible();
  await checkScreen(caller, 'call-declined');
});

test('screens of a connected call', async ({ openPhone }) => {
  const [caller, callee] = await openBothPhones(openPhone, await seedNamedCouple());
  await connectPhones(caller, callee);
  await tapButton(caller, 'Mute');
  await expect(getVisibleText(callee, "They're muted")).toBeVisible();
  await expectVideoFrames(callee, LONG_NAME);
  await checkScreen(callee, 'call-video');

  await tapButton(caller, 'Stop video');
  await expect(getVisibleText(callee, "They're muted, camera off")).toBeVisible();
  await checkScreen(callee, 'call-partner-camera-off');
  await tapButton(callee, 'Stop video');
  await checkScreen(caller, 'call-cameras-off');

  await tapButton(callee, 'Minimize call');
  await checkScreen(callee, 'call-minimized');
  await callee.getByRole('button', { name: /^Return to call/ }).click();

  await tapButton(caller, 'Hang up');
  await expect(getVisibleText(callee, /^Call ended · \d+:\d\d$/)).toBeVisible();
  await checkScreen(callee, 'call-ended');
});

test('screen of a call that could not be placed', async ({ openPhone, couple }) => {
  const page = await openPhone(couple.first, MEDIA_PERMISSIONS);
  await page.route('**/startCall', (route) => route.abort());
  await dialPartner(page);
  await expect(getVisibleText(page, "Couldn't connect")).toBeVisible();
  await checkScreen(page, 'call-failed');
});

for (const [deniedDevice, grantedDevice] of [
  ['camera', 'microphone'],
  ['microphone', 'camera'],
]) {
  test(`screen of a denied ${deniedDevice}`, async ({ openPhone, couple }) => {
    const page = await openPhone(couple.first, { permissions: [grantedDevice] });
    await dialPartner(page);
    await expect(getVisibleText(page, `Twofold can't use your ${deniedDevice}`)).toBeVisible();
    await checkScreen(page, `call-${deniedDevice}-denied`);
  });
}
