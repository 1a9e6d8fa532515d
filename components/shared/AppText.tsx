import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  maxFontScales,
  textStyles,
  type FontWeightName,
  type TextVariant,
} from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
}

export function AppText({ variant = 'body', color, weight, style, ...props }: AppTextProps) {
  const isNumeric = variant === 'display' || variant === 'statistic';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color ?? (variant === 'label' ? 'textTertiary' : 'textPrimary')] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
