import { seedCouple } from '@/dev/seed/accounts';
import { createMealFields } from '@/dev/seed/meals';
import { seedRecords } from '@/dev/seed/records';

import { checkScreen } from '../support/checkScreen';
import {
  blockPhotoDownloads,
  downloadExport,
  openAlbum,
  openExportScreen,
  seedEveryFeature,
} from '../support/export';
import { expect, tapButton, test } from '../support/fixtures';

test('screens: export and album', async ({ openPhone }) => {
  const couple = await seedCouple({
    first: { displayName: '김민아' },
    second: { displayName: 'Maximiliana Wolkenstein-Berger' },
  });
  await seedEveryFeature(couple);
  const mealWithoutPhoto = createMealFields(couple.coupleId, couple.second.id, couple.today);
  await seedRecords(couple.coupleId, 'meals', [mealWithoutPhoto]);
  const phone = await openPhone(couple.first);
  await openExportScreen(phone);
  await checkScreen(phone, 'export');

  const unblockDownloads = await blockPhotoDownloads(phone);
  await tapButton(phone, 'Create export');
  await expect(phone.getByText(/^0 of \d+ photos/)).toBeVisible();
  await checkScreen(phone, 'export-running');

  unblockDownloads();
  const zip = await downloadExport(phone);
  await checkScreen(phone, 'export-ready');

  await checkScreen(await openAlbum(phone, zip), 'album-index');
  for (const section of ['trips', 'places', 'workouts', 'meals', 'chat']) {
    await checkScreen(await openAlbum(phone, zip, `album/${section}-1.html`), `album-${section}`);
  }
});
