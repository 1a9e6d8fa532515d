import { useState } from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { listLatestVerifications } from '@/lib/stores/placeStore';
import type { RecordList } from '@/lib/stores/recordList';
import type { Place, PlaceVerification } from '@/types/places';

import { VisitCard } from './VisitCard';

const EARLIER_VISITS_PER_STEP = 6;

/** The latest visits show from the place's own summary until `list` has loaded. */
export function PlaceVisits({
  place,
  list,
}: {
  place: Place;
  list: RecordList<PlaceVerification>;
}) {
  const { me, partner } = useCouple();
  const isOnline = useIsOnline();
  const [visibleCount, setVisibleCount] = useState(EARLIER_VISITS_PER_STEP);
  const summaries = listLatestVerifications(place);
  const latestVisits = [me, partner].flatMap(({ id }) =>
    summaries.filter(({ userId }) => userId === id),
  );
  const findLoaded = (visitId: string) => list.records.find(({ id }) => id === visitId);
  const earlierVisits = list.records.filter(
    ({ id }) => !latestVisits.some((visit) => visit.id === id),
  );
  if (latestVisits.length === 0) return null;

  return (
    <>
      <AppText role="heading" variant="label" className="mt-1.5">
        {latestVisits.length === 1 ? 'Latest visit' : 'Latest visits'}
      </AppText>
      {latestVisits.map((summary) => {
        const loaded = findLoaded(summary.id);
        return (
          <VisitCard
            key={summary.id}
            place={place}
            verification={loaded ?? summary}
            isLoaded={loaded !== undefined}
          />
        );
      })}
      {!isOnline && latestVisits.some(({ id }) => !findLoaded(id)) && (
        <Notice
          icon="cloud-offline-outline"
          message="Comments and earlier visits load when you're back online."
        />
      )}
      {isOnline && list.status === 'error' && (
        <Notice
          icon="alert-circle"
          color="danger"
          message="We couldn't load comments and earlier visits. Try again."
          onPress={list.retry}
        />
      )}
      {earlierVisits.length > 0 && (
        <AppText role="heading" variant="label" className="mt-1.5">
          Earlier visits
        </AppText>
      )}
      {earlierVisits.slice(0, visibleCount).map((verification) => (
        <VisitCard key={verification.id} place={place} verification={verification} hasPhoto />
      ))}
      {earlierVisits.length > visibleCount && (
        <ActionButton
          variant="text"
          label="Show more visits"
          onPress={() => setVisibleCount(visibleCount + EARLIER_VISITS_PER_STEP)}
        />
      )}
    </>
  );
}
