import { getCollectionPath } from '@/lib/domain/paths';
import type { RecordQuery } from '@/types/database';
import type { Meal } from '@/types/meals';
import type { CalendarDate } from '@/types/records';

const PAGE_SIZE = 20;

/** With the earlier of the partners' dates as `firstDate`, this covers today for both. */
export function createMealsSinceQuery(
  coupleId: string,
  firstDate: CalendarDate,
): RecordQuery<Meal> {
  return {
    collectionPath: getCollectionPath(coupleId, 'meals'),
    filters: [['eatenOn', '>=', firstDate]],
    orderBy: ['eatenOn', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function createMealsOnDateQuery(coupleId: string, date: CalendarDate): RecordQuery<Meal> {
  return {
    collectionPath: getCollectionPath(coupleId, 'meals'),
    filters: [['eatenOn', '==', date]],
    limit: PAGE_SIZE,
  };
}
