import { seedCouple } from '@/dev/seed/accounts';
import { seedDemoMemories } from '@/dev/seed/memories';
import { drawAlbum, seedDemoTrips, seedTrip } from '@/dev/seed/trips';
import { addCalendarDays } from '@/lib/domain/calendar';

import { checkScreen } from '../support/checkScreen';
import {
  choosePhotos,
  disconnect,
  expect,
  getField,
  getVisibleText,
  openTab,
  tapButton,
  test,
} from '../support/fixtures';
import { seedSharedVisit } from '../support/memories';
import {
  addTrip,
  createPhotoFiles,
  fillTripForm,
  getButtonContaining,
  openAlbum,
} from '../support/trips';

test('screens: trips with albums', async ({ openPhone, couple }) => {
  await Promise.all([seedDemoTrips(couple), seedDemoMemories(couple)]);
  await seedSharedVisit(couple, 'Stone Pot House', addCalendarDays(couple.today, -92));
  const phone = await openPhone(couple.first);
  await openTab(phone, 'trips');
  await expect(phone.getByText('48 photos')).toBeVisible();
  await checkScreen(phone, 'trips');

  await openAlbum(phone, 'Jeju, at last');
  await expect(phone.getByText('Stone Pot House')).toBeVisible();
  await checkScreen(phone, 'trip-album');

  await tapButton(phone, 'Photo 1, Sunrise peak, cover');
  await checkScreen(phone, 'trip-photo');
  await tapButton(phone, 'Edit caption');
  await checkScreen(phone, 'trip-caption');
  await tapButton(phone, 'Save caption');
  await tapButton(phone, 'Close photo');

  await phone.mouse.move(200, 400);
  await phone.mouse.wheel(0, 700);
  await expect(phone.getByRole('button', { name: 'Add to album' })).toBeVisible();
  await checkScreen(phone, 'trip-album-scrolled');

  await phone.mouse.wheel(0, -2000);
  await tapButton(phone, 'See all');
  await expect(phone.getByRole('heading', { name: 'along the way' })).toBeVisible();
  await checkScreen(phone, 'trip-memories');
});

test('screens: memories on Home', async ({ openPhone, couple }) => {
  await Promise.all([seedDemoTrips(couple), seedDemoMemories(couple)]);
  const phone = await openPhone(couple.first);
  await getButtonContaining(phone, 'On this day').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'home-memories');

  await getButtonContaining(phone, 'On this day').click();
  await expect(phone.getByRole('heading', { name: /^1 year ago/ })).toBeVisible();
  await checkScreen(phone, 'on-this-day');
});

test('screens: first trip', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'trips');
  await expect(phone.getByText('Where to, you two?')).toBeVisible();
  await checkScreen(phone, 'trips-empty');

  await addTrip(phone, { 'End date': addCalendarDays(couple.today, -1) });
  await expect(phone.getByText('Give your trip a title.')).toBeVisible();
  await checkScreen(phone, 'trip-form-error');

  await fillTripForm(phone, { Title: 'Kyoto', 'End date': addCalendarDays(couple.today, 3) });
  await expect(phone.getByText('No photos yet')).toBeVisible();
  await checkScreen(phone, 'trip-album-empty');

  await disconnect(phone);
  await tapButton(phone, 'Add photos');
  await choosePhotos(phone, await createPhotoFiles(4));
  await expect(phone.getByText("4 photos will upload when you're online")).toBeVisible();
  await checkScreen(phone, 'trip-album-offline');
});

test('screens: a trip with long Korean text', async ({ openPhone }) => {
  const couple = await seedCouple({ second: { displayName: 'Maximiliana Wolfeschlegelstein' } });
  const title = '제주도에서 보낸 우리의 가장 길고 가장 바람 많았던 가을 여행 그리고 귤 한 상자';
  const caption = '성산일출봉에서 해 뜨는 걸 보려고 새벽 네 시에 일어났다. '.repeat(5);
  await seedTrip(
    couple,
    { title, description: caption, startDate: addCalendarDays(couple.today, -1) },
    { photoCount: 5, drawings: drawAlbum(5, 9), captions: { 1: caption } },
  );
  const phone = await openPhone(couple.first);
  await openTab(phone, 'trips');
  await expect(getVisibleText(phone, '5 photos')).toBeVisible();
  await checkScreen(phone, 'trips-korean');

  await openAlbum(phone, title);
  await checkScreen(phone, 'trip-album-korean');

  await phone.getByRole('button', { name: /^Photo 2/ }).click();
  await expect(getField(phone, 'Close photo')).toBeVisible();
  await checkScreen(phone, 'trip-photo-korean');
});
