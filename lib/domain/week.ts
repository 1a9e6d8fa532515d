import { daysInWeek } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Meal } from '@/types/meals';
import type { Place } from '@/types/places';
import type { CalendarDate } from '@/types/records';
import type { ActivityTotals, DayActivity, WeekRecap, WeekSummary } from '@/types/week';
import type { Cheer, Workout } from '@/types/workouts';

import {
  addCalendarDays,
  formatCalendarDate,
  listDatesEndingOn,
  parseCalendarDate,
  toCalendarDate,
} from './calendar';
import { formatCount } from './text';

export const NO_ACTIVITY: ActivityTotals = { minutes: 0, distanceKm: 0 };

export interface WeekRecords {
  workouts: Workout[];
  meals: Meal[];
  cheers: Cheer[];
  places: Place[];
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

export function addWeeks(weekStart: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(weekStart, weekCount * daysInWeek);
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return listDatesEndingOn(addCalendarDays(weekStart, daysInWeek - 1), daysInWeek);
}

/** Returns `Jan 4 – 10` or `Dec 28 – Jan 3`, with the year unless the week ends in today's. */
export function formatWeekRange(weekStart: CalendarDate, today: CalendarDate): string {
  const weekEnd = addCalendarDays(weekStart, daysInWeek - 1);
  const endPattern = weekEnd.slice(0, 7) === weekStart.slice(0, 7) ? 'd' : 'MMM d';
  const yearPattern = weekEnd.slice(0, 4) === today.slice(0, 4) ? '' : ', yyyy';
  return `${formatCalendarDate(weekStart, 'MMM d')} – ${formatCalendarDate(weekEnd, endPattern + yearPattern)}`;
}

function summarizeDay(date: CalendarDate, workouts: Workout[]): DayActivity {
  const minutesByUser: Record<string, number> = {};
  for (const { userId, durationMin, performedOn } of workouts) {
    if (performedOn === date) minutesByUser[userId] = (minutesByUser[userId] ?? 0) + durationMin;
  }
  return { date, minutesByUser, isCounted: Object.keys(minutesByUser).length === 2 };
}

/** Totals the `records` that fall in the week. A cheer's date is this device's. */
export function summarizeWeek(weekStart: CalendarDate, records: WeekRecords): WeekSummary {
  const dates = listWeekDates(weekStart);
  const workouts = records.workouts.filter(({ performedOn }) => dates.includes(performedOn));
  const days = dates.map((date) => summarizeDay(date, workouts));
  const activityByUser: Record<string, ActivityTotals> = {};
  for (const { userId, durationMin, distanceKm } of workouts) {
    const totals = activityByUser[userId] ?? NO_ACTIVITY;
    activityByUser[userId] = {
      minutes: totals.minutes + durationMin,
      distanceKm: totals.distanceKm + (distanceKm ?? 0),
    };
  }
  return {
    days,
    countedDayCount: days.filter(({ isCounted }) => isCounted).length,
    activityByUser,
    mealCount: records.meals.filter(({ eatenOn }) => dates.includes(eatenOn)).length,
    cheerCount: records.cheers.filter(({ createdAt }) => dates.includes(toCalendarDate(createdAt)))
      .length,
    gradedPlaces: records.places
      .filter(({ gradedOn }) => gradedOn !== null && dates.includes(gradedOn))
      .map(({ id, name, grade }) => ({ id, name, grade })),
  };
}

export function sumDayMinutes({ minutesByUser }: DayActivity): number {
  return Object.values(minutesByUser).reduce((sum, minutes) => sum + minutes, 0);
}

export function sumWeekMinutes({ days }: WeekSummary): number {
  return days.reduce((sum, day) => sum + sumDayMinutes(day), 0);
}

export function isWeekEmpty(week: WeekSummary): boolean {
  return sumWeekMinutes(week) + week.mealCount + week.cheerCount + week.gradedPlaces.length === 0;
}

/** Uses only the couple's combined totals, and compares the weeks only to report an increase. */
export function describeWeek({ week, previousWeek }: WeekRecap, isCurrentWeek: boolean): string {
  const minutes = sumWeekMinutes(week);
  const addedDayCount = week.countedDayCount - previousWeek.countedDayCount;
  const addedMinutes = minutes - sumWeekMinutes(previousWeek);
  if (week.countedDayCount === daysInWeek) return 'All seven days, together. What a week.';
  if (addedDayCount > 0) {
    return `${formatCount(addedDayCount, 'more day')} together than the week before.`;
  }
  if (addedMinutes > 0) {
    return `${formatCount(addedMinutes, 'more minute')} of moving than the week before.`;
  }
  if (minutes > 0) return `${formatCount(minutes, 'minute')} between you, and every one counts.`;
  return isCurrentWeek
    ? 'The week is yours. A short walk is a lovely start.'
    : 'A week of rest. Those matter too.';
}
