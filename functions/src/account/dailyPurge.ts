import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteMatchingDocuments } from '../shared/firestore';
import { eraseAccount } from './deletion';
import { forEachDocument } from './forEachDocument';
import { purgeCouple } from './purge';

/** Push receipts are too many for one run; a TTL policy in firestore.indexes.json deletes them. */
const EXPIRING_COLLECTIONS = ['magicLinks', 'rateLimits'];

/** Deletes expired archives and short-lived records, and finishes interrupted account deletions. */
export async function purgeExpiredData(): Promise<void> {
  const firestore = getFirestore();
  const now = new Date();
  const results = await Promise.allSettled([
    forEachDocument(firestore.collection('couples').where('purgeAt', '<=', now), ({ id }) =>
      purgeCouple(id, now.getTime()),
    ),
    forEachDocument(firestore.collection('users').where('isBeingDeleted', '==', true), ({ id }) =>
      eraseAccount(id),
    ),
    ...EXPIRING_COLLECTIONS.map((name) =>
      deleteMatchingDocuments(firestore.collection(name).where('expiresAt', '<=', now)),
    ),
  ]);
  // Work gets no CPU after the function ends, so a failure is thrown only once all have settled.
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

export const runDailyPurge = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
  purgeExpiredData,
);
