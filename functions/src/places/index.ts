import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';

import type { PlaceVerification } from '@/types/places';

import { decodeSnapshot, deleteMatchingDocuments } from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';
import { deletePlace } from './deletePlace';
import { queryVerifications, recomputeGrade } from './grade';

const onPlaceVerificationWritten = onDocumentWritten(
  { document: 'couples/{coupleId}/placeVerifications/{verificationId}', retry: true },
  async ({ data, params: { coupleId } }) => {
    const before = decodeSnapshot<PlaceVerification>(data?.before);
    const after = decodeSnapshot<PlaceVerification>(data?.after);
    // The rules never let `placeId` or `userId` change, so either side has them.
    const verification = after ?? before;
    if (!verification) return;
    await recomputeGrade(coupleId, verification.placeId, verification.userId);
    await deleteReplacedPhoto(before?.photoPath, after?.photoPath);
  },
);

/** Each verification's own trigger then deletes its photo. */
const onPlaceDeleted = onDocumentDeleted(
  { document: 'couples/{coupleId}/places/{placeId}', retry: true },
  ({ params: { coupleId, placeId } }) =>
    deleteMatchingDocuments(queryVerifications(coupleId, placeId)),
);

export function createPlaceFunctions() {
  return { deletePlace, onPlaceDeleted, onPlaceVerificationWritten };
}
