import type { OutboxItem } from '@/types/outbox';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The version is part of the key, so a later format can find and migrate these items. */
const KEY_PREFIX = 'outbox:v1:';

/** One key per item keeps every value far below Android's 2 MB limit. */
const getKey = (item: OutboxItem) => `${KEY_PREFIX}${item.id}`;

export async function loadItems(storage: KeyValueStorage): Promise<OutboxItem[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await storage.multiGet(keys);
  return entries
    .flatMap(([, json]) => (json ? [JSON.parse(json) as OutboxItem] : []))
    .sort((first, second) => first.sequence - second.sequence);
}

export function saveItems(storage: KeyValueStorage, items: OutboxItem[]): Promise<void> {
  return storage.multiSet(items.map((item) => [getKey(item), JSON.stringify(item)]));
}

export async function deleteItems(storage: KeyValueStorage, items: OutboxItem[]): Promise<void> {
  if (items.length > 0) await storage.multiRemove(items.map(getKey));
}
