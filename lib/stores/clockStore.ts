import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import { getDateInTimeZone, toCalendarDate } from '@/lib/domain/calendar';
import type { CalendarDate, Instant } from '@/types/records';

/** The current time, to the minute. Select a derived value, so a view renders only on its change. */
export const useClockStore = create<{ now: Instant }>(() => ({ now: Date.now() }));

export function refreshClock(): void {
  useClockStore.setState({ now: Date.now() });
}

/** Ticks at the start of each minute, and so at midnight in every time zone. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick() {
    refreshClock();
    timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }
  handleTick();
  return () => clearTimeout(timer);
}

/** Returns today's date on this device, or in `timeZone`. */
export function useToday(timeZone?: string): CalendarDate {
  return useClockStore(({ now }) =>
    timeZone ? getDateInTimeZone(now, timeZone) : toCalendarDate(now),
  );
}
