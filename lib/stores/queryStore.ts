import { createStore } from 'zustand/vanilla';

import { observePagedQuery, type PagedResult } from '@/lib/firestore/pagedQuery';
import { getServices } from '@/lib/services/registry';
import type { RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

import { readCachedValue, writeCachedValue } from './localCache';

export interface QueryState<T> extends PagedResult<T> {
  status: 'loading' | 'ready' | 'error';
  /** Whether `records` came from the server in this launch, and not from the local cache. */
  isFromServer: boolean;
}

interface CachedPage<T> {
  queryKey: string;
  records: T[];
}

export type QueryStore<T extends StoredRecord> = ReturnType<typeof createQueryStore<T>>;

/** The server's records for one query. Its listeners run while any view retains it. */
export function createQueryStore<T extends StoredRecord>(
  query: RecordQuery<T>,
  cacheName?: string,
) {
  const queryKey = JSON.stringify(query);
  const cachedPage = cacheName ? readCachedValue<CachedPage<T>>(cacheName) : undefined;
  const cachedRecords = cachedPage?.queryKey === queryKey ? cachedPage.records : undefined;
  const store = createStore<QueryState<T>>(() => ({
    status: cachedRecords ? 'ready' : 'loading',
    records: cachedRecords ?? [],
    hasMore: cachedRecords?.length === query.limit,
    isLoadingMore: false,
    isFromServer: false,
  }));
  let subscription: ReturnType<typeof observePagedQuery> | undefined;
  let retainCount = 0;

  function handleResult(result: PagedResult<T>) {
    store.setState({ ...result, status: 'ready', isFromServer: true });
    if (cacheName) {
      writeCachedValue(cacheName, { queryKey, records: result.records.slice(0, query.limit) });
    }
  }

  function stopListening() {
    subscription?.unsubscribe();
    subscription = undefined;
  }

  function startListening() {
    stopListening();
    subscription = observePagedQuery(getServices().database, query, handleResult, () =>
      store.setState({ status: 'error' }),
    );
  }

  return {
    store,
    query,
    stopListening,
    loadMore: () => subscription?.loadMore(),
    retry() {
      store.setState({ status: 'loading' });
      startListening();
    },
    isRetained: () => retainCount > 0,
    retain() {
      if (++retainCount === 1) startListening();
      return () => {
        if (--retainCount === 0) stopListening();
      };
    },
  };
}
