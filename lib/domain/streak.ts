import type { CalendarDate } from '@/types/records';
import type { DateRange, StreakSummary } from '@/types/workouts';

import { addCalendarDays, countDaysBetween } from './calendar';

export const GRAPH_DAY_COUNT = 30;

/** Twice the graph's span, so that deleting recent workouts does not leave it incomplete. */
const RECENT_DATE_COUNT = 60;

export const EMPTY_STREAK: StreakSummary = {
  current: 0,
  best: 0,
  lastCountedDate: null,
  countedRanges: [],
  recentDates: {},
};

function countRangeDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

function removeDate(ranges: DateRange[], date: CalendarDate): DateRange[] {
  return ranges.flatMap((range) => {
    if (date < range.start || date > range.end) return [range];
    const before = { start: range.start, end: addCalendarDays(date, -1) };
    const after = { start: addCalendarDays(date, 1), end: range.end };
    return [before, after].filter(({ start, end }) => start <= end);
  });
}

function addDate(ranges: DateRange[], date: CalendarDate): DateRange[] {
  const previousDate = addCalendarDays(date, -1);
  const nextDate = addCalendarDays(date, 1);
  const touchingRanges = ranges.filter(
    ({ start, end }) => end >= previousDate && start <= nextDate,
  );
  const bounds = [date, ...touchingRanges.flatMap(({ start, end }) => [start, end])].sort();
  return [
    ...ranges.filter(({ end }) => end < previousDate),
    { start: bounds[0] ?? date, end: bounds.at(-1) ?? date },
    ...ranges.filter(({ start }) => start > nextDate),
  ];
}

/** Returns `summary` with one date rechecked. `hasWorkout` has an entry for each member. */
export function updateStreakForDate(
  summary: StreakSummary,
  date: CalendarDate,
  hasWorkout: Record<string, boolean>,
): StreakSummary {
  const isCounted = Object.values(hasWorkout).every(Boolean);
  const countedRanges = (isCounted ? addDate : removeDate)(summary.countedRanges, date);
  const lastRange = countedRanges.at(-1);
  const recentDates = Object.entries(hasWorkout).map(([userId, isActive]) => {
    const otherDates = (summary.recentDates[userId] ?? []).filter((other) => other !== date);
    return [
      userId,
      (isActive ? [...otherDates, date] : otherDates).sort().slice(-RECENT_DATE_COUNT),
    ];
  });
  return {
    current: lastRange ? countRangeDays(lastRange) : 0,
    best: Math.max(summary.best, ...countedRanges.map(countRangeDays)),
    lastCountedDate: lastRange?.end ?? null,
    countedRanges,
    recentDates: Object.fromEntries(recentDates),
  };
}

/** The streak shows until its first uncounted date has ended in both partners' time zones. */
export function getDisplayedStreak(summary: StreakSummary, todays: CalendarDate[]): number {
  if (!summary.lastCountedDate) return 0;
  const firstUncountedDate = addCalendarDays(summary.lastCountedDate, 1);
  return todays.some((today) => today <= firstUncountedDate) ? summary.current : 0;
}

export function isDateCounted(summary: StreakSummary, date: CalendarDate): boolean {
  return summary.countedRanges.some(({ start, end }) => start <= date && date <= end);
}
