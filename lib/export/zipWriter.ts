import { clamp } from 'date-fns/clamp';
import { strToU8, Zip, ZipDeflate } from 'fflate';

/** The modification times that a ZIP header can store. */
const ZIP_TIME_RANGE = { start: new Date(1980, 0, 2), end: new Date(2099, 0, 1) };

export type ZipWriter = ReturnType<typeof createZipWriter>;

/**
 * Streams a ZIP to `write`, with ZIP64 records beyond 4 GB or 65,535 entries. Await each call
 * before the next: fflate buffers an entry in memory while an earlier one is open.
 */
export function createZipWriter(write: (bytes: Uint8Array) => Promise<void>) {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await write(chunk);
      byteCount += chunk.length;
    }
  }

  function openEntry(path: string, level: 0 | 3, mtime = new Date()) {
    const entry = Object.assign(new ZipDeflate(path, { level }), { mtime });
    zip.add(entry);
    return (bytes: Uint8Array, isFinal: boolean) => {
      entry.push(bytes, isFinal);
      return flushChunks();
    };
  }

  function openTextEntry(path: string) {
    const appendBytes = openEntry(path, 3);
    return {
      append: (text: string) => appendBytes(strToU8(text), false),
      close: (finalText: string) => appendBytes(strToU8(finalText), true),
    };
  }

  return {
    openTextEntry,

    addText: (path: string, text: string) => openTextEntry(path).close(text),

    /** Level 0, not the "stored" method, which streaming readers refuse without a leading size. */
    addPhoto: (path: string, bytes: Uint8Array, modificationTime: Date) =>
      openEntry(path, 0, clamp(modificationTime, ZIP_TIME_RANGE))(bytes, true),

    /** Writes the central directory. Resolves with the ZIP's size in bytes. */
    async finish() {
      zip.end();
      await flushChunks();
      return byteCount;
    },
  };
}
