import { getCollectionPath } from '@/lib/domain/paths';
import type { RecordQuery } from '@/types/database';
import type { Cheer, Streak, Workout } from '@/types/workouts';

export function createWorkoutsQuery(coupleId: string): RecordQuery<Workout> {
  return {
    collectionPath: getCollectionPath(coupleId, 'workouts'),
    orderBy: ['performedOn', 'desc'],
    limit: 24,
  };
}

export function createCheersQuery(coupleId: string): RecordQuery<Cheer> {
  return {
    collectionPath: getCollectionPath(coupleId, 'cheers'),
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}

/** The collection holds the one summary document. */
export function createStreakQuery(coupleId: string): RecordQuery<Streak> {
  return { collectionPath: getCollectionPath(coupleId, 'streak'), limit: 1 };
}
