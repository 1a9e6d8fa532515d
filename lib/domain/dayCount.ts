import type { CalendarDate } from '@/types/records';

import { countDaysBetween } from './calendar';

/** The start date is day 1. A partner whose time zone has not reached it yet also sees day 1. */
export function calculateDayCount(startDate: CalendarDate, today: CalendarDate): number {
  return Math.max(1, countDaysBetween(startDate, today) + 1);
}
