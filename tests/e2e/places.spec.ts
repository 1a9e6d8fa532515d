import { createPlaceFields } from '@/dev/seed/places';
import { seedRecords } from '@/dev/seed/records';
import { getCoupleCollection, readRecord } from '@/functions/src/shared/firestore';

import {
  answerDialog,
  disconnect,
  expect,
  getField,
  getVisibleText,
  openTab,
  reconnect,
  restartWhileDisconnected,
  tapButton,
  test,
} from './support/fixtures';
import {
  addPlace,
  choosePlaceOption,
  getPlaceCard,
  openPlace,
  openPlaceForm,
  showMap,
  verifyVisit,
} from './support/places';

async function listDocuments({ coupleId }, collection) {
  const { docs } = await getCoupleCollection(coupleId, collection).get();
  return docs.map((document) => document.data());
}

function seedPlaces({ coupleId, first }, ...overrides) {
  const places = overrides.map((fields) => createPlaceFields(coupleId, first.id, fields));
  return seedRecords(coupleId, 'places', places);
}

test('acceptance 8: scores of 5 and 4 give grade two, once both have verified', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);

  await addPlace(phoneA);
  await verifyVisit(phoneA, 5);
  await expect(phoneA.getByTestId('place-status')).toHaveText('Waiting for partner');

  await openPlace(phoneB, 'Verify your visit');
  await verifyVisit(phoneB, 4);
  await expect.poll(() => listDocuments(couple, 'places')).toMatchObject([{ grade: 'two' }]);
  for (const phone of [phoneA, phoneB]) {
    await expect(phone.getByTestId('place-status')).toHaveText('Great');
    await expect(phone.getByRole('img', { name: '2 of 3 stars' })).toBeVisible();
  }
});

test('a place verified offline survives a restart and arrives with its photo', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await expect(phone.getByText('D+482')).toBeVisible();
  await disconnect(phone);
  await addPlace(phone);
  await verifyVisit(phone, 4);
  await expect(phone.getByTestId('place-status')).toHaveText('Waiting for partner');

  await restartWhileDisconnected(phone, '/places');
  await expect(getPlaceCard(phone, 'Waiting for partner')).toBeVisible();
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();

  await reconnect(phone);
  await expect.poll(() => listDocuments(couple, 'media')).toHaveLength(2);
  expect(await listDocuments(couple, 'placeVerifications')).toMatchObject([{ score: 4 }]);
});

test('edits by both partners to different fields are both kept', async ({ openPhone, couple }) => {
  const [placePath] = await seedPlaces(couple, {});
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  for (const phone of [phoneA, phoneB]) {
    await openPlace(phone, 'Corner Bistro');
    await choosePlaceOption(phone, 'Edit place');
  }

  await getField(phoneA, 'Name').fill('Corner Table');
  await getField(phoneB, 'Address').fill('Seochon');
  await tapButton(phoneA, 'Save');
  await expect.poll(() => readRecord(placePath)).toMatchObject({ name: 'Corner Table' });
  await tapButton(phoneB, 'Save');

  await expect
    .poll(() => readRecord(placePath))
    .toMatchObject({ name: 'Corner Table', address: 'Seochon' });
});

test('deleting a place leaves no verification or photo', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await addPlace(phone);
  await verifyVisit(phone, 3);
  await expect.poll(() => listDocuments(couple, 'media')).toHaveLength(2);

  await choosePlaceOption(phone, 'Delete place');
  await answerDialog(phone, 'Delete');

  await expect(phone.getByText('Write your own guide')).toBeVisible();
  for (const collection of ['places', 'placeVerifications', 'media']) {
    await expect.poll(() => listDocuments(couple, collection)).toEqual([]);
  }
});

test("the phone's location fills the coordinates", async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first, {
    permissions: ['geolocation'],
    geolocation: { latitude: -33.8568, longitude: 151.2153 },
  });
  await openPlaceForm(phone);

  await tapButton(phone, "I'm here");

  await expect(getField(phone, 'Latitude')).toHaveValue('-33.8568');
  await expect(getField(phone, 'Longitude')).toHaveValue('151.2153');
});

test('a tap on the map picks the coordinates under it', async ({ openPhone, couple }) => {
  await seedPlaces(couple, { lat: 48.85, lng: 2.35 });
  const phone = await openPhone(couple.first);
  await openTab(phone, 'places');
  // The picker opens on the place added last, once the guide has loaded.
  await expect(getPlaceCard(phone, 'Corner Bistro')).toBeVisible();
  await tapButton(phone, 'Add place');
  await tapButton(phone, 'Pick on map');

  await phone.getByTestId('map').click();
  await tapButton(phone, 'Use this spot');

  expect(Number(await getField(phone, 'Latitude').inputValue())).toBeCloseTo(48.85, 3);
  expect(Number(await getField(phone, 'Longitude').inputValue())).toBeCloseTo(2.35, 3);
});

test('dragging the map moves its pins', async ({ openPhone, couple }) => {
  await seedPlaces(couple, {});
  const phone = await openPhone(couple.first);
  await showMap(phone);
  const pin = phone.getByRole('button', { name: 'Corner Bistro, Want to try' });
  const start = await pin.boundingBox();

  await phone.mouse.move(start.x - 100, start.y + 100);
  await phone.mouse.down();
  await phone.mouse.move(start.x, start.y + 100, { steps: 10 });
  await phone.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(start.x + 60);
});
