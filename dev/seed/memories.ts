import { subYears } from 'date-fns/subYears';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/lib/domain/calendar';
import type { CalendarDate } from '@/types/records';

import { getSampleAnalysis } from '../fakes/sampleAnalyses';
import type { SeededCouple } from './accounts';
import { createMealFields, seedMealPhotos } from './meals';
import { seedRecords } from './records';
import { createWorkoutFields } from './workouts';

export function subtractYears(date: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(subYears(parseCalendarDate(date), yearCount));
}

/** Writes meals and workouts during the demo's latest trip, and a year ago today. */
export async function seedDemoMemories({ coupleId, first, second, today }: SeededCouple) {
  const getTripDate = (dayNumber: number) => addCalendarDays(today, dayNumber - 94);
  const yearAgo = subtractYears(today, 1);
  const mealPlans = [
    [second, yearAgo, 'dinner'],
    [first, getTripDate(1), 'lunch'],
    [second, getTripDate(2), 'dinner'],
    [first, getTripDate(3), 'breakfast'],
    [second, getTripDate(4), 'lunch'],
    [first, yearAgo, 'snack'],
  ] as const;
  const meals = mealPlans.map(([{ id }, date, mealType], index) =>
    createMealFields(coupleId, id, date, {
      mealType,
      analysis: getSampleAnalysis(mealType, index),
    }),
  );
  // One member for each date, so that the seeded streak stays true.
  const workouts = [
    createWorkoutFields(coupleId, first.id, getTripDate(2), {
      type: 'walk',
      durationMin: 210,
      distanceKm: 15.1,
    }),
    createWorkoutFields(coupleId, second.id, getTripDate(3), { type: 'swim', durationMin: 25 }),
    createWorkoutFields(coupleId, first.id, yearAgo, { durationMin: 38, distanceKm: 6 }),
  ];
  await seedRecords(coupleId, 'meals', meals);
  await seedMealPhotos(coupleId, meals);
  await seedRecords(coupleId, 'workouts', workouts);
}
