import { useLocalSearchParams } from 'expo-router';

import { TripAlbum } from '@/components/trips/TripAlbum';
import { TripLoader } from '@/components/trips/TripLoader';

export default function TripAlbumScreen() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripLoader tripId={tripId} renderScreen={(trip) => <TripAlbum trip={trip} />} />;
}
