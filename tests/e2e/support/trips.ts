import sharp from 'sharp';

import { drawAlbum } from '@/dev/seed/trips';
import { createPhotoFile } from '@/tests/support/photoFiles';

import { expect, getField, openTab, tapButton } from './fixtures';

export function getButtonContaining(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

export async function openAlbum(page, title = 'Jeju') {
  await openTab(page, 'trips');
  // Home stays in the document, and its cards may name the trip too.
  await getButtonContaining(page, title).last().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function fillTripForm(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
  await tapButton(page, 'Save');
}

export async function addTrip(page, valuesByLabel) {
  await openTab(page, 'trips');
  await tapButton(page, 'Add trip');
  await fillTripForm(page, valuesByLabel);
}

export async function chooseTripOption(page, name) {
  await tapButton(page, 'Trip options');
  await tapButton(page, name);
}

export function createPhotoFiles(count) {
  return Promise.all(drawAlbum(count, 1).map(createPhotoFile));
}

/** `exifTime` is `YYYY:MM:DD HH:MM:SS`. */
export async function createDatedPhotoFile(exifTime) {
  const file = await createPhotoFile();
  const exif = { IFD2: { DateTimeOriginal: exifTime } };
  return { ...file, buffer: await sharp(file.buffer).withExif(exif).toBuffer() };
}
