import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { getTranslucentColor } from '@/constants/colors';
import { useSyncState } from '@/lib/stores/outboxStore';
import type { TripPhoto } from '@/types/trips';

interface AlbumTileProps {
  photo: TripPhoto;
  index: number;
  isCover: boolean;
  onPress(index: number): void;
}

const badges = {
  cover: { icon: 'star', color: 'textPrimary', label: 'cover' },
  pending: { icon: 'time-outline', color: 'textPrimary', label: 'pending' },
  uploading: { icon: 'cloud-upload-outline', color: 'textPrimary', label: 'uploading' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'not sent' },
} as const;

export const AlbumTile = memo(function AlbumTile(props: AlbumTileProps) {
  const { photo, index, isCover, onPress } = props;
  const syncState = useSyncState(photo.documentPath);
  const coverBadge = isCover ? badges.cover : undefined;
  const badge = syncState === 'synced' ? coverBadge : badges[syncState];
  return (
    <Pressable
      role="button"
      aria-label={[`Photo ${index + 1}`, photo.caption, badge?.label].filter(Boolean).join(', ')}
      onPress={() => onPress(index)}
      className="aspect-square flex-1 justify-end overflow-hidden rounded-inner active:opacity-80"
    >
      <Photo photo={photo.path} className="absolute inset-0" />
      {photo.caption ? (
        <LinearGradient
          colors={[getTranslucentColor('background', 0), getTranslucentColor('background', 0.75)]}
          locations={[0, 0.7]}
          style={{ paddingHorizontal: 8, paddingBottom: 6, paddingTop: 22 }}
        >
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {photo.caption}
          </AppText>
        </LinearGradient>
      ) : null}
      {badge && (
        <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-background/80">
          <Icon name={badge.icon} color={badge.color} size={13} />
        </View>
      )}
    </Pressable>
  );
});
