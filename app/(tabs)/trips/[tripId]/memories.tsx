import { useLocalSearchParams } from 'expo-router';

import { MemoryList } from '@/components/memories/MemoryList';
import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { TripLoader } from '@/components/trips/TripLoader';
import { formatTripDay } from '@/lib/domain/trips';
import { useTripMemories } from '@/lib/stores/memoryStore';
import type { Trip } from '@/types/trips';

function TripTimeline({ trip }: { trip: Trip }) {
  const list = useTripMemories(trip, 'complete');
  return (
    <Screen hue="trips">
      <TitleBar title="along the way" navigation="back" />
      <MemoryList
        list={list}
        order="asc"
        formatHeading={(date) => formatTripDay(trip, date)}
        empty={{
          icon: 'footsteps',
          hue: 'trips',
          title: 'Nothing logged on these days',
          message: 'Places you verify, and meals and workouts you log during the trip, show here.',
        }}
      />
    </Screen>
  );
}

export default function TripMemoriesScreen() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripLoader tripId={tripId} renderScreen={(trip) => <TripTimeline trip={trip} />} />;
}
