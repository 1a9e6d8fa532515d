import { useMemo } from 'react';

import { createMemories, createOnThisDayMemories } from '@/lib/domain/memories';
import {
  createTripDatesQuery,
  fetchOnThisDaySources,
  fetchPlaceNames,
  listPlaceIds,
} from '@/lib/firestore/memories';
import { getServices } from '@/lib/services/registry';
import type { Meal } from '@/types/meals';
import type { PlaceVerification } from '@/types/places';
import type { Trip } from '@/types/trips';
import type { Workout } from '@/types/workouts';

import { useToday } from './clockStore';
import { useCouple } from './coupleScope';
import { useFetchedValue } from './fetchedValue';
import { useAutoPagination, useRecordList } from './recordList';

/** Records per collection. The preview's limit keeps the reads at launch constant and small. */
const ON_THIS_DAY_LIMITS = { preview: 3, complete: 200 };

export function useOnThisDay(extent: keyof typeof ON_THIS_DAY_LIMITS) {
  const coupleId = useCouple().couple.id;
  const today = useToday();
  const { status, value, retry } = useFetchedValue(
    `${coupleId}/${today}`,
    () =>
      fetchOnThisDaySources(getServices().database, coupleId, today, ON_THIS_DAY_LIMITS[extent]),
    `onThisDay:${extent}`,
  );
  const memories = useMemo(
    () => (value ? createOnThisDayMemories(value, today) : []),
    [value, today],
  );
  return { status, retry, memories };
}

/** The places, meals and workouts within the dates of `trip`. A preview loads one page of each. */
export function useTripMemories(trip: Trip, extent: 'preview' | 'complete') {
  const visits = useRecordList(
    createTripDatesQuery<PlaceVerification>(trip, 'placeVerifications', 'visitedOn'),
    'tripVisits',
  );
  const meals = useRecordList(createTripDatesQuery<Meal>(trip, 'meals', 'eatenOn'), 'tripMeals');
  const workouts = useRecordList(
    createTripDatesQuery<Workout>(trip, 'workouts', 'performedOn'),
    'tripWorkouts',
  );
  useAutoPagination(visits, extent === 'complete');
  useAutoPagination(meals, extent === 'complete');
  useAutoPagination(workouts, extent === 'complete');

  const placeIds = listPlaceIds(visits.records);
  const { value: placeNames } = useFetchedValue(
    `${trip.coupleId}/${placeIds.join()}`,
    () => fetchPlaceNames(getServices().database, trip.coupleId, placeIds),
    'tripPlaceNames',
  );
  const memories = useMemo(
    () =>
      createMemories({
        visits: visits.records,
        placeNames: placeNames ?? {},
        meals: meals.records,
        workouts: workouts.records,
      }),
    [visits.records, placeNames, meals.records, workouts.records],
  );

  const lists = [visits, meals, workouts];
  const failedLists = lists.filter(({ status }) => status === 'error');
  const unreadyList = failedLists[0] ?? lists.find(({ status }) => status === 'loading');
  return {
    memories,
    status: unreadyList?.status ?? 'ready',
    retry: () => failedLists.forEach((list) => list.retry()),
  };
}
