// An archive's lists. They have no cache name, so its records are not stored on the phone.
import { createAllMealsQuery } from '@/lib/firestore/archive';
import { createMessagesQuery } from '@/lib/firestore/chat';
import { createPlacesQuery, createPlaceVerificationsQuery } from '@/lib/firestore/places';
import { createTripPhotosQuery, createTripsQuery } from '@/lib/firestore/trips';
import { createWorkoutsQuery } from '@/lib/firestore/workouts';
import type { Place } from '@/types/places';
import type { Trip } from '@/types/trips';

import { useCouple } from './coupleScope';
import { useRecordList } from './recordList';

export function useArchivedMessages() {
  return useRecordList(createMessagesQuery(useCouple().couple.id));
}

export function useArchivedWorkouts() {
  return useRecordList(createWorkoutsQuery(useCouple().couple.id));
}

export function useArchivedMeals() {
  return useRecordList(createAllMealsQuery(useCouple().couple.id));
}

export function useArchivedPlaces() {
  return useRecordList({ ...createPlacesQuery(useCouple().couple.id), limit: 30 });
}

export function useArchivedVisits({ coupleId, id }: Place) {
  return useRecordList(createPlaceVerificationsQuery(coupleId, id));
}

export function useArchivedTrips() {
  return useRecordList(createTripsQuery(useCouple().couple.id));
}

export function useArchivedTripPhotos(trip: Trip) {
  return useRecordList(createTripPhotosQuery(trip));
}
