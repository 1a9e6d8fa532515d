import { z } from 'zod';

import { getPartnerId } from '@/lib/domain/couple';
import { documentIdSchema } from '@/lib/domain/fieldSchemas';
import { getRecordPath } from '@/lib/domain/paths';
import { getPlaceDeletionRefusal } from '@/lib/domain/places';
import type { Place } from '@/types/places';

import { createRefusal, defineCoupleCallable } from '../shared/callable';
import { getDocument, readRecord, runTransaction } from '../shared/firestore';
import { queryVerifications } from './grade';

/** Deleting a place that is already gone succeeds, so the outbox may replay the call. */
export const deletePlace = defineCoupleCallable(
  z.object({ coupleId: documentIdSchema, placeId: documentIdSchema }),
  ({ coupleId, placeId }, { user, couple }) =>
    runTransaction(async (transaction) => {
      const path = getRecordPath(coupleId, 'places', placeId);
      const place = await readRecord<Place>(path, transaction);
      if (!place) return;
      const partnerId = getPartnerId(couple, user.id);
      // `latestVisits` lags behind a new verification, so this reads the verifications themselves.
      const partnerVerifications = await transaction.get(
        queryVerifications(coupleId, placeId).where('userId', '==', partnerId).limit(1),
      );
      const refusal = getPlaceDeletionRefusal({
        partnerName: couple.profiles[partnerId]?.displayName ?? 'Your partner',
        isAddedByPartner: place.createdBy === partnerId,
        isVerifiedByPartner: !partnerVerifications.empty,
      });
      if (refusal) throw createRefusal('failed-precondition', refusal);
      transaction.delete(getDocument(path));
    }),
);
