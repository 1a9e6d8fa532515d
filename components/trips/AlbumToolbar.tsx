import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { IconButton } from '@/components/shared/IconButton';
import { navigateBack } from '@/components/shared/navigateBack';
import { OptionsMenu } from '@/components/shared/OptionsMenu';
import { formatCount } from '@/lib/domain/text';
import { getTripDeletionRefusal } from '@/lib/domain/trips';
import { useCouple } from '@/lib/stores/coupleScope';
import { showToast } from '@/lib/stores/feedbackStore';
import type { Album } from '@/lib/stores/tripPhotoStore';
import { deleteTrip } from '@/lib/stores/tripStore';
import type { Trip } from '@/types/trips';

import { openTripForm } from './tripNavigation';

interface AlbumToolbarProps {
  trip: Trip;
  album: Album;
  /** Whether the cover has scrolled away, so that the bar needs a background and the title. */
  isOpaque: boolean;
  onAddPhotos(): void;
}

export function AlbumToolbar({ trip, album, isOpaque, onAddPhotos }: AlbumToolbarProps) {
  const { me, partner } = useCouple();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? 'secondary' : 'overlay';

  async function confirmTripDeletion() {
    const refusal = getTripDeletionRefusal(trip, me.id, {
      displayName: partner.displayName,
      hasPhotos: album.photos.some(({ uploaderId }) => uploaderId !== me.id),
    });
    if (refusal) return showToast({ message: refusal, tone: 'error' });
    const photoSummary =
      album.photoCount > 0 ? `, with ${formatCount(album.photoCount, 'photo')}` : '';
    const dialog = {
      title: 'Delete this trip?',
      message: `It will be gone for both of you${photoSummary}. Places, meals and workouts stay.`,
    };
    await confirmDeletion(dialog, () => {
      // Leaving first keeps the "deleted" state off the closing screen.
      navigateBack();
      return deleteTrip(trip);
    });
  }

  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      className={`absolute left-0 right-0 top-0 flex-row items-center justify-between gap-2.5 border-b px-6 pb-2.5 ${isOpaque ? 'border-borderDefault bg-background' : 'border-transparent'}`}
      style={{ paddingTop: insets.top + 12 }}
    >
      <IconButton variant={variant} icon="chevron-back" label="Back" onPress={navigateBack} />
      {isOpaque && (
        <>
          <AppText variant="heading" numberOfLines={1} className="flex-1">
            {trip.title}
          </AppText>
          <IconButton variant="primary" icon="add" label="Add to album" onPress={onAddPhotos} />
        </>
      )}
      <OptionsMenu
        variant={variant}
        label="Trip options"
        title={trip.title}
        actions={[
          {
            icon: 'create-outline',
            label: 'Edit trip',
            onPress: () => openTripForm({ editId: trip.id }),
          },
          {
            icon: 'trash-outline',
            label: 'Delete trip',
            isDestructive: true,
            onPress: confirmTripDeletion,
          },
        ]}
      />
    </View>
  );
}
