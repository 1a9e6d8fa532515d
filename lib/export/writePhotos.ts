import { parseCalendarDate } from '@/lib/domain/calendar';
import { getMediaFileName } from '@/lib/domain/mediaPath';
import { fetchMediaBytes } from '@/lib/firestore/media';
import type { FileStore } from '@/types/media';

import type { ExportContext } from './context';

/** The number of photos that are downloaded in parallel, and so held in memory. */
const BATCH_SIZE = 6;

async function readLocalBytes(fileStore: FileStore, photoPath: string) {
  const name = getMediaFileName(photoPath);
  const uri =
    (await fileStore.findFileUri('cache', name)) ?? (await fileStore.findFileUri('outbox', name));
  return uri ? fileStore.readBytes(uri) : null;
}

/**
 * Resolves with `null` if the photo cannot be fetched. It bypasses `MediaStore`, whose cache would
 * evict the photos in daily use to store these.
 */
async function loadPhotoBytes({ database, fileStore, signal }: ExportContext, photoPath: string) {
  // The cache may evict a file between the look-up and the read.
  const localBytes = await readLocalBytes(fileStore, photoPath).catch(() => null);
  const bytes = localBytes ?? (await fetchMediaBytes(database, photoPath).catch(() => null));
  if (signal.aborted) throw new Error('The export was aborted by its signal');
  return bytes;
}

/** Writes every indexed photo that can be fetched, and sets its `isWritten`. */
export async function writePhotos(context: ExportContext): Promise<void> {
  const photos = context.photos.listPhotos();
  for (let start = 0; start < photos.length; start += BATCH_SIZE) {
    const batch = photos.slice(start, start + BATCH_SIZE);
    const contents = await Promise.all(
      batch.map(({ photoPath }) => loadPhotoBytes(context, photoPath)),
    );
    for (const [index, photo] of batch.entries()) {
      const bytes = contents[index];
      if (!bytes) continue;
      await context.zip.addPhoto(photo.file, bytes, parseCalendarDate(photo.date));
      photo.isWritten = true;
    }
    context.reportProgress({ stageFraction: (start + batch.length) / photos.length });
  }
}
