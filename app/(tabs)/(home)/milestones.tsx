import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { NextMilestoneCard } from '@/components/milestones/NextMilestoneCard';
import { ReminderCard } from '@/components/milestones/ReminderCard';
import { AppText } from '@/components/shared/AppText';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { listPastMilestones, listUpcomingMilestones } from '@/lib/domain/milestones';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';

const UPCOMING_MILESTONE_COUNT = 5;

export default function MilestonesScreen() {
  const { startDate } = useCouple().couple;
  const today = useToday();
  const rows = useMemo(
    () => [
      'Coming up',
      // The first one is in the card above the list.
      ...listUpcomingMilestones(startDate, today, UPCOMING_MILESTONE_COUNT).slice(1),
      'Reached together',
      ...listPastMilestones(startDate, today),
      { date: startDate, dayCount: 1, yearCount: null },
    ],
    [startDate, today],
  );

  return (
    <Screen hue="accent">
      <TitleBar title="milestones" navigation="back" />
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.date)}
        getItemType={(row) => typeof row}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <View className="gap-3.5">
            <NextMilestoneCard startDate={startDate} today={today} />
            <ReminderCard />
          </View>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText role="heading" variant="label" className="pb-1 pt-5">
              {item}
            </AppText>
          ) : (
            <MilestoneRow milestone={item} today={today} />
          )
        }
      />
    </Screen>
  );
}
