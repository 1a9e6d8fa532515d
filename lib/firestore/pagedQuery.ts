import type { Database, RecordQuery, Unsubscribe } from '@/types/database';
import type { StoredRecord } from '@/types/records';

import { subscribeWithRetry } from './resubscribe';

/** The size to which a page with a fixed end may grow. */
const MAX_PAGE_SIZE = 500;

export interface PagedResult<T> {
  records: T[];
  hasMore: boolean;
  isLoadingMore: boolean;
}

interface Page<T extends StoredRecord> {
  query: RecordQuery<T>;
  records: T[] | null;
  unsubscribe: Unsubscribe;
}

/**
 * Observes `query` one page (`query.limit` records) at a time, with a listener for each page.
 * Loading a page fixes the end of the previous one, so a new record grows its page and never
 * pushes another record into a gap between two pages.
 */
export function observePagedQuery<T extends StoredRecord>(
  database: Database,
  query: RecordQuery<T>,
  onResult: (result: PagedResult<T>) => void,
  onError: (error: unknown) => void,
): { loadMore(): void; unsubscribe: Unsubscribe } {
  const pages: Page<T>[] = [];
  const isFull = (page: Page<T>) => (page.records?.length ?? 0) >= page.query.limit;

  function publishResult() {
    const lastPage = pages.at(-1);
    if (!lastPage) return;
    // A record whose sort field changed can be in two pages until both listeners have reported.
    const recordsById = new Map(
      pages.flatMap((page) => page.records ?? []).map((record) => [record.id, record]),
    );
    onResult({
      records: [...recordsById.values()],
      hasMore: lastPage.records === null || isFull(lastPage),
      isLoadingMore: lastPage.records === null,
    });
  }

  function closePagesFrom(index: number) {
    for (const page of pages.splice(index)) page.unsubscribe();
  }

  function openPage(pageQuery: RecordQuery<T>, knownRecords: T[] | null) {
    const page: Page<T> = { query: pageQuery, records: knownRecords, unsubscribe: () => undefined };
    pages.push(page);
    page.unsubscribe = subscribeWithRetry<T[]>(
      (observer) => database.observeQuery(pageQuery, observer),
      {
        onValue(records) {
          page.records = records;
          // A full page may stop short of its fixed end; the pages after it would leave a gap.
          if (pageQuery.endAt && isFull(page)) closePagesFrom(pages.indexOf(page) + 1);
          publishResult();
        },
        onError,
      },
    );
  }

  function loadMore() {
    const lastPage = pages.at(-1);
    const lastRecord = lastPage?.records?.at(-1);
    if (!lastPage || !lastRecord || !isFull(lastPage)) return;
    const limit = Math.max(MAX_PAGE_SIZE, lastPage.query.limit * 2);
    closePagesFrom(pages.length - 1);
    openPage({ ...lastPage.query, endAt: lastRecord, limit }, lastPage.records);
    openPage({ ...query, startAfter: lastRecord }, null);
    publishResult();
  }

  openPage(query, null);
  return { loadMore, unsubscribe: () => closePagesFrom(0) };
}
