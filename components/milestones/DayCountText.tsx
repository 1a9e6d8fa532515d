import { AppText } from '@/components/shared/AppText';
import { getDayCountFontSize } from '@/constants/dayCount';
import { textStyles } from '@/constants/typography';

const { display } = textStyles;

/** `D+482` on one line, as large as `width` allows. */
export function DayCountText({ dayCount, width }: { dayCount: number; width: number }) {
  const fontSize = getDayCountFontSize(dayCount, width, display.fontSize);
  const scale = fontSize / display.fontSize;
  return (
    <AppText
      variant="display"
      testID="day-count"
      style={{
        fontSize,
        lineHeight: display.lineHeight * scale,
        letterSpacing: display.letterSpacing * scale,
      }}
    >
      {`D+${dayCount}`}
    </AppText>
  );
}
