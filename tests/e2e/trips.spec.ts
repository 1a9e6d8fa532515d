import { drawAlbum, seedTrip } from '@/dev/seed/trips';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';

import {
  answerDialog,
  choosePhotos,
  disconnect,
  expect,
  getField,
  getVisibleText,
  reconnect,
  restartWhileDisconnected,
  tapButton,
  test,
} from './support/fixtures';
import {
  addTrip,
  chooseTripOption,
  createDatedPhotoFile,
  createPhotoFiles,
  fillTripForm,
  openAlbum,
} from './support/trips';

const DATES = { startDate: '2026-10-09', endDate: '2026-10-12' };

async function countTripDocuments({ coupleId }) {
  const count = async (name) => (await getCoupleCollection(coupleId, name).select().get()).size;
  return {
    trips: await count('trips'),
    photos: await count('tripPhotos'),
    media: await count('media'),
  };
}

async function addPhotos(page, files) {
  await tapButton(page, 'Add photos');
  await choosePhotos(page, files);
}

test('acceptance 11: an end date before the start date is a validation error', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await addTrip(phone, { Title: 'Jeju', 'Start date': '2026-10-09', 'End date': '2026-10-08' });
  await expect(phone.getByText("The end date can't be before the start date.")).toBeVisible();
  expect(await countTripDocuments(couple)).toMatchObject({ trips: 0 });
});

test("photos reach the partner's album in the order taken", async ({ openPhone, couple }) => {
  await seedTrip(couple, DATES);
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  await Promise.all([openAlbum(phoneA), openAlbum(phoneB)]);

  await addPhotos(phoneA, [
    await createDatedPhotoFile('2026:10:11 09:00:00'),
    await createDatedPhotoFile('2026:10:09 23:30:00'),
  ]);

  await expect(phoneB.getByRole('heading', { name: /^Day / })).toHaveCount(2);
  const getTop = async (name) => (await phoneB.getByRole('heading', { name }).boundingBox()).y;
  expect(await getTop('Day 1 · Fri, Oct 9')).toBeLessThan(await getTop('Day 3 · Sun, Oct 11'));
  await expect(phoneB.getByRole('button', { name: /^Photo \d/ }).locator('img')).toHaveCount(2);
});

test('adding five photos to 298 adds two and says so', async ({ openPhone, couple }) => {
  await seedTrip(couple, {}, { photoCount: 298 });
  const phone = await openPhone(couple.first);
  await openAlbum(phone);

  await addPhotos(phone, await createPhotoFiles(5));

  await expect(phone.getByText('Added 2 of 5 photos. An album holds up to 300.')).toBeVisible();
  await expect.poll(() => countTripDocuments(couple)).toEqual({ trips: 1, photos: 300, media: 4 });
});

test('an unreadable file is reported and the other photos are added', async ({
  openPhone,
  couple,
}) => {
  await seedTrip(couple);
  const phone = await openPhone(couple.first);
  await openAlbum(phone);
  const brokenFile = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

  await addPhotos(phone, [brokenFile, ...(await createPhotoFiles(1))]);

  await expect(phone.getByText("Added 1 of 2 photos. We couldn't read 1.")).toBeVisible();
});

test('a trip and its photos added offline survive a restart and arrive', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await disconnect(phone);
  await addTrip(phone, { Title: 'Jeju', 'Start date': DATES.startDate });
  await addPhotos(phone, await createPhotoFiles(2));
  await expect(phone.getByText("2 photos will upload when you're online")).toBeVisible();

  await restartWhileDisconnected(phone);
  await openAlbum(phone);
  await expect(phone.getByRole('button', { name: 'Photo 2, pending' })).toBeVisible();
  await reconnect(phone);

  await expect.poll(() => countTripDocuments(couple)).toEqual({ trips: 1, photos: 2, media: 4 });
});

