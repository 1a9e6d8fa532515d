import { z } from 'zod';

import type { Message } from '@/types/chat';
import type { Instant } from '@/types/records';

import { createRequiredTextSchema, documentIdSchema } from './fieldSchemas';

export const CHAT_ROUTE = '/chat';
export const MAX_MESSAGE_LENGTH = 2000;

/** Keeps a push far below the 4 KB that APNs and FCM accept. */
const MAX_PREVIEW_LENGTH = 140;

export const messageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write a message.');

export const markMessagesReadSchema = z.object({
  coupleId: documentIdSchema,
  /** The `sentAt` of the newest message that the caller has seen. */
  lastSeenAt: z.number().nonnegative(),
});

type MessageContent = Pick<Message, 'kind' | 'body' | 'callDurationSeconds'>;

export function isCallMessage({ kind }: MessageContent): boolean {
  return kind === 'missed_call' || kind === 'call_summary';
}

function formatCallLength(totalSeconds: number): string {
  if (totalSeconds < 60) return `${totalSeconds} sec`;
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${Math.floor(totalMinutes / 60)} hr ${totalMinutes % 60} min`;
}

function createTextPreview(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}

/** Returns one short line, for a push, a banner or Home. */
export function describeMessage(message: MessageContent): string {
  switch (message.kind) {
    case 'text':
      return createTextPreview(message.body ?? '');
    case 'image':
      return 'Sent a photo';
    case 'missed_call':
      return 'Missed call';
    case 'call_summary':
      return `Call · ${formatCallLength(message.callDurationSeconds ?? 0)}`;
  }
}

/** A call that both took part in is not news, so its summary is never unread. */
export function isUnreadMessage(message: Message, userId: string, lastSeenAt: Instant): boolean {
  return (
    message.senderId !== userId &&
    message.kind !== 'call_summary' &&
    message.readAt === null &&
    message.sentAt > lastSeenAt
  );
}
