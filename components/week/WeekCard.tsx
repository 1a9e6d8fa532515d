import { router } from 'expo-router';
import { View } from 'react-native';

import { IconTile } from '@/components/shared/Icon';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { isDateCounted } from '@/lib/domain/streak';
import { formatCount } from '@/lib/domain/text';
import { getWeekStart, listWeekDates } from '@/lib/domain/week';
import { useToday } from '@/lib/stores/clockStore';
import { useStreak } from '@/lib/stores/workoutStore';

import { DayMarker } from './DayMarker';

/** Draws only from the streak summary, which Home already observes. */
export function WeekCard() {
  const { summary } = useStreak();
  const dates = listWeekDates(getWeekStart(useToday()));
  const countedDates = dates.filter((date) => isDateCounted(summary, date));
  return (
    <Surface onPress={() => router.push('/week')}>
      <SummaryRow
        leading={<IconTile name="stats-chart" color="accent" />}
        title="Our week"
        subtitle={
          countedDates.length > 0
            ? `${formatCount(countedDates.length, 'day')} counted so far`
            : 'See how your week is going'
        }
      />
      <View aria-hidden className="flex-row justify-between">
        {dates.map((date) => (
          <DayMarker key={date} date={date} isCounted={countedDates.includes(date)} />
        ))}
      </View>
    </Surface>
  );
}
