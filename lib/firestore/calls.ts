import type { CallReference, EndCallInput } from '@/lib/domain/calls';
import { getCollectionPath } from '@/lib/domain/paths';
import type { CallSession, CallSignal, JoinedCall } from '@/types/calls';
import type { Database, RecordQuery, Unsubscribe } from '@/types/database';
import type { RecordFields } from '@/types/records';

import { subscribeWithRetry } from './resubscribe';

/** At most one call is open, and it is always the latest. */
export function createLatestCallQuery(coupleId: string): RecordQuery<CallSession> {
  return {
    collectionPath: getCollectionPath(coupleId, 'calls'),
    orderBy: ['startedAt', 'desc'],
    limit: 1,
  };
}

export function callStartCall(database: Database, coupleId: string): Promise<JoinedCall> {
  return database.call('startCall', { coupleId });
}

export function callAcceptCall(database: Database, input: CallReference): Promise<JoinedCall> {
  return database.call('acceptCall', input);
}

export function callSendCallHeartbeat(database: Database, input: CallReference): Promise<void> {
  return database.call('sendCallHeartbeat', input);
}

export function callEndCall(database: Database, input: EndCallInput): Promise<void> {
  return database.call('endCall', input);
}

const getSignalPath = (call: CallSession, userId: string) => `${call.channelName}/${userId}`;

/** Replaces the user's whole signal document. */
export function writeSignal(
  database: Database,
  call: CallSession,
  userId: string,
  fields: RecordFields<CallSignal>,
): Promise<void> {
  return database.write({ kind: 'create', path: getSignalPath(call, userId), fields });
}

export function observeSignal(
  database: Database,
  call: CallSession,
  userId: string,
  onSignal: (signal: CallSignal) => void,
): Unsubscribe {
  return subscribeWithRetry<CallSignal | null>(
    (observer) => database.observeDocument(getSignalPath(call, userId), observer),
    { onValue: (signal) => signal && onSignal(signal), onError: console.warn },
  );
}
