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

const placePath = `${COUPLE_PATH}/places/place`;
const place = {
  coupleId: COUPLE_ID,
  providerPlaceId: null,
  name: 'Noodle Alley',
  address: null,
  lat: 37.5665,
  lng: 126.978,
  grade: 'none',
  gradedOn: null,
  latestVisits: {},
  createdBy: 'owner',
  createdAt: serverTimestamp(),
};

describe('places', () => {
  const createPlace = (fields) => actAs('owner').set(placePath, { ...place, ...fields });
  const serverFields = [
    { grade: 'three' },
    { gradedOn: '2025-01-10' },
    { latestVisits: { partner: { score: 5 } } },
    { createdBy: 'partner' },
    { coupleId: 'other' },
  ];

  testAccessMatrix({
    path: placePath,
    fields: place,
    update: { name: 'Noodle Lane' },
    allowed: { create: ['owner'], update: ['owner', 'partner'] },
  });

  test.each([
    ['a blank name', { name: '' }],
    ['an oversized name', { name: 'x'.repeat(201) }],
    ['an oversized address', { address: 'x'.repeat(401) }],
    ['a latitude over 90', { lat: 90.1 }],
    ['a longitude under -180', { lng: -180.1 }],
    ['a latitude that is text', { lat: '37' }],
    ['an unknown field', { phone: '123' }],
    ['a client-set creation time', { createdAt: new Date(0) }],
  ])('refuses %s', (_, fields) => assertFails(createPlace(fields)));

  test('accepts the limits of both coordinates', () =>
    assertSucceeds(createPlace({ lat: -90, lng: 180 })));

  test.each(serverFields)('refuses a create with %j', (fields) => assertFails(createPlace(fields)));

  test.each(serverFields)('refuses an update with %j', async (fields) => {
    await seedDocument(placePath, place);
    await assertFails(actAs('owner').update(placePath, fields));
  });

  test('accepts an edit of a graded place', async () => {
    await seedDocument(placePath, { ...place, grade: 'three' });
    await assertSucceeds(actAs('partner').update(placePath, { lat: 1, lng: 2 }));
  });
});

describe('placeVerifications', () => {
  const path = `${COUPLE_PATH}/placeVerifications/verification`;
  const verification = {
    placeId: 'place',
    userId: 'owner',
    score: 5,
    photoPath: createTestPhotoPath(path),
    comment: null,
    visitedOn: '2025-01-10',
    createdAt: serverTimestamp(),
  };

  beforeEach(() => seedDocument(placePath, place));

  testAccessMatrix({
    path,
    fields: verification,
    update: { score: 4 },
    allowed: { create: ['owner'], update: ['owner'], delete: ['owner'] },
  });

  test.each([
    ['a score of 0', { score: 0 }],
    ['a score of 6', { score: 6 }],
    ['a fractional score', { score: 4.5 }],
    ['no photo', { photoPath: null }],
    ["the partner's photo", { photoPath: createTestPhotoPath(path, 'partner') }],
    ['an oversized comment', { comment: 'x'.repeat(1001) }],
    ['a future date', { visitedOn: '2999-01-01' }],
    ['a place that does not exist', { placeId: 'deleted' }],
    ['the partner as author', { userId: 'partner' }],
  ])('refuses %s', (_, fields) =>
    assertFails(actAs('owner').set(path, { ...verification, ...fields })),
  );

  test('refuses to move a verification to another place', async () => {
    await seedDocument(`${COUPLE_PATH}/places/other`, place);
    await seedDocument(path, verification);
    await assertFails(actAs('owner').update(path, { placeId: 'other' }));
  });
});
