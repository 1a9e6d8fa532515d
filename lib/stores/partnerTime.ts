import { useShallow } from 'zustand/react/shallow';

import { formatClockTime } from '@/lib/domain/calendar';
import { hasTimeDifference, isNightTime } from '@/lib/domain/longDistance';

import { useClockStore } from './clockStore';
import { useCouple } from './coupleScope';

export function useIsLongDistance(): boolean {
  const { me, partner } = useCouple();
  return useClockStore(({ now }) => hasTimeDifference(now, me.timeZone, partner.timeZone));
}

/** Returns the partner's time of day, or `null` if both clocks show the same time. */
export function usePartnerLocalTime(): { time: string; isNight: boolean } | null {
  const { timeZone } = useCouple().partner;
  const isLongDistance = useIsLongDistance();
  return useClockStore(
    useShallow(({ now }) =>
      isLongDistance
        ? { time: formatClockTime(now, timeZone), isNight: isNightTime(now, timeZone) }
        : null,
    ),
  );
}
