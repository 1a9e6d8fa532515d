import { createMealFields, seedMealPhotos } from '@/dev/seed/meals';
import { seedRecords } from '@/dev/seed/records';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { getUserPath } from '@/lib/domain/paths';
import { createPhotoFile } from '@/tests/support/photoFiles';

import { choosePhotos, expect, getField, openTab, tapButton } from './fixtures';

export function grantAnalysisConsent(user) {
  return getDocument(getUserPath(user.id)).update({ mealAnalysisConsent: true });
}

/** Seeds one of today's meals of the first member for each element of `overridesList`. */
export async function seedMeals({ coupleId, first, today }, overridesList) {
  const meals = overridesList.map(({ userId = first.id, ...overrides }, index) =>
    createMealFields(coupleId, userId, today, {
      eatenAt: Date.now() - index * 1_000,
      ...overrides,
    }),
  );
  await seedRecords(coupleId, 'meals', meals);
  await seedMealPhotos(coupleId, meals);
}

export async function readMeals(coupleId) {
  const { docs } = await getCoupleCollection(coupleId, 'meals').get();
  return docs.map((document) => document.data());
}

export async function openMealForm(page) {
  await openTab(page, 'meals');
  await tapButton(page, 'Add meal');
  await choosePhotos(page, await createPhotoFile());
  await expect(page.getByRole('button', { name: 'Replace photo' })).toBeVisible();
}

export async function logMeal(page, note = '') {
  await openMealForm(page);
  await getField(page, 'Note').fill(note);
  await tapButton(page, 'Save');
}

export async function chooseMealAction(page, label) {
  await page.getByRole('button', { name: /^Options for/ }).click();
  await tapButton(page, label);
}
