import { useLocalSearchParams } from 'expo-router';

import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { WorkoutDetail } from '@/components/workouts/WorkoutDetail';
import { useWorkouts } from '@/lib/stores/workoutStore';

export default function WorkoutScreen() {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const list = useWorkouts();
  const workout = list.records.find(({ id }) => id === workoutId);
  return (
    <Screen hue="workouts">
      <TitleBar
        title={workout && workout.type !== 'other' ? workout.type : 'workout'}
        navigation="back"
      />
      <ScrollContent>
        {workout ? (
          <WorkoutDetail workout={workout} />
        ) : (
          <ListFallback
            list={list}
            empty={{
              icon: 'barbell',
              hue: 'workouts',
              title: "This workout isn't here anymore",
              message: 'It was deleted or moved to another day.',
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
