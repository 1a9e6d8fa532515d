import type { TextStyle } from 'react-native';

export const fontFamilies = {
  extraLight: 'Inter_200ExtraLight',
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

const { extraLight, light, regular, medium } = fontFamilies;

export const textStyles = {
  display: { fontFamily: extraLight, fontSize: 60, lineHeight: 68, letterSpacing: -2 },
  title: { fontFamily: extraLight, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  subtitle: { fontFamily: extraLight, fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
  statistic: { fontFamily: light, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 1.5;

/** Text that is large already grows less with the phone's text size. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1.15,
  subtitle: 1.15,
};
