import { useMemo } from 'react';

import { groupByKey } from '@/lib/domain/grouping';
import { EMPTY_STREAK, getDisplayedStreak } from '@/lib/domain/streak';
import { describeWorkout, type WorkoutInput } from '@/lib/domain/workouts';
import {
  createCheersQuery,
  createStreakQuery,
  createWorkoutsQuery,
} from '@/lib/firestore/workouts';
import type { PhotoValue } from '@/types/media';
import type { Cheer, StreakSummary, Workout } from '@/types/workouts';

import { getUserId } from './accountStore';
import { useToday } from './clockStore';
import { useCouple } from './coupleScope';
import { useAutoPagination, useRecordList } from './recordList';
import {
  createPhotoAttachment,
  createRecordPath,
  queueChange,
  queueDeletion,
} from './recordWrites';

export function useWorkouts() {
  return useRecordList(createWorkoutsQuery(useCouple().couple.id), 'workouts');
}

/** The couple's cheers, newest first. */
export function useCheers() {
  return useRecordList(createCheersQuery(useCouple().couple.id), 'cheers');
}

/** Returns the cheers of `workouts` by workout ID, oldest first, loading more pages as needed. */
export function useCheersByWorkout(workouts: Workout[]): Map<string, Cheer[]> {
  const list = useCheers();
  const { records } = list;
  // A cheer is never older than its workout.
  const oldestCheerTime = records.at(-1)?.createdAt ?? Infinity;
  const needsOlderCheers = workouts.some(({ createdAt }) => createdAt <= oldestCheerTime);
  useAutoPagination(list, needsOlderCheers);

  return useMemo(() => groupByKey([...records].reverse(), ({ workoutId }) => workoutId), [records]);
}

export function useStreak() {
  const { couple, partner } = useCouple();
  const { records, status, isFromServer } = useRecordList(createStreakQuery(couple.id), 'streak');
  const summary: StreakSummary = records[0] ?? EMPTY_STREAK;
  const dayCount = getDisplayedStreak(summary, [useToday(), useToday(partner.timeZone)]);
  return { summary, dayCount, isLoaded: status === 'ready', isFromServer };
}

/** Creates a workout, or updates `existing`. */
export function saveWorkout(
  coupleId: string,
  { photo: photoValue, ...input }: WorkoutInput & { photo: PhotoValue },
  existing?: Workout,
): Promise<void> {
  const path = existing?.documentPath ?? createRecordPath(coupleId, 'workouts');
  const photo = createPhotoAttachment(path, photoValue);
  const now = Date.now();
  const fields = { ...input, photoPath: photo.path, updatedAt: now };
  return queueChange(
    existing
      ? { kind: 'update', path, fields, serverTimeFields: ['updatedAt'] }
      : {
          kind: 'create',
          path,
          fields: { ...fields, coupleId, userId: getUserId(), createdAt: now },
          serverTimeFields: ['createdAt', 'updatedAt'],
        },
    { label: describeWorkout(input), photo },
  );
}

export function deleteWorkout(workout: Workout): Promise<void> {
  return queueDeletion(workout.documentPath, { label: `Delete ${describeWorkout(workout)}` });
}

export function sendCheer(workout: Workout, content: Pick<Cheer, 'emoji' | 'text'>): Promise<void> {
  return queueChange(
    {
      kind: 'create',
      path: createRecordPath(workout.coupleId, 'cheers'),
      fields: { ...content, workoutId: workout.id, fromUserId: getUserId(), createdAt: Date.now() },
      serverTimeFields: ['createdAt'],
    },
    { label: `Cheer: ${content.emoji ?? content.text}` },
  );
}

export function deleteCheer(cheer: Cheer): Promise<void> {
  return queueDeletion(cheer.documentPath, { label: 'Remove a cheer' });
}
