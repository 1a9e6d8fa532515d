import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { formatCount } from '@/lib/domain/text';
import { formatTripCountdown, formatTripDates } from '@/lib/domain/trips';
import { useToday } from '@/lib/stores/clockStore';
import { useSyncState } from '@/lib/stores/outboxStore';
import { useUploadingPhotoCount } from '@/lib/stores/tripPhotoStore';
import type { Trip } from '@/types/trips';

import { CoverText, TripCover } from './TripCover';
import { openTripAlbum } from './tripNavigation';

function CoverBadge({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-background/80 px-2.5 py-1">
      <Icon name={icon} color="trips" size={13} />
      <AppText variant="caption" weight="medium">
        {label}
      </AppText>
    </View>
  );
}

export function TripCard({ trip }: { trip: Trip }) {
  const countdown = formatTripCountdown(trip, useToday());
  const uploadingCount = useUploadingPhotoCount(trip);
  const isSynced = useSyncState(trip.documentPath) === 'synced';
  const photoSummary = trip.photoCount > 0 ? ` · ${formatCount(trip.photoCount, 'photo')}` : '';
  return (
    <Surface className="mb-3.5">
      <Pressable
        role="button"
        onPress={() => openTripAlbum(trip.id)}
        className={`justify-between active:opacity-80 ${trip.coverPath ? 'min-h-[216px]' : 'min-h-[164px]'}`}
      >
        <TripCover photoPath={trip.coverPath} size="thumbnail" />
        <View className="flex-row flex-wrap gap-2 px-4 pt-4">
          {countdown && <CoverBadge icon="airplane" label={countdown} />}
          {uploadingCount > 0 && (
            <CoverBadge icon="cloud-upload-outline" label={`${uploadingCount} to upload`} />
          )}
        </View>
        <CoverText endOpacity={0.85} className="gap-0.5 px-4 pb-4">
          <AppText variant="statistic" numberOfLines={2} maxFontSizeMultiplier={1.15}>
            {trip.title}
          </AppText>
          <AppText variant="secondary">
            {formatTripDates(trip)}
            {photoSummary}
          </AppText>
        </CoverText>
      </Pressable>
      {!isSynced && (
        <View className="px-4 py-3">
          <SyncStatus recordPath={trip.documentPath} />
        </View>
      )}
    </Surface>
  );
}
