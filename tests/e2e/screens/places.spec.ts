import { seedCouple } from '@/dev/seed/accounts';
import { seedDemoPlaces } from '@/dev/seed/places';

import { checkScreen } from '../support/checkScreen';
import {
  disconnect,
  expect,
  getField,
  getVisibleText,
  openTab,
  tapButton,
  test,
} from '../support/fixtures';
import { addPlace, fillVerification, getPlaceCard, openPlace, showMap } from '../support/places';

test('screens: the guide', async ({ openPhone, couple }) => {
  await seedDemoPlaces(couple);
  const phone = await openPhone(couple.first);
  await openTab(phone, 'places');
  await expect(getPlaceCard(phone, 'Morning Table')).toBeVisible();
  await checkScreen(phone, 'places');

  await tapButton(phone, 'Filter');
  await checkScreen(phone, 'places-filter');
  await phone.getByRole('radio', { name: /^All places/ }).click();

  await showMap(phone);
  await tapButton(phone, '9 places');
  await tapButton(phone, 'Stone Pot House, Our favorite');
  await checkScreen(phone, 'places-map');

  await getPlaceCard(phone, 'Stone Pot House').click();
  await expect(phone.getByText('Earlier visits')).toBeVisible();
  await checkScreen(phone, 'place-detail');
  await phone.getByRole('button', { name: 'Open in Maps' }).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'place-detail-end');
});

test('screens: verifying with a long partner name', async ({ openPhone }) => {
  const couple = await seedCouple({ second: { displayName: 'Maximiliana Wolfeschlegelstein' } });
  await seedDemoPlaces(couple);
  const phone = await openPhone(couple.first);
  await openPlace(phone, 'Morning Table');
  await checkScreen(phone, 'place-your-turn');

  await tapButton(phone, 'Verify a visit');
  await tapButton(phone, 'Save');
  await expect(phone.getByText('Add a photo from your visit.')).toBeVisible();
  await checkScreen(phone, 'verification-form-error');

  await fillVerification(phone, 5);
  await getField(phone, 'Comment').fill('팬케이크가 정말 맛있었어요. 또 오자!');
  await checkScreen(phone, 'verification-form');
});

test('screens: adding a place', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'places');
  await expect(phone.getByText('Write your own guide')).toBeVisible();
  await checkScreen(phone, 'places-empty');

  await tapButton(phone, 'Add place');
  await tapButton(phone, 'Save');
  await expect(phone.getByText('Enter the name of the place.')).toBeVisible();
  await checkScreen(phone, 'place-form-error');

  await getField(phone, 'Search restaurants').fill('noodle');
  const result = phone.getByRole('button', { name: /^Noodle Moon/ });
  await expect(result).toBeVisible();
  await checkScreen(phone, 'place-search');

  await result.click();
  await checkScreen(phone, 'place-form');
  await tapButton(phone, 'Pick on map');
  await checkScreen(phone, 'place-map-picker');
});

test('screens: places offline', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await disconnect(phone);
  await addPlace(phone, '할머니가 새벽마다 직접 밀어 주시는 시장 골목 손칼국수와 왕만두');
  await expect(phone.getByTestId('place-status')).toHaveText('Want to try');
  await checkScreen(phone, 'place-offline');

  await tapButton(phone, 'Back');
  await tapButton(phone, 'Search');
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();
  await checkScreen(phone, 'places-offline');
});
