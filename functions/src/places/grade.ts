import { getRecordPath } from '@/lib/domain/paths';
import { deriveGradeFields, toVisitSummary } from '@/lib/domain/placeVisits';
import type { Place, PlaceVerification } from '@/types/places';

import {
  decodeSnapshot,
  getCoupleCollection,
  getDocument,
  readRecord,
  runTransaction,
} from '../shared/firestore';

export function queryVerifications(coupleId: string, placeId: string) {
  return getCoupleCollection(coupleId, 'placeVerifications').where('placeId', '==', placeId);
}

/**
 * Reads the latest verification by `userId` and regrades the place with it. The grade depends on
 * the stored records alone, so events may repeat or arrive in any order. It also runs for an
 * unlinked couple, where an account deletion removes verifications.
 */
export function recomputeGrade(coupleId: string, placeId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const place = await readRecord<Place>(getRecordPath(coupleId, 'places', placeId), transaction);
    if (!place) return;
    const { docs } = await transaction.get(
      queryVerifications(coupleId, placeId)
        .where('userId', '==', userId)
        .orderBy('visitedOn', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1),
    );
    const latestVerification = decodeSnapshot<PlaceVerification>(docs[0]);
    const latestVisits = { ...place.latestVisits };
    if (latestVerification) latestVisits[userId] = toVisitSummary(latestVerification);
    else delete latestVisits[userId];
    const fields = deriveGradeFields(latestVisits);
    // A later visit that confirms the grade does not make it a new one.
    if (
      fields.grade === place.grade &&
      place.gradedOn &&
      fields.gradedOn &&
      place.gradedOn < fields.gradedOn
    ) {
      fields.gradedOn = place.gradedOn;
    }
    transaction.update(getDocument(place.documentPath), fields);
  });
}
