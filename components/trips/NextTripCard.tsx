import { useIsFocused } from 'expo-router';

import { IconTile } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { Pill } from '@/components/shared/Pill';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { formatTripCountdown, formatTripDates } from '@/lib/domain/trips';
import { useToday } from '@/lib/stores/clockStore';
import { useNextTrip } from '@/lib/stores/nextTrip';

import { openTripAlbum } from './tripNavigation';

export function NextTripCard() {
  const trip = useNextTrip(useIsFocused());
  const today = useToday();
  const countdown = trip && formatTripCountdown(trip, today);
  if (!trip || !countdown) return null;
  return (
    <Surface onPress={() => openTripAlbum(trip.id)}>
      <SummaryRow
        leading={
          trip.coverPath ? (
            <Photo photo={trip.coverPath} className="h-11 w-11 rounded-inner" />
          ) : (
            <IconTile name="airplane" color="trips" />
          )
        }
        title={trip.title}
        subtitle={formatTripDates(trip)}
        trailing={<Pill label={countdown} color="trips" />}
      />
    </Surface>
  );
}
