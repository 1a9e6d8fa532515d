import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import {
  actAs,
  COUPLE_ID,
  COUPLE_PATH,
  createTestPhotoPath,
  seedDocument,
  setUpRulesEnvironment,
  testAccessMatrix,
} from './support/environment';

setUpRulesEnvironment();

const tripPath = `${COUPLE_PATH}/trips/trip`;
const trip = {
  coupleId: COUPLE_ID,
  title: 'Jeju',
  startDate: '2026-10-09',
  endDate: '2026-10-12',
  description: null,
  coverPhotoId: null,
  coverPath: null,
  photoCount: 0,
  monthDays: [],
  createdBy: 'owner',
  createdAt: serverTimestamp(),
};
const photoPath = `${COUPLE_PATH}/tripPhotos/photo`;
const photo = {
  tripId: 'trip',
  uploaderId: 'owner',
  path: createTestPhotoPath(photoPath),
  caption: null,
  takenAt: null,
  takenOn: null,
  createdAt: serverTimestamp(),
};

describe('trips', () => {
  testAccessMatrix({
    path: tripPath,
    fields: trip,
    update: { title: 'Udo' },
    allowed: { create: ['owner'], update: ['owner', 'partner'] },
  });

  test.each([
    ['an end before its start', { endDate: '2026-10-08' }],
    ['a date that does not exist', { endDate: '2026-11-31' }],
    ['an empty title', { title: '' }],
    ['an oversized title', { title: 'x'.repeat(121) }],
    ['an oversized description', { description: 'x'.repeat(1001) }],
    ['a photo count', { photoCount: 5 }],
    ['a cover', { coverPath: photo.path }],
    ['month-days', { monthDays: ['01-01'] }],
    ['another couple ID', { coupleId: 'other' }],
    ['an unknown field', { isPublic: true }],
  ])('a new trip with %s is refused', (_, overrides) =>
    assertFails(actAs('owner').set(tripPath, { ...trip, ...overrides })),
  );

  test('a title of 60 emoji is accepted', () =>
    assertSucceeds(actAs('owner').set(tripPath, { ...trip, title: '🌊'.repeat(60) })));

  test.each([{ photoCount: 1 }, { monthDays: ['01-01'] }, { createdBy: 'partner' }])(
    'a member cannot write %j',
    async (fields) => {
      await seedDocument(tripPath, trip);
      await assertFails(actAs('partner').update(tripPath, fields));
    },
  );

  test("an end date before the partner's new start date is refused", async () => {
    await seedDocument(tripPath, trip);
    await actAs('partner').update(tripPath, { startDate: '2026-10-11' });
    await assertFails(actAs('owner').update(tripPath, { endDate: '2026-10-10' }));
  });

  describe('the cover', () => {
    const cover = { coverPhotoId: 'photo', coverPath: photo.path };
    beforeEach(() => Promise.all([seedDocument(tripPath, trip), seedDocument(photoPath, photo)]));

    test("can be the other member's photo", () =>
      assertSucceeds(actAs('partner').update(tripPath, cover)));

    test('cannot be a photo that does not exist', () =>
      assertFails(actAs('owner').update(tripPath, { ...cover, coverPhotoId: 'removed' })));

    test("cannot have a path other than its photo's", () =>
      assertFails(actAs('owner').update(tripPath, { ...cover, coverPath: `${photo.path}0` })));

    test("cannot be another trip's photo", async () => {
      await seedDocument(photoPath, { tripId: 'other' });
      await assertFails(actAs('owner').update(tripPath, cover));
    });
  });
});

describe('trip photos', () => {
  testAccessMatrix({
    path: photoPath,
    fields: photo,
    update: { caption: 'Sunrise peak' },
    allowed: { update: ['owner'], delete: ['owner'] },
  });

  test.each([
    ['an oversized caption', { caption: 'x'.repeat(401) }],
    ['a move to another trip', { tripId: 'other' }],
    ['a new path', { path: `${photo.path}0` }],
  ])('%s is refused', async (_, fields) => {
    await seedDocument(photoPath, photo);
    await assertFails(actAs('owner').update(photoPath, fields));
  });
});
