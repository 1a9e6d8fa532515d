import type { CalendarDate, Instant } from '@/types/records';
import type { DaySummary } from '@/types/widget';

import { addCalendarDays, formatCalendarDate, parseCalendarDate, toCalendarDate } from './calendar';
import { calculateDayCount } from './dayCount';
import { formatMilestoneTitle, formatRemainingDays, getMilestoneProgress } from './milestones';

export function getDaySummary(startDate: CalendarDate, today: CalendarDate): DaySummary {
  const { milestone, remainingDayCount, fraction } = getMilestoneProgress(startDate, today);
  return {
    dayCount: calculateDayCount(startDate, today),
    startDateText: formatCalendarDate(startDate),
    milestoneTitle: formatMilestoneTitle(milestone),
    milestoneTiming: formatRemainingDays(remainingDayCount),
    milestoneFraction: fraction,
    isMilestoneDay: remainingDayCount === 0,
  };
}

/** Returns the summaries of `dayCount` dates from `now` on, each with its local midnight. */
export function listDaySummaries(startDate: CalendarDate, now: Instant, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addCalendarDays(toCalendarDate(now), index);
    return { midnight: parseCalendarDate(date), summary: getDaySummary(startDate, date) };
  });
}
