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
  /** The record after which the next page starts. */
  endRecord?: T;
  unsubscribe: Unsubscribe;
}

/**
 * Observes `query` one page (`query.limit` records) at a time, with a listener for each page.
 * When a change would move the end of a page that another one follows, the page is observed again
 * with a fixed end, so a new record grows it and never pushes another record into a gap.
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

  function handleRecords(page: Page<T>, records: T[]) {
    const { endRecord, query: pageQuery } = page;
    if (endRecord && !pageQuery.endAt && records.at(-1) !== endRecord) {
      return fixPageEnd(page);
    }
    page.records = records;
    // A full page may stop short of its fixed end; the pages after it would leave a gap.
    if (pageQuery.endAt && isFull(page)) closePagesFrom(pages.indexOf(page) + 1);
    publishResult();
  }

  function observePage(page: Page<T>) {
    page.unsubscribe();
    page.unsubscribe = subscribeWithRetry<T[]>(
      (observer) => database.observeQuery(page.query, observer),
      { onValue: (records) => handleRecords(page, records), onError },
    );
  }

  function fixPageEnd(page: Page<T>) {
    const limit = Math.max(MAX_PAGE_SIZE, page.query.limit * 2);
    page.query = { ...page.query, endAt: page.endRecord, limit };
    observePage(page);
  }

  function openPage(startAfter?: T) {
    const page: Page<T> = {
      query: { ...query, startAfter },
      records: null,
      unsubscribe: () => undefined,
    };
    pages.push(page);
    observePage(page);
  }

  function loadMore() {
    const lastPage = pages.at(-1);
    if (!lastPage || !isFull(lastPage)) return;
    lastPage.endRecord = lastPage.records?.at(-1);
    if (lastPage.query.endAt) fixPageEnd(lastPage);
    openPage(lastPage.endRecord);
    publishResult();
  }

  openPage();
  return { loadMore, unsubscribe: () => closePagesFrom(0) };
}
