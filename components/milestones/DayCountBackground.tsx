import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, getTranslucentColor } from '@/constants/colors';
import { getDayCountGradient } from '@/constants/dayCount';

/** Percentages of the card, along its edges so that no piece lies under text. */
const CONFETTI_PIECES = [
  { left: 6, top: 4, color: colors.meals },
  { left: 19, top: 2, color: colors.partner },
  { left: 33, top: 4, color: colors.places },
  { left: 47, top: 2, color: colors.workouts },
  { left: 59, top: 5, color: colors.meals },
  { left: 71, top: 3, color: colors.accent },
  { left: 83, top: 5, color: colors.trips },
  { left: 93, top: 6, color: colors.meals },
  { left: 96, top: 27, color: colors.places },
  { left: 2, top: 33, color: colors.trips },
  { left: 95, top: 52, color: colors.workouts },
  { left: 1.5, top: 60, color: colors.accent },
  { left: 24, top: 93, color: colors.meals },
  { left: 52, top: 91, color: colors.partner },
  { left: 74, top: 94, color: colors.places },
];

interface DayCountBackgroundProps {
  isMilestoneDay: boolean;
  /** The widgets draw no confetti, so their preview turns it off. */
  hasConfetti?: boolean;
}

/** Fills a card with the D-day gradient, and with confetti on a milestone's date. */
export function DayCountBackground({
  isMilestoneDay,
  hasConfetti = isMilestoneDay,
}: DayCountBackgroundProps) {
  const borderColor = getTranslucentColor(isMilestoneDay ? 'meals' : 'accent', 0.2);
  return (
    <LinearGradient
      colors={getDayCountGradient(isMilestoneDay)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: 21, borderWidth: 1, borderColor }]}
    >
      {hasConfetti &&
        CONFETTI_PIECES.map(({ left, top, color }, index) => (
          <View
            key={index}
            testID="confetti"
            className="absolute h-1 rounded-full"
            style={{
              left: `${left}%`,
              top: `${top}%`,
              width: 4 + (index % 3) * 3,
              backgroundColor: color,
              transform: [{ rotate: `${index * 47}deg` }],
            }}
          />
        ))}
    </LinearGradient>
  );
}
