import { onDocumentWritten } from 'firebase-functions/firestore';
import { z } from 'zod';

import { createCoupleScope } from '@/lib/domain/couple';
import { documentIdSchema } from '@/lib/domain/fieldSchemas';
import { getRecordPath } from '@/lib/domain/paths';
import { getTripDeletionRefusal, listMonthDays } from '@/lib/domain/trips';
import type { Trip } from '@/types/trips';

import { createRefusal, defineCoupleCallable } from '../shared/callable';
import { decodeSnapshot, getDocument, readRecord, runTransaction } from '../shared/firestore';
import { getAlbumQuery } from './photos';

/** Deletes a trip and its photo records at once. Each photo's trigger then deletes its bytes. */
export const deleteTrip = defineCoupleCallable(
  z.object({ coupleId: documentIdSchema, tripId: documentIdSchema }),
  ({ coupleId, tripId }, { user, couple }) =>
    runTransaction(async (transaction) => {
      const trip = await readRecord<Trip>(getRecordPath(coupleId, 'trips', tripId), transaction);
      if (!trip) return;
      const { docs } = await transaction.get(getAlbumQuery(coupleId, tripId).select('uploaderId'));
      const refusal = getTripDeletionRefusal(trip, user.id, {
        displayName: createCoupleScope(couple, user).partner.displayName,
        hasPhotos: docs.some((photo) => photo.get('uploaderId') !== user.id),
      });
      if (refusal) throw createRefusal('failed-precondition', refusal);
      for (const { ref } of docs) transaction.delete(ref);
      transaction.delete(getDocument(trip.documentPath));
    }),
);

/** Keeps `monthDays` in step with the dates, which two members may edit separately. */
export const onTripWritten = onDocumentWritten(
  { document: 'couples/{coupleId}/trips/{tripId}', retry: true },
  async ({ data }) => {
    const before = decodeSnapshot<Trip>(data?.before);
    const after = decodeSnapshot<Trip>(data?.after);
    if (!after) return;
    if (before?.startDate === after.startDate && before.endDate === after.endDate) return;
    // Events arrive in any order, so the dates come from the stored trip.
    await runTransaction(async (transaction) => {
      const trip = await readRecord<Trip>(after.documentPath, transaction);
      if (!trip) return;
      transaction.update(getDocument(trip.documentPath), { monthDays: listMonthDays(trip) });
    });
  },
);
