import { seedCouple } from '@/dev/seed/accounts';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';
import { encodeFields } from '@/lib/domain/fieldCodec';
import { callAcceptCall, callEndCall, callStartCall } from '@/lib/firestore/calls';
import { connectAs } from '@/tests/support/clients';

async function connectMember(coupleId, user) {
  const database = await connectAs(user);
  return {
    id: user.id,
    database,
    dial: async () => (await callStartCall(database, coupleId)).call,
    accept: ({ id }) => callAcceptCall(database, { coupleId, callId: id }),
    end: ({ id }, reason) => callEndCall(database, { coupleId, callId: id, reason }),
  };
}

export async function connectCouple() {
  const { coupleId, first, second } = await seedCouple();
  const [caller, callee] = await Promise.all(
    [first, second].map((user) => connectMember(coupleId, user)),
  );
  return { coupleId, caller, callee };
}

export async function startRingingCall() {
  const couple = await connectCouple();
  return { ...couple, call: await couple.caller.dial() };
}

export async function startActiveCall() {
  const ringing = await startRingingCall();
  return { ...ringing, call: (await ringing.callee.accept(ringing.call)).call };
}

export const readCall = (call) => readRecord(call.documentPath);

/** Moves a call's instants, in place of waiting for them. */
export const updateCall = (call, fields) =>
  getDocument(call.documentPath).update(encodeFields(fields));

export async function listDocuments(coupleId, collection) {
  const { docs } = await getCoupleCollection(coupleId, collection).get();
  return docs.map((document) => document.data());
}
