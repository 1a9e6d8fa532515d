// Shows queued changes on top of the server's records.
import { splitRecordPath } from '@/lib/domain/paths';
import type { RecordChange } from '@/types/database';
import type { OutboxItem } from '@/types/outbox';
import type { StoredRecord } from '@/types/records';

/** A change gives the same object for the same input, so memoized rows do not render again. */
const resultsByChange = new WeakMap<RecordChange, { input: unknown; output: StoredRecord }>();

export function selectChanges(
  items: OutboxItem[],
  isRelevantPath: (recordPath: string) => boolean,
): RecordChange[] {
  return items.flatMap(({ operation, recordPath, status }) => {
    if (operation.queue !== 'records' || !isRelevantPath(recordPath)) return [];
    // A record whose deletion was refused stays visible, with its failure.
    return status === 'failed' && operation.change.kind === 'delete' ? [] : [operation.change];
  });
}

export function applyChange<T extends StoredRecord>(record: T | null, change: RecordChange) {
  if (change.kind === 'delete') return null;
  // The server's copy of a created record wins, and an update cannot bring a record back.
  const isApplicable = change.kind === 'create' ? record === null : record !== null;
  if (!isApplicable) return record;

  const previousResult = resultsByChange.get(change);
  if (previousResult?.input === record) return previousResult.output as T;
  const { id } = splitRecordPath(change.path);
  const output = { ...record, ...change.fields, id, documentPath: change.path };
  resultsByChange.set(change, { input: record, output });
  return output as T;
}

/** The result is in no particular order. */
export function applyChanges<T extends StoredRecord>(records: T[], changes: RecordChange[]): T[] {
  const recordsByPath = new Map(records.map((record) => [record.documentPath, record]));
  for (const change of changes) {
    const result = applyChange(recordsByPath.get(change.path) ?? null, change);
    if (result) recordsByPath.set(change.path, result);
    else recordsByPath.delete(change.path);
  }
  return [...recordsByPath.values()];
}
