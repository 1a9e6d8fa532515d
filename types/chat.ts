import type { CalendarDate, Instant, StoredRecord } from './records';

export interface Message extends StoredRecord {
  coupleId: string;
  /** For a call message, the caller. */
  senderId: string;
  kind: 'text' | 'image' | 'missed_call' | 'call_summary';
  body: string | null;
  imagePath: string | null;
  /** Width divided by height, so a row has its size before its photo. Present on `image` only. */
  imageAspectRatio?: number;
  /** Present on `call_summary` only. */
  callDurationSeconds?: number;
  sentAt: Instant;
  readAt: Instant | null;
}

/** The document ID is the member's user ID. */
export interface Presence extends StoredRecord {
  typedAt: Instant;
}

/** A message in the outbox. `sentAt` is the phone's time, which the server's copy replaces. */
export interface QueuedMessage {
  documentPath: string;
  sentAt: Instant;
  isAcknowledged: boolean;
}

export interface SeparatorItem {
  type: 'separator';
  key: string;
  /** `null` after a pause within one day. */
  date: CalendarDate | null;
  startedAt: Instant;
}

export interface MessageItem {
  type: 'message';
  key: string;
  message: Message;
  isOwn: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  /** Set on the user's latest read message, and on the latest delivered one after it. */
  receipt: 'sent' | 'read' | null;
}

export type TimelineItem = SeparatorItem | MessageItem;

export interface TextSegment {
  text: string;
  url: string | null;
}
