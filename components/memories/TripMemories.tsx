import type { Trip } from '@/types/trips';

export function TripMemories(_props: { trip: Trip }) {
  return null;
}
