import { seedCouple } from '@/dev/seed/accounts';
import { getCoupleCollection } from '@/functions/src/shared/firestore';
import { connectAs, disconnectClients } from '@/tests/support/clients';

import {
  connectPhones,
  dialPartner,
  expectVideoFrames,
  MEDIA_PERMISSIONS,
  openBothPhones,
} from './support/calls';
import { answerDialog, expect, getVisibleText, openTab, tapButton, test } from './support/fixtures';

async function listCalls(coupleId) {
  const { docs } = await getCoupleCollection(coupleId, 'calls').get();
  return docs.map((document) => document.data());
}

test('acceptance 10: a call unanswered for 45 s ends and posts a missed call', async ({
  openPhone,
  couple,
}) => {
  const [caller, callee] = await openBothPhones(openPhone, couple);

  await dialPartner(caller);
  await expect(getVisibleText(callee, 'Incoming video call')).toBeVisible();

  await expect(getVisibleText(caller, 'No answer', { exact: true })).toBeVisible({
    timeout: 60_000,
  });
  await tapButton(callee, 'Close');
  await openTab(callee, 'chat');
  await expect(callee.getByRole('button', { name: /Missed call.*Call back/ })).toBeVisible();
  const [{ state, startedAt, endedAt }] = await listCalls(couple.coupleId);
  expect(state).toBe('missed');
  expect(endedAt.toMillis() - startedAt.toMillis()).toBeGreaterThanOrEqual(45_000);
});

test('each side decodes video frames from the other, until one hangs up', async ({
  openPhone,
  couple,
}) => {
  const [caller, callee] = await openBothPhones(openPhone, couple);
  await connectPhones(caller, callee);

  await expectVideoFrames(caller, 'Jun');
  await expectVideoFrames(callee, 'Mina');

  await tapButton(callee, 'Hang up');
  await expect(getVisibleText(caller, /^Call ended · \d+:\d\d$/)).toBeVisible();
});

test('both dialling at once end up in one connected call', async ({ openPhone, couple }) => {
  const phones = await openBothPhones(openPhone, couple);
  // Neither request reaches the server until both phones have sent theirs.
  const heldRoutes = [];
  for (const page of phones) {
    await page.route('**/startCall', async (route) => {
      if (heldRoutes.push(route) === 2)
        await Promise.all(heldRoutes.map((held) => held.continue()));
    });
  }

  await Promise.all(phones.map(dialPartner));

  for (const page of phones) await expect(page.getByRole('timer')).toBeVisible();
  expect(await listCalls(couple.coupleId)).toMatchObject([{ state: 'active' }]);
});

test("a caller who denies the camera calls by voice and sees the partner's video", async ({
  openPhone,
  couple,
}) => {
  const caller = await openPhone(couple.first, { permissions: ['microphone'] });
  const callee = await openPhone(couple.second, MEDIA_PERMISSIONS);

  await dialPartner(caller);
  await tapButton(caller, 'Use voice only');
  await tapButton(callee, 'Accept');

  await expectVideoFrames(caller, 'Jun');
  await expect(getVisibleText(callee, 'Their camera is off')).toBeVisible();
});

test('a dropped connection resumes after an ICE restart', async ({ openPhone, couple }) => {
  const [caller, callee] = await openBothPhones(openPhone, couple);
  // Loopback traffic cannot be cut, so the caller's connection reports a drop until it restarts.
  await caller.evaluate(() => {
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.connection = this;
      }
      get connectionState() {
        return this.isDropped ? 'disconnected' : super.connectionState;
      }
      setDropped(isDropped) {
        this.isDropped = isDropped;
        this.dispatchEvent(new Event('connectionstatechange'));
      }
    };
  });
  const getRemoteIceUsername = () =>
    caller.evaluate(() => window.connection.remoteDescription.sdp.match(/ice-ufrag:(\S+)/)[1]);
  await connectPhones(caller, callee);
  const initialUsername = await getRemoteIceUsername();

  await caller.evaluate(() => window.connection.setDropped(true));
  await expect(getVisibleText(caller, 'Reconnecting…')).toBeVisible();
  await expect.poll(getRemoteIceUsername).not.toBe(initialUsername);
  await caller.evaluate(() => window.connection.setDropped(false));

  await expectVideoFrames(caller, 'Jun');
  await expectVideoFrames(callee, 'Mina');
});

test('unlinking during a call stops the camera and microphone', async ({ openPhone, couple }) => {
  const [caller, callee] = await openBothPhones(openPhone, couple);
  await connectPhones(caller, callee);
  const tracks = await callee
    .getByLabel('Your video')
    .evaluateHandle((video) => video.srcObject.getTracks());

  await (await connectAs(couple.first)).call('unlinkPartner', { coupleId: couple.coupleId });
  await disconnectClients();

  await expect
    .poll(() => tracks.evaluate((list) => list.map(({ readyState }) => readyState)))
    .toEqual(['ended', 'ended']);
});

test("calling from Seoul during the partner's night in Los Angeles asks first", async ({
  openPhone,
}) => {
  const couple = await seedCouple({
    first: { timeZone: 'Asia/Seoul' },
    second: { timeZone: 'America/Los_Angeles' },
  });
  const [caller, callee] = await openBothPhones(openPhone, couple);
  // The latest 10:00 UTC is 2 or 3 AM in Los Angeles. A past time keeps the ID token valid.
  const nightTime = new Date().setUTCHours(10, 0, 0, 0);
  await caller.clock.setFixedTime(nightTime > Date.now() ? nightTime - 86_400_000 : nightTime);

  await dialPartner(caller);
  await expect(caller.getByRole('alertdialog')).toContainText(/[23]:00\sAM for Jun/);
  expect(await listCalls(couple.coupleId)).toEqual([]);
  await answerDialog(caller, 'Call anyway');

  await expect(getVisibleText(callee, 'Incoming video call')).toBeVisible();
});
