import { z } from 'zod';

import type { CalendarDate } from '@/types/records';
import type { Workout, WorkoutType } from '@/types/workouts';

import {
  createOptionalTextSchema,
  createPastDateSchema,
  createRequiredTextSchema,
  createTypedNumberSchema,
  MAX_NOTE_LENGTH,
} from './fieldSchemas';
import { groupByKey } from './grouping';

export const WORKOUT_TYPES = ['run', 'walk', 'gym', 'cycling', 'swim', 'yoga', 'other'] as const;

export const workoutTypeLabels: Record<WorkoutType, string> = {
  run: 'Run',
  walk: 'Walk',
  gym: 'Gym',
  cycling: 'Cycling',
  swim: 'Swim',
  yoga: 'Yoga',
  other: 'Other',
};

export const CHEER_EMOJI = ['👏', '💪', '🔥', '❤️', '🎉'] as const;
export const MAX_CHEER_LENGTH = 100;

export const cheerTextSchema = createRequiredTextSchema(MAX_CHEER_LENGTH, 'Write a few words.');

const DURATION_RANGE_MESSAGE = 'Enter 1 to 600 minutes.';
const DISTANCE_RANGE_MESSAGE = 'Enter 0 to 300 km.';

/** Parses the workout form's typed values. `today` is the author's date. */
export function createWorkoutSchema(today: CalendarDate) {
  return z.object({
    type: z.enum(WORKOUT_TYPES),
    durationMin: createTypedNumberSchema('30').pipe(
      z
        .number('Enter how many minutes it took.')
        .int('Use whole minutes, like 30.')
        .min(1, DURATION_RANGE_MESSAGE)
        .max(600, DURATION_RANGE_MESSAGE),
    ),
    distanceKm: createTypedNumberSchema('5.2').pipe(
      z.number().min(0, DISTANCE_RANGE_MESSAGE).max(300, DISTANCE_RANGE_MESSAGE).nullable(),
    ),
    performedOn: createPastDateSchema(today),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

export type WorkoutInput = z.output<ReturnType<typeof createWorkoutSchema>>;

/** Returns `Run · 32 min`. */
export function describeWorkout({ type, durationMin }: Pick<Workout, 'type' | 'durationMin'>) {
  return `${workoutTypeLabels[type]} · ${durationMin} min`;
}

/** Returns `5.2 km`, with at most two decimals. */
export function formatDistance(distanceKm: number): string {
  return `${Number(distanceKm.toFixed(2))} km`;
}

export interface WorkoutDay {
  date: CalendarDate;
  /** In the order of logging. */
  workouts: Workout[];
}

/** Groups `workouts` by date, latest first. `today` has a row even when it has no workout. */
export function groupWorkoutsByDay(workouts: Workout[], today: CalendarDate): WorkoutDay[] {
  const oldestFirst = [...workouts].sort((first, second) => first.createdAt - second.createdAt);
  const workoutsByDate = groupByKey(oldestFirst, ({ performedOn }) => performedOn);
  if (!workoutsByDate.has(today)) workoutsByDate.set(today, []);
  return [...workoutsByDate]
    .map(([date, dayWorkouts]) => ({ date, workouts: dayWorkouts }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}
