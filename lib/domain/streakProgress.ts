import type { CoupleScope } from '@/types/account';
import type { CalendarDate } from '@/types/records';
import type { StreakSummary, Workout } from '@/types/workouts';

import { isDateCounted } from './streak';

/** Returns the earliest of the partners' `todays` that has not been counted yet. */
export function getOpenDate(summary: StreakSummary, todays: CalendarDate[]): CalendarDate | null {
  return [...todays].sort().find((date) => !isDateCounted(summary, date)) ?? null;
}

/** Says what would make `openDate` count, for a streak that shows `dayCount` days. */
export function describeStreakProgress(
  { me, partner }: CoupleScope,
  workouts: Workout[],
  openDate: CalendarDate | null,
  dayCount: number,
): string {
  if (!openDate) return 'Today counts. Well done, you two.';
  const hasWorkout = (userId: string) =>
    workouts.some((workout) => workout.userId === userId && workout.performedOn === openDate);
  const outcome = dayCount === 0 ? 'starts it' : `makes it ${dayCount + 1}`;
  if (hasWorkout(me.id) && hasWorkout(partner.id)) return 'You both worked out. Counting it…';
  if (hasWorkout(me.id)) return `${partner.displayName}'s workout ${outcome}`;
  if (hasWorkout(partner.id)) return `Your workout ${outcome}`;
  return `One workout each ${outcome}`;
}
