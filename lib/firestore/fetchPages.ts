import type { Database, RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

/** Calls `onPage` with every page of `query` in order; one page is in memory at a time. */
export async function fetchPages<T extends StoredRecord>(
  database: Database,
  query: RecordQuery<T>,
  onPage: (records: T[]) => void | Promise<void>,
): Promise<void> {
  let page: T[] = [];
  do {
    page = await database.fetchQuery({ ...query, startAfter: page.at(-1) });
    await onPage(page);
  } while (page.length === query.limit);
}
