import { useEffect, useEffectEvent, useRef } from 'react';

import { addWeeks, summarizeWeek } from '@/lib/domain/week';
import { fetchWeekRecords } from '@/lib/firestore/week';
import { getServices } from '@/lib/services/registry';
import type { CalendarDate } from '@/types/records';
import type { WeekRecap } from '@/types/week';

import { useCouple } from './coupleScope';
import { useFetchedValue, type FetchedValue } from './fetchedValue';
import { useUnsentRecordCount } from './unsentRecords';

async function fetchWeekRecap(coupleId: string, weekStart: CalendarDate): Promise<WeekRecap> {
  const previousStart = addWeeks(weekStart, -1);
  const { database } = getServices();
  const records = await fetchWeekRecords(database, coupleId, previousStart, addWeeks(weekStart, 1));
  return {
    week: summarizeWeek(weekStart, records),
    previousWeek: summarizeWeek(previousStart, records),
  };
}

/** Fetches the recap again when its screen regains focus, and when the outbox has drained. */
export function useWeekRecap(weekStart: CalendarDate, isFocused: boolean): FetchedValue<WeekRecap> {
  const coupleId = useCouple().couple.id;
  const recap = useFetchedValue(
    `${coupleId}:${weekStart}`,
    () => fetchWeekRecap(coupleId, weekStart),
    'week',
  );

  const isOutboxEmpty = useUnsentRecordCount(coupleId) === 0;
  const refreshRecap = useEffectEvent(recap.retry);
  const previous = useRef({ isFocused, isOutboxEmpty });
  useEffect(() => {
    const hasGainedFocus = !previous.current.isFocused;
    const hasDrained = isOutboxEmpty && !previous.current.isOutboxEmpty;
    if (isFocused && (hasGainedFocus || hasDrained)) refreshRecap();
    previous.current = { isFocused, isOutboxEmpty };
  }, [isFocused, isOutboxEmpty]);

  return recap;
}
