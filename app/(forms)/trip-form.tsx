import { useLocalSearchParams } from 'expo-router';

import { TripForm } from '@/components/trips/TripForm';
import { TripLoader } from '@/components/trips/TripLoader';

export default function TripFormScreen() {
  const { editId } = useLocalSearchParams<{ editId?: string }>();
  if (!editId) return <TripForm />;
  return <TripLoader tripId={editId} renderScreen={(trip) => <TripForm trip={trip} />} />;
}
