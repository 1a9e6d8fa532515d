import { useMemo } from 'react';

import { getUserPath } from '@/lib/domain/paths';
import { applyChange, selectChanges } from '@/lib/outbox/overlay';
import type { Preferences, PublicProfile, User } from '@/types/account';
import type { StoredRecord } from '@/types/records';

import { getUserId, useAccountStore } from './accountStore';
import { outbox, useQueuedChanges } from './outboxStore';
import { queueChange, type PhotoAttachment } from './recordWrites';

/** Returns `record` with the user's queued changes applied. */
export function useRecordWithChanges<T extends StoredRecord>(record: T | null): T | null {
  const changes = useQueuedChanges((path) => path === record?.documentPath);
  return useMemo(() => changes.reduce(applyChange<T>, record), [changes, record]);
}

export function useCurrentUser(): User | null {
  return useRecordWithChanges(useAccountStore(({ user }) => user ?? null));
}

export function getCurrentUser(): User | null {
  const user = useAccountStore.getState().user ?? null;
  const changes = selectChanges(
    outbox.store.getState().items,
    (path) => path === user?.documentPath,
  );
  return changes.reduce(applyChange<User>, user);
}

export function updateProfile(
  fields: Partial<PublicProfile & Preferences>,
  photo?: PhotoAttachment,
): Promise<void> {
  const path = getUserPath(getUserId());
  return queueChange({ kind: 'update', path, fields }, { label: 'Your profile', photo });
}
