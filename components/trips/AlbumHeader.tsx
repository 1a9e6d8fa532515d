import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripMemories } from '@/components/memories/TripMemories';
import { AppText } from '@/components/shared/AppText';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { getTranslucentColor } from '@/constants/colors';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { formatCount } from '@/lib/domain/text';
import {
  countTripDays,
  formatTripCountdown,
  formatTripDates,
  hasOrderedDates,
} from '@/lib/domain/trips';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Album } from '@/lib/stores/tripPhotoStore';
import type { CalendarDate } from '@/types/records';
import type { Trip } from '@/types/trips';

import { CoverText, TripCover } from './TripCover';
import { openTripForm } from './tripNavigation';

interface AlbumHeaderProps {
  trip: Trip;
  album: Album;
  /** The cover's least height below the status bar. */
  coverHeight: number;
  onAddPhotos(): void;
}

/** Returns `Oct 9 – 12, 2026 · 4 days · D+389`. A trip from before the couple has no day count. */
function describeDates(trip: Trip, coupleStartDate: CalendarDate): string {
  const parts = [formatTripDates(trip)];
  if (trip.startDate < trip.endDate) parts.push(formatCount(countTripDays(trip), 'day'));
  if (trip.startDate >= coupleStartDate) {
    parts.push(`D+${calculateDayCount(coupleStartDate, trip.startDate)}`);
  }
  return parts.join(' · ');
}

export function AlbumHeader({ trip, album, coverHeight, onAddPhotos }: AlbumHeaderProps) {
  const { couple, partner } = useCouple();
  const countdown = formatTripCountdown(trip, useToday());
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View
        className="justify-end"
        style={{ minHeight: insets.top + coverHeight, paddingTop: insets.top + 72 }}
      >
        <TripCover photoPath={album.coverPath} size="full" />
        {/* Keeps the status bar legible on a bright cover. */}
        <LinearGradient
          colors={[getTranslucentColor('background', 0.5), getTranslucentColor('background', 0)]}
          style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top + 32 }}
        />
        <CoverText endOpacity={1} className="gap-1 px-6 pb-3">
          <AppText
            role="heading"
            variant={trip.title.length > 24 ? 'subtitle' : 'title'}
            maxFontSizeMultiplier={1.15}
          >
            {trip.title}
          </AppText>
          <AppText variant="secondary">{describeDates(trip, couple.startDate)}</AppText>
        </CoverText>
      </View>
      <View className="gap-3.5 px-6">
        {countdown && <Pill icon="airplane" label={countdown} color="trips" />}
        {trip.description ? (
          <AppText variant="secondary" color="textSecondary" selectable>
            {trip.description}
          </AppText>
        ) : null}
        <SyncStatus recordPath={trip.documentPath} />
        {!hasOrderedDates(trip) && (
          <Notice
            icon="calendar-outline"
            color="danger"
            message={`${partner.displayName} changed the dates too, and the trip would end before it starts. Choose them again.`}
            onPress={() => openTripForm({ editId: trip.id })}
          />
        )}
        <ConnectionNotice />
        <TripMemories trip={trip} />
        {album.photos.length + album.photoCount > 0 && (
          <View className="min-h-11 flex-row items-center justify-between gap-3">
            <AppText variant="label">{formatCount(album.photoCount, 'photo')}</AppText>
            <View>
              <Pill icon="add" label="Add photos" color="accent" onPress={onAddPhotos} />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
