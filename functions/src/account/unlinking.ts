import { FieldValue } from 'firebase-admin/firestore';

import { coupleInputSchema } from '@/lib/domain/account';
import { calculatePurgeTime } from '@/lib/domain/couple';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import type { Couple } from '@/types/account';
import type { Instant } from '@/types/records';

import { endOpenCall } from '../calls/endOpenCall';
import { createUnlinkedRefusal, defineUserCallable } from '../shared/callable';
import { getDocument, readActiveCouple, readRecord, runTransaction } from '../shared/firestore';

/** Turns an active couple into an archive. A repeated call keeps the first purge date. */
export async function unlinkCouple(coupleId: string, now: Instant): Promise<void> {
  await runTransaction(async (transaction) => {
    const couple = await readActiveCouple(coupleId, transaction);
    if (!couple) return;
    transaction.update(getDocument(couple.documentPath), {
      status: 'unlinked',
      purgeAt: new Date(calculatePurgeTime(now)),
      // Only a current partner can read an avatar.
      [`profiles.${couple.memberA}.avatarPath`]: null,
      [`profiles.${couple.memberB}.avatarPath`]: null,
    });
    for (const userId of couple.memberIds) {
      transaction.update(getDocument(getUserPath(userId)), {
        coupleId: null,
        archivedCoupleIds: FieldValue.arrayUnion(coupleId),
      });
    }
  });
  await endOpenCall(coupleId);
}

/** Takes the couple's ID, so that a delayed request cannot unlink a later partner. */
export const unlinkPartner = defineUserCallable(
  coupleInputSchema,
  async ({ coupleId }, { user }) => {
    const couple = await readRecord<Couple>(getCouplePath(coupleId));
    if (!couple?.memberIds.includes(user.id)) throw createUnlinkedRefusal();
    await unlinkCouple(coupleId, Date.now());
  },
);
