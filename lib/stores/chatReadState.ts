// The phone records what the user has seen at once, offline too, and then tells the server.
import { useEffect, useSyncExternalStore } from 'react';

import { calculateBackoffMs } from '@/lib/domain/backoff';
import { CHAT_ROUTE, isUnreadMessage } from '@/lib/domain/chat';
import { callMarkMessagesRead } from '@/lib/firestore/chat';
import { getServices } from '@/lib/services/registry';
import type { Instant } from '@/types/records';

import { useMessages } from './chatStore';
import { useIsOnline } from './connectionStore';
import { useCouple } from './coupleScope';
import { readCachedValue, writeCachedValue } from './localCache';

const CACHE_NAME = 'chatLastSeen';

const lastSeenListeners = new Set<() => void>();

function subscribeToLastSeen(listener: () => void) {
  lastSeenListeners.add(listener);
  return () => void lastSeenListeners.delete(listener);
}

/** The local cache is the only copy, so signing out clears it. */
function getLastSeenTime(coupleId: string): Instant {
  return readCachedValue<Record<string, Instant>>(CACHE_NAME)?.[coupleId] ?? 0;
}

function useLastSeenTime(): Instant {
  const coupleId = useCouple().couple.id;
  return useSyncExternalStore(subscribeToLastSeen, () => getLastSeenTime(coupleId));
}

/** Marks the partner's messages up to and including `sentAt` as seen. */
export function markMessagesSeen(coupleId: string, sentAt: Instant): void {
  if (sentAt <= getLastSeenTime(coupleId)) return;
  writeCachedValue(CACHE_NAME, { [coupleId]: sentAt });
  for (const listener of lastSeenListeners) listener();
  getServices().notificationClient.dismissDelivered(CHAT_ROUTE).catch(console.warn);
}

/** Counts within the loaded pages. */
export function useUnreadCount(): number {
  const { me } = useCouple();
  const lastSeenAt = useLastSeenTime();
  const { records } = useMessages();
  return records.filter((message) => isUnreadMessage(message, me.id, lastSeenAt)).length;
}

/** Sends read receipts. They bypass the outbox, where they would count as unsent changes. */
export function useReadReceiptSync(): void {
  const { couple, me } = useCouple();
  const coupleId = couple.id;
  const lastSeenAt = useLastSeenTime();
  const isOnline = useIsOnline();
  const { records, isFromServer } = useMessages();
  const hasUnsentReceipt = records.some(
    (message) => isUnreadMessage(message, me.id, 0) && message.sentAt <= lastSeenAt,
  );

  useEffect(() => {
    if (!hasUnsentReceipt || !isFromServer || !isOnline) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function sendReceipt(attemptCount: number) {
      callMarkMessagesRead(getServices().database, { coupleId, lastSeenAt }).catch(() => {
        if (!isActive) return;
        retryTimer = setTimeout(sendReceipt, calculateBackoffMs(attemptCount), attemptCount + 1);
      });
    }
    sendReceipt(1);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [coupleId, lastSeenAt, hasUnsentReceipt, isFromServer, isOnline]);
}
