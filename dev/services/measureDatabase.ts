import type { Database, Observer, Unsubscribe } from '@/types/database';

/** What the app has asked of the backend since launch. Benchmarks read `globalThis.databaseUsage`. */
export interface DatabaseUsage {
  listenerCount: number;
  /** As Firestore bills them: each new or changed document, and one for an empty result. */
  documentReadCount: number;
  /** Fetches in flight, and listeners that have had no result yet. */
  pendingReadCount: number;
  writeCount: number;
  callNames: string[];
  fetchedPaths: string[];
}

export function measureDatabase(database: Database): Database {
  const usage: DatabaseUsage = {
    listenerCount: 0,
    documentReadCount: 0,
    pendingReadCount: 0,
    writeCount: 0,
    callNames: [],
    fetchedPaths: [],
  };
  Object.assign(globalThis, { databaseUsage: usage });

  function measureListener<T>(
    subscribe: (observer: Observer<T>) => Unsubscribe,
    observer: Observer<T>,
  ): Unsubscribe {
    let previousRecords: Set<unknown> | undefined;
    usage.listenerCount += 1;
    usage.pendingReadCount += 1;
    const unsubscribe = subscribe({
      ...observer,
      onValue(value) {
        const records: unknown[] = Array.isArray(value) ? value : [value];
        const changedCount = records.filter((record) => !previousRecords?.has(record)).length;
        usage.documentReadCount += previousRecords ? changedCount : Math.max(1, changedCount);
        if (!previousRecords) usage.pendingReadCount -= 1;
        previousRecords = new Set(records);
        observer.onValue(value);
      },
    });
    return () => {
      usage.listenerCount -= 1;
      if (!previousRecords) usage.pendingReadCount -= 1;
      unsubscribe();
    };
  }

  function measureFetch<T>(request: Promise<T>): Promise<T> {
    usage.pendingReadCount += 1;
    return request.finally(() => (usage.pendingReadCount -= 1));
  }

  return {
    ...database,
    observeQuery: (query, observer) =>
      measureListener((measured) => database.observeQuery(query, measured), observer),
    observeDocument: (path, observer) =>
      measureListener((measured) => database.observeDocument(path, measured), observer),
    async fetchQuery(query) {
      const records = await measureFetch(database.fetchQuery(query));
      usage.documentReadCount += Math.max(1, records.length);
      return records;
    },
    fetchDocument(path) {
      usage.documentReadCount += 1;
      usage.fetchedPaths.push(path);
      return measureFetch(database.fetchDocument(path));
    },
    write(change) {
      usage.writeCount += 1;
      return database.write(change);
    },
    call(name, input) {
      usage.callNames.push(name);
      return database.call(name, input);
    },
  };
}
