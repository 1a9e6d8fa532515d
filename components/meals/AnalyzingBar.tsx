import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, getTranslucentColor } from '@/constants/colors';

const SWEEP_ANIMATION = {
  animationName: {
    from: { transform: [{ translateX: '-80%' }] },
    to: { transform: [{ translateX: '80%' }] },
  },
  animationDuration: 1_400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

const EDGE_COLOR = getTranslucentColor('meals', 0);

/** An indeterminate progress bar. */
export function AnalyzingBar() {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      role="progressbar"
      aria-label="Analysis in progress"
      className="mt-2 h-1.5 overflow-hidden rounded-full bg-borderDefault"
    >
      <Animated.View style={isMotionReduced ? undefined : SWEEP_ANIMATION}>
        <LinearGradient
          colors={[EDGE_COLOR, colors.meals, EDGE_COLOR]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ height: 6 }}
        />
      </Animated.View>
    </View>
  );
}
