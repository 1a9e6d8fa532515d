import { sharedText } from '@/constants/text';
import { BackendError } from '@/lib/domain/errors';
import { splitRecordPath } from '@/lib/domain/paths';
import { evaluateQuery } from '@/lib/domain/queryEvaluation';
import type { Database, Observer, RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

/** How requests end: normally, never (listeners) or transiently, or with a refusal. */
type Mode = 'online' | 'offline' | 'refusing';

/** A database without rules or triggers, for unit and component tests. */
export function createMemoryDatabase() {
  const records = new Map<string, StoredRecord>();
  const listeners = new Set<() => void>();
  const callables: Record<string, (input: object) => unknown> = {};
  const modes = new Map<string, Mode>();

  const getMode = (path: string) =>
    [...modes].findLast(([pathPart]) => path.includes(pathPart))?.[1] ?? 'online';
  const notifyListeners = () => [...listeners].forEach((notify) => notify());

  function requireOnline(path: string) {
    const mode = getMode(path);
    if (mode === 'offline') throw new BackendError('unavailable', true, sharedText.needsConnection);
    if (mode === 'refusing') {
      throw new BackendError('permission-denied', false, sharedText.changeRefused);
    }
  }

  function runQuery<T extends StoredRecord>(query: RecordQuery<T>): T[] {
    const collection = [...records.values()].filter(
      ({ documentPath }) => splitRecordPath(documentPath).collectionPath === query.collectionPath,
    );
    return evaluateQuery(query, collection as T[]).slice(0, query.limit);
  }

  function addListener<T>(path: string, read: () => T, observer: Observer<T>) {
    function notify() {
      if (!listeners.has(notify)) return;
      if (getMode(path) === 'online') observer.onValue(read());
      if (getMode(path) !== 'refusing') return;
      listeners.delete(notify);
      observer.onError(new Error(`Listener on path "${path}" was refused`));
    }
    listeners.add(notify);
    void Promise.resolve().then(notify);
    return () => void listeners.delete(notify);
  }

  /** Merges `fields` into the document at `path`. */
  function setDocument(path: string, fields: object) {
    const { id } = splitRecordPath(path);
    records.set(path, { ...records.get(path), ...fields, id, documentPath: path });
    notifyListeners();
  }

  function deleteDocument(path: string) {
    records.delete(path);
    notifyListeners();
  }

  const database: Database = {
    observeQuery: (query, observer) =>
      addListener(query.collectionPath, () => runQuery(query), observer),
    observeDocument: <T extends StoredRecord>(path: string, observer: Observer<T | null>) =>
      addListener(path, () => (records.get(path) as T) ?? null, observer),
    async fetchQuery(query) {
      requireOnline(query.collectionPath);
      return runQuery(query);
    },
    async fetchDocument<T extends StoredRecord>(path: string) {
      requireOnline(path);
      return (records.get(path) as T) ?? null;
    },
    async write(change) {
      requireOnline(change.path);
      if (change.kind === 'delete') deleteDocument(change.path);
      else setDocument(change.path, change.fields);
    },
    async call<Output>(name: string, input: object) {
      requireOnline(name);
      return (await callables[name]?.(input)) as Output;
    },
    reconnect: async () => undefined,
  };

  return {
    ...database,
    records,
    callables,
    setDocument,
    deleteDocument,
    /** Applies to paths and callable names that contain `pathPart`; by default, to all. */
    setMode(mode: Mode, pathPart = '') {
      modes.set(pathPart, mode);
      notifyListeners();
    },
  };
}
