import type { OutboxItem, OutboxOperation } from '@/types/outbox';

export type QueueName = OutboxOperation['queue'];

export function isCreate({ operation }: OutboxItem): boolean {
  return operation.queue === 'records' && operation.change.kind === 'create';
}

/**
 * A record change needs the create of its record and of its parent. A photo needs the earlier
 * changes of its record, but not a photo that it replaces. A job needs both.
 */
export function dependsOn(item: OutboxItem, other: OutboxItem): boolean {
  if (other.sequence >= item.sequence || other.status === 'sent') return false;
  const isSameRecord = other.recordPath === item.recordPath;
  if (item.operation.queue === 'jobs') return isSameRecord;
  if (item.operation.queue === 'photos') return isSameRecord && other.operation.queue === 'records';
  return isCreate(other) && (isSameRecord || other.recordPath === item.parentPath);
}

/** Returns the oldest pending item of `queue` that waits for no other item. */
export function findNextItem(items: OutboxItem[], queue: QueueName): OutboxItem | undefined {
  // A job yields to every record change, so withdrawing consent stops an analysis queued before it.
  if (queue === 'jobs' && findNextItem(items, 'records')) return undefined;
  return items.find(
    (item) =>
      item.status === 'pending' &&
      item.operation.queue === queue &&
      !items.some((other) => dependsOn(item, other)),
  );
}

/** Returns `item` and every item that cannot succeed without it. */
export function collectDependents(items: OutboxItem[], item: OutboxItem): OutboxItem[] {
  const collected = [item];
  for (const candidate of items) {
    if (collected.some((other) => dependsOn(candidate, other))) collected.push(candidate);
  }
  return collected;
}
