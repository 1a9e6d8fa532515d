import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, getTranslucentColor } from '@/constants/colors';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { formatCount } from '@/lib/domain/text';
import { sumDayMinutes, sumWeekMinutes } from '@/lib/domain/week';
import type { WeekRecap } from '@/types/week';

import { DayMarker } from './DayMarker';

const CHART_HEIGHT = 96;
const BAR_WIDTH = 10;

const PREVIOUS_WEEK_COLOR = getTranslucentColor('textTertiary', 0.45);

/** A bar blends both partners' colors and is never split between them. */
function Bar({ height, isPreviousWeek = false }: { height: number; isPreviousWeek?: boolean }) {
  const style = { width: BAR_WIDTH, height, borderRadius: BAR_WIDTH / 2 };
  if (height === 0) return <View className="bg-borderDefault" style={{ ...style, height: 3 }} />;
  if (isPreviousWeek) return <View style={{ ...style, backgroundColor: PREVIOUS_WEEK_COLOR }} />;
  return <LinearGradient colors={[colors.accent, colors.partner]} style={style} />;
}

function LegendEntry({ label, isPreviousWeek }: { label: string; isPreviousWeek?: boolean }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Bar height={BAR_WIDTH} isPreviousWeek={isPreviousWeek} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** The couple's combined minutes on each weekday, beside those of the week before. */
export function WeekChart({ week, previousWeek }: WeekRecap) {
  const previousMinutes = previousWeek.days.map(sumDayMinutes);
  const maxMinutes = Math.max(...week.days.map(sumDayMinutes), ...previousMinutes);
  const getBarHeight = (minutes: number) =>
    minutes === 0 ? 0 : Math.max(BAR_WIDTH, (minutes / maxMinutes) * CHART_HEIGHT);
  return (
    <View className="gap-3">
      <View className="flex-row justify-between">
        {week.days.map((day, index) => {
          const minutes = sumDayMinutes(day);
          const minutesBefore = previousMinutes[index] ?? 0;
          return (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={`${formatCalendarDate(day.date, 'EEEE')}: ${formatCount(minutes, 'minute')}${day.isCounted ? ', counted' : ''}. ${minutesBefore} the week before.`}
              className="items-center gap-2"
            >
              <View className="flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
                <Bar height={getBarHeight(minutesBefore)} isPreviousWeek />
                <Bar height={getBarHeight(minutes)} />
              </View>
              <DayMarker date={day.date} isCounted={day.isCounted} />
            </View>
          );
        })}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1 border-t border-borderDefault pt-3">
        <LegendEntry label={`${sumWeekMinutes(week)} min between you`} />
        <LegendEntry label={`${sumWeekMinutes(previousWeek)} the week before`} isPreviousWeek />
      </View>
    </View>
  );
}
