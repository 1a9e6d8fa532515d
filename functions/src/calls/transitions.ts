// The state changes that members request. Each is one transaction, which decides every race.
import { getExpiryReason, type CallReference, type EndCallInput } from '@/lib/domain/calls';
import type { CallSession } from '@/types/calls';

import { createRefusal, createUnlinkedRefusal } from '../shared/callable';
import { readActiveCouple, runTransaction } from '../shared/firestore';
import {
  answerCall,
  closeCall,
  createCall,
  findOpenCall,
  hasExpired,
  readOpenCall,
  recordHeartbeat,
} from './callRecords';

function canAnswer(call: CallSession, userId: string): boolean {
  return call.state === 'ringing' && call.callerId !== userId && !hasExpired(call);
}

/** Starts a call, or answers the partner's if that one is ringing. */
export function startCall(coupleId: string, userId: string): Promise<CallSession> {
  return runTransaction(async (transaction) => {
    // Read again in the transaction, so that no call starts after unlinking has ended the last.
    if (!(await readActiveCouple(coupleId, transaction))) throw createUnlinkedRefusal();
    const openCall = await findOpenCall(transaction, coupleId);
    if (openCall && canAnswer(openCall, userId)) return answerCall(transaction, openCall);
    // A phone that dials has lost any earlier call, so that one is replaced and never blocks.
    if (openCall) closeCall(transaction, openCall, getExpiryReason(openCall));
    return createCall(transaction, coupleId, userId);
  });
}

export function acceptCall(reference: CallReference, userId: string): Promise<CallSession> {
  return runTransaction(async (transaction) => {
    const call = await readOpenCall(transaction, reference);
    if (call && canAnswer(call, userId)) return answerCall(transaction, call);
    throw createRefusal('failed-precondition', 'This call is no longer ringing.');
  });
}

export function extendCall(reference: CallReference): Promise<void> {
  return runTransaction(async (transaction) => {
    const call = await readOpenCall(transaction, reference);
    if (call?.state === 'active') recordHeartbeat(transaction, call);
  });
}

export function endCall({ reason, ...reference }: EndCallInput, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const call = await readOpenCall(transaction, reference);
    if (!call) return;
    // A late decline from a second device must not end the call that the first one answered.
    if (reason === 'declined' && !canAnswer(call, userId)) return;
    closeCall(transaction, call, reason);
  });
}
