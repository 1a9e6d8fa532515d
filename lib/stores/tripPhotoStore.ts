import { useMemo } from 'react';

import { toCalendarDate } from '@/lib/domain/calendar';
import { splitRecordPath } from '@/lib/domain/paths';
import { selectCoverPath, sortAlbumPhotos } from '@/lib/domain/tripAlbum';
import { createTripPhotosQuery } from '@/lib/firestore/trips';
import { isCreate } from '@/lib/outbox/ordering';
import type { PreparedPhoto } from '@/types/media';
import type { OutboxItem } from '@/types/outbox';
import type { Trip, TripPhoto } from '@/types/trips';

import { getUserId } from './accountStore';
import { useOutboxItems } from './outboxStore';
import { useRecordList } from './recordList';
import {
  createPhotoAttachment,
  createRecordPath,
  queueChange,
  queueDeletion,
} from './recordWrites';

export type Album = ReturnType<typeof useAlbum>;

/** The record paths of the trip's photos whose bytes are still in the outbox. */
export function listUnsentPhotoPaths(items: OutboxItem[], trip: Trip): string[] {
  return items
    .filter(({ parentPath, status }) => parentPath === trip.documentPath && status !== 'sent')
    .filter(({ operation }) => operation.queue === 'photos')
    .map(({ recordPath }) => recordPath);
}

/** Counts the unsent photos that are on their way, which excludes refused ones. */
export function countUploadingPhotos(items: OutboxItem[], trip: Trip): number {
  const failedPaths = new Set(
    items.filter(({ status }) => status === 'failed').map(({ recordPath }) => recordPath),
  );
  return listUnsentPhotoPaths(items, trip).filter((path) => !failedPaths.has(path)).length;
}

export function useUploadingPhotoCount(trip: Trip): number {
  return useOutboxItems((items) => countUploadingPhotos(items, trip));
}

export function useAlbum(trip: Trip) {
  const { records, status, retry } = useRecordList(createTripPhotosQuery(trip), 'album');
  const photos = useMemo(() => sortAlbumPhotos(records), [records]);
  const refusedCount = useOutboxItems(
    (items) =>
      items.filter(
        (item) =>
          item.parentPath === trip.documentPath && item.status === 'failed' && isCreate(item),
      ).length,
  );
  // Until the album has loaded, `photos` holds only the additions in the outbox.
  const unloadedCount = status === 'ready' ? 0 : trip.photoCount;
  return {
    photos,
    retry,
    // A trip that was created offline has no photos to wait for.
    status: status === 'loading' && trip.photoCount === 0 ? 'ready' : status,
    photoCount: unloadedCount + photos.length - refusedCount,
    coverPath: (status !== 'ready' && trip.coverPath) || selectCoverPath(trip, photos),
  };
}

export function addTripPhoto(trip: Trip, preparedPhoto: PreparedPhoto): Promise<void> {
  const recordPath = createRecordPath(trip.coupleId, 'tripPhotos');
  const photo = createPhotoAttachment(recordPath, preparedPhoto);
  const { takenAt } = preparedPhoto;
  const fields = {
    tripId: trip.id,
    path: photo.path,
    takenAt,
    takenOn: takenAt === null ? null : toCalendarDate(takenAt),
    createdAt: Date.now(),
  };
  const input = { ...fields, coupleId: trip.coupleId, photoId: splitRecordPath(recordPath).id };
  return queueChange(
    {
      kind: 'create',
      path: recordPath,
      fields: { ...fields, uploaderId: getUserId(), caption: null },
    },
    {
      label: `Photo for ${trip.title}`,
      parentPath: trip.documentPath,
      photo,
      callable: { name: 'addTripPhoto', input },
    },
  );
}

export function saveCaption(photo: TripPhoto, caption: string | null): Promise<void> {
  return queueChange(
    { kind: 'update', path: photo.documentPath, fields: { caption } },
    { label: caption ? `Caption: ${caption}` : 'Remove a caption' },
  );
}

export function removeTripPhoto(trip: Trip, recordPath: string): Promise<void> {
  return queueDeletion(recordPath, { label: `Remove a photo from ${trip.title}` });
}
