import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { formatDayHeading } from '@/lib/domain/calendar';
import type { WorkoutDay } from '@/lib/domain/workouts';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Member } from '@/types/account';
import type { Cheer, Workout } from '@/types/workouts';

import { openWorkoutForm } from './openWorkoutForm';
import { WorkoutCard } from './WorkoutCard';

const EMPTY_CELL_CLASSES =
  'min-h-[84px] grow items-center justify-center gap-1 rounded-card border border-dashed border-borderDefault p-3';

function EmptyCell({ label }: { label: string }) {
  return (
    <View className={EMPTY_CELL_CLASSES}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
    </View>
  );
}

function JoinWorkoutCell({ workout }: { workout: Workout }) {
  return (
    <Pressable
      role="button"
      onPress={() => openWorkoutForm({ copyId: workout.id })}
      className={`${EMPTY_CELL_CLASSES} active:opacity-70`}
    >
      <Icon name="people-outline" color="accent" size={18} />
      <AppText variant="caption" color="textSecondary" className="text-center">
        We did this together
      </AppText>
    </Pressable>
  );
}

interface WorkoutDayRowProps {
  day: WorkoutDay;
  cheersByWorkout: Map<string, Cheer[]>;
  onCheer(workout: Workout): void;
}

export function WorkoutDayRow({
  day: { date, workouts },
  cheersByWorkout,
  onCheer,
}: WorkoutDayRowProps) {
  const { me, partner } = useCouple();
  const today = useToday();
  const partnerToday = useToday(partner.timeZone);
  const myWorkouts = workouts.filter(({ userId }) => userId === me.id);
  const partnerWorkouts = workouts.filter(({ userId }) => userId === partner.id);
  const isCounted = myWorkouts.length > 0 && partnerWorkouts.length > 0;
  // Nobody can log a workout for a date that has not begun in their own time zone.
  const joinableWorkout = date <= today ? partnerWorkouts[0] : undefined;

  const renderCards = (author: Member, authorWorkouts: Workout[]) =>
    authorWorkouts.map((workout) => (
      <WorkoutCard
        key={workout.id}
        workout={workout}
        author={author}
        cheers={cheersByWorkout.get(workout.id)}
        onCheer={onCheer}
      />
    ));

  return (
    <View className="gap-2.5 pt-4">
      <View className="flex-row items-center gap-1">
        <AppText role="heading" variant="label" className="shrink">
          {formatDayHeading(date, today)}
          {date === partnerToday && date !== today && ` · ${partner.displayName}'s today`}
          {isCounted && ' · both'}
        </AppText>
        {isCounted && <Icon name="flame" color="workouts" size={12} />}
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-3">
          {renderCards(me, myWorkouts)}
          {myWorkouts.length === 0 &&
            (joinableWorkout ? (
              <JoinWorkoutCell workout={joinableWorkout} />
            ) : (
              <EmptyCell label="Nothing yet" />
            ))}
        </View>
        <View className="flex-1 gap-3">
          {renderCards(partner, partnerWorkouts)}
          {partnerWorkouts.length === 0 && (
            <EmptyCell label={date >= partnerToday ? 'Nothing yet' : 'Rest day'} />
          )}
        </View>
      </View>
    </View>
  );
}
