import { useLocalSearchParams } from 'expo-router';

import { MissingPlace } from '@/components/places/MissingPlace';
import { PlaceDetail } from '@/components/places/PlaceDetail';
import { usePlace } from '@/lib/stores/placeStore';

export default function PlaceScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const { place, ...list } = usePlace(placeId);
  return place ? <PlaceDetail place={place} /> : <MissingPlace list={list} navigation="back" />;
}
