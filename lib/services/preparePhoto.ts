import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { sharedText } from '@/constants/text';
import { UserFacingError } from '@/lib/domain/errors';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '@/lib/domain/mediaPath';
import type { FileStore, PickedPhoto, PreparedPhoto } from '@/types/media';

const THUMBNAIL_SIDE = 480;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Decodes `source` upright, and resizes it to `size` if given. */
async function renderImage(source: string | ImageRef, size?: { width: number; height: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

function fitWithin({ width, height }: ImageRef, maxSide: number) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

async function encodeJpeg(fileStore: FileStore, original: ImageRef, maxSide: number) {
  const image = await renderImage(original, fitWithin(original, maxSide));
  try {
    for (const compress of JPEG_QUALITIES) {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await fileStore.readBytes(result.uri)).length <= MAX_PHOTO_BYTES) return result;
    }
    throw new Error(`JPEG exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES}) at the lowest quality`);
  } finally {
    image.release();
  }
}

/** Re-encodes `photo` and makes its thumbnail. Re-encoding drops all metadata, GPS included. */
export async function preparePhoto(
  fileStore: FileStore,
  photo: PickedPhoto,
): Promise<PreparedPhoto> {
  let original: ImageRef | undefined;
  try {
    original = await renderImage(photo.uri);
    const { uri, width, height } = await encodeJpeg(fileStore, original, MAX_PHOTO_SIDE);
    const thumbnail = await encodeJpeg(fileStore, original, THUMBNAIL_SIDE);
    return { uri, width, height, thumbnailUri: thumbnail.uri, takenAt: photo.takenAt };
  } catch (cause) {
    throw new UserFacingError('Photo could not be re-encoded', sharedText.photoUnreadable, {
      cause,
    });
  } finally {
    original?.release();
  }
}
