import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { TitleBar } from '@/components/shared/TitleBar';
import { summarizeVerifications } from '@/lib/domain/placeVisits';
import { getServices } from '@/lib/services/registry';
import { useCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import { usePlaceVerifications } from '@/lib/stores/placeStore';
import type { Place } from '@/types/places';

import { GradeSummary } from './GradeSummary';
import { toPin } from './GuideMap';
import { MapCanvas } from './MapCanvas';
import { openVerificationForm } from './placeNavigation';
import { PlaceOptions } from './PlaceOptions';
import { PlaceVisits } from './PlaceVisits';
import { VisitPhotos } from './VisitPhotos';

function LocationCard({ place }: { place: Place }) {
  const pins = [toPin(place, useCouple().me.id)];
  return (
    <Surface className="">
      <MapCanvas className="h-40" pins={pins} focus={pins} selectedId={place.id} />
      <ActionButton
        variant="text"
        icon="navigate-outline"
        label="Open in Maps"
        onPress={() => getServices().openMapsApp(place).catch(showErrorToast)}
      />
    </Surface>
  );
}

export function PlaceDetail({ place: listedPlace }: { place: Place }) {
  const { me } = useCouple();
  const verifications = usePlaceVerifications(listedPlace.id);
  // The full list is ahead of the place's summary, which waits for the server's trigger.
  const place =
    verifications.isFromServer && !verifications.hasMore
      ? { ...listedPlace, ...summarizeVerifications(verifications.records) }
      : listedPlace;
  const hasVisits = Object.keys(place.latestVisits).length > 0;
  const hasOwnVisit = me.id in place.latestVisits;

  return (
    <Screen hue="places">
      <TitleBar title="place" navigation="back">
        <PlaceOptions place={place} />
      </TitleBar>
      <ScrollContent>
        {hasVisits ? <VisitPhotos place={place} /> : <LocationCard place={place} />}
        <View className="gap-0.5 py-1">
          <AppText role="heading" variant="statistic" selectable>
            {place.name}
          </AppText>
          {place.address ? (
            <AppText variant="secondary" color="textSecondary" selectable>
              {place.address}
            </AppText>
          ) : null}
          <SyncStatus recordPath={place.documentPath} />
        </View>
        <GradeSummary place={place} />
        <ActionButton
          variant={hasOwnVisit ? 'secondary' : 'primary'}
          icon="camera-outline"
          label={hasOwnVisit ? 'Add another visit' : 'Verify a visit'}
          onPress={() => openVerificationForm({ placeId: place.id })}
        />
        <PlaceVisits place={place} list={verifications} />
        {hasVisits && (
          <>
            <AppText role="heading" variant="label" className="mt-1.5">
              Location
            </AppText>
            <LocationCard place={place} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
