import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { getCoupleCollection } from '@/functions/src/shared/firestore';
import { MAX_PHOTO_BYTES } from '@/lib/domain/mediaPath';

import { choosePhotos, expect, getField, openTab, tapButton, test } from './support/fixtures';

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function chooseWorkoutPhoto(phone, buffer) {
  await openTab(phone, 'workouts');
  await tapButton(phone, 'Add workout');
  await getField(phone, 'Minutes').fill('45');
  await tapButton(phone, 'Add a photo');
  await choosePhotos(phone, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Saves a workout with the photo in `buffer`, and returns the bytes that were stored. */
async function storePhoto({ openPhone, couple }, buffer) {
  const phone = await openPhone(couple.first);
  await chooseWorkoutPhoto(phone, buffer);
  await expect(phone.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await tapButton(phone, 'Save');
  const media = getCoupleCollection(couple.coupleId, 'media');
  await expect.poll(async () => (await media.get()).size).toBe(2);
  return (await media.get()).docs.find(({ id }) => !id.endsWith('_thumbnail')).get('bytes');
}

test('a sideways photo is stored upright at 1,280 pixels', async ({ openPhone, couple }) => {
  const buffer = await createImage(1800, 1200).withMetadata({ orientation: 8 }).jpeg().toBuffer();
  const stored = await storePhoto({ openPhone, couple }, buffer);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 853, height: 1280 });
});

test('a small photo is not enlarged', async ({ openPhone, couple }) => {
  const stored = await storePhoto(
    { openPhone, couple },
    await createImage(640, 480).jpeg().toBuffer(),
  );
  expect(await sharp(stored).metadata()).toMatchObject({ width: 640, height: 480 });
});

test('a stored photo has no location', async ({ openPhone, couple }) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } };
  const stored = await storePhoto(
    { openPhone, couple },
    await createImage(640, 480).withExif(exif).jpeg().toBuffer(),
  );
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

test('a very detailed photo is compressed until it fits', async ({ openPhone, couple }) => {
  const raw = { width: 1280, height: 1280, channels: 3 };
  const noise = await sharp(randomBytes(1280 * 1280 * 3), { raw })
    .jpeg({ quality: 100 })
    .toBuffer();
  const stored = await storePhoto({ openPhone, couple }, noise);
  expect(stored.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

test('an unreadable image gets a message and keeps the form', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await chooseWorkoutPhoto(phone, Buffer.from('not an image'));
  await expect(phone.getByText("We couldn't read that photo.")).toBeVisible();
  await expect(getField(phone, 'Minutes')).toHaveValue('45');
});
