import { getMediaFileName } from '@/lib/domain/mediaPath';
import { fetchMediaBytes, writeMediaBytes } from '@/lib/firestore/media';
import type { Database } from '@/types/database';
import type { FileStore, MediaStore } from '@/types/media';

import { createMediaCache, MAX_CACHE_BYTES } from './mediaCache';

/** Stores JPEG bytes in Firestore documents and caches them on the phone. Paths are immutable. */
export function createMediaStore(
  database: Database,
  fileStore: FileStore,
  maxCacheBytes = MAX_CACHE_BYTES,
): MediaStore {
  const cache = createMediaCache(fileStore, maxCacheBytes);
  const activeRequests = new Map<string, Promise<string>>();

  async function loadUrl(path: string): Promise<string> {
    const name = getMediaFileName(path);
    const localUri = (await cache.findUri(name)) ?? (await fileStore.findFileUri('outbox', name));
    if (localUri) return localUri;
    const bytes = await fetchMediaBytes(database, path);
    if (!bytes) throw new Error(`No media document exists at path "${path}"`);
    return cache.addFile(name, bytes);
  }

  return {
    async upload(localUri, path) {
      const bytes = await fileStore.readBytes(localUri);
      await writeMediaBytes(database, path, bytes);
      // The photo is stored; without the cached copy it is only downloaded again.
      await cache.addFile(getMediaFileName(path), bytes).catch(console.warn);
      return { path };
    },

    urlFor(path) {
      const request =
        activeRequests.get(path) ?? loadUrl(path).finally(() => activeRequests.delete(path));
      activeRequests.set(path, request);
      return request;
    },
  };
}
