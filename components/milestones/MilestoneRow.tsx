import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, IconTile } from '@/components/shared/Icon';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { countDaysBetween, formatCalendarDate } from '@/lib/domain/calendar';
import { formatMilestoneTitle, formatRemainingDays } from '@/lib/domain/milestones';
import type { Milestone } from '@/types/milestones';
import type { CalendarDate } from '@/types/records';

function getTile({ dayCount, yearCount }: Milestone) {
  if (dayCount === 1) return { name: 'flag', color: 'meals' } as const;
  if (yearCount !== null) return { name: 'heart', color: 'accent' } as const;
  return { name: 'sparkles', color: 'partner' } as const;
}

export function MilestoneRow({ milestone, today }: { milestone: Milestone; today: CalendarDate }) {
  const remainingDayCount = countDaysBetween(today, milestone.date);
  return (
    <View accessible className="py-2">
      <SummaryRow
        leading={<IconTile {...getTile(milestone)} />}
        title={formatMilestoneTitle(milestone)}
        subtitle={formatCalendarDate(milestone.date, 'EEE, MMM d, yyyy')}
        trailing={
          remainingDayCount > 0 ? (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
              {formatRemainingDays(remainingDayCount)}
            </AppText>
          ) : (
            <Icon name="checkmark-circle" color="success" />
          )
        }
      />
    </View>
  );
}
