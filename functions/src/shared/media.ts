import { getFirestore } from 'firebase-admin/firestore';

import { getThumbnailPath } from '@/lib/domain/mediaPath';

import { getDocument } from './firestore';

/** Deletes the bytes of `previousPath`, unless the record still has that photo. */
export async function deleteReplacedPhoto(
  previousPath: string | null | undefined,
  currentPath?: string | null,
): Promise<void> {
  if (!previousPath || previousPath === currentPath) return;
  await getFirestore()
    .batch()
    .delete(getDocument(previousPath))
    .delete(getDocument(getThumbnailPath(previousPath)))
    .commit();
}
