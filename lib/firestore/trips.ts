import { getCollectionPath } from '@/lib/domain/paths';
import { MAX_ALBUM_PHOTO_COUNT } from '@/lib/domain/tripAlbum';
import type { RecordQuery } from '@/types/database';
import type { CalendarDate } from '@/types/records';
import type { Trip, TripPhoto } from '@/types/trips';

export function createTripsQuery(coupleId: string): RecordQuery<Trip> {
  return {
    collectionPath: getCollectionPath(coupleId, 'trips'),
    orderBy: ['startDate', 'desc'],
    limit: 30,
  };
}

/** More than one, so that the countdown has a successor when a trip ends or is deleted offline. */
export function createUpcomingTripsQuery(coupleId: string, today: CalendarDate): RecordQuery<Trip> {
  return {
    collectionPath: getCollectionPath(coupleId, 'trips'),
    filters: [['endDate', '>=', today]],
    orderBy: ['endDate', 'asc'],
    limit: 3,
  };
}

/** The whole album, which the cap bounds. It is sorted on the phone. */
export function createTripPhotosQuery({ coupleId, id }: Trip): RecordQuery<TripPhoto> {
  return {
    collectionPath: getCollectionPath(coupleId, 'tripPhotos'),
    filters: [['tripId', '==', id]],
    limit: MAX_ALBUM_PHOTO_COUNT,
  };
}
