import { getCollectionPath } from '@/lib/domain/paths';
import type { RecordQuery } from '@/types/database';
import type { Place, PlaceVerification } from '@/types/places';

export function createPlacesQuery(coupleId: string): RecordQuery<Place> {
  return {
    collectionPath: getCollectionPath(coupleId, 'places'),
    orderBy: ['createdAt', 'desc'],
    limit: 500,
  };
}

/** Unordered, so that it needs no composite index. */
export function createPlaceVerificationsQuery(
  coupleId: string,
  placeId: string,
): RecordQuery<PlaceVerification> {
  return {
    collectionPath: getCollectionPath(coupleId, 'placeVerifications'),
    filters: [['placeId', '==', placeId]],
    limit: 100,
  };
}
