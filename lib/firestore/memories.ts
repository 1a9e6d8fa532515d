import { listEarlierDates } from '@/lib/domain/memories';
import { getCollectionPath, getRecordPath, type CoupleCollection } from '@/lib/domain/paths';
import type { Database, RecordQuery } from '@/types/database';
import type { Meal } from '@/types/meals';
import type { OnThisDaySources } from '@/types/memories';
import type { Place, PlaceVerification } from '@/types/places';
import type { CalendarDate, StoredRecord } from '@/types/records';
import type { Trip } from '@/types/trips';
import type { Workout } from '@/types/workouts';

const TRIP_MEMORY_PAGE_SIZE = 30;

/** The records of `collection` whose `dateField` is within the dates of `trip`. */
export function createTripDatesQuery<T extends StoredRecord>(
  { coupleId, startDate, endDate }: Trip,
  collection: CoupleCollection,
  dateField: keyof T & string,
): RecordQuery<T> {
  return {
    collectionPath: getCollectionPath(coupleId, collection),
    filters: [
      [dateField, '>=', startDate],
      [dateField, '<=', endDate],
    ],
    orderBy: [dateField, 'asc'],
    limit: TRIP_MEMORY_PAGE_SIZE,
  };
}

export function listPlaceIds(visits: PlaceVerification[]): string[] {
  return [...new Set(visits.map(({ placeId }) => placeId))].sort();
}

export async function fetchPlaceNames(database: Database, coupleId: string, placeIds: string[]) {
  const places = await Promise.all(
    placeIds.map((id) => database.fetchDocument<Place>(getRecordPath(coupleId, 'places', id))),
  );
  return Object.fromEntries(places.flatMap((place) => (place ? [[place.id, place.name]] : [])));
}

/** Runs one query for each collection, so it reads at most `5 × limit` documents in any year. */
export async function fetchOnThisDaySources(
  database: Database,
  coupleId: string,
  today: CalendarDate,
  limit: number,
): Promise<OnThisDaySources> {
  const dates = listEarlierDates(today);
  const fetchRecords = <T extends StoredRecord>(
    collection: CoupleCollection,
    filters: RecordQuery<T>['filters'],
  ) =>
    database.fetchQuery<T>({
      collectionPath: getCollectionPath(coupleId, collection),
      filters,
      limit,
    });

  const [trips, visits, meals, workouts] = await Promise.all([
    fetchRecords<Trip>('trips', [['monthDays', 'array-contains', today.slice(5)]]),
    fetchRecords<PlaceVerification>('placeVerifications', [['visitedOn', 'in', dates]]),
    fetchRecords<Meal>('meals', [['eatenOn', 'in', dates]]),
    fetchRecords<Workout>('workouts', [['performedOn', 'in', dates]]),
  ]);
  const placeNames = await fetchPlaceNames(database, coupleId, listPlaceIds(visits));
  return { trips, visits, placeNames, meals, workouts };
}
