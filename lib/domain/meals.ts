import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Meal, MealTime, MealType } from '@/types/meals';
import type { Instant } from '@/types/records';

import { formatClockTime, toCalendarDate } from './calendar';
import { createOptionalTextSchema, MAX_NOTE_LENGTH } from './fieldSchemas';
import { getNutrition } from './nutrition';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export const mealTypeLabels: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** Returns the likeliest meal type at `instant` in the device's time zone. */
export function suggestMealType(instant: Instant): MealType {
  const hour = new Date(instant).getHours();
  if (hour >= 5 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}

/** Fixes the date and offset of `eatenAt` in the device's time zone. */
export function createMealTime(eatenAt: Instant): MealTime {
  // `|| 0` replaces -0, which Firestore would store as a double.
  const utcOffsetMin = -new Date(eatenAt).getTimezoneOffset() || 0;
  return { eatenAt, eatenOn: toCalendarDate(eatenAt), utcOffsetMin };
}

/** Returns the instant at which this device's clock shows the meal's original date and time. */
export function toDeviceClockInstant({ eatenAt, utcOffsetMin }: MealTime): Instant {
  const authorClock = new Date(eatenAt + utcOffsetMin * millisecondsInMinute).toISOString();
  // Without its "Z" suffix, an ISO date and time is parsed in the device's time zone.
  return new Date(authorClock.slice(0, -1)).getTime();
}

/** Formats the time of day that the author's clock showed. */
export function formatMealTime({ eatenAt, utcOffsetMin }: MealTime): string {
  return formatClockTime(eatenAt + utcOffsetMin * millisecondsInMinute, 'UTC');
}

/**
 * Parses the meal form's values. `existing` keeps its time unless `time` was changed, even if that
 * time of day is still to come after a flight west.
 */
export function createMealSchema(getNow: () => Instant, existing?: MealTime) {
  const isUnchanged = (instant: Instant) => existing && instant === toDeviceClockInstant(existing);
  return z.object({
    mealType: z.enum(MEAL_TYPES),
    time: z
      .number()
      .refine(
        (instant) => isUnchanged(instant) || instant < getNow() + millisecondsInMinute,
        "The time can't be in the future.",
      )
      .transform((instant): MealTime => {
        if (!existing || !isUnchanged(instant)) return createMealTime(instant);
        const { eatenAt, eatenOn, utcOffsetMin } = existing;
        return { eatenAt, eatenOn, utcOffsetMin };
      }),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

export type MealInput = z.output<ReturnType<typeof createMealSchema>>;

/** Returns the meal's dishes, or its type until it has any. */
export function describeMeal(meal: Pick<Meal, 'mealType' | 'analysis' | 'correction'>): string {
  return getNutrition(meal)?.dishes.join(', ') ?? mealTypeLabels[meal.mealType];
}

export function sortMealsLatestFirst(meals: Meal[]): Meal[] {
  return [...meals].sort((first, second) => second.eatenAt - first.eatenAt);
}
