import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { isOpenArchive } from '@/lib/domain/couple';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import type { Couple } from '@/types/account';
import type { Instant } from '@/types/records';

import { getDocument, readRecord, runTransaction } from '../shared/firestore';

/**
 * Moves an expired archive's purgeAt to the epoch, so that no restore can follow on any server's
 * clock. Returns `null` for a couple that has been restored or has not expired.
 */
function claimExpiredCouple(coupleId: string, now: Instant): Promise<Couple | null> {
  return runTransaction(async (transaction) => {
    const couple = await readRecord<Couple>(getCouplePath(coupleId), transaction);
    if (couple?.status !== 'unlinked' || isOpenArchive(couple, now)) return null;
    transaction.update(getDocument(couple.documentPath), { purgeAt: new Date(0) });
    return couple;
  });
}

/** Deletes an archive that has expired at `now`. Its document goes last, so a rerun resumes. */
export async function purgeCouple(coupleId: string, now: Instant): Promise<void> {
  const couple = await claimExpiredCouple(coupleId, now);
  if (!couple) return;
  const coupleDocument = getDocument(couple.documentPath);
  for (const collection of await coupleDocument.listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  await runTransaction(async (transaction) => {
    const members = await Promise.all(
      couple.memberIds.map((userId) => transaction.get(getDocument(getUserPath(userId)))),
    );
    for (const { ref } of members.filter(({ exists }) => exists)) {
      transaction.update(ref, { archivedCoupleIds: FieldValue.arrayRemove(coupleId) });
    }
    transaction.delete(coupleDocument);
  });
}
