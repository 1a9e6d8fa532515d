// The durable copies of photos that wait in the outbox.
import { UserFacingError } from '@/lib/domain/errors';
import { getMediaFileName, getThumbnailPath } from '@/lib/domain/mediaPath';
import type { FileStore, MediaStore, PreparedPhoto } from '@/types/media';

/** The thumbnail is first, so that the partner's list fills before the full photo arrives. */
const listMediaPaths = (photoPath: string) => [getThumbnailPath(photoPath), photoPath];

export async function storePhotoFiles(
  fileStore: FileStore,
  photo: PreparedPhoto,
  photoPath: string,
): Promise<void> {
  const copyFile = async (uri: string, mediaPath: string) =>
    fileStore.writeFile('outbox', getMediaFileName(mediaPath), await fileStore.readBytes(uri));
  await Promise.all([
    copyFile(photo.uri, photoPath),
    copyFile(photo.thumbnailUri, getThumbnailPath(photoPath)),
  ]);
}

export async function uploadPhotoFiles(
  fileStore: FileStore,
  mediaStore: MediaStore,
  photoPath: string,
): Promise<void> {
  for (const mediaPath of listMediaPaths(photoPath)) {
    const uri = await fileStore.findFileUri('outbox', getMediaFileName(mediaPath));
    if (!uri) {
      throw new UserFacingError(
        `No outbox file exists for mediaPath "${mediaPath}"`,
        'This photo is no longer on your phone. Discard it and add it again.',
      );
    }
    await mediaStore.upload(uri, mediaPath);
  }
}

export async function deletePhotoFiles(fileStore: FileStore, photoPath: string): Promise<void> {
  for (const mediaPath of listMediaPaths(photoPath)) {
    await fileStore.deleteFile('outbox', getMediaFileName(mediaPath));
  }
}
