import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Photo } from '@/components/shared/Photo';
import { colors, getTranslucentColor } from '@/constants/colors';

interface TripCoverProps {
  photoPath: string | null;
  size: 'thumbnail' | 'full';
}

function PlaceholderLandscape() {
  return (
    <LinearGradient
      colors={[getTranslucentColor('trips', 0.55), getTranslucentColor('partner', 0.2)]}
      style={{ flex: 1 }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Circle cx={236} cy={78} r={22} fill={colors.textPrimary} opacity={0.85} />
        <Path d="M0 128Q70 84 150 118T360 104V240H0z" fill={colors.background} opacity={0.22} />
        <Path d="M0 150Q110 178 200 142T360 150V240H0z" fill={colors.background} opacity={0.3} />
      </Svg>
    </LinearGradient>
  );
}

/** Fills its parent with a trip's cover, fading into the background so that text can lie on it. */
export function TripCover({ photoPath, size }: TripCoverProps) {
  return (
    <View aria-hidden className="absolute inset-0 bg-background">
      {photoPath ? (
        <Photo photo={photoPath} size={size} className="flex-1" />
      ) : (
        <PlaceholderLandscape />
      )}
      <LinearGradient
        colors={[
          getTranslucentColor('background', 0),
          getTranslucentColor('background', 0.72),
          getTranslucentColor('background', size === 'full' ? 1 : 0.9),
        ]}
        locations={[0.3, 0.72, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
