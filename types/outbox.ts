import type { RecordChange } from './database';
import type { Instant } from './records';

export interface CallableRequest {
  name: string;
  input: object;
}

export type OutboxOperation =
  /** With `callable`, that function makes the change and `change` only describes it to lists. */
  | { queue: 'records'; change: RecordChange; callable?: CallableRequest }
  | { queue: 'photos'; photoPath: string }
  /** A slow callable that needs its record and photo on the server first. */
  | { queue: 'jobs'; callable: CallableRequest };

export interface OutboxRequest {
  operation: OutboxOperation;
  recordPath: string;
  /** A record whose create must arrive first, such as a photo's trip. */
  parentPath?: string;
  /** What the user sees in the list of unsent changes, such as `Run · 32 min`. */
  label: string;
}

export interface OutboxItem extends OutboxRequest {
  id: string;
  sequence: number;
  userId: string;
  queuedAt: Instant;
  /** A `sent` item stays in memory, and in lists, until the listeners have caught up. */
  status: 'pending' | 'sent' | 'failed';
  failureMessage?: string;
}

export type SyncState = 'synced' | 'pending' | 'uploading' | 'failed';
