import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createOutbox } from '@/lib/outbox/createOutbox';
import { selectChanges } from '@/lib/outbox/overlay';
import { deletePhotoFiles } from '@/lib/outbox/photoFiles';
import { sendOperation } from '@/lib/outbox/sendOperation';
import { getServices } from '@/lib/services/registry';
import type { RecordChange } from '@/types/database';
import type { OutboxItem, SyncState } from '@/types/outbox';

import { getUserId, useAccountStore } from './accountStore';
import { showToast } from './feedbackStore';

export const outbox = createOutbox({
  storage: AsyncStorage,
  createId: randomUUID,
  send: (operation) => sendOperation(getServices(), operation),
  async onRemove({ operation }) {
    if (operation.queue !== 'photos') return;
    await deletePhotoFiles(getServices().fileStore, operation.photoPath).catch(console.warn);
  },
  onRefusal: ({ label, failureMessage = '' }) =>
    showToast({
      title: `Not sent: ${label}`,
      message: failureMessage,
      tone: 'error',
      route: '/unsent',
    }),
});

/** Selects from the signed-in user's outbox items; the result is compared shallowly. */
export function useOutboxItems<T>(select: (items: OutboxItem[]) => T): T {
  const userId = useAccountStore(({ authUser }) => authUser?.id);
  return useStore(
    outbox.store,
    useShallow(({ items }) => select(items.filter((item) => item.userId === userId))),
  );
}

export function useQueuedChanges(isRelevantPath: (recordPath: string) => boolean): RecordChange[] {
  return useOutboxItems((items) => selectChanges(items, isRelevantPath));
}

export function useSyncState(recordPath: string): SyncState {
  return useOutboxItems((items) => {
    const unsent = items.filter((item) => item.recordPath === recordPath && item.status !== 'sent');
    if (unsent.some(({ status }) => status === 'failed')) return 'failed';
    if (unsent.some(({ operation }) => operation.queue === 'records')) return 'pending';
    return unsent.some(({ operation }) => operation.queue === 'photos') ? 'uploading' : 'synced';
  });
}

export function countUnsentRecords(): number {
  const userId = getUserId();
  const { items } = outbox.store.getState();
  const unsent = items.filter((item) => item.userId === userId && item.status !== 'sent');
  return new Set(unsent.map(({ recordPath }) => recordPath)).size;
}

export function retryRecord(recordPath: string): Promise<void> {
  const userId = getUserId();
  return outbox.retry((item) => item.userId === userId && item.recordPath === recordPath);
}

/** Discards the record's failed items, and those that depend on them. */
export function discardFailedItems(recordPath: string): Promise<void> {
  return outbox.discard((item) => item.recordPath === recordPath && item.status === 'failed');
}

export function discardAllItems(): Promise<void> {
  const userId = getUserId();
  return outbox.discard((item) => item.userId === userId);
}
