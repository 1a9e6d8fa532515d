import { drawMeal } from '@/dev/seed/illustrations';
import { createPhotoFile } from '@/tests/support/photoFiles';

import { choosePhotos, expect, getField, openTab, tapButton } from './fixtures';

export async function openPlaceForm(page) {
  await openTab(page, 'places');
  await tapButton(page, 'Add place');
}

/** Ends on the new place's screen. */
export async function addPlace(page, name = 'Corner Bistro') {
  await openPlaceForm(page);
  await getField(page, 'Name').fill(name);
  await getField(page, 'Latitude').fill('37.5665, 126.9780');
  await tapButton(page, 'Save');
}

export function getPlaceCard(page, name) {
  return page.getByTestId('place-card').filter({ hasText: name, visible: true });
}

export async function openPlace(page, name) {
  await openTab(page, 'places');
  await getPlaceCard(page, name).click();
}

export async function fillVerification(page, score) {
  await page.getByRole('radio', { name: new RegExp(`^${score}, `) }).click();
  await tapButton(page, 'Add a photo');
  await choosePhotos(page, await createPhotoFile(drawMeal(score)));
  await expect(page.getByRole('button', { name: 'Replace photo' })).toBeVisible();
}

/** Starts and ends on the place's screen. */
export async function verifyVisit(page, score) {
  await tapButton(page, 'Verify a visit');
  await fillVerification(page, score);
  await tapButton(page, 'Save');
  await expect(page).toHaveURL(/\/places\//);
}

export async function choosePlaceOption(page, label) {
  await tapButton(page, 'Place options');
  await tapButton(page, label);
}

export async function showMap(page) {
  await openTab(page, 'places');
  await page.getByRole('radio', { name: 'Map' }).click();
}
