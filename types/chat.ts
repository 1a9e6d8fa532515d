import type { Instant, StoredRecord } from './records';

export interface Message extends StoredRecord {
  coupleId: string;
  /** For a call message, the caller. */
  senderId: string;
  kind: 'text' | 'image' | 'missed_call' | 'call_summary';
  body: string | null;
  imagePath: string | null;
  /** Present on `call_summary` only. */
  callDurationSeconds?: number;
  sentAt: Instant;
  readAt: Instant | null;
}
