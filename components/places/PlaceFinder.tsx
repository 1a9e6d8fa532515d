import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Skeleton } from '@/components/shared/Skeleton';
import { getServices } from '@/lib/services/registry';
import type { Coordinates, Place, PlaceDetails } from '@/types/places';

import { SearchInput } from './SearchInput';
import { SearchResults } from './SearchResults';
import { LocationNotice, useLocationRequest } from './useLocationRequest';

const DEBOUNCE_MS = 300;

interface PlaceFinderProps {
  places: Place[];
  onSelect(result: PlaceDetails): void;
  /** Nothing was found for `name`, and the user enters the place instead. */
  onEnterManually(name: string): void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setDebouncedText, DEBOUNCE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return text && debouncedText;
}

/** Searches for a restaurant by name or around the user, above the form that it fills. */
export function PlaceFinder({ places, onSelect, onEnterManually }: PlaceFinderProps) {
  const { placeSearch } = getServices();
  const [text, setText] = useState('');
  const [location, setLocation] = useState<Coordinates | null>(null);
  const searchText = useDebouncedText(text.trim());
  const { status: locationStatus, requestLocation } = useLocationRequest(setLocation);

  if (!placeSearch) {
    return (
      <Notice
        icon="information-circle-outline"
        message="Place search isn't set up, so enter the place below."
      />
    );
  }

  function clearSearch() {
    setText('');
    setLocation(null);
  }

  const isLocating = locationStatus === 'locating';
  const hasResults = searchText !== '' || location !== null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput
            label="Search restaurants"
            value={text}
            onChangeText={setText}
            trailing={
              hasResults && <IconButton icon="close" label="Clear search" onPress={clearSearch} />
            }
          />
        </View>
        <IconButton
          icon="navigate"
          label="Search near me"
          variant={location ? 'primary' : 'secondary'}
          isDisabled={isLocating}
          onPress={requestLocation}
        />
      </View>
      <LocationNotice status={locationStatus} />
      {isLocating && !hasResults && <Skeleton heights={[124]} />}
      {hasResults && (
        <SearchResults
          placeSearch={placeSearch}
          text={searchText}
          location={location}
          places={places}
          onSelect={(result) => {
            Keyboard.dismiss();
            clearSearch();
            onSelect(result);
          }}
          onEnterManually={() => {
            clearSearch();
            onEnterManually(searchText);
          }}
        />
      )}
      <View className="mt-1 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-borderDefault" />
        <AppText variant="caption" color="textTertiary">
          or enter it yourself
        </AppText>
        <View className="h-px flex-1 bg-borderDefault" />
      </View>
    </View>
  );
}
