import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from '@/types/records';

/** Returns the date of `instant` in the time zone of this device. */
export function toCalendarDate(instant: Instant | Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the local midnight that starts `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Creating a formatter is far slower than using one, and list rows ask for dates as they render. */
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getDateInTimeZone(instant: Instant, timeZone: string): CalendarDate {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  const [month, day, year] = dateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns `end − start` in days; negative if `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Returns `dayCount` consecutive dates in ascending order, the last of which is `end`. */
export function listDatesEndingOn(end: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(end, index + 1 - dayCount));
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Returns `Today`, `Yesterday`, `Friday, Jan 8`, or with the year if that differs from today's. */
export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isSameYear ? 'EEEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** Formats a time of day in the device's 12- or 24-hour style. */
export function formatClockTime(instant: Instant, timeZone?: string): string {
  return new Date(instant).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit', timeZone });
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateInTimeZone(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
