import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import { getTranslucentColor } from '@/constants/colors';

const TEXT_SHADE_OPACITY = 0.52;

interface TripCoverProps {
  photoPath: string | null;
  size: 'thumbnail' | 'full';
}

function PlaceholderLandscape() {
  return (
    <LinearGradient
      colors={[getTranslucentColor('trips', 0.7), getTranslucentColor('partner', 0.45)]}
      style={{ flex: 1, overflow: 'hidden' }}
    >
      <View className="absolute left-[60%] top-[20%] h-10 w-10 rounded-full bg-textPrimary" />
      <View className="absolute -left-[70%] top-[44%] aspect-square w-[170%] rounded-full bg-background/20" />
      <View className="absolute -right-[75%] top-[56%] aspect-square w-[190%] rounded-full bg-background/30" />
    </LinearGradient>
  );
}

/** Fills its parent with a trip's cover, or with a drawing until the trip has a photo. */
export function TripCover({ photoPath, size }: TripCoverProps) {
  return (
    <View aria-hidden className="absolute inset-0 bg-background">
      {photoPath ? (
        <Photo photo={photoPath} size={size} className="flex-1" />
      ) : (
        <PlaceholderLandscape />
      )}
    </View>
  );
}

interface CoverTextProps {
  /** The shade's opacity at the lower edge; 1 blends the cover into the screen. */
  endOpacity: number;
  className: string;
  children: ReactNode;
}

/** Text at the foot of a cover. Its shade grows with it, so any length is legible on any photo. */
export function CoverText({ endOpacity, className, children }: CoverTextProps) {
  const getShade = (opacity: number) => getTranslucentColor('background', opacity);
  return (
    <View>
      <LinearGradient
        colors={[getShade(0), getShade(0.16), getShade(TEXT_SHADE_OPACITY)]}
        style={{ height: 64 }}
      />
      <LinearGradient colors={[getShade(TEXT_SHADE_OPACITY), getShade(endOpacity)]}>
        <View className={className}>{children}</View>
      </LinearGradient>
    </View>
  );
}
