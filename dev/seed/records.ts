import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { getDocument } from '@/functions/src/shared/firestore';
import { encodeFields } from '@/lib/domain/fieldCodec';
import { createPhotoPath, getThumbnailPath } from '@/lib/domain/mediaPath';
import { getRecordPath, type CoupleCollection } from '@/lib/domain/paths';

const BATCH_SIZE = 500;

/** Writes `records` as the server, each under its `id` or a new one. Resolves with their paths. */
export async function seedRecords(
  coupleId: string,
  collection: CoupleCollection,
  records: object[],
): Promise<string[]> {
  const paths: string[] = [];
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = getFirestore().batch();
    for (const record of records.slice(start, start + BATCH_SIZE)) {
      const { id = randomUUID(), ...fields } = record as { id?: string };
      const path = getRecordPath(coupleId, collection, id);
      batch.set(getDocument(path), encodeFields(fields));
      paths.push(path);
    }
    await batch.commit();
  }
  return paths;
}

export function renderJpeg(svg: string, width = 1280): Promise<Buffer> {
  return sharp(Buffer.from(svg)).resize({ width }).jpeg({ quality: 80 }).toBuffer();
}

/** Stores `svg` as the photo of the record at `recordPath`. Resolves with the photo's path. */
export async function seedPhoto(recordPath: string, ownerId: string, svg: string): Promise<string> {
  const photoPath = createPhotoPath(recordPath, ownerId, randomUUID());
  const createdAt = new Date();
  await getDocument(photoPath).set({ bytes: await renderJpeg(svg), createdAt });
  await getDocument(getThumbnailPath(photoPath)).set({
    bytes: await renderJpeg(svg, 480),
    createdAt,
  });
  return photoPath;
}
