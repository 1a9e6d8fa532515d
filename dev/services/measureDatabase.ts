import type { Database, Observer, Unsubscribe } from '@/types/database';

/** What the app has asked of the backend since launch. Benchmarks read `globalThis.databaseUsage`. */
export interface DatabaseUsage {
  listenerCount: number;
  /** As Firestore bills them: each new or changed document, and one for an empty result. */
  documentReadCount: number;
  writeCount: number;
  callNames: string[];
  fetchedPaths: string[];
}

export function measureDatabase(database: Database): Database {
  const usage: DatabaseUsage = {
    listenerCount: 0,
    documentReadCount: 0,
    writeCount: 0,
    callNames: [],
    fetchedPaths: [],
  };
  Object.assign(globalThis, { databaseUsage: usage });

  function countListener(unsubscribe: Unsubscribe): Unsubscribe {
    usage.listenerCount += 1;
    return () => {
      usage.listenerCount -= 1;
      unsubscribe();
    };
  }

  function countReads<T>(observer: Observer<T>): Observer<T> {
    let previousRecords: Set<unknown> | undefined;
    return {
      ...observer,
      onValue(value) {
        const records: unknown[] = Array.isArray(value) ? value : [value];
        const changedCount = records.filter((record) => !previousRecords?.has(record)).length;
        usage.documentReadCount += previousRecords ? changedCount : Math.max(1, changedCount);
        previousRecords = new Set(records);
        observer.onValue(value);
      },
    };
  }

  return {
    ...database,
    observeQuery: (query, observer) =>
      countListener(database.observeQuery(query, countReads(observer))),
    observeDocument: (path, observer) =>
      countListener(database.observeDocument(path, countReads(observer))),
    async fetchQuery(query) {
      const records = await database.fetchQuery(query);
      usage.documentReadCount += Math.max(1, records.length);
      return records;
    },
    fetchDocument(path) {
      usage.documentReadCount += 1;
      usage.fetchedPaths.push(path);
      return database.fetchDocument(path);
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
