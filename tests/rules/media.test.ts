import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Bytes, serverTimestamp } from 'firebase/firestore';

import { getThumbnailPath, MAX_PHOTO_BYTES } from '@/lib/domain/mediaPath';

import {
  actAs,
  COUPLE_PATH,
  createTestPhotoPath,
  seedDocument,
  setUpRulesEnvironment,
  testAccessMatrix,
} from './support/environment';

setUpRulesEnvironment();

const recordPath = `${COUPLE_PATH}/workouts/workout`;
const photoPath = createTestPhotoPath(recordPath);
const createMedia = (size = 10) => ({
  bytes: Bytes.fromUint8Array(new Uint8Array(size)),
  createdAt: serverTimestamp(),
});

beforeEach(() => seedDocument(recordPath, { userId: 'owner', photoPath }));

testAccessMatrix({
  path: photoPath,
  fields: createMedia(),
  update: createMedia(20),
  allowed: { list: [], create: ['owner'] },
});

test('accepts the thumbnail of the photo', () =>
  assertSucceeds(actAs('owner').set(getThumbnailPath(photoPath), createMedia())));

test('accepts the largest photo that the app prepares', () =>
  assertSucceeds(actAs('owner').set(photoPath, createMedia(MAX_PHOTO_BYTES))));

test('refuses a larger photo', () =>
  assertFails(actAs('owner').set(photoPath, createMedia(MAX_PHOTO_BYTES + 1))));

test('refuses a photo whose record does not exist', () =>
  assertFails(
    actAs('owner').set(createTestPhotoPath(`${COUPLE_PATH}/workouts/deleted`), createMedia()),
  ));

test('refuses a photo that its record no longer names', async () => {
  await seedDocument(recordPath, { photoPath: null });
  await assertFails(actAs('owner').set(photoPath, createMedia()));
});
