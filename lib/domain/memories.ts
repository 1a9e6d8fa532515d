import { isExists } from 'date-fns/isExists';

import type { Meal } from '@/types/meals';
import type { Memory, MemorySources, OnThisDaySources } from '@/types/memories';
import type { PlaceVerification } from '@/types/places';
import type { CalendarDate } from '@/types/records';
import type { Trip } from '@/types/trips';
import type { Workout } from '@/types/workouts';

import { describeMeal, mealTypeLabels } from './meals';
import { formatCount } from './text';
import { countTripDays, getTripDayNumber, isDuringTrip } from './trips';
import { describeWorkout, formatDistance } from './workouts';

/** With their leap days, these stay within the 30 values of a Firestore `in` filter. */
const LOOKBACK_YEAR_COUNT = 20;

const getYear = (date: CalendarDate) => Number(date.slice(0, 4));
const hasLeapDay = (year: number) => isExists(year, 1, 29);

/** Returns today's date in each earlier year. In a common year, February 28 includes the 29th. */
export function listEarlierDates(today: CalendarDate): CalendarDate[] {
  const monthDay = today.slice(5);
  const includesLeapDay = monthDay === '02-28' && !hasLeapDay(getYear(today));
  return Array.from({ length: LOOKBACK_YEAR_COUNT }, (_, index) => getYear(today) - index - 1)
    .flatMap((year) => [`${year}-${monthDay}`, ...(includesLeapDay ? [`${year}-02-29`] : [])])
    .filter((date) => !date.endsWith('02-29') || hasLeapDay(getYear(date)));
}

/** Returns `1 year ago`, `3 years ago`. */
export function formatYearsAgo(date: CalendarDate, today: CalendarDate): string {
  return `${formatCount(getYear(today) - getYear(date), 'year')} ago`;
}

/** Verifications of one place on one date are one memory. */
function createPlaceMemories({ visits, placeNames }: MemorySources): Memory[] {
  const getKey = ({ placeId, visitedOn }: PlaceVerification) => `${placeId}_${visitedOn}`;
  const visitsByKey = new Map(visits.map((visit) => [getKey(visit), visit]));
  return [...visitsByKey].map(([key, { placeId, visitedOn, photoPath }]) => {
    const sharedVisits = visits.filter((visit) => getKey(visit) === key);
    return {
      kind: 'place',
      id: key,
      placeId,
      date: visitedOn,
      title: placeNames[placeId] ?? 'A place you visited',
      detail: `Scored ${sharedVisits.map(({ score }) => score).join(' and ')}`,
      photoPath,
      authorIds: [...new Set(sharedVisits.map(({ userId }) => userId))],
    };
  });
}

function createMealMemory(meal: Meal): Memory {
  const title = describeMeal(meal);
  const typeLabel = mealTypeLabels[meal.mealType];
  return {
    kind: 'meal',
    id: meal.id,
    date: meal.eatenOn,
    title,
    detail: title === typeLabel ? (meal.note ?? 'Meal') : typeLabel,
    photoPath: meal.photoPath,
    authorIds: [meal.userId],
  };
}

function createWorkoutMemory(workout: Workout): Memory {
  return {
    kind: 'workout',
    id: workout.id,
    workoutType: workout.type,
    date: workout.performedOn,
    title: describeWorkout(workout),
    detail: workout.distanceKm ? formatDistance(workout.distanceKm) : (workout.note ?? 'Workout'),
    photoPath: workout.photoPath,
    authorIds: [workout.userId],
  };
}

function createTripMemory(trip: Trip, date: CalendarDate): Memory {
  const dayCount = countTripDays(trip);
  return {
    kind: 'trip',
    id: `${trip.id}_${date}`,
    tripId: trip.id,
    date,
    title: trip.title,
    detail: dayCount === 1 ? 'Day trip' : `Day ${getTripDayNumber(trip, date)} of ${dayCount}`,
    photoPath: trip.coverPath,
    authorIds: [],
  };
}

/** Returns places, then meals in the order of eating, then workouts. */
export function createMemories(sources: MemorySources): Memory[] {
  const meals = [...sources.meals].sort((first, second) => first.eatenAt - second.eatenAt);
  return [
    ...createPlaceMemories(sources),
    ...meals.map(createMealMemory),
    ...sources.workouts.map(createWorkoutMemory),
  ];
}

/** Returns trips first. A trip that covers today's date only in this or a later year is left out. */
export function createOnThisDayMemories(sources: OnThisDaySources, today: CalendarDate): Memory[] {
  const tripMemories = listEarlierDates(today).flatMap((date) =>
    sources.trips
      .filter((trip) => isDuringTrip(trip, date))
      .map((trip) => createTripMemory(trip, date)),
  );
  return [...tripMemories, ...createMemories(sources)];
}

export type MemoryListRow =
  | { kind: 'heading'; key: string; date: CalendarDate }
  | { kind: 'memory'; key: string; memory: Memory };

/** Puts `memories` under a heading for each date, keeping their order within a date. */
export function createMemoryListRows(memories: Memory[], order: 'asc' | 'desc'): MemoryListRow[] {
  const dates = [...new Set(memories.map(({ date }) => date))].sort();
  if (order === 'desc') dates.reverse();
  return dates.flatMap<MemoryListRow>((date) => [
    { kind: 'heading', key: date, date },
    ...memories
      .filter((memory) => memory.date === date)
      .map((memory) => ({ kind: 'memory' as const, key: memory.id, memory })),
  ]);
}

/** Returns up to `count` of `memories`, taking each kind in turn so that none crowds out another. */
export function selectHighlights(memories: Memory[], count: number): Memory[] {
  const countsByKind = { trip: 0, place: 0, meal: 0, workout: 0 };
  return memories
    .map((memory) => ({ memory, rank: countsByKind[memory.kind]++ }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, count)
    .map(({ memory }) => memory);
}
