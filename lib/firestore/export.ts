import { getCollectionPath, type CoupleCollection } from '@/lib/domain/paths';
import type { Database, RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

import { fetchAllRecords } from './fetchAllRecords';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

/** `criteria` has a filter or an order, never both, so that no composite index is needed. */
export function createExportQuery<T extends StoredRecord>(
  coupleId: string,
  collection: CoupleCollection,
  criteria: Pick<RecordQuery<T>, 'filters'> | Pick<RecordQuery<T>, 'orderBy'> = {},
): RecordQuery<T> {
  return { collectionPath: getCollectionPath(coupleId, collection), limit: 250, ...criteria };
}

/** Fetches the records of `collection` whose `parentField` is the ID of one of `parents`. */
export async function fetchChildRecords<T extends StoredRecord>(
  database: Database,
  coupleId: string,
  collection: CoupleCollection,
  parentField: keyof T & string,
  parents: StoredRecord[],
): Promise<T[]> {
  const records: T[] = [];
  for (let start = 0; start < parents.length; start += MAX_IN_VALUE_COUNT) {
    const parentIds = parents.slice(start, start + MAX_IN_VALUE_COUNT).map(({ id }) => id);
    const query = createExportQuery<T>(coupleId, collection, {
      filters: [[parentField, 'in', parentIds]],
    });
    records.push(...(await fetchAllRecords(database, query)));
  }
  return records;
}
