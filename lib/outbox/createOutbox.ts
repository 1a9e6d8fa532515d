import { createStore } from 'zustand/vanilla';

import { sharedText } from '@/constants/text';
import { BackendError, UserFacingError } from '@/lib/domain/errors';
import type { OutboxItem, OutboxOperation, OutboxRequest } from '@/types/outbox';

import { collectDependents, findNextItem, type QueueName } from './ordering';
import { deleteItems, loadItems, saveItems, type KeyValueStorage } from './outboxStorage';
import { createQueueWorker } from './queueWorker';

export interface OutboxDependencies {
  storage: KeyValueStorage;
  createId(): string;
  send(operation: OutboxOperation): Promise<void>;
  /** Called once an item has left storage, sent or discarded. */
  onRemove(item: OutboxItem): Promise<void>;
  onRefusal(item: OutboxItem): void;
}

export type Outbox = ReturnType<typeof createOutbox>;

const QUEUE_NAMES: QueueName[] = ['records', 'photos', 'jobs'];

/** The persistent write queue. Its store holds every user's items, in the order of queueing. */
export function createOutbox({ storage, createId, send, onRemove, onRefusal }: OutboxDependencies) {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const getItems = () => store.getState().items;
  const workers = QUEUE_NAMES.map((queue) => createQueueWorker(() => sendNext(queue)));
  let senderId: string | null = null;
  let lastSequence = 0;

  function wakeWorkers() {
    for (const worker of workers) worker.wake();
  }

  function replaceItem(replacement: OutboxItem) {
    store.setState({
      items: getItems().map((item) => (item.id === replacement.id ? replacement : item)),
    });
  }

  async function saveItem(item: OutboxItem) {
    replaceItem(item);
    await saveItems(storage, [item]);
  }

  async function deleteFromStorage(items: OutboxItem[]) {
    await deleteItems(storage, items);
    await Promise.all(items.map(onRemove));
  }

  async function sendNext(queue: QueueName): Promise<boolean> {
    const senderItems = getItems().filter(({ userId }) => userId === senderId);
    const item = findNextItem(senderItems, queue);
    if (!item) return false;
    try {
      await send(item.operation);
    } catch (error) {
      if (error instanceof BackendError && error.isTransient) throw error;
      // A refusal means nothing if the item was discarded or its user signed out meanwhile.
      if (item.userId !== senderId || !getItems().includes(item)) return true;
      const failureMessage =
        error instanceof UserFacingError ? error.userMessage : sharedText.changeRefused;
      const failedItem: OutboxItem = { ...item, status: 'failed', failureMessage };
      await saveItem(failedItem);
      onRefusal(failedItem);
      wakeWorkers();
      return true;
    }
    await deleteFromStorage([item]);
    replaceItem({ ...item, status: 'sent' });
    wakeWorkers();
    return true;
  }

  /** Removes the items that match `predicate`, with every item that depends on them. */
  async function discard(predicate: (item: OutboxItem) => boolean) {
    const items = getItems();
    const discarded = new Set(
      items.filter(predicate).flatMap((item) => collectDependents(items, item)),
    );
    if (discarded.size === 0) return;
    store.setState({ items: items.filter((item) => !discarded.has(item)) });
    await deleteFromStorage([...discarded]);
  }

  /** Sends now, without waiting out a backoff. */
  function flush() {
    for (const worker of workers) worker.resetBackoff();
    wakeWorkers();
  }

  return {
    store,
    discard,
    flush,

    async load() {
      const items = await loadItems(storage);
      lastSequence = items.at(-1)?.sequence ?? 0;
      store.setState({ items });
    },

    /** Only the items of `userId`, whose credentials the SDK holds, are sent. */
    setSender(userId: string | null) {
      senderId = userId;
      flush();
    },

    /** Resolves once `requests` are in storage, without waiting for the network. */
    async enqueue(userId: string, requests: OutboxRequest[]) {
      const newItems = requests.map<OutboxItem>((request) => ({
        ...request,
        id: createId(),
        sequence: ++lastSequence,
        userId,
        queuedAt: Date.now(),
        status: 'pending',
      }));
      await saveItems(storage, newItems);
      store.setState({ items: [...getItems(), ...newItems] });
      wakeWorkers();
    },

    /** Drops sent items from memory, once listeners have delivered their changes. */
    forgetSentItems(ids: Set<string>) {
      if (ids.size > 0) store.setState({ items: getItems().filter(({ id }) => !ids.has(id)) });
    },

    async retry(predicate: (item: OutboxItem) => boolean) {
      const failedItems = getItems().filter((item) => item.status === 'failed' && predicate(item));
      for (const item of failedItems) {
        await saveItem({ ...item, status: 'pending', failureMessage: undefined });
      }
      flush();
    },
  };
}