test('a caption with markup reaches the partner as text', async ({ openPhone, couple }) => {
  await seedTrip(couple, {}, { photoCount: 1, drawings: drawAlbum(1, 1) });
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  await Promise.all([openAlbum(phoneA), openAlbum(phoneB)]);

  await tapButton(phoneA, 'Photo 1, cover');
  await tapButton(phoneA, 'Add caption');
  await getField(phoneA, 'Caption').fill('<b>&"x"');
  await tapButton(phoneA, 'Save caption');

  await expect(phoneB.getByText('<b>&"x"')).toBeVisible();
});

test('a chosen cover is cleared when its photo is removed', async ({ openPhone, couple }) => {
  const { trip, photos } = await seedTrip(couple, {}, { photoCount: 2 });
  const phone = await openPhone(couple.second);
  await openAlbum(phone);
  await tapButton(phone, 'Photo 2');
  await tapButton(phone, 'Set as cover');
  await expect
    .poll(() => readRecord(trip.documentPath))
    .toMatchObject({ coverPhotoId: photos[1].id });

  await tapButton(phone, 'Remove');
  await answerDialog(phone, 'Remove');

  await expect.poll(() => readRecord(trip.documentPath)).toMatchObject({ coverPhotoId: null });
});

test('edits of different fields by both partners are both kept', async ({ openPhone, couple }) => {
  const { trip } = await seedTrip(couple, DATES);
  const phone = await openPhone(couple.first);
  await openAlbum(phone);
  await chooseTripOption(phone, 'Edit trip');
  await expect(getField(phone, 'Title')).toHaveValue('Jeju');
  const partnerEdit = { description: 'Tangerines', endDate: '2026-10-14' };
  await getDocument(trip.documentPath).update(partnerEdit);

  await fillTripForm(phone, { Title: 'Udo', 'Start date': '2026-10-10' });

  await expect
    .poll(() => readRecord(trip.documentPath))
    .toMatchObject({ ...partnerEdit, title: 'Udo', startDate: '2026-10-10' });
});

test("a date that crosses the partner's is held back until it is chosen again", async ({
  openPhone,
  couple,
}) => {
  const { trip } = await seedTrip(couple, DATES);
  const phone = await openPhone(couple.first);
  await openAlbum(phone);
  await chooseTripOption(phone, 'Edit trip');
  await expect(getField(phone, 'Title')).toHaveValue('Jeju');
  await getDocument(trip.documentPath).update({ startDate: '2026-10-11' });
  await fillTripForm(phone, { Title: 'Udo', 'End date': '2026-10-10' });

  await phone.getByRole('button', { name: /^Jun changed the dates too/ }).click();
  expect(await readRecord(trip.documentPath)).toMatchObject({
    title: 'Udo',
    endDate: '2026-10-12',
  });
  await fillTripForm(phone, { 'Start date': '2026-10-08' });

  await expect
    .poll(() => readRecord(trip.documentPath))
    .toMatchObject({ startDate: '2026-10-08', endDate: '2026-10-10' });
  await expect(getVisibleText(phone, 'Not sent', { exact: true })).toHaveCount(0);
});

test('deleting a trip with unsent photos leaves no orphan and no failure', async ({
  openPhone,
  couple,
}) => {
  const album = { photoCount: 2, uploaderIds: [couple.first.id], drawings: drawAlbum(1, 1) };
  await seedTrip(couple, {}, album);
  const phone = await openPhone(couple.first);
  await openAlbum(phone);
  await disconnect(phone);
  await addPhotos(phone, await createPhotoFiles(1));
  await expect(phone.getByText("1 photo will upload when you're online")).toBeVisible();

  await chooseTripOption(phone, 'Delete trip');
  await answerDialog(phone, 'Delete');
  await expect(phone.getByText('Where to, you two?')).toBeVisible();
  await reconnect(phone);

  await expect.poll(() => countTripDocuments(couple)).toEqual({ trips: 0, photos: 0, media: 0 });
  await expect(phone.getByText("couldn't be sent")).toHaveCount(0);
});
