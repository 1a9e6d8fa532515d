import palette from './palette.json';

/** The palette is JSON so that Tailwind and the Expo configuration read the same values. */
export const colors = palette;

export type ColorName = keyof typeof colors;

/** Returns the palette color `name` as `#RRGGBBAA`; `opacity` is from 0 to 1. */
export function getTranslucentColor(name: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[name]}${alpha.toString(16).padStart(2, '0')}`;
}
