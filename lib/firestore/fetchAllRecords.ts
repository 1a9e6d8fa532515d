import type { Database, RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

import { fetchPages } from './fetchPages';

/** Collects every page of `query`, whose filters have to bound the number of records. */
export async function fetchAllRecords<T extends StoredRecord>(
  database: Database,
  query: RecordQuery<T>,
): Promise<T[]> {
  const records: T[] = [];
  await fetchPages(database, query, (page) => void records.push(...page));
  return records;
}
