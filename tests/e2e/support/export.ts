import { test } from '@playwright/test';

import { seedDemoChat } from '@/dev/seed/chat';
import { seedMealHistory } from '@/dev/seed/meals';
import { seedDemoPlaces } from '@/dev/seed/places';
import { seedDemoTrips } from '@/dev/seed/trips';
import { seedWorkoutHistory } from '@/dev/seed/workouts';
import { extractZip } from '@/tests/support/zipFiles';

import { tapButton } from './fixtures';

export function seedEveryFeature(couple) {
  return Promise.all([
    seedWorkoutHistory(couple, 3),
    seedMealHistory(couple, 2),
    seedDemoChat(couple),
    seedDemoPlaces(couple),
    seedDemoTrips(couple),
  ]);
}

export async function openExportScreen(page) {
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: /^Export/ }).click();
  await page.getByRole('button', { name: 'Create export' }).waitFor();
}

/** Waits for the running export, then downloads and extracts it. */
export async function downloadExport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    page.getByRole('button', { name: 'Save or share' }).click({ timeout: 90_000 }),
  ]);
  const zipPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(zipPath);
  return extractZip(zipPath);
}

/** Opens an extracted page in a new offline tab of the same context. */
export async function openAlbum(page, zip, file = 'index.html') {
  const albumPage = await page.context().newPage();
  await albumPage.route(/^https?:/, (route) => route.abort());
  await albumPage.goto(`file://${zip.directory}/${file}`);
  return albumPage;
}

/** Leaves photo downloads unanswered. Resolves with the function that lets them continue. */
export async function blockPhotoDownloads(page) {
  const { promise, resolve } = createDeferred();
  await page.route(/:batchGet/, async (route) => {
    await promise;
    await route.fallback();
  });
  return resolve;
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function listExportFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('export').catch(() => null);
    return directory ? Array.fromAsync(directory.keys()) : [];
  });
}
