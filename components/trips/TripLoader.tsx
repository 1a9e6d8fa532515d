import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/shared/FallbackScreen';
import { useTrip } from '@/lib/stores/tripStore';
import type { Trip } from '@/types/trips';

interface TripLoaderProps {
  tripId: string;
  renderScreen(trip: Trip): ReactNode;
}

/** Shows a screen about one trip once it has loaded, and otherwise why it has not. */
export function TripLoader({ tripId, renderScreen }: TripLoaderProps) {
  const { trip, ...list } = useTrip(tripId);
  if (trip) return renderScreen(trip);
  return (
    <FallbackScreen
      title="trip"
      navigation="back"
      list={list}
      skeletonHeights={[216, 112, 112]}
      empty={{
        icon: 'airplane',
        hue: 'trips',
        title: "This trip isn't here anymore",
        message: 'It was deleted, along with its album.',
      }}
    />
  );
}
