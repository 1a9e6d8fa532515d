import { createPlaceFields, createVerificationFields } from '@/dev/seed/places';
import { seedRecords } from '@/dev/seed/records';

/** Writes a place that both members verified on `visitedOn`. Resolves with its ID. */
export async function seedSharedVisit({ coupleId, first, second }, name, visitedOn) {
  const place = createPlaceFields(coupleId, first.id, { name });
  const verifications = [first, second].map(({ id }) =>
    createVerificationFields(coupleId, { placeId: place.id, userId: id, score: 5, visitedOn }),
  );
  await seedRecords(coupleId, 'places', [place]);
  await seedRecords(coupleId, 'placeVerifications', verifications);
  return place.id;
}
