import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Pill } from '@/components/shared/Pill';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { formatCount } from '@/lib/domain/text';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { stopPhotoImport, usePhotoImport } from '@/lib/stores/photoImportStore';
import { useUploadingPhotoCount } from '@/lib/stores/tripPhotoStore';
import type { Trip } from '@/types/trips';

/** Shows while photos of `trip` are being prepared or uploaded, after a restart too. */
export function ImportProgress({ trip }: { trip: Trip }) {
  const photoImport = usePhotoImport(trip);
  const uploadingCount = useUploadingPhotoCount(trip);
  const isOnline = useIsOnline();
  const { preparingCount } = photoImport;
  if (preparingCount + uploadingCount === 0) return null;

  const totalCount = Math.max(photoImport.totalCount, uploadingCount);
  const remainingCount = preparingCount || uploadingCount;
  const position = `${totalCount - remainingCount + 1} of ${totalCount}`;
  const uploadMessage = isOnline
    ? `Uploading ${position}`
    : `${formatCount(uploadingCount, 'photo')} will upload when you're online`;
  // Preparing and uploading are each half of a photo's progress.
  const fraction = 1 - (preparingCount + uploadingCount / 2) / totalCount;
  return (
    <View className="gap-2.5 border-t border-borderDefault bg-surfaceBase px-6 py-3">
      <View className="flex-row items-center gap-2.5">
        <Icon name={isOnline ? 'cloud-upload-outline' : 'time-outline'} color="trips" size={18} />
        <AppText variant="secondary" className="flex-1">
          {preparingCount > 0 ? `Preparing ${position}` : uploadMessage}
        </AppText>
        {preparingCount > 0 && <Pill label="Stop" onPress={() => stopPhotoImport(trip)} />}
      </View>
      <ProgressBar label="Adding photos" fraction={fraction} color="trips" />
    </View>
  );
}
