import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Surface } from '@/components/shared/Surface';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { getDaySummary } from '@/lib/domain/daySummary';
import { formatTimeTogether, getNextMilestone } from '@/lib/domain/milestones';
import type { CalendarDate } from '@/types/records';

import { DayCountBackground } from './DayCountBackground';
import { MilestoneBar } from './MilestoneBar';

export function NextMilestoneCard({
  startDate,
  today,
}: {
  startDate: CalendarDate;
  today: CalendarDate;
}) {
  const milestone = getNextMilestone(startDate, today);
  const summary = getDaySummary(startDate, today);
  return (
    <Surface className="">
      <DayCountBackground isMilestoneDay={summary.isMilestoneDay} />
      <View className="gap-1 p-5">
        <AppText variant="label" color="textSecondary">
          {summary.isMilestoneDay ? "Today's the day" : 'Up next'}
        </AppText>
        <AppText variant="subtitle">{formatTimeTogether(milestone)}</AppText>
        <AppText variant="secondary" color="textSecondary" className="mb-3">
          {formatCalendarDate(milestone.date, 'EEEE, MMM d, yyyy')}
        </AppText>
        <MilestoneBar summary={summary} />
      </View>
    </Surface>
  );
}
