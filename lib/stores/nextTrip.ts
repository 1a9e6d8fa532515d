import { useEffect, useEffectEvent, useRef } from 'react';

import { listUpcomingTrips } from '@/lib/domain/trips';
import { createUpcomingTripsQuery } from '@/lib/firestore/trips';
import { applyChanges } from '@/lib/outbox/overlay';
import { getServices } from '@/lib/services/registry';
import type { Trip } from '@/types/trips';

import { useToday } from './clockStore';
import { useCouple } from './coupleScope';
import { useFetchedValue } from './fetchedValue';
import { useOutboxItems, useQueuedChanges } from './outboxStore';

/**
 * Returns the trip that is under way or starts next, without a listener. It is fetched again when
 * `isVisible` turns on, when the date changes, and when a trip change from this phone has been
 * sent, because the outbox soon stops overlaying that change.
 */
export function useNextTrip(isVisible: boolean): Trip | undefined {
  const coupleId = useCouple().couple.id;
  const today = useToday();
  const query = createUpcomingTripsQuery(coupleId, today);
  const isTripPath = (path: string) => path.startsWith(`${query.collectionPath}/`);
  // The key omits the date, so the countdown continues from the cache on a later day offline.
  const { value: trips = [], retry } = useFetchedValue(
    coupleId,
    () => getServices().database.fetchQuery(query),
    'upcomingTrips',
  );
  const refetch = useEffectEvent(retry);

  const lastSentItemId = useOutboxItems(
    (items) =>
      items.filter(({ recordPath, status }) => status === 'sent' && isTripPath(recordPath)).at(-1)
        ?.id,
  );
  useEffect(() => {
    if (lastSentItemId) refetch();
  }, [lastSentItemId]);

  const hasMounted = useRef(false);
  useEffect(() => {
    if (hasMounted.current && isVisible) refetch();
    hasMounted.current = true;
  }, [isVisible, today]);

  return listUpcomingTrips(applyChanges(trips, useQueuedChanges(isTripPath)), today)[0];
}
