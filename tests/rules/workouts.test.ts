import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { addCalendarDays, getDateInTimeZone } from '@/lib/domain/calendar';
import { CHEER_EMOJI } from '@/lib/domain/workouts';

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

const workoutPath = `${COUPLE_PATH}/workouts/workout`;
const workout = {
  coupleId: COUPLE_ID,
  userId: 'owner',
  type: 'run',
  durationMin: 30,
  distanceKm: 5.2,
  note: null,
  photoPath: null,
  performedOn: '2025-01-10',
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};
const latestToday = getDateInTimeZone(Date.now(), 'Pacific/Kiritimati');

describe('workouts', () => {
  testAccessMatrix({
    path: workoutPath,
    fields: workout,
    update: { durationMin: 45, updatedAt: serverTimestamp() },
    allowed: { create: ['owner'], update: ['owner'], delete: ['owner'] },
  });

  test.each([
    ['a duration of 0', { durationMin: 0 }],
    ['a duration of 601', { durationMin: 601 }],
    ['a fractional duration', { durationMin: 1.5 }],
    ['a negative distance', { distanceKm: -1 }],
    ['a distance over 300', { distanceKm: 300.1 }],
    ['an unknown type', { type: 'chess' }],
    ['an oversized note', { note: 'x'.repeat(1001) }],
    ['a date that is not today anywhere yet', { performedOn: addCalendarDays(latestToday, 2) }],
    ['a date that does not exist', { performedOn: '2025-02-30' }],
    ['an unknown field', { calories: 1 }],
    ['a client-set creation time', { createdAt: new Date(0) }],
    ["the partner's photo", { photoPath: createTestPhotoPath(workoutPath, 'partner') }],
    [
      "another couple's photo",
      { photoPath: createTestPhotoPath('couples/other/workouts/workout') },
    ],
    ["another record's photo", { photoPath: createTestPhotoPath(`${COUPLE_PATH}/meals/meal`) }],
  ])('refuses %s', (_, fields) =>
    assertFails(actAs('owner').set(workoutPath, { ...workout, ...fields })),
  );

  test('accepts a date that is today only in the earliest time zone', () =>
    assertSucceeds(actAs('owner').set(workoutPath, { ...workout, performedOn: latestToday })));

  test("accepts the author's own photo", () =>
    assertSucceeds(
      actAs('owner').set(workoutPath, { ...workout, photoPath: createTestPhotoPath(workoutPath) }),
    ));

  test('refuses to hand a workout to the partner', async () => {
    await seedDocument(workoutPath, workout);
    await assertFails(
      actAs('owner').update(workoutPath, { userId: 'partner', updatedAt: serverTimestamp() }),
    );
  });

  test('accepts a replayed delete', () => assertSucceeds(actAs('owner').delete(workoutPath)));
});

describe('cheers', () => {
  const path = `${COUPLE_PATH}/cheers/cheer`;
  const cheer = {
    workoutId: 'workout',
    fromUserId: 'owner',
    emoji: '👏',
    text: null,
    createdAt: serverTimestamp(),
  };
  const createCheer = (fields) => actAs('owner').set(path, { ...cheer, ...fields });

  beforeEach(() => seedDocument(workoutPath, { ...workout, userId: 'partner' }));

  testAccessMatrix({
    path,
    fields: cheer,
    update: { emoji: '🔥' },
    allowed: { create: ['owner'], delete: ['owner'] },
  });

  test.each(CHEER_EMOJI)('accepts %s', (emoji) => assertSucceeds(createCheer({ emoji })));

  test('accepts 99 letters and an emoji', () =>
    assertSucceeds(createCheer({ emoji: null, text: `${'a'.repeat(99)}👏` })));

  test.each([
    ['another emoji', { emoji: '💩' }],
    ['no content', { emoji: null }],
    ['oversized text', { emoji: null, text: 'a'.repeat(201) }],
    ['a workout that does not exist', { workoutId: 'deleted' }],
  ])('refuses %s', (_, fields) => assertFails(createCheer(fields)));

  test("refuses a cheer on one's own workout", async () => {
    await seedDocument(workoutPath, { userId: 'owner' });
    await assertFails(createCheer({}));
  });
});

describe('streak', () => {
  testAccessMatrix({
    path: `${COUPLE_PATH}/streak/summary`,
    fields: { current: 1 },
    update: { current: 99 },
    allowed: {},
  });
});
