import { parseCalendarDate } from '@/lib/domain/calendar';
import { getCollectionPath, type CoupleCollection } from '@/lib/domain/paths';
import type { WeekRecords } from '@/lib/domain/week';
import type { Database } from '@/types/database';
import type { Meal } from '@/types/meals';
import type { Place } from '@/types/places';
import type { CalendarDate, StoredRecord } from '@/types/records';
import type { Cheer, Workout } from '@/types/workouts';

import { fetchAllRecords } from './fetchAllRecords';

const PAGE_SIZE = 200;

/** Fetches every record that a recap counts, dated from `startDate` to before `endDate`. */
export async function fetchWeekRecords(
  database: Database,
  coupleId: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<WeekRecords> {
  const fetchRange = <T extends StoredRecord>(
    collection: CoupleCollection,
    field: keyof T & string,
    start: string | number = startDate,
    end: string | number = endDate,
  ) =>
    fetchAllRecords<T>(database, {
      collectionPath: getCollectionPath(coupleId, collection),
      filters: [
        [field, '>=', start],
        [field, '<', end],
      ],
      orderBy: [field, 'asc'],
      limit: PAGE_SIZE,
    });
  const startTime = parseCalendarDate(startDate).getTime();
  const endTime = parseCalendarDate(endDate).getTime();

  const [workouts, meals, cheers, places] = await Promise.all([
    fetchRange<Workout>('workouts', 'performedOn'),
    fetchRange<Meal>('meals', 'eatenOn'),
    fetchRange<Cheer>('cheers', 'createdAt', startTime, endTime),
    fetchRange<Place>('places', 'gradedOn'),
  ]);
  return { workouts, meals, cheers, places };
}
