import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { useFeedbackStore } from '@/lib/stores/feedbackStore';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { playSuccessHaptic } from './haptics';

const PARTICLE_COUNT = 28;
const PARTICLE_COLORS = [
  colors.accent,
  colors.partner,
  colors.meals,
  colors.workouts,
  colors.places,
];

function Particle({ index }: { index: number }) {
  const progress = useSharedValue(0);
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 150 + (index % 4) * 35;
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: durationsMs.celebration, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  const size = 7 + (index % 3) * 3;
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: size, height: size, borderRadius: size, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

export function CelebrationOverlay() {
  const celebration = useFeedbackStore((state) => state.celebration);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (celebration) playSuccessHaptic();
  }, [celebration]);
  if (!celebration) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center bg-background/60 px-10"
    >
      {!isMotionReduced &&
        Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <Particle key={index} index={index} />
        ))}
      <Animated.View entering={ZoomIn.duration(durationsMs.standard)}>
        <View className="items-center gap-1 rounded-card border border-borderDefault bg-surfaceRaised px-7 py-6">
          <BrandMark size={36} />
          <AppText variant="subtitle" className="mt-2 text-center">
            {celebration.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            {celebration.message}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
