import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Icon, IconTile } from '@/components/shared/Icon';
import { Skeleton } from '@/components/shared/Skeleton';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { countHoursUntilDateEnds } from '@/lib/domain/longDistance';
import { describeStreakProgress, getOpenDate } from '@/lib/domain/streakProgress';
import { formatCount } from '@/lib/domain/text';
import { describeWorkout } from '@/lib/domain/workouts';
import { useClockStore, useToday } from '@/lib/stores/clockStore';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useIsLongDistance } from '@/lib/stores/partnerTime';
import { useStreak, useWorkouts } from '@/lib/stores/workoutStore';
import type { Member } from '@/types/account';
import type { CalendarDate } from '@/types/records';

function TodayWorkouts({ member, today }: { member: Member; today: CalendarDate }) {
  const isLongDistance = useIsLongDistance();
  const [first, ...others] = useWorkouts().records.filter(
    ({ userId, performedOn }) => userId === member.id && performedOn === today,
  );
  const summary = first
    ? describeWorkout(first) + (others.length ? ` +${others.length}` : '')
    : 'Not yet';
  return (
    <View
      className={`min-h-11 flex-1 flex-row items-center gap-2 rounded-inner border px-2.5 py-1.5 ${first ? 'border-surfaceRaised bg-surfaceRaised' : 'border-dashed border-borderDefault'}`}
    >
      <Avatar member={member} size={24} />
      <View className="flex-1">
        {isLongDistance && (
          <AppText variant="caption" color="textTertiary">
            {member.role === 'me' ? 'Your' : 'Their'} {formatCalendarDate(today, 'EEEE')}
          </AppText>
        )}
        <AppText
          aria-label={`${member.displayName}: ${summary}`}
          variant="caption"
          color={first ? 'textPrimary' : 'textTertiary'}
          style={{ fontSize: 13 }}
        >
          {summary}
        </AppText>
      </View>
    </View>
  );
}

function OpenDateNote({ date }: { date: CalendarDate }) {
  const { me, partner } = useCouple();
  const now = useClockStore((state) => state.now);
  const hourCount = countHoursUntilDateEnds(now, date, [me.timeZone, partner.timeZone]);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="hourglass-outline" color="textSecondary" size={13} />
      <AppText variant="caption" color="textSecondary" className="flex-1">
        {formatCalendarDate(date, 'EEEE')} stays open for{' '}
        {hourCount === 0 ? 'less than an hour' : formatCount(hourCount, 'more hour')}
      </AppText>
    </View>
  );
}

export function StreakCard() {
  const scope = useCouple();
  const { me, partner } = scope;
  const { summary, dayCount, isLoaded } = useStreak();
  const workouts = useWorkouts();
  const today = useToday();
  const partnerToday = useToday(partner.timeZone);
  const isLongDistance = useIsLongDistance();
  const isOnline = useIsOnline();
  if (isOnline && workouts.status === 'loading') return <Skeleton heights={[134]} />;

  const openDate = getOpenDate(summary, [today, partnerToday]);
  return (
    <Surface onPress={() => router.navigate('/workouts')}>
      <SummaryRow
        leading={<IconTile name="flame" color="workouts" />}
        title={isLoaded ? `${dayCount}-day streak` : 'Your streak'}
        subtitle={
          isLoaded
            ? describeStreakProgress(scope, workouts.records, openDate, dayCount)
            : 'Not loaded yet'
        }
      />
      <View className="flex-row gap-2">
        <TodayWorkouts member={me} today={today} />
        <TodayWorkouts member={partner} today={partnerToday} />
      </View>
      {isLongDistance && openDate && <OpenDateNote date={openDate} />}
    </Surface>
  );
}
