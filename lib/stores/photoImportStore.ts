// Adds many picked photos to an album. The work continues when the album's screen closes.
import { create } from 'zustand';

import { describeImportProblems, type ImportResult } from '@/lib/domain/tripAlbum';
import type { PickedPhoto } from '@/types/media';
import type { Trip } from '@/types/trips';

import { useAccountStore } from './accountStore';
import { showErrorToast, showToast } from './feedbackStore';
import { outbox } from './outboxStore';
import { preparePickedPhoto } from './photoStore';
import { addTripPhoto, countUploadingPhotos } from './tripPhotoStore';

interface PhotoImport {
  /** Picked photos that are not in the outbox yet. */
  preparingCount: number;
  /** The photos of this import, and those that were still uploading when it began. */
  totalCount: number;
  /** Set while the import runs. */
  completion?: Promise<void>;
}

const IDLE_IMPORT: PhotoImport = { preparingCount: 0, totalCount: 0 };

/** By trip ID. */
const usePhotoImportStore = create<Record<string, PhotoImport>>(() => ({}));

const getImport = (trip: Trip) => usePhotoImportStore.getState()[trip.id] ?? IDLE_IMPORT;
const getSignedInUserId = () => useAccountStore.getState().authUser?.id;

function updateImport(trip: Trip, fields: Partial<PhotoImport>) {
  usePhotoImportStore.setState({ [trip.id]: { ...getImport(trip), ...fields } });
}

export function usePhotoImport(trip: Trip): PhotoImport {
  return usePhotoImportStore((imports) => imports[trip.id] ?? IDLE_IMPORT);
}

export function isImportingPhotos(trip: Trip): boolean {
  return getImport(trip).completion !== undefined;
}

/** Decodes one original at a time, which bounds memory. An unreadable photo takes no slot. */
async function queuePhotos(trip: Trip, photos: PickedPhoto[], freeSlotCount: number) {
  const userId = getSignedInUserId();
  const result: ImportResult = { addedCount: 0, unreadableCount: 0, overflowCount: 0 };
  for (const [index, photo] of photos.entries()) {
    const remainingCount = photos.length - index;
    if (result.addedCount >= freeSlotCount) return { ...result, overflowCount: remainingCount };
    if (getImport(trip).preparingCount === 0) return null;
    updateImport(trip, {
      preparingCount: Math.min(remainingCount, freeSlotCount - result.addedCount),
    });
    const preparedPhoto = await preparePickedPhoto(photo).catch(() => null);
    if (getSignedInUserId() !== userId) return null;
    if (preparedPhoto) await addTripPhoto(trip, preparedPhoto);
    result[preparedPhoto ? 'addedCount' : 'unreadableCount'] += 1;
  }
  return result;
}

/** Queues up to `freeSlotCount` of `photos`, and tells the user about any that were left out. */
export function importPhotos(
  trip: Trip,
  photos: PickedPhoto[],
  freeSlotCount: number,
): Promise<void> {
  const preparingCount = Math.min(photos.length, freeSlotCount);
  const uploadingCount = countUploadingPhotos(outbox.store.getState().items, trip);
  updateImport(trip, { preparingCount, totalCount: preparingCount + uploadingCount });
  const completion = queuePhotos(trip, photos, freeSlotCount)
    .then((result) => {
      const message = result && describeImportProblems(result);
      if (message) showToast({ title: trip.title, message, tone: 'error' });
    }, showErrorToast)
    .finally(() => updateImport(trip, { preparingCount: 0, completion: undefined }));
  updateImport(trip, { completion });
  return completion;
}

/** Drops the photos that have not been prepared. Resolves once nothing more will be queued. */
export async function stopPhotoImport(trip: Trip): Promise<void> {
  const { preparingCount, totalCount, completion } = getImport(trip);
  updateImport(trip, { preparingCount: 0, totalCount: totalCount - preparingCount });
  await completion;
}
