import { getCollectionPath } from '@/lib/domain/paths';
import type { RecordQuery } from '@/types/database';
import type { Meal } from '@/types/meals';

/** The Meals tab reads one date at a time; an archive lists every date. */
export function createAllMealsQuery(coupleId: string): RecordQuery<Meal> {
  return {
    collectionPath: getCollectionPath(coupleId, 'meals'),
    orderBy: ['eatenAt', 'desc'],
    limit: 20,
  };
}
