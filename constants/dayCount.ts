// The look that Home's D-day card and the widgets share.

/** Palette hues blended over `surfaceBase`. They are opaque because a widget lies on a wallpaper. */
export const dayCountGradients = {
  regular: ['#4E383B', '#36364A'],
  milestone: ['#4F4030', '#4E3449'],
} as const;

export function getDayCountGradient(isMilestoneDay: boolean) {
  return dayCountGradients[isMilestoneDay ? 'milestone' : 'regular'];
}

/** An upper bound on the mean width of these characters in Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;

/** Returns the largest font size, up to `maxFontSize`, at which `D+<dayCount>` fits `width`. */
export function getDayCountFontSize(dayCount: number, width: number, maxFontSize: number): number {
  const characterCount = `D+${dayCount}`.length;
  return Math.min(maxFontSize, Math.floor(width / (characterCount * CHARACTER_WIDTH_RATIO)));
}
