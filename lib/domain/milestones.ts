import { addYears } from 'date-fns/addYears';
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';

import type { Milestone, MilestoneProgress } from '@/types/milestones';
import type { CalendarDate } from '@/types/records';

import { addCalendarDays, countDaysBetween, parseCalendarDate, toCalendarDate } from './calendar';
import { calculateDayCount } from './dayCount';
import { formatCount } from './text';

const DAY_INTERVAL = 100;

/** `addYears` moves February 29 to February 28 in a year that has no such date. */
function getAnniversary(startDate: CalendarDate, yearCount: number): Milestone {
  const date = toCalendarDate(addYears(parseCalendarDate(startDate), yearCount));
  return { date, dayCount: calculateDayCount(startDate, date), yearCount };
}

/** Returns the number of anniversaries before `date`. */
function countAnniversaries(startDate: CalendarDate, date: CalendarDate): number {
  const yearCount = differenceInCalendarYears(
    parseCalendarDate(date),
    parseCalendarDate(startDate),
  );
  return Math.max(0, getAnniversary(startDate, yearCount).date < date ? yearCount : yearCount - 1);
}

/** Returns the first milestone on or after `today`. An anniversary wins a shared date. */
export function getNextMilestone(startDate: CalendarDate, today: CalendarDate): Milestone {
  const anniversary = getAnniversary(startDate, countAnniversaries(startDate, today) + 1);
  const dayCount = Math.ceil(calculateDayCount(startDate, today) / DAY_INTERVAL) * DAY_INTERVAL;
  if (anniversary.dayCount <= dayCount) return anniversary;
  return { date: addCalendarDays(startDate, dayCount - 1), dayCount, yearCount: null };
}

export function getMilestoneProgress(
  startDate: CalendarDate,
  today: CalendarDate,
): MilestoneProgress {
  const milestone = getNextMilestone(startDate, today);
  const yearCount = countAnniversaries(startDate, today);
  const previousDayCount = Math.max(
    Math.floor((milestone.dayCount - 1) / DAY_INTERVAL) * DAY_INTERVAL,
    yearCount > 0 ? getAnniversary(startDate, yearCount).dayCount : 0,
  );
  const elapsedDayCount = calculateDayCount(startDate, today) - previousDayCount;
  return {
    milestone,
    remainingDayCount: countDaysBetween(today, milestone.date),
    fraction: elapsedDayCount / (milestone.dayCount - previousDayCount),
  };
}

function getFollowingMilestone(startDate: CalendarDate, { date }: Milestone): Milestone {
  return getNextMilestone(startDate, addCalendarDays(date, 1));
}

/** Returns the first `limit` milestones on or after `today`, earliest first. */
export function listUpcomingMilestones(
  startDate: CalendarDate,
  today: CalendarDate,
  limit: number,
): Milestone[] {
  const milestones: Milestone[] = [];
  let milestone = getNextMilestone(startDate, today);
  while (milestones.length < limit) {
    milestones.push(milestone);
    milestone = getFollowingMilestone(startDate, milestone);
  }
  return milestones;
}

/** Returns the milestones before `today`, latest first. */
export function listPastMilestones(startDate: CalendarDate, today: CalendarDate): Milestone[] {
  const milestones: Milestone[] = [];
  let milestone = getNextMilestone(startDate, startDate);
  while (milestone.date < today) {
    milestones.push(milestone);
    milestone = getFollowingMilestone(startDate, milestone);
  }
  return milestones.reverse();
}

/** Returns `Day 500` or `2-year anniversary`. */
export function formatMilestoneTitle({ dayCount, yearCount }: Milestone): string {
  return yearCount === null ? `Day ${dayCount}` : `${yearCount}-year anniversary`;
}

/** Returns `500 days together` or `2 years together`. */
export function formatTimeTogether({ dayCount, yearCount }: Milestone): string {
  const duration =
    yearCount === null ? formatCount(dayCount, 'day') : formatCount(yearCount, 'year');
  return `${duration} together`;
}

/** Returns `today`, `tomorrow` or `in 18 days`. */
export function formatRemainingDays(remainingDayCount: number): string {
  if (remainingDayCount === 0) return 'today';
  return remainingDayCount === 1 ? 'tomorrow' : `in ${formatCount(remainingDayCount, 'day')}`;
}
