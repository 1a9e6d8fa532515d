import { randomUUID } from 'node:crypto';

import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { drawAlbum, seedTrip } from '@/dev/seed/trips';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';
import { removePhotoFromTrip } from '@/functions/src/trips/photos';
import { createPhotoPath } from '@/lib/domain/mediaPath';
import { getCouplePath, getRecordPath } from '@/lib/domain/paths';
import { connectAs } from '@/tests/support/clients';
import { waitUntil } from '@/tests/support/waitUntil';

function createPhotoInput({ coupleId, id }, uploader) {
  const photoId = randomUUID();
  const recordPath = getRecordPath(coupleId, 'tripPhotos', photoId);
  const path = createPhotoPath(recordPath, uploader.id, randomUUID());
  return { coupleId, tripId: id, photoId, path, takenAt: null, takenOn: null, createdAt: 1 };
}

async function callAs(user, name, input) {
  return (await connectAs(user)).call(name, input);
}

const addPhoto = (user, trip) => callAs(user, 'addTripPhoto', createPhotoInput(trip, user));
const deleteTrip = (user, { coupleId, id }) => callAs(user, 'deleteTrip', { coupleId, tripId: id });
const deletePhoto = ({ coupleId }, { id }) =>
  getDocument(getRecordPath(coupleId, 'tripPhotos', id)).delete();
const countDocuments = async ({ coupleId }, collection) =>
  (await getCoupleCollection(coupleId, collection).count().get()).data().count;
const waitForTrip = ({ documentPath }, expected) =>
  waitUntil(async () => expect(await readRecord(documentPath)).toMatchObject(expected));
const unlinkCouple = ({ coupleId }) =>
  getDocument(getCouplePath(coupleId)).update({ status: 'unlinked' });

let couple;
beforeEach(async () => {
  couple = await seedCouple();
});

describe('adding a photo', () => {
  test('the first photo is counted and stands in as the cover', async () => {
    const { trip } = await seedTrip(couple);
    const input = createPhotoInput(trip, couple.second);
    await callAs(couple.second, 'addTripPhoto', input);
    await waitForTrip(trip, { photoCount: 1, coverPath: input.path, coverPhotoId: null });
  });

  test('a replay of the request that filled the album succeeds and adds nothing', async () => {
    const { trip } = await seedTrip(couple, {}, { photoCount: 299 });
    const input = createPhotoInput(trip, couple.first);
    await callAs(couple.first, 'addTripPhoto', input);
    await callAs(couple.first, 'addTripPhoto', input);
    expect(await countDocuments(couple, 'tripPhotos')).toBe(300);
  });

  test('both partners adding at the cap never exceed 300', async () => {
    const { trip } = await seedTrip(couple, {}, { photoCount: 297 });
    const refusals = [];
    async function addThreePhotos(user) {
      for (let index = 0; index < 3; index += 1) {
        await addPhoto(user, trip).catch(({ userMessage }) => refusals.push(userMessage));
      }
    }

    await Promise.all([couple.first, couple.second].map(addThreePhotos));

    expect(await countDocuments(couple, 'tripPhotos')).toBe(300);
    expect(refusals).toEqual(Array(3).fill(expect.stringContaining('This album is full')));
  });

  test('a slot is free as soon as a photo has been removed', async () => {
    const { trip, photos } = await seedTrip(couple, {}, { photoCount: 300 });
    await deletePhoto(couple, photos[5]);
    await addPhoto(couple.first, trip);
    expect(await countDocuments(couple, 'tripPhotos')).toBe(300);
  });

  test.each([
    ['the partner', (path) => path.replace(couple.first.id, couple.second.id)],
    ['another couple', (path) => path.replace(couple.coupleId, 'other')],
    ['another collection', (path) => path.replace('tripPhotos', 'meals')],
    ['a thumbnail', (path) => `${path}_thumbnail`],
  ])('a path of %s is refused', async (_, changePath) => {
    const input = createPhotoInput((await seedTrip(couple)).trip, couple.first);
    await expect(
      callAs(couple.first, 'addTripPhoto', { ...input, path: changePath(input.path) }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('a deleted trip is refused with the reason', async () => {
    await expect(
      addPhoto(couple.first, { coupleId: couple.coupleId, id: 'deleted' }),
    ).rejects.toMatchObject({ isTransient: false, userMessage: 'This trip was deleted.' });
  });

  test('an outsider is refused', async () => {
    const { trip } = await seedTrip(couple);
    await expect(addPhoto(await seedUser(), trip)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('an unlinked member is refused', async () => {
    const { trip } = await seedTrip(couple);
    await unlinkCouple(couple);
    await expect(addPhoto(couple.first, trip)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('removing a photo', () => {
  test('removing the cover clears coverPhotoId and shows a remaining photo', async () => {
    const { trip, photos } = await seedTrip(couple, {}, { photoCount: 2 });
    await deletePhoto(couple, photos[0]);
    await waitForTrip(trip, { photoCount: 1, coverPhotoId: null, coverPath: photos[1].path });
  });

  test('removing another photo keeps the cover', async () => {
    const { trip, photos } = await seedTrip(couple, {}, { photoCount: 2 });
    await deletePhoto(couple, photos[1]);
    await waitForTrip(trip, { photoCount: 1, coverPhotoId: photos[0].id });
  });

  test("an unlinked couple's count and cover are cleaned too", async () => {
    const { trip, photos } = await seedTrip(couple, {}, { photoCount: 1 });
    await unlinkCouple(couple);
    await deletePhoto(couple, photos[0]);
    await waitForTrip(trip, { photoCount: 0, coverPhotoId: null, coverPath: null });
  });

  test('a late event does not recreate a deleted trip', async () => {
    const { trip, photos } = await seedTrip(couple, {}, { photoCount: 1 });
    await getDocument(trip.documentPath).delete();
    await removePhotoFromTrip(couple.coupleId, photos[0]);
    expect(await readRecord(trip.documentPath)).toBeNull();
  });
});

describe('deleting a trip', () => {
  test('leaves no record or photo behind', async () => {
    const album = { photoCount: 3, uploaderIds: [couple.first.id], drawings: drawAlbum(1, 1) };
    const { trip } = await seedTrip(couple, {}, album);
    expect(await countDocuments(couple, 'media')).toBe(6);

    await deleteTrip(couple.first, trip);

    await waitUntil(async () => {
      const counts = ['trips', 'tripPhotos', 'media'].map((name) => countDocuments(couple, name));
      expect(await Promise.all(counts)).toEqual([0, 0, 0]);
    });
  });

  test('can be replayed', async () => {
    const { trip } = await seedTrip(couple);
    await deleteTrip(couple.first, trip);
    await expect(deleteTrip(couple.first, trip)).resolves.toBeNull();
  });

  test('is refused to the member who did not create it', async () => {
    const { trip } = await seedTrip(couple);
    await expect(deleteTrip(couple.second, trip)).rejects.toMatchObject({
      userMessage: 'Mina created this trip, so only they can delete it.',
    });
  });

  test("is refused while the album holds the partner's photo", async () => {
    const { trip } = await seedTrip(couple, {}, { photoCount: 2 });
    await expect(deleteTrip(couple.first, trip)).rejects.toMatchObject({
      userMessage: expect.stringContaining('holds photos from Jun'),
    });
  });
});

test('month-days follow an edit of the dates', async () => {
  const { trip } = await seedTrip(couple, { startDate: '2026-10-09' });
  await getDocument(trip.documentPath).update({ endDate: '2026-10-10' });
  await waitForTrip(trip, { monthDays: ['10-09', '10-10'] });
});
