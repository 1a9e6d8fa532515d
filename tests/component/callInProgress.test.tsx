import { act, screen } from 'expo-router/testing-library';

import { HEARTBEAT_INTERVAL_MS } from '@/lib/domain/calls';

import { CALL_PATH, createCallFields, renderConnectedCall, writeDocument } from './support/calls';
import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates } from './support/renderApp';

const OWN_SIGNAL_PATH = `${CALL_PATH}/signals/me`;
const PARTNER_SIGNAL_PATH = `${CALL_PATH}/signals/partner`;

async function reportPeerState({ device }, peerState) {
  act(() => device.peer.onStateChange(peerState));
  await flushUpdates();
}

test('the timer counts from the connection', async () => {
  await renderConnectedCall();
  await flushUpdates(3_500);
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test.each([
  ['Mute', { isMuted: true }],
  ['Stop video', { isCameraOn: false }],
])('%s applies to the device and is signalled to the partner', async (label, expected) => {
  const { device, database } = await renderConnectedCall();
  await pressControl(label);
  expect(device).toMatchObject(expected);
  expect(database.records.get(OWN_SIGNAL_PATH)).toMatchObject(expected);
});

test('Flip switches to the back camera', async () => {
  const { device } = await renderConnectedCall();
  await pressControl('Flip');
  expect(device.facing).toBe('environment');
});

test('a signal that fails to send is retried', async () => {
  const { database } = await renderConnectedCall();
  act(() => database.setMode('offline', 'signals'));
  await pressControl('Mute');

  act(() => database.setMode('online', 'signals'));
  await flushUpdates(1_000);

  expect(database.records.get(OWN_SIGNAL_PATH)).toMatchObject({ isMuted: true });
});

test("the partner's video shows only while their camera is on", async () => {
  const app = await renderConnectedCall();
  await writeDocument(app, PARTNER_SIGNAL_PATH, { isCameraOn: true });
  expect(screen.getByLabelText("Jun's video")).toBeOnTheScreen();

  await writeDocument(app, PARTNER_SIGNAL_PATH, { isCameraOn: false });

  expect(screen.queryByLabelText("Jun's video")).toBeNull();
});

test('heartbeats are sent only while connected', async () => {
  const app = await renderConnectedCall();
  await flushUpdates(HEARTBEAT_INTERVAL_MS);

  await reportPeerState(app, 'reconnecting');
  await flushUpdates(HEARTBEAT_INTERVAL_MS);

  expect(app.callables.sendCallHeartbeat).toHaveBeenCalledTimes(1);
});

test('a connection that does not recover ends with a clear message', async () => {
  const app = await renderConnectedCall();
  await reportPeerState(app, 'reconnecting');
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await reportPeerState(app, 'failed');

  expect(screen.getByText(/^Connection lost/)).toBeOnTheScreen();
});

test('a minimized call continues and can be reopened', async () => {
  const { device } = await renderConnectedCall();
  await pressControl('Minimize call');
  expect(screen).toHavePathname('/workouts');

  await pressControl(/^Return to call/);

  expect(screen).toHavePathname('/call');
  expect(device.isCapturing).toBe(true);
});

test('the end of a minimized call is announced', async () => {
  const app = await renderConnectedCall();
  await pressControl('Minimize call');
  await writeDocument(app, CALL_PATH, { state: 'ended', endReason: 'hangUp' });
  expect(screen.getByText('Call ended · 0:00')).toBeOnTheScreen();
});

test('a partner who calls again after their app died rings this phone', async () => {
  const app = await renderConnectedCall();
  const nextCall = { ...createCallFields('partner'), startedAt: 2 };
  await writeDocument(app, `couples/${COUPLE_ID}/calls/next`, nextCall);
  expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
});

test.each([
  ['hanging up', () => pressControl('Hang up')],
  ['the partner hanging up', (app) => writeDocument(app, CALL_PATH, { endReason: 'hangUp' })],
  ['unlinking', (app) => writeDocument(app, 'users/me', { coupleId: null })],
  ['signing out', ({ auth }) => act(() => auth.signOut())],
])('%s stops the camera, microphone, connection and sound', async (_cause, endCall) => {
  const app = await renderConnectedCall();

  await endCall(app);
  await flushUpdates();

  expect(app.device).toMatchObject({ isCapturing: false, peer: null });
  expect(app.callAudio.activeSounds.size).toBe(0);
});
