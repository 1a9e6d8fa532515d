import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { getTranslucentColor } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { useCouple } from '@/lib/stores/coupleScope';

const MAX_AVATAR_SIZE = 132;
const OUTER_RING_RATIO = 1.6;
const INNER_RING_RATIO = 1.28;
/** A longer name is set in the smaller title. */
const MAX_TITLE_LENGTH = 12;

function Ring({ size, isPulsing }: { size: number; isPulsing: boolean }) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (!isPulsing) return;
    scale.set(withRepeat(withTiming(0.9, { duration: durationsMs.pulse }), -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [isPulsing, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const backgroundColor = getTranslucentColor('partner', 0.09);
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: size, height: size, borderRadius: size, backgroundColor },
        pulseStyle,
      ]}
    />
  );
}

interface PartnerPortraitProps {
  isPulsing?: boolean;
  /** The lines below the name. */
  children: ReactNode;
}

/** The partner's avatar and name, centered in the space that is left. */
export function PartnerPortrait({ isPulsing = false, children }: PartnerPortraitProps) {
  const { partner } = useCouple();
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round(useWindowDimensions().height * 0.15));
  const outerSize = avatarSize * OUTER_RING_RATIO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-1.5 px-6 py-3"
    >
      <View
        className="mb-3 items-center justify-center"
        style={{ width: outerSize, height: outerSize }}
      >
        <Ring size={outerSize} isPulsing={isPulsing} />
        <Ring size={avatarSize * INNER_RING_RATIO} isPulsing={isPulsing} />
        <Avatar member={partner} size={avatarSize} />
      </View>
      <AppText
        role="heading"
        variant={partner.displayName.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {partner.displayName}
      </AppText>
      {children}
    </ScrollView>
  );
}
