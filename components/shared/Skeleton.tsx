import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: durationsMs.pulse,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

/** Pulsing placeholder cards, one for each of `heights`. */
export function Skeleton({ heights }: { heights: number[] }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <View className="gap-3.5">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-surfaceRaised" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
