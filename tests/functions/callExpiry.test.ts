import { closeExpiredCall } from '@/functions/src/calls/expiry';
import { callSendCallHeartbeat } from '@/lib/firestore/calls';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  listDocuments,
  readCall,
  startActiveCall,
  startRingingCall,
  updateCall,
} from './support/calls';

const runExpiryTask = ({ coupleId, id, expiresAt }) =>
  closeExpiredCall({ coupleId, callId: id, expiresAt });

const waitForCall = (call, expected) =>
  waitUntil(async () => expect(await readCall(call)).toMatchObject(expected));

test("an unanswered call becomes a missed call without the caller's app", async () => {
  const { coupleId, call } = await startRingingCall();

  await updateCall(call, { expiresAt: Date.now() + 1_000 });

  await waitForCall(call, { state: 'missed', endReason: 'unanswered' });
  expect(await listDocuments(coupleId, 'messages')).toMatchObject([{ kind: 'missed_call' }]);
});

test('a task that arrives early fails, so that the queue retries it', async () => {
  const { call } = await startRingingCall();
  await expect(runExpiryTask(call)).rejects.toMatchObject({ code: 'unavailable' });
});

describe('accept racing the timeout', () => {
  test('an accept that comes first is not undone by the timeout', async () => {
    const { call, callee } = await startRingingCall();
    await callee.accept(call);

    await runExpiryTask(call);

    expect(await readCall(call)).toMatchObject({ state: 'active' });
  });

  test('an accept after the deadline is refused', async () => {
    const { call, callee } = await startRingingCall();
    await updateCall(call, { expiresAt: Date.now() });

    await expect(callee.accept(call)).rejects.toMatchObject({
      userMessage: 'This call is no longer ringing.',
    });
  });

  test.each([0, 30, 300])('with %i ms left, exactly one of the two wins', async (remainingMs) => {
    const { coupleId, call, callee } = await startRingingCall();
    const expiresAt = Date.now() + remainingMs;
    await updateCall(call, { expiresAt });

    const [acceptance] = await Promise.allSettled([
      callee.accept(call),
      waitUntil(() => runExpiryTask({ ...call, expiresAt })),
    ]);

    const isAccepted = acceptance.status === 'fulfilled';
    expect(await readCall(call)).toMatchObject({ state: isAccepted ? 'active' : 'missed' });
    expect(await listDocuments(coupleId, 'messages')).toHaveLength(isAccepted ? 0 : 1);
  });
});

test('a heartbeat keeps a call open past its earlier deadline', async () => {
  const { coupleId, call, caller } = await startActiveCall();

  await callSendCallHeartbeat(caller.database, { coupleId, callId: call.id });
  await runExpiryTask(call);

  const { state, expiresAt } = await readCall(call);
  expect(state).toBe('active');
  expect(expiresAt).toBeGreaterThan(call.expiresAt);
});

describe('both apps dying mid-call', () => {
  test('the call expires, and counts until its last heartbeat', async () => {
    const { coupleId, call } = await startActiveCall();
    const now = Date.now();

    await updateCall(call, {
      answeredAt: now - 195_000,
      heartbeatAt: now - 75_000,
      expiresAt: now,
    });

    await waitForCall(call, { state: 'ended', endReason: 'connectionLost' });
    expect(await listDocuments(coupleId, 'messages')).toMatchObject([
      { kind: 'call_summary', callDurationSeconds: 120 },
    ]);
  });

  test('the next call starts without waiting for the expiry', async () => {
    const { call, callee } = await startActiveCall();

    const nextCall = await callee.dial();

    expect(nextCall).toMatchObject({ state: 'ringing', callerId: callee.id });
    expect(await readCall(call)).toMatchObject({ state: 'ended' });
  });
});
