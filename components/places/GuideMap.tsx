import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/components/shared/haptics';
import { getPlaceStatus } from '@/lib/domain/places';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Place } from '@/types/places';

import { MapCanvas, type Pin } from './MapCanvas';
import { PlaceCard } from './PlaceCard';

export function toPin(place: Place, userId: string): Pin {
  const { id, name, lat, lng } = place;
  return { id, name, lat, lng, status: getPlaceStatus(place, userId) };
}

export function GuideMap({ places }: { places: Place[] }) {
  const userId = useCouple().me.id;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pins = useMemo(() => places.map((place) => toPin(place, userId)), [places, userId]);
  const selectedPlace = places.find(({ id }) => id === selectedId);
  return (
    <View className="flex-1 overflow-hidden rounded-t-card">
      <MapCanvas
        className="flex-1"
        pins={pins}
        focus={pins}
        selectedId={selectedId}
        onSelect={(placeId) => {
          playSelectionHaptic();
          setSelectedId(placeId);
        }}
        onPress={() => setSelectedId(null)}
      />
      {selectedPlace && (
        <View className="absolute bottom-3 left-3 right-3">
          <PlaceCard place={selectedPlace} />
        </View>
      )}
    </View>
  );
}
