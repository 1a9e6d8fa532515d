import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { ListFallback } from '@/components/shared/ListFallback';
import type { MessagePanelProps } from '@/components/shared/MessagePanel';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { WeekRecapView } from '@/components/week/WeekRecapView';
import { WeekStepper } from '@/components/week/WeekStepper';
import { openWorkoutForm } from '@/components/workouts/openWorkoutForm';
import { addWeeks, getWeekStart, isWeekEmpty } from '@/lib/domain/week';
import { useToday } from '@/lib/stores/clockStore';
import { useWeekRecap } from '@/lib/stores/weekStore';

const EMPTY_CURRENT_WEEK: MessagePanelProps = {
  icon: 'stats-chart',
  hue: 'accent',
  title: 'Your week starts here',
  message: 'Workouts, meals, cheers and new grades add up here as you log them.',
  action: { label: 'Log a workout', icon: 'add', onPress: () => openWorkoutForm() },
};

const EMPTY_PAST_WEEK: MessagePanelProps = {
  icon: 'moon',
  hue: 'partner',
  title: 'A quiet week',
  message: 'Nothing was logged, and that is fine too.',
};

export default function WeekScreen() {
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addWeeks(getWeekStart(useToday()), weekOffset);
  const fetched = useWeekRecap(weekStart, useIsFocused());
  const recap = fetched.value;
  const isCurrentWeek = weekOffset === 0;
  return (
    <Screen hue="accent">
      <TitleBar title="our week" navigation="back" />
      <ScrollContent>
        <WeekStepper weekOffset={weekOffset} onChange={setWeekOffset} />
        {recap && !(isWeekEmpty(recap.week) && isWeekEmpty(recap.previousWeek)) ? (
          <WeekRecapView recap={recap} isCurrentWeek={isCurrentWeek} />
        ) : (
          <ListFallback
            list={fetched}
            skeletonHeights={[330, 116, 116]}
            empty={isCurrentWeek ? EMPTY_CURRENT_WEEK : EMPTY_PAST_WEEK}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
