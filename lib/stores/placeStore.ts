import { useMemo } from 'react';

import { getCollectionPath, getRecordPath, splitRecordPath } from '@/lib/domain/paths';
import { sortVisits, summarizeVerifications } from '@/lib/domain/placeVisits';
import { createPlacesQuery, createPlaceVerificationsQuery } from '@/lib/firestore/places';
import { applyChanges } from '@/lib/outbox/overlay';
import type { RecordChange, RecordQuery } from '@/types/database';
import type { Place, PlaceVerification } from '@/types/places';
import type { StoredRecord } from '@/types/records';

import { useCouple } from './coupleScope';
import { useQueuedChanges } from './outboxStore';
import { useAutoPagination, useRecordList, type RecordList } from './recordList';

/** Loads every page of `query`, because its records are ordered and filtered on the phone. */
function useCompleteList<T extends StoredRecord>(query: RecordQuery<T>, cacheName: string) {
  const list = useRecordList(query, cacheName);
  useAutoPagination(list);
  return list;
}

/** Returns the verifications that `place.latestVisits` summarizes, without their comments. */
export function listLatestVerifications(place: Place): PlaceVerification[] {
  return Object.entries(place.latestVisits).map(([userId, visit]) => ({
    ...visit,
    userId,
    placeId: place.id,
    comment: null,
    documentPath: getRecordPath(place.coupleId, 'placeVerifications', visit.id),
  }));
}

/** Anticipates the grade fields that the server will write once `changes` have arrived. */
function applyVerificationChanges(place: Place, changes: RecordChange[]): Place {
  const verifications = listLatestVerifications(place);
  const verificationPaths = new Set(verifications.map(({ documentPath }) => documentPath));
  for (const change of changes) {
    if (change.kind === 'create' && change.fields.placeId === place.id)
      verificationPaths.add(change.path);
  }
  const relevantChanges = changes.filter(({ path }) => verificationPaths.has(path));
  if (relevantChanges.length === 0) return place;
  return { ...place, ...summarizeVerifications(applyChanges(verifications, relevantChanges)) };
}

/** Every place in the guide, newest first, graded with the verifications in the outbox too. */
export function usePlaces(): RecordList<Place> {
  const coupleId = useCouple().couple.id;
  const list = useCompleteList(createPlacesQuery(coupleId), 'places');
  const verificationsPath = getCollectionPath(coupleId, 'placeVerifications');
  const changes = useQueuedChanges(
    (path) => splitRecordPath(path).collectionPath === verificationsPath,
  );
  return useMemo(() => {
    if (changes.length === 0) return list;
    return {
      ...list,
      records: list.records.map((place) => applyVerificationChanges(place, changes)),
    };
  }, [list, changes]);
}

/** `status` stays `loading` while a later page may still hold the place. */
export function usePlace(placeId: string | undefined) {
  const { records, status, hasMore, retry } = usePlaces();
  const place = records.find(({ id }) => id === placeId);
  return { place, status: status === 'ready' && hasMore ? 'loading' : status, retry };
}

/** Both members' verifications of a place, latest first. */
export function usePlaceVerifications(placeId: string): RecordList<PlaceVerification> {
  const query = createPlaceVerificationsQuery(useCouple().couple.id, placeId);
  const list = useCompleteList(query, 'placeVerifications');
  return useMemo(() => ({ ...list, records: sortVisits(list.records) }), [list]);
}
