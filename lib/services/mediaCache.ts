import type { FileStore } from '@/types/media';

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;

/** A cache of files that evicts the least recently used ones beyond `maxBytes`. */
export function createMediaCache(fileStore: FileStore, maxBytes: number) {
  let sizesPromise: Promise<Map<string, number>> | undefined;

  /** The map's insertion order is the order of use; across launches, the order of writing. */
  function getSizesByName() {
    sizesPromise ??= fileStore.listFiles('cache').then((files) => {
      const oldestFirst = files.sort((first, second) => first.modifiedAt - second.modifiedAt);
      return new Map(oldestFirst.map(({ name, size }) => [name, size]));
    });
    return sizesPromise;
  }

  async function markUsed(name: string, newSize?: number) {
    const sizesByName = await getSizesByName();
    const size = newSize ?? sizesByName.get(name) ?? 0;
    sizesByName.delete(name);
    sizesByName.set(name, size);
  }

  async function evictFiles() {
    const sizesByName = await getSizesByName();
    let totalBytes = [...sizesByName.values()].reduce((sum, size) => sum + size, 0);
    for (const [name, size] of sizesByName) {
      if (totalBytes <= maxBytes) return;
      totalBytes -= size;
      sizesByName.delete(name);
      await fileStore.deleteFile('cache', name);
    }
  }

  return {
    async findUri(name: string) {
      const uri = await fileStore.findFileUri('cache', name);
      if (uri) await markUsed(name);
      return uri;
    },

    async addFile(name: string, bytes: Uint8Array) {
      const uri = await fileStore.writeFile('cache', name, bytes);
      await markUsed(name, bytes.length);
      await evictFiles();
      return uri;
    },
  };
}
