import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Pill } from '@/components/shared/Pill';
import { Surface } from '@/components/shared/Surface';
import { formatCalendarDate, listDatesEndingOn } from '@/lib/domain/calendar';
import { GRAPH_DAY_COUNT } from '@/lib/domain/streak';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useStreak, useWorkouts } from '@/lib/stores/workoutStore';

/** A counted day is one solid bar; any other day is two separate halves. */
const DayBar = memo(function DayBar({
  hasMine,
  hasPartners,
}: {
  hasMine: boolean;
  hasPartners: boolean;
}) {
  const isCounted = hasMine && hasPartners;
  return (
    <View
      className={`h-11 flex-1 overflow-hidden rounded-full ${isCounted ? '' : 'gap-0.5 opacity-60'}`}
    >
      <View className={`flex-1 ${hasMine ? 'bg-accent' : 'bg-borderDefault'}`} />
      <View className={`flex-1 ${hasPartners ? 'bg-partner' : 'bg-borderDefault'}`} />
    </View>
  );
});

export function StreakGraph() {
  const { me, partner } = useCouple();
  const { summary, dayCount } = useStreak();
  const { records: workouts } = useWorkouts();
  const dates = listDatesEndingOn(useToday(), GRAPH_DAY_COUNT);

  // Loaded workouts include those that are still in the outbox.
  const getActiveDates = (userId: string) =>
    new Set([
      ...(summary.recentDates[userId] ?? []),
      ...workouts
        .filter((workout) => workout.userId === userId)
        .map(({ performedOn }) => performedOn),
    ]);
  const myDates = getActiveDates(me.id);
  const partnerDates = getActiveDates(partner.id);
  const sharedDayCount = dates.filter((date) => myDates.has(date) && partnerDates.has(date)).length;

  return (
    <Surface>
      <View className="flex-row items-center gap-2">
        <View accessible testID="streak-count" className="flex-1 flex-row flex-wrap items-baseline">
          <AppText variant="title">{dayCount} </AppText>
          <AppText variant="secondary" color="textSecondary">
            {dayCount === 1 ? 'day in a row' : 'days in a row'}
          </AppText>
        </View>
        <View>{summary.best > 0 && <Pill label={`Best ${summary.best}`} color="workouts" />}</View>
      </View>
      <View
        accessible
        role="img"
        aria-label={`You both worked out on ${sharedDayCount} of the last ${GRAPH_DAY_COUNT} days`}
        className="flex-row gap-[3px]"
      >
        {dates.map((date) => (
          <DayBar key={date} hasMine={myDates.has(date)} hasPartners={partnerDates.has(date)} />
        ))}
      </View>
      <View className="flex-row justify-between">
        <AppText variant="caption" color="textTertiary">
          {formatCalendarDate(dates[0] ?? '', 'MMM d')}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          Today
        </AppText>
      </View>
    </Surface>
  );
}
