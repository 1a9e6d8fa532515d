import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import { Surface } from '@/components/shared/Surface';
import { getDaySummary } from '@/lib/domain/daySummary';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';

import { DayCountBackground } from './DayCountBackground';
import { DayCountText } from './DayCountText';
import { MilestoneBar } from './MilestoneBar';

const CARD_PADDING = 20;
const AVATAR_SIZE = 44;

/** The screen's width that is not available to the number. */
const RESERVED_WIDTH = 2 * (SCREEN_CONTENT_STYLE.paddingHorizontal + CARD_PADDING + AVATAR_SIZE);

export function DayCountCard() {
  const { couple, me, partner } = useCouple();
  const summary = getDaySummary(couple.startDate, useToday());
  const { width } = useWindowDimensions();
  return (
    <Surface className="" onPress={() => router.push('/milestones')}>
      <DayCountBackground isMilestoneDay={summary.isMilestoneDay} />
      <View style={{ padding: CARD_PADDING }}>
        <View className="min-h-14 flex-row flex-wrap items-center justify-between">
          <DayCountText dayCount={summary.dayCount} width={width - RESERVED_WIDTH} />
          <AvatarPair me={me} partner={partner} size={AVATAR_SIZE} />
        </View>
        <AppText variant="secondary" color="textSecondary" className="mb-4">
          Together since {summary.startDateText}
        </AppText>
        <MilestoneBar summary={summary} />
      </View>
    </Surface>
  );
}
