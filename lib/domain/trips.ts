import { z } from 'zod';

import type { CalendarDate } from '@/types/records';
import type { Trip, TripDates } from '@/types/trips';

import { addCalendarDays, countDaysBetween, formatCalendarDate } from './calendar';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NOTE_LENGTH,
} from './fieldSchemas';
import { formatNumber } from './text';

export const MAX_TRIP_TITLE_LENGTH = 60;

/** Any run of this many days covers every day of the year, February 29 included. */
const LEAP_CYCLE_DAY_COUNT = 1461;

export function hasOrderedDates({ startDate, endDate }: TripDates): boolean {
  return startDate <= endDate;
}

export const tripSchema = z
  .object({
    title: createRequiredTextSchema(MAX_TRIP_TITLE_LENGTH, 'Give your trip a title.'),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    description: createOptionalTextSchema(MAX_NOTE_LENGTH),
  })
  .refine(hasOrderedDates, {
    path: ['endDate'],
    error: "The end date can't be before the start date.",
  });

export type TripInput = z.output<typeof tripSchema>;

/** Returns those of `fields` whose value in `input` differs from the one in `original`. */
export function pickChangedFields(
  original: TripInput,
  input: TripInput,
  fields: (keyof TripInput)[],
): Partial<TripInput> {
  const changedFields = fields.filter((field) => input[field] !== original[field]);
  return Object.fromEntries(changedFields.map((field) => [field, input[field]]));
}

export function countTripDays({ startDate, endDate }: TripDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isDuringTrip({ startDate, endDate }: TripDates, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

/** The start date is day 1. */
export function getTripDayNumber({ startDate }: TripDates, date: CalendarDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Returns `Day 2 · Sat, Oct 10`, or the full date if it is outside the trip. */
export function formatTripDay(trip: TripDates, date: CalendarDate): string {
  if (!isDuringTrip(trip, date)) return formatCalendarDate(date);
  return `Day ${getTripDayNumber(trip, date)} · ${formatCalendarDate(date, 'EEE, MMM d')}`;
}

/** Returns `Oct 9 – 12, 2026`, repeating the month and year only where they differ. */
export function formatTripDates({ startDate, endDate }: TripDates): string {
  const formatRange = (startPattern?: string, endPattern?: string) =>
    `${formatCalendarDate(startDate, startPattern)} – ${formatCalendarDate(endDate, endPattern)}`;
  if (startDate === endDate) return formatCalendarDate(startDate);
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return formatRange('MMM d', 'd, yyyy');
  return startDate.slice(0, 4) === endDate.slice(0, 4) ? formatRange('MMM d') : formatRange();
}

/** Returns `In 12 days`, `Tomorrow` or `Day 2 of 4`; `null` once the trip has ended. */
export function formatTripCountdown(trip: TripDates, today: CalendarDate): string | null {
  if (trip.endDate < today) return null;
  const daysUntilStart = countDaysBetween(today, trip.startDate);
  if (daysUntilStart > 1) return `In ${formatNumber(daysUntilStart)} days`;
  if (daysUntilStart === 1) return 'Tomorrow';
  const dayCount = countTripDays(trip);
  return dayCount === 1 ? 'Today' : `Day ${getTripDayNumber(trip, today)} of ${dayCount}`;
}

/** Returns the trips that have not ended, soonest first. */
export function listUpcomingTrips<T extends TripDates>(trips: T[], today: CalendarDate): T[] {
  return trips
    .filter(({ endDate }) => endDate >= today)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export type TripListRow = { kind: 'heading'; text: string } | { kind: 'trip'; trip: Trip };

/** Lists upcoming trips first, then past ones by year. `trips` is ordered latest first. */
export function createTripListRows(trips: Trip[], today: CalendarDate): TripListRow[] {
  const pastTrips = trips.filter(({ endDate }) => endDate < today);
  const rows: TripListRow[] = [];
  let previousHeading = '';
  for (const trip of [...listUpcomingTrips(trips, today), ...pastTrips]) {
    const upcomingHeading = trip.startDate <= today ? 'Happening now' : 'Coming up';
    const heading = trip.endDate < today ? trip.startDate.slice(0, 4) : upcomingHeading;
    if (heading !== previousHeading) rows.push({ kind: 'heading', text: heading });
    rows.push({ kind: 'trip', trip });
    previousHeading = heading;
  }
  return rows;
}

/** Returns the distinct `MM-DD` of the trip's dates, in the order of the trip. */
export function listMonthDays(trip: TripDates): string[] {
  const length = Math.min(countTripDays(trip), LEAP_CYCLE_DAY_COUNT);
  const dates = Array.from({ length }, (_, index) => addCalendarDays(trip.startDate, index));
  return [...new Set(dates.map((date) => date.slice(5)))];
}

/** Returns why `userId` cannot delete `trip`, in the user's words, or `null` if they can. */
export function getTripDeletionRefusal(
  { createdBy }: Pick<Trip, 'createdBy'>,
  userId: string,
  partner: { displayName: string; hasPhotos: boolean },
): string | null {
  const { displayName, hasPhotos } = partner;
  if (createdBy !== userId) return `${displayName} created this trip, so only they can delete it.`;
  if (!hasPhotos) return null;
  return `This album holds photos from ${displayName}. You can delete the trip once they have removed theirs.`;
}
