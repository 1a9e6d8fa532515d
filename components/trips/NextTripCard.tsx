import { useIsFocused } from 'expo-router';
import { View } from 'react-native';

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
    <Surface
      onPress={() => openTripAlbum(trip.id)}
      className="flex-row flex-wrap items-center gap-2 p-4"
    >
      <View className="grow basis-[190px]">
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
          trailing={null}
        />
      </View>
      <View>
        <Pill label={countdown} color="trips" />
      </View>
    </Surface>
  );
}
