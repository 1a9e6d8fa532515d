import { seedCouple } from '@/dev/seed/accounts';
import { createMessageFields } from '@/dev/seed/chat';
import { seedMealHistory } from '@/dev/seed/meals';
import { seedRecords } from '@/dev/seed/records';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';

import {
  blockPhotoDownloads,
  downloadExport,
  listExportFiles,
  openAlbum,
  openExportScreen,
  seedEveryFeature,
} from './support/export';
import { disconnect, expect, reconnect, tapButton, test } from './support/fixtures';

test("an export opens with unzip and its counts equal the database's", async ({
  openPhone,
  couple,
}) => {
  await seedEveryFeature(couple);
  const phone = await openPhone(couple.first);
  await openExportScreen(phone);
  await tapButton(phone, 'Create export');
  const zip = await downloadExport(phone);

  const expectedCounts = {};
  const actualCounts = {};
  for (const collection of await getDocument(getCouplePath(couple.coupleId)).listCollections()) {
    const documents = await collection.listDocuments();
    expectedCounts[collection.id] = documents.filter(({ id }) => !id.endsWith('_thumbnail')).length;
    actualCounts[collection.id] =
      collection.id === 'media'
        ? zip.listFiles('photos/').length
        : zip.readJson(`records/${collection.id}.json`).length;
  }
  expect(Object.keys(expectedCounts)).toEqual(
    expect.arrayContaining(['media', 'tripPhotos', 'placeVerifications']),
  );
  expect(actualCounts).toEqual(expectedCounts);
});

test("markup in users' text stays text in the album", async ({ openPhone }) => {
  const displayName = '<b>&"x"';
  const body = '<img src=x onerror=alert(1)></p><script>document.write(1)</script>';
  const couple = await seedCouple({ second: { displayName } });
  await seedRecords(couple.coupleId, 'messages', [
    createMessageFields(couple.coupleId, couple.second.id, { body }),
  ]);
  const phone = await openPhone(couple.first);
  await openExportScreen(phone);
  await tapButton(phone, 'Create export');

  const album = await openAlbum(phone, await downloadExport(phone));
  await expect(album.getByRole('heading', { level: 1 })).toHaveText(`Mina & ${displayName}`);
  await album.locator('#chat a').click();
  await expect(album.getByText(body, { exact: true })).toBeVisible();
});

test("an unlinked couple's archive can be exported", async ({ openPhone, couple }) => {
  await seedMealHistory(couple, 1);
  const purgeAt = new Date(Date.now() + 86_400_000);
  await getDocument(getCouplePath(couple.coupleId)).update({ status: 'unlinked', purgeAt });
  await getDocument(getUserPath(couple.first.id)).update({ coupleId: null });
  const phone = await openPhone(couple.first);
  await phone.goto(`/settings/export?coupleId=${couple.coupleId}`);
  await tapButton(phone, 'Create export');
  expect((await downloadExport(phone)).listFiles('photos/meals')).toHaveLength(3);
});

test('an export that loses its connection resumes with every photo', async ({
  openPhone,
  couple,
}) => {
  await seedMealHistory(couple, 3);
  const phone = await openPhone(couple.first);
  await openExportScreen(phone);
  const unblockDownloads = await blockPhotoDownloads(phone);
  await tapButton(phone, 'Create export');
  await expect(phone.getByText(/^0 of \d+ photos/)).toBeVisible();
  await disconnect(phone);
  unblockDownloads();
  await expect(phone.getByText(/^Paused/)).toBeVisible();
  await reconnect(phone);

  const { size: mealCount } = await getCoupleCollection(couple.coupleId, 'meals').get();
  expect((await downloadExport(phone)).listFiles('photos/')).toHaveLength(mealCount);
});

test('a cancelled export leaves no file', async ({ openPhone, couple }) => {
  await seedMealHistory(couple, 1);
  const phone = await openPhone(couple.first);
  await openExportScreen(phone);
  await blockPhotoDownloads(phone);
  await tapButton(phone, 'Create export');
  await expect(phone.getByText('0 of 3 photos')).toBeVisible();
  await tapButton(phone, 'Cancel');
  await expect.poll(() => listExportFiles(phone)).toEqual([]);
});
