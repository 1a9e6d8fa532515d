import { millisecondsInHour, minutesInDay } from 'date-fns/constants';

import type { Instant } from '@/types/records';

import { getDateInTimeZone } from './calendar';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;

function getMinuteOfDay(now: Instant, timeZone: string): number {
  const [hour = 0, minute = 0] = new Date(now)
    .toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' })
    .split(':')
    .map(Number);
  return (hour * 60 + minute) % minutesInDay;
}

/** Two zones with different names but the same clock, such as Seoul and Tokyo, do not differ. */
export function hasTimeDifference(now: Instant, firstZone: string, secondZone: string): boolean {
  return (
    getMinuteOfDay(now, firstZone) !== getMinuteOfDay(now, secondZone) ||
    getDateInTimeZone(now, firstZone) !== getDateInTimeZone(now, secondZone)
  );
}

export function isNightTime(now: Instant, timeZone: string): boolean {
  const hour = getMinuteOfDay(now, timeZone) / 60;
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns the whole hours until `date` has ended in every one of `timeZones`, rounded down. */
export function countHoursUntilDateEnds(now: Instant, date: string, timeZones: string[]): number {
  const isOpenAfter = (hourCount: number) =>
    timeZones.some(
      (timeZone) => getDateInTimeZone(now + hourCount * millisecondsInHour, timeZone) <= date,
    );
  // Stepping through the hours stays correct on days that daylight saving lengthens or shortens.
  let hourCount = 0;
  while (isOpenAfter(hourCount + 1)) hourCount += 1;
  return hourCount;
}
