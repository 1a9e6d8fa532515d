import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { selectHighlights } from '@/lib/domain/memories';
import { useTripMemories } from '@/lib/stores/memoryStore';
import type { Trip } from '@/types/trips';

import { MemoryCard } from './MemoryCard';

const HIGHLIGHT_COUNT = 6;

/** A strip of the places, meals and workouts from the dates of `trip`; nothing if it has none. */
export function TripMemories({ trip }: { trip: Trip }) {
  const { memories, status, retry } = useTripMemories(trip, 'preview');
  if (status === 'error') {
    const message = "We couldn't load this trip's places, meals and workouts. Try again.";
    return <Notice icon="refresh" message={message} onPress={retry} />;
  }
  if (memories.length === 0) return null;
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="label">
          Along the way
        </AppText>
        <View>
          <Pill
            label="See all"
            color="trips"
            onPress={() => router.push(`/trips/${trip.id}/memories`)}
          />
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -24 }}
        contentContainerStyle={{ paddingHorizontal: 24, gap: 8 }}
      >
        {selectHighlights(memories, HIGHLIGHT_COUNT).map((memory) => (
          <MemoryCard key={memory.id} memory={memory} isCompact />
        ))}
      </ScrollView>
    </View>
  );
}
