import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** Without one, the bar blends both partners' colors. */
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-textPrimary/15"
    >
      <LinearGradient
        colors={[colors[color ?? 'accent'], colors[color ?? 'partner']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ height: '100%', width: `${percent}%`, borderRadius: 2 }}
      />
    </View>
  );
}
