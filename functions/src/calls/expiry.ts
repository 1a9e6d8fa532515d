import { getFunctions } from 'firebase-admin/functions';
import { HttpsError } from 'firebase-functions/https';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { getExpiryReason, type CallReference } from '@/lib/domain/calls';
import type { CallSession } from '@/types/calls';
import type { Instant } from '@/types/records';

import { runTransaction } from '../shared/firestore';
import { closeCall, hasExpired, readOpenCall } from './callRecords';

interface ExpiryTask extends CallReference {
  expiresAt: Instant;
}

export function scheduleExpiry({ coupleId, id, expiresAt }: CallSession): Promise<void> {
  return getFunctions()
    .taskQueue<ExpiryTask>('expireCall')
    .enqueue({ coupleId, callId: id, expiresAt }, { scheduleTime: new Date(expiresAt) });
}

/** Each deadline has its own task, which does nothing once an answer or heartbeat has moved it. */
export function closeExpiredCall({ expiresAt, ...reference }: ExpiryTask): Promise<void> {
  return runTransaction(async (transaction) => {
    const call = await readOpenCall(transaction, reference);
    if (call?.expiresAt !== expiresAt) return;
    // The queue retries a task that it delivered early.
    if (!hasExpired(call)) throw new HttpsError('unavailable', `expiresAt ${expiresAt} is not due`);
    closeCall(transaction, call, getExpiryReason(call));
  });
}

export const expireCall = onTaskDispatched<ExpiryTask>(
  { retryConfig: { maxAttempts: 60, minBackoffSeconds: 2, maxBackoffSeconds: 2 } },
  ({ data }) => closeExpiredCall(data),
);
