import { getCollectionPath, getRecordPath } from '@/lib/domain/paths';
import type { Message, Presence } from '@/types/chat';
import type { Database, RecordQuery, Unsubscribe } from '@/types/database';
import type { Instant } from '@/types/records';

import { subscribeWithRetry } from './resubscribe';

export function createMessagesQuery(coupleId: string): RecordQuery<Message> {
  return {
    collectionPath: getCollectionPath(coupleId, 'messages'),
    orderBy: ['sentAt', 'desc'],
    limit: 30,
  };
}

export function callMarkMessagesRead(
  database: Database,
  input: { coupleId: string; lastSeenAt: Instant },
): Promise<void> {
  return database.call('markMessagesRead', input);
}

export function writePresence(database: Database, coupleId: string, userId: string): Promise<void> {
  return database.write({
    kind: 'create',
    path: getRecordPath(coupleId, 'presence', userId),
    fields: { typedAt: Date.now() },
    serverTimeFields: ['typedAt'],
  });
}

export function observePresence(
  database: Database,
  coupleId: string,
  userId: string,
  onValue: (presence: Presence | null) => void,
): Unsubscribe {
  return subscribeWithRetry<Presence | null>(
    (observer) => database.observeDocument(getRecordPath(coupleId, 'presence', userId), observer),
    { onValue, onError: console.warn },
  );
}
