// Reads and writes of call documents. Each runs in the caller's transaction.
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import {
  getCallOutcome,
  HEARTBEAT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
  type CallReference,
} from '@/lib/domain/calls';
import { encodeFields } from '@/lib/domain/fieldCodec';
import { getRecordPath } from '@/lib/domain/paths';
import type { CallEndReason, CallSession } from '@/types/calls';
import type { RecordFields } from '@/types/records';

import { decodeSnapshot, getCoupleCollection, getDocument, readRecord } from '../shared/firestore';

/** Returns the couple's ringing or active call, even if it is past its `expiresAt`. */
export async function findOpenCall(transaction: Transaction, coupleId: string) {
  const query = getCoupleCollection(coupleId, 'calls').where('endedAt', '==', null).limit(1);
  return decodeSnapshot<CallSession>((await transaction.get(query)).docs[0]);
}

/** Returns `null` if the call has ended or does not exist. */
export async function readOpenCall(transaction: Transaction, { coupleId, callId }: CallReference) {
  const call = await readRecord<CallSession>(getRecordPath(coupleId, 'calls', callId), transaction);
  return call?.endedAt === null ? call : null;
}

export function hasExpired(call: CallSession): boolean {
  return Date.now() >= call.expiresAt;
}

export function createCall(
  transaction: Transaction,
  coupleId: string,
  callerId: string,
): CallSession {
  const reference = getCoupleCollection(coupleId, 'calls').doc();
  const now = Date.now();
  const fields: RecordFields<CallSession> = {
    coupleId,
    callerId,
    channelName: `${reference.path}/signals`,
    state: 'ringing',
    startedAt: now,
    answeredAt: null,
    heartbeatAt: null,
    expiresAt: now + RING_TIMEOUT_MS,
    endedAt: null,
    endReason: null,
  };
  transaction.create(reference, encodeFields(fields));
  return { ...fields, id: reference.id, documentPath: reference.path };
}

function updateCall(
  transaction: Transaction,
  call: CallSession,
  change: Partial<CallSession>,
): CallSession {
  transaction.update(getDocument(call.documentPath), encodeFields(change));
  return { ...call, ...change };
}

export function answerCall(transaction: Transaction, call: CallSession): CallSession {
  const now = Date.now();
  const expiresAt = now + HEARTBEAT_TIMEOUT_MS;
  return updateCall(transaction, call, { state: 'active', answeredAt: now, expiresAt });
}

export function recordHeartbeat(transaction: Transaction, call: CallSession): void {
  const now = Date.now();
  updateCall(transaction, call, { heartbeatAt: now, expiresAt: now + HEARTBEAT_TIMEOUT_MS });
}

/** Ends an open call and writes its chat message in the same commit, so there is exactly one. */
export function closeCall(transaction: Transaction, call: CallSession, reason: CallEndReason) {
  const now = Date.now();
  const { state, durationSeconds } = getCallOutcome(call, reason, now);
  updateCall(transaction, call, { state, endedAt: now, endReason: reason });
  transaction.create(getCoupleCollection(call.coupleId, 'messages').doc(), {
    coupleId: call.coupleId,
    senderId: call.callerId,
    ...(durationSeconds === null
      ? { kind: 'missed_call' }
      : { kind: 'call_summary', callDurationSeconds: durationSeconds }),
    body: null,
    imagePath: null,
    sentAt: FieldValue.serverTimestamp(),
    readAt: null,
  });
}
