import { View } from 'react-native';

import { StatusBadge } from '@/components/places/StatusBadge';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { IconTile } from '@/components/shared/Icon';
import { Surface } from '@/components/shared/Surface';
import { describeWeek, NO_ACTIVITY } from '@/lib/domain/week';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Member } from '@/types/account';
import type { WeekRecap, WeekSummary } from '@/types/week';

import { WeekChart } from './WeekChart';
import { WeekStatistic } from './WeekStatistic';

const SHARED_TOTALS = [
  {
    icon: 'restaurant',
    color: 'meals',
    units: ['meal logged', 'meals logged'],
    getCount: (week: WeekSummary) => week.mealCount,
  },
  {
    icon: 'heart',
    color: 'accent',
    units: ['cheer', 'cheers'],
    getCount: (week: WeekSummary) => week.cheerCount,
  },
  {
    icon: 'star',
    color: 'places',
    units: ['new grade', 'new grades'],
    getCount: (week: WeekSummary) => week.gradedPlaces.length,
  },
] as const;

/** A member's figures are beside that member's own week before, not beside the partner's. */
function MemberActivity({ member, recap }: { member: Member; recap: WeekRecap }) {
  const totals = recap.week.activityByUser[member.id] ?? NO_ACTIVITY;
  const previousTotals = recap.previousWeek.activityByUser[member.id] ?? NO_ACTIVITY;
  return (
    <Surface className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Avatar member={member} size={24} />
        <AppText variant="heading" numberOfLines={1} className="flex-1">
          {member.displayName}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <WeekStatistic
          ownerName={member.displayName}
          unit="min"
          value={totals.minutes}
          previousValue={previousTotals.minutes}
        />
        <WeekStatistic
          ownerName={member.displayName}
          unit="km"
          value={totals.distanceKm}
          previousValue={previousTotals.distanceKm}
        />
      </View>
    </Surface>
  );
}

function SharedTotals({ week, previousWeek }: WeekRecap) {
  return (
    <Surface>
      {SHARED_TOTALS.map(({ icon, color, units: [singular, plural], getCount }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconTile name={icon} color={color} />
          <WeekStatistic
            unit={getCount(week) === 1 ? singular : plural}
            value={getCount(week)}
            previousValue={getCount(previousWeek)}
          />
        </View>
      ))}
      {week.gradedPlaces.map(({ id, name, grade }) => (
        <View
          key={id}
          className="flex-row flex-wrap items-center justify-between gap-2 rounded-inner bg-surfaceRaised px-3 py-2.5"
        >
          <AppText variant="secondary" className="shrink">
            {name}
          </AppText>
          <StatusBadge status={grade} />
        </View>
      ))}
    </Surface>
  );
}

export function WeekRecapView({
  recap,
  isCurrentWeek,
}: {
  recap: WeekRecap;
  isCurrentWeek: boolean;
}) {
  const { me, partner } = useCouple();
  const { countedDayCount } = recap.week;
  return (
    <>
      <Surface className="gap-4 p-4">
        <View className="gap-2">
          <View className="flex-row">
            <WeekStatistic
              unit={countedDayCount === 1 ? 'day counted' : 'days counted'}
              value={countedDayCount}
              previousValue={recap.previousWeek.countedDayCount}
            />
          </View>
          <AppText color="workouts">{describeWeek(recap, isCurrentWeek)}</AppText>
        </View>
        <WeekChart {...recap} />
      </Surface>
      <MemberActivity member={me} recap={recap} />
      <MemberActivity member={partner} recap={recap} />
      <SharedTotals {...recap} />
    </>
  );
}
