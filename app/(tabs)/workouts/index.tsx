import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { IconButton } from '@/components/shared/IconButton';
import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, SCREEN_CONTENT_STYLE, ScrollContent } from '@/components/shared/Screen';
import { Skeleton } from '@/components/shared/Skeleton';
import { TitleBar } from '@/components/shared/TitleBar';
import { CheerSheet } from '@/components/workouts/CheerSheet';
import { openWorkoutForm } from '@/components/workouts/openWorkoutForm';
import { StreakGraph } from '@/components/workouts/StreakGraph';
import { WorkoutDayRow } from '@/components/workouts/WorkoutDayRow';
import { groupWorkoutsByDay } from '@/lib/domain/workouts';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useCheersByWorkout, useWorkouts } from '@/lib/stores/workoutStore';
import type { Workout } from '@/types/workouts';

function ListHeader() {
  const { me, partner } = useCouple();
  return (
    <View className="gap-4">
      <StreakGraph />
      <View className="flex-row gap-3">
        {[me, partner].map((member) => (
          <View key={member.id} className="flex-1 flex-row items-center gap-2">
            <Avatar member={member} size={24} />
            <AppText variant="heading">{member.role === 'me' ? 'Me' : 'Partner'}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export default function WorkoutsScreen() {
  const list = useWorkouts();
  const today = useToday();
  const cheersByWorkout = useCheersByWorkout(list.records);
  const [cheeredWorkout, setCheeredWorkout] = useState<Workout | null>(null);
  const days = useMemo(() => {
    const loadedDays = groupWorkoutsByDay(list.records, today);
    // The last day may continue on the next page, and would show a false rest day.
    return list.hasMore && loadedDays.length > 2 ? loadedDays.slice(0, -1) : loadedDays;
  }, [list.records, list.hasMore, today]);

  return (
    <Screen hue="workouts">
      <TitleBar title="workouts">
        <IconButton variant="primary" icon="add" label="Add workout" onPress={openWorkoutForm} />
      </TitleBar>
      {list.records.length === 0 ? (
        <ScrollContent>
          <ListFallback
            list={list}
            skeletonHeights={[160, 112, 112]}
            empty={{
              icon: 'barbell',
              hue: 'workouts',
              title: 'Your streak starts here',
              message: 'A day counts when you both log a workout.',
              action: { label: 'Log a workout', icon: 'add', onPress: openWorkoutForm },
            }}
          />
        </ScrollContent>
      ) : (
        <FlashList
          data={days}
          extraData={cheersByWorkout}
          keyExtractor={({ date }) => date}
          renderItem={({ item }) => (
            <WorkoutDayRow
              day={item}
              cheersByWorkout={cheersByWorkout}
              onCheer={setCheeredWorkout}
            />
          )}
          ListHeaderComponent={ListHeader}
          ListFooterComponent={list.isLoadingMore ? <Skeleton heights={[112]} /> : null}
          ListFooterComponentStyle={{ paddingTop: 16 }}
          onEndReached={list.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      )}
      <CheerSheet workout={cheeredWorkout} onClose={() => setCheeredWorkout(null)} />
    </Screen>
  );
}
