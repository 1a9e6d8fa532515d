import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { durationsMs } from '@/constants/motion';
import { usePhotoUrl } from '@/lib/stores/photoStore';
import type { PhotoValue } from '@/types/media';

import { Icon } from './Icon';

interface PhotoProps {
  photo: NonNullable<PhotoValue>;
  /** Lists show thumbnails only. A full photo shows its thumbnail until it has arrived. */
  size?: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
  /** The description for screen readers; empty if the control around it has one. */
  alt?: string;
  /** Gives the photo its size and corners. */
  className: string;
}

export function Photo({
  photo,
  size = 'thumbnail',
  contentFit = 'cover',
  alt = '',
  className,
}: PhotoProps) {
  const isStored = typeof photo === 'string';
  const thumbnailUrl = usePhotoUrl(isStored ? photo : null, 'thumbnail');
  const fullUrl = usePhotoUrl(isStored && size === 'full' ? photo : null, 'full');
  const url = isStored ? (fullUrl ?? thumbnailUrl) : photo.uri;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${contentFit === 'cover' ? 'bg-surfaceRaised' : ''} ${className}`}
    >
      {url ? (
        <Image
          source={url}
          accessibilityLabel={alt}
          contentFit={contentFit}
          transition={durationsMs.quick}
          recyclingKey={isStored ? photo : photo.uri}
          // The media store is the disk cache, and the only one that signing out clears.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color="textTertiary" />
      )}
    </View>
  );
}
