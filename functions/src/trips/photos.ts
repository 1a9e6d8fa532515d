import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { z } from 'zod';

import { encodeFields } from '@/lib/domain/fieldCodec';
import { calendarDateSchema, documentIdSchema } from '@/lib/domain/fieldSchemas';
import { createPhotoPath } from '@/lib/domain/mediaPath';
import { getRecordPath } from '@/lib/domain/paths';
import { ALBUM_FULL_MESSAGE, MAX_ALBUM_PHOTO_COUNT } from '@/lib/domain/tripAlbum';
import type { Trip, TripPhoto } from '@/types/trips';

import { createRefusal, createUnlinkedRefusal, defineCoupleCallable } from '../shared/callable';
import {
  decodeSnapshot,
  getCoupleCollection,
  getDocument,
  readActiveCouple,
  readRecord,
  runTransaction,
} from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';

/** The range of a Firestore timestamp. */
const instantSchema = z
  .int()
  .min(Date.parse('0001-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59Z'));

const newPhotoSchema = z.object({
  coupleId: documentIdSchema,
  tripId: documentIdSchema,
  photoId: z.uuid(),
  path: z.string(),
  takenAt: instantSchema.nullable(),
  takenOn: calendarDateSchema.nullable(),
  createdAt: instantSchema,
});

export function getAlbumQuery(coupleId: string, tripId: string) {
  return getCoupleCollection(coupleId, 'tripPhotos').where('tripId', '==', tripId);
}

/** Counts documents, because the trip's `photoCount` lags behind a deletion until its trigger. */
async function countPhotos(transaction: Transaction, coupleId: string, tripId: string) {
  return (await transaction.get(getAlbumQuery(coupleId, tripId).count())).data().count;
}

/** The counterpart of `isRecordPhoto` in the rules. Deleting the record deletes `path`. */
function isRecordPhoto(path: string, recordPath: string, ownerId: string): boolean {
  const uniqueId = z.uuid().safeParse(path.split('_').at(-1));
  return uniqueId.success && path === createPhotoPath(recordPath, ownerId, uniqueId.data);
}

export const addTripPhoto = defineCoupleCallable(
  newPhotoSchema,
  async ({ coupleId, photoId, ...fields }, { user }) => {
    const recordPath = getRecordPath(coupleId, 'tripPhotos', photoId);
    if (!isRecordPhoto(fields.path, recordPath, user.id)) {
      throw createRefusal('invalid-argument', "This photo couldn't be added. Add it again.");
    }
    // Every addition writes the trip, so concurrent ones run in turn and each sees the last count.
    await runTransaction(async (transaction) => {
      if (!(await readActiveCouple(coupleId, transaction))) throw createUnlinkedRefusal();
      const existingPhoto = await readRecord<TripPhoto>(recordPath, transaction);
      if (existingPhoto?.path === fields.path) return;
      if (existingPhoto)
        throw createRefusal('already-exists', 'This photo is already in an album.');

      const tripPath = getRecordPath(coupleId, 'trips', fields.tripId);
      const trip = await readRecord<Trip>(tripPath, transaction);
      if (!trip) throw createRefusal('not-found', 'This trip was deleted.');
      const photoCount = await countPhotos(transaction, coupleId, trip.id);
      if (photoCount >= MAX_ALBUM_PHOTO_COUNT) {
        throw createRefusal('failed-precondition', ALBUM_FULL_MESSAGE);
      }
      transaction.create(
        getDocument(recordPath),
        encodeFields({ ...fields, uploaderId: user.id, caption: null }),
      );
      transaction.update(getDocument(tripPath), {
        photoCount: photoCount + 1,
        coverPath: trip.coverPath ?? fields.path,
      });
    });
  },
);

/** Updates the count and cover of the trip of `photo`, if the trip exists, in any couple status. */
export function removePhotoFromTrip(coupleId: string, photo: TripPhoto): Promise<void> {
  const tripPath = getRecordPath(coupleId, 'trips', photo.tripId);
  return runTransaction(async (transaction) => {
    const trip = await readRecord<Trip>(tripPath, transaction);
    if (!trip) return;
    const photoCount = await countPhotos(transaction, coupleId, trip.id);
    if (trip.coverPhotoId === photo.id || trip.coverPath === photo.path) {
      const { docs } = await transaction.get(getAlbumQuery(coupleId, trip.id).limit(1));
      const coverPath = decodeSnapshot<TripPhoto>(docs[0])?.path ?? null;
      transaction.update(getDocument(tripPath), { photoCount, coverPhotoId: null, coverPath });
    } else if (photoCount !== trip.photoCount) {
      transaction.update(getDocument(tripPath), { photoCount });
    }
  });
}

export const onTripPhotoDeleted = onDocumentDeleted(
  { document: 'couples/{coupleId}/tripPhotos/{photoId}', retry: true },
  async ({ data, params }) => {
    const photo = decodeSnapshot<TripPhoto>(data);
    if (!photo) return;
    await deleteReplacedPhoto(photo.path);
    await removePhotoFromTrip(params.coupleId, photo);
  },
);
