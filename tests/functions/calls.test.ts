import { getFirestore } from 'firebase-admin/firestore';

import { listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedUser } from '@/dev/seed/accounts';
import { endOpenCall } from '@/functions/src/calls/endOpenCall';
import { getDocument } from '@/functions/src/shared/firestore';
import { getCouplePath } from '@/lib/domain/paths';
import { callStartCall, writeSignal } from '@/lib/firestore/calls';
import { connectAs } from '@/tests/support/clients';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  connectCouple,
  listDocuments,
  readCall,
  startActiveCall,
  startRingingCall,
  updateCall,
} from './support/calls';

test('a new call rings for 45 seconds', async () => {
  const { call, caller } = await startRingingCall();
  expect(await readCall(call)).toMatchObject({
    state: 'ringing',
    callerId: caller.id,
    expiresAt: call.startedAt + 45_000,
  });
});

test('a new call sends the partner one push that opens the call screen', async () => {
  const { callee } = await startRingingCall();
  await waitUntil(async () =>
    expect(await listRecordedPushes(callee.id)).toEqual([
      { title: 'Mina', body: 'Incoming video call', route: '/call' },
    ]),
  );
});

test('an outsider cannot call a couple', async () => {
  const { coupleId } = await connectCouple();
  const outsider = await connectAs(await seedUser());
  await expect(callStartCall(outsider, coupleId)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the caller cannot accept their own call', async () => {
  const { call, caller } = await startRingingCall();
  await expect(caller.accept(call)).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('both dialling at once join one active call', async () => {
  const { coupleId, caller, callee } = await connectCouple();

  const [firstCall, secondCall] = await Promise.all([caller.dial(), callee.dial()]);

  expect(firstCall.id).toBe(secondCall.id);
  expect(await listDocuments(coupleId, 'calls')).toMatchObject([{ state: 'active' }]);
});

test.each([
  ['declined', 'callee', 'declined', 'declined'],
  ['cancelled', 'caller', 'hangUp', 'missed'],
])('a %s call leaves a missed call from the caller', async (_name, member, reason, state) => {
  const ringing = await startRingingCall();

  await ringing[member].end(ringing.call, reason);

  expect(await readCall(ringing.call)).toMatchObject({ state });
  expect(await listDocuments(ringing.coupleId, 'messages')).toMatchObject([
    { kind: 'missed_call', senderId: ringing.caller.id, body: null, imagePath: null },
  ]);
});

test('both hanging up at once leave one summary with the duration', async () => {
  const { coupleId, call, caller, callee } = await startActiveCall();
  await updateCall(call, { answeredAt: Date.now() - 600_000 });

  await Promise.all([caller.end(call, 'hangUp'), callee.end(call, 'hangUp')]);

  const messages = await listDocuments(coupleId, 'messages');
  expect(messages).toMatchObject([{ kind: 'call_summary', senderId: caller.id }]);
  expect(messages[0].callDurationSeconds).toBeGreaterThanOrEqual(600);
});

test('a late decline leaves an answered call active', async () => {
  const { call, callee } = await startActiveCall();
  await callee.end(call, 'declined');
  expect(await readCall(call)).toMatchObject({ state: 'active' });
});

test('ending a call deletes its signals', async () => {
  const { call, caller } = await startActiveCall();
  const countSignals = async () => (await getFirestore().collection(call.channelName).get()).size;
  const signal = { negotiation: null, isMuted: true, isCameraOn: true };
  await writeSignal(caller.database, call, caller.id, signal);
  expect(await countSignals()).toBe(1);

  await caller.end(call, 'hangUp');

  await waitUntil(async () => expect(await countSignals()).toBe(0));
});

test('endOpenCall ends the call of a couple that is already unlinked', async () => {
  const { coupleId, call } = await startActiveCall();
  await getDocument(getCouplePath(coupleId)).update({ status: 'unlinked' });

  await endOpenCall(coupleId);

  expect(await readCall(call)).toMatchObject({ state: 'ended', endReason: 'unlinked' });
});

test('endOpenCall writes nothing without an open call', async () => {
  const { coupleId } = await connectCouple();
  await endOpenCall(coupleId);
  expect(await listDocuments(coupleId, 'messages')).toEqual([]);
});
