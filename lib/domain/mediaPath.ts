import { splitRecordPath } from './paths';

/** Stored photos are at most this many pixels on their longer side. */
export const MAX_PHOTO_SIDE = 1280;

/** Leaves room for the field names within Firestore's 1 MiB document limit. */
export const MAX_PHOTO_BYTES = 900_000;

/**
 * Returns the path of a photo of the record at `recordPath` (`couples/{id}/{collection}/{id}` or
 * `users/{id}`). The ID names the owner and the record, which is how the rules check both.
 */
export function createPhotoPath(recordPath: string, ownerId: string, uniqueId: string): string {
  const segments = recordPath.split('/');
  const parentPath = segments.slice(0, 2).join('/');
  return `${parentPath}/media/${[ownerId, ...segments.slice(-2), uniqueId].join('_')}`;
}

export function getThumbnailPath(photoPath: string): string {
  return `${photoPath}_thumbnail`;
}

export function getMediaFileName(mediaPath: string): string {
  return `${splitRecordPath(mediaPath).id}.jpg`;
}
