import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Vibration } from 'react-native';

import { BackendError } from '@/lib/domain/errors';

import {
  CALL_PATH,
  createCallFields,
  renderCallApp,
  renderIncomingCall,
  writeDocument,
} from './support/calls';
import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, setOffline } from './support/renderApp';

const expectEndReason = ({ callables }, reason) =>
  expect(callables.endCall).toHaveBeenCalledWith(expect.objectContaining({ reason }));

describe('dialling', () => {
  test('rings until the partner answers', async () => {
    const app = await renderCallApp();
    await pressControl('Video call');
    expect(screen.getByText('Ringing…')).toBeOnTheScreen();

    await writeDocument(app, CALL_PATH, { state: 'active' });
    await flushUpdates();

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  test('offline, the button says why it is unavailable', async () => {
    await renderCallApp();
    setOffline();
    await pressControl('Video call, unavailable offline');
    expect(screen.getByText("You're offline. Calls need a connection.")).toBeOnTheScreen();
  });

  test('a failed request says why and releases the camera', async () => {
    const { database, device } = await renderCallApp();
    act(() => database.setMode('offline', 'startCall'));
    await pressControl('Video call');
    expect(screen.getByText(/couldn't reach Twofold/)).toBeOnTheScreen();
    expect(device.isCapturing).toBe(false);
  });

  test('hanging up before the server replies cancels the call that it started', async () => {
    const app = await renderCallApp();
    const { startCall } = app.callables;
    let sendReply;
    app.callables.startCall = () => new Promise((resolve) => (sendReply = resolve)).then(startCall);
    await pressControl('Video call');
    await pressControl('Hang up');

    sendReply();
    await flushUpdates();

    expectEndReason(app, 'hangUp');
  });

  test('ringing stops even if the timeout never arrives from the server', async () => {
    await renderCallApp();
    await pressControl('Video call');
    await flushUpdates(50_000);
    expect(screen.getByText('No answer')).toBeOnTheScreen();
  });

  test("declining the question about the partner's night places no call", async () => {
    const app = await renderCallApp();
    const { profiles } = app.database.records.get(`couples/${COUPLE_ID}`);
    const partner = { ...profiles.partner, timeZone: 'Pacific/Marquesas' };
    await writeDocument(app, `couples/${COUPLE_ID}`, { profiles: { ...profiles, partner } });
    jest.setSystemTime(new Date().setUTCHours(12));
    app.requestConfirmation.mockResolvedValue(false);

    await pressControl('Video call');

    expect(app.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(app.callables.startCall).not.toHaveBeenCalled();
  });
});

describe('an incoming call', () => {
  test('rings and vibrates over any tab', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const { callAudio } = await renderIncomingCall();
    expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
    expect([...callAudio.activeSounds]).toEqual(['ringtone']);
    expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  });

  test('leaves the camera off until it is accepted', async () => {
    const { device } = await renderIncomingCall();
    expect(device.isCapturing).toBe(false);
  });

  test('declining tells the server and returns to the tab', async () => {
    const app = await renderIncomingCall();
    await pressControl('Decline');
    expectEndReason(app, 'declined');
    expect(screen).toHavePathname('/workouts');
  });

  test('does not ring again when the decline is lost', async () => {
    const { callables, callAudio } = await renderIncomingCall();
    callables.endCall.mockImplementation(() => undefined);
    await pressControl('Decline');
    expect(callAudio.activeSounds.size).toBe(0);
  });

  test.each([
    ['Missed call', { state: 'missed', endReason: 'unanswered' }],
    ['Answered on another device', { state: 'active' }],
  ])('ends with "%s"', async (title, change) => {
    await writeDocument(await renderIncomingCall(), CALL_PATH, change);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('an accept that comes too late says so', async () => {
    const { callables } = await renderIncomingCall();
    const refusal = new BackendError('failed-precondition', false, 'No longer ringing.');
    callables.acceptCall.mockRejectedValue(refusal);
    await pressControl('Accept');
    expect(screen.getByText('No longer ringing.')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  async function dialWithout(permission) {
    const app = await renderCallApp();
    app.device.permissions[permission] = false;
    await pressControl('Video call');
    return app;
  }

  test('a denied camera offers a voice call', async () => {
    await dialWithout('camera');
    await pressControl('Use voice only');
    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
  });

  test('a denied microphone offers no voice call', async () => {
    await dialWithout('microphone');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use voice only' })).toBeNull();
  });

  test('the call continues after access is allowed in Settings', async () => {
    const { device, openSystemSettings } = await dialWithout('microphone');
    openSystemSettings.mockImplementation(async () => (device.permissions.microphone = true));
    await pressControl('Open Settings');
    await pressControl('Try again');
    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
  });
});

describe('opening /call', () => {
  test('from a late notification shows that the call has ended', async () => {
    await renderCallApp('/');
    act(() => router.navigate('/call'));
    await flushUpdates();
    await flushUpdates(6_000);
    expect(screen.getByText('This call has ended')).toBeOnTheScreen();
  });

  test('from a link with no call goes to Home', async () => {
    await renderCallApp('/call');
    expect(screen).toHavePathname('/');
  });

  test('from a link shows the call that is ringing', async () => {
    await renderCallApp('/call', { documents: { 'calls/call': createCallFields('partner') } });
    await flushUpdates();
    expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
  });
});
