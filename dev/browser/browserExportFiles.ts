import type { ExportFiles } from '@/types/export';

async function getDirectory() {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('export', { create: true });
}

/** Streams to the origin private file system, and downloads the file instead of sharing it. */
export const browserExportFiles: ExportFiles = {
  async createFile(name) {
    const handle = await (await getDirectory()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    return { write: (bytes) => stream.write(bytes.slice()), close: () => stream.close() };
  },

  async shareFile(name) {
    const handle = await (await getDirectory()).getFileHandle(name);
    const href = URL.createObjectURL(await handle.getFile());
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  async deleteFiles() {
    const directory = await getDirectory();
    for await (const name of directory.keys()) await directory.removeEntry(name);
  },
};
