import { z } from 'zod';

import type { CallEndReason, CallSession } from '@/types/calls';
import type { Instant } from '@/types/records';

import { documentIdSchema } from './fieldSchemas';

export const RING_TIMEOUT_MS = 45_000;
/** The limit for the first connection, and for each recovery of a dropped one. */
export const CONNECTION_TIMEOUT_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;
/** Exceeds the heartbeat interval plus the connection timeout, so a recovering call stays open. */
export const HEARTBEAT_TIMEOUT_MS = 75_000;

export const startCallSchema = z.object({ coupleId: documentIdSchema });
export const callReferenceSchema = startCallSchema.extend({ callId: documentIdSchema });
export const endCallSchema = callReferenceSchema.extend({
  reason: z.enum(['hangUp', 'declined', 'unanswered', 'connectionLost']),
});

export type CallReference = z.infer<typeof callReferenceSchema>;
export type EndCallInput = z.infer<typeof endCallSchema>;

export function getExpiryReason({ state }: CallSession): CallEndReason {
  return state === 'ringing' ? 'unanswered' : 'connectionLost';
}

/** Returns the final state of an open call that ends at `now`, and its duration if it was answered. */
export function getCallOutcome(call: CallSession, reason: CallEndReason, now: Instant) {
  if (call.answeredAt === null) {
    return { state: reason === 'declined' ? 'declined' : 'missed', durationSeconds: null } as const;
  }
  // A lost call is noticed late, so it counts only until it was last known to work.
  const isLost = reason === 'connectionLost' || now >= call.expiresAt;
  const lastConnectedAt = isLost ? (call.heartbeatAt ?? call.answeredAt) : now;
  const durationSeconds = Math.max(0, Math.round((lastConnectedAt - call.answeredAt) / 1_000));
  return { state: 'ended', durationSeconds } as const;
}

/** Returns `0:07`, `12:30`, `1:02:03`. */
export function formatCallTimer(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1_000));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
