import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';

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

const path = `${COUPLE_PATH}/meals/meal`;
const meal = {
  ...INITIAL_ANALYSIS_FIELDS,
  coupleId: COUPLE_ID,
  userId: 'owner',
  mealType: 'lunch',
  photoPath: createTestPhotoPath(path),
  note: null,
  eatenAt: new Date('2025-01-10T03:40:00Z'),
  eatenOn: '2025-01-10',
  utcOffsetMin: 540,
  correction: null,
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};
const nutrition = { dishes: ['Bibimbap'], kcal: 610, proteinG: 24, carbsG: 86, fatG: 18 };

const serverFieldCases = [
  ['analysisStatus', 'done'],
  ['analysis', { ...nutrition, coaching: 'Well done' }],
  ['attemptCount', -1],
  ['analysisDeadlineAt', new Date()],
  ['skipReason', 'noConsent'],
];

const createMeal = (fields) => actAs('owner').set(path, { ...meal, ...fields });

async function updateMeal(fields) {
  await seedDocument(path, meal);
  return actAs('owner').update(path, { ...fields, updatedAt: serverTimestamp() });
}

testAccessMatrix({
  path,
  fields: meal,
  update: { note: 'Half the rice', updatedAt: serverTimestamp() },
  allowed: { create: ['owner'], update: ['owner'], delete: ['owner'] },
});

describe('create', () => {
  test.each(serverFieldCases)('refuses a client-chosen %s', (field, value) =>
    assertFails(createMeal({ [field]: value })),
  );

  test.each([
    ['no photo', { photoPath: null }],
    ["the partner's photo", { photoPath: createTestPhotoPath(path, 'partner') }],
    ["another couple's photo", { photoPath: createTestPhotoPath('couples/other/meals/meal') }],
    ['an unknown meal type', { mealType: 'brunch' }],
    ['an oversized note', { note: 'x'.repeat(1001) }],
    ['a future date', { eatenOn: '2999-01-01' }],
    ['a future time', { eatenAt: new Date('2999-01-01') }],
    ['an offset that no time zone has', { utcOffsetMin: 900 }],
    ['a client-set creation time', { createdAt: new Date(0) }],
    ['an unknown field', { rating: 5 }],
  ])('refuses %s', (_, fields) => assertFails(createMeal(fields)));
});

describe('update', () => {
  test.each(serverFieldCases)('refuses a change of %s', (field, value) =>
    assertFails(updateMeal({ [field]: value })),
  );

  test('refuses to replace the photo', () =>
    assertFails(updateMeal({ photoPath: meal.photoPath.replace(/0$/, '1') })));

  test('refuses to hand a meal to the partner', () =>
    assertFails(updateMeal({ userId: 'partner' })));

  test('accepts a correction at every limit', () => {
    const dishes = Array(8).fill('🍜'.repeat(60));
    const correction = { dishes, kcal: 10_000, proteinG: 1_000, carbsG: 1_000, fatG: 1_000 };
    return assertSucceeds(updateMeal({ correction }));
  });

  test.each([
    ['no dishes', { dishes: [] }],
    ['nine dishes', { dishes: Array(9).fill('Rice') }],
    ['a dish that is not text', { dishes: ['Rice', 7] }],
    ['an oversized dish', { dishes: ['x'.repeat(121)] }],
    ['negative calories', { kcal: -1 }],
    ['fractional grams', { fatG: 1.5 }],
    ['coaching', { coaching: 'Well done' }],
  ])('refuses a correction with %s', (_, fields) =>
    assertFails(updateMeal({ correction: { ...nutrition, ...fields } })),
  );
});
