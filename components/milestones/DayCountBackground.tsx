import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { getDayCountGradient } from '@/constants/dayCount';

/** Percentages of the card, along its edges so that no piece lies under text. */
const CONFETTI_PIECES = [
  { left: 6, top: 5, color: colors.meals },
  { left: 19, top: 2, color: colors.partner },
  { left: 33, top: 6, color: colors.places },
  { left: 47, top: 2, color: colors.workouts },
  { left: 59, top: 7, color: colors.meals },
  { left: 71, top: 3, color: colors.accent },
  { left: 83, top: 8, color: colors.trips },
  { left: 93, top: 6, color: colors.meals },
  { left: 96, top: 27, color: colors.places },
  { left: 2, top: 33, color: colors.trips },
  { left: 95, top: 52, color: colors.workouts },
  { left: 2, top: 68, color: colors.accent },
  { left: 24, top: 93, color: colors.meals },
  { left: 52, top: 91, color: colors.partner },
  { left: 74, top: 94, color: colors.places },
];

/** Fills its parent with the D-day gradient, and with confetti on a milestone's date. */
export function DayCountBackground({ isMilestoneDay }: { isMilestoneDay: boolean }) {
  return (
    <LinearGradient
      colors={getDayCountGradient(isMilestoneDay)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      {isMilestoneDay &&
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
