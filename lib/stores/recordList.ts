import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { splitRecordPath } from '@/lib/domain/paths';
import { evaluateQuery } from '@/lib/domain/queryEvaluation';
import { applyChanges } from '@/lib/outbox/overlay';
import type { RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

import { useQueuedChanges } from './outboxStore';
import { createQueryStore, type QueryState, type QueryStore } from './queryStore';

export interface RecordList<T> extends QueryState<T> {
  loadMore(): void;
  retry(): void;
}

/** Beyond this many, stores that no view uses are dropped, oldest first. */
const MAX_STORE_COUNT = 40;

const storesByQuery = new Map<string, QueryStore<StoredRecord>>();

function getQueryStore<T extends StoredRecord>(queryKey: string, cacheName?: string) {
  if (!storesByQuery.has(queryKey)) {
    for (const [key, store] of storesByQuery) {
      if (storesByQuery.size >= MAX_STORE_COUNT && !store.isRetained()) storesByQuery.delete(key);
    }
    storesByQuery.set(queryKey, createQueryStore(JSON.parse(queryKey), cacheName));
  }
  return storesByQuery.get(queryKey) as unknown as QueryStore<T>;
}

export function resetRecordLists(): void {
  for (const store of storesByQuery.values()) store.stopListening();
  storesByQuery.clear();
}

/**
 * Returns the live, paged records of `query` with the outbox's changes applied. Views that use an
 * equal query share its listeners. With `cacheName`, the first page is kept for the next launch;
 * a name holds one query's page at a time, which bounds the storage.
 */
export function useRecordList<T extends StoredRecord>(
  query: RecordQuery<T>,
  cacheName?: string,
): RecordList<T> {
  const queryKey = JSON.stringify(query);
  const queryStore = useMemo(() => getQueryStore<T>(queryKey, cacheName), [queryKey, cacheName]);
  useEffect(() => queryStore.retain(), [queryStore]);
  const state = useStore(queryStore.store);
  const changes = useQueuedChanges(
    (path) => splitRecordPath(path).collectionPath === query.collectionPath,
  );

  return useMemo(() => {
    const { loadMore, retry } = queryStore;
    const records =
      changes.length === 0
        ? state.records
        : evaluateQuery(queryStore.query, applyChanges(state.records, changes));
    return { ...state, records, loadMore, retry };
  }, [queryStore, state, changes]);
}

/** Loads one page of `list` after another while `isEnabled` is true and the server has more. */
export function useAutoPagination(list: RecordList<unknown>, isEnabled = true): void {
  const { records, hasMore, isFromServer, isLoadingMore, loadMore } = list;
  const needsPage = isEnabled && hasMore && isFromServer && !isLoadingMore;
  useEffect(() => {
    if (needsPage) loadMore();
  }, [needsPage, loadMore, records.length]);
}
