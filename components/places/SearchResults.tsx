import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { Skeleton } from '@/components/shared/Skeleton';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { calculateDistanceMeters, formatMeters } from '@/lib/domain/distance';
import { findDuplicatePlace } from '@/lib/domain/places';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useFetchedValue } from '@/lib/stores/fetchedValue';
import type { Coordinates, Place, PlaceDetails, PlaceSearch } from '@/types/places';

interface SearchResultsProps {
  placeSearch: PlaceSearch;
  /** When blank, the results are the restaurants around `location`. */
  text: string;
  location: Coordinates | null;
  places: Place[];
  onSelect(result: PlaceDetails): void;
  onEnterManually(): void;
}

export function SearchResults(props: SearchResultsProps) {
  const { placeSearch, text, location, places, onSelect, onEnterManually } = props;
  const isOnline = useIsOnline();
  const {
    status,
    value: results,
    retry,
  } = useFetchedValue(JSON.stringify([text, location]), () =>
    location && !text
      ? placeSearch.searchNearby(location)
      : // Without a location, the place added last is the best guess at the couple's city.
        placeSearch.searchByText(text, location ?? places[0] ?? null),
  );

  if (!results && !isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="Search needs a connection. You can enter the place below."
      />
    );
  }
  if (status === 'error') {
    const message = "Search isn't working right now. Try again, or enter the place below.";
    return <Notice icon="alert-circle" color="danger" message={message} onPress={retry} />;
  }
  if (!results) return <Skeleton heights={[124]} />;
  if (results.length === 0) {
    const message = `Nothing found ${text ? `for “${text}”` : 'near you'}. Add it yourself.`;
    return <Notice icon="search" message={message} onPress={onEnterManually} />;
  }

  return (
    <View className="gap-1.5">
      <Surface className="px-3 py-1.5">
        {results.map((result) => {
          const isListed = findDuplicatePlace(places, result) !== undefined;
          const distance = location && formatMeters(calculateDistanceMeters(location, result));
          return (
            <Pressable
              key={result.providerPlaceId}
              role="button"
              onPress={() => onSelect(result)}
              className="py-2 active:opacity-70"
            >
              <SummaryRow
                leading={
                  <IconTile
                    name={isListed ? 'checkmark' : 'restaurant'}
                    color={isListed ? 'success' : 'places'}
                    size={40}
                  />
                }
                title={result.name}
                subtitle={[isListed && 'In your guide', distance, result.address]
                  .filter(Boolean)
                  .join(' · ')}
              />
            </Pressable>
          );
        })}
      </Surface>
      <AppText variant="caption" color="textTertiary" className="text-right">
        {placeSearch.attribution}
      </AppText>
    </View>
  );
}
