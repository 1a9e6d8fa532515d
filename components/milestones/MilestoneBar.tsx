import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import type { DaySummary } from '@/types/widget';

export function MilestoneBar({ summary }: { summary: DaySummary }) {
  const { milestoneTitle, milestoneTiming, milestoneFraction, isMilestoneDay } = summary;
  const textProps = {
    variant: 'caption',
    color: isMilestoneDay ? 'meals' : 'textSecondary',
    weight: isMilestoneDay ? 'semiBold' : 'regular',
  } as const;
  return (
    <View className="gap-2">
      <ProgressBar
        fraction={milestoneFraction}
        label={`Progress to ${milestoneTitle}`}
        color={isMilestoneDay ? 'meals' : undefined}
      />
      <View className="flex-row justify-between gap-3">
        <AppText {...textProps} className="shrink">
          {milestoneTitle}
        </AppText>
        <AppText {...textProps}>{milestoneTiming}</AppText>
      </View>
    </View>
  );
}
