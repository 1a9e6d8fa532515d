import type { FileArea, FileStore } from '@/types/media';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  const getUri = (area: FileArea, name: string) => `memory://${area}/${name}`;
  const listEntries = (area: FileArea) =>
    [...files].filter(([uri]) => uri.startsWith(getUri(area, '')));

  return {
    async readBytes(uri) {
      const file = files.get(uri);
      if (!file) throw new Error(`No file exists at uri "${uri}"`);
      return file.bytes;
    },
    async writeFile(area, name, bytes) {
      files.set(getUri(area, name), { bytes, modifiedAt: Date.now() });
      return getUri(area, name);
    },
    findFileUri: async (area, name) => (files.has(getUri(area, name)) ? getUri(area, name) : null),
    deleteFile: async (area, name) => void files.delete(getUri(area, name)),
    listFiles: async (area) =>
      listEntries(area).map(([uri, { bytes, modifiedAt }]) => ({
        name: uri.slice(getUri(area, '').length),
        size: bytes.length,
        modifiedAt,
      })),
    clearArea: async (area) => listEntries(area).forEach(([uri]) => files.delete(uri)),
  };
}
