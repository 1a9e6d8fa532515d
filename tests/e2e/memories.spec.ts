import { createMealFields } from '@/dev/seed/meals';
import { subtractYears } from '@/dev/seed/memories';
import { seedRecords } from '@/dev/seed/records';
import { seedTrip } from '@/dev/seed/trips';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { addCalendarDays } from '@/lib/domain/calendar';

import { answerDialog, expect, getVisibleText, openTab, tapButton, test } from './support/fixtures';
import { seedSharedVisit } from './support/memories';
import { addTrip, chooseTripOption, getButtonContaining, openAlbum } from './support/trips';

test('Home counts down to a trip that was just saved', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await addTrip(phone, { Title: 'Kyoto', 'Start date': addCalendarDays(couple.today, 12) });
  await expect(phone.getByRole('heading', { name: 'Kyoto' })).toBeVisible();

  await openTab(phone, 'home');

  await expect(getButtonContaining(phone, 'In 12 days')).toContainText('Kyoto');
});

test('deleting the next trip moves the countdown to the one after it', async ({
  openPhone,
  couple,
}) => {
  await seedTrip(couple, { title: 'Kyoto', startDate: addCalendarDays(couple.today, 1) });
  await seedTrip(couple, { title: 'Lisbon', startDate: addCalendarDays(couple.today, 40) });
  const phone = await openPhone(couple.first);
  await getButtonContaining(phone, 'Tomorrow').click();

  await chooseTripOption(phone, 'Delete trip');
  await answerDialog(phone, 'Delete');
  await expect(phone.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await openTab(phone, 'home');

  await expect(getButtonContaining(phone, 'In 40 days')).toContainText('Lisbon');
});

test("an album shows the places, meals and workouts from its trip's dates only", async ({
  openPhone,
  couple,
}) => {
  const { coupleId, first, second } = couple;
  const { trip } = await seedTrip(couple);
  await seedSharedVisit(couple, 'Stone Pot House', trip.startDate);
  await seedRecords(coupleId, 'meals', [createMealFields(coupleId, second.id, trip.endDate)]);
  await seedRecords(coupleId, 'workouts', [
    createWorkoutFields(coupleId, first.id, trip.endDate, { type: 'swim' }),
    createWorkoutFields(coupleId, first.id, addCalendarDays(trip.endDate, 1), { type: 'yoga' }),
  ]);
  const phone = await openPhone(first);

  await openAlbum(phone);

  await expect(getButtonContaining(phone, 'Stone Pot House')).toContainText('Scored 5 and 5');
  await expect(getVisibleText(phone, 'Bibimbap, fried egg')).toBeVisible();
  await expect(getVisibleText(phone, 'Swim · 30 min')).toBeVisible();
  await expect(phone.getByText('Yoga · 30 min')).toHaveCount(0);
});

test('a place in an album opens its detail screen', async ({ openPhone, couple }) => {
  const { trip } = await seedTrip(couple);
  const placeId = await seedSharedVisit(couple, 'Stone Pot House', trip.startDate);
  const phone = await openPhone(couple.first);
  await openAlbum(phone);

  await getButtonContaining(phone, 'Stone Pot House').click();

  await expect(phone).toHaveURL(new RegExp(`/places/${placeId}`));
});

test('"On this day" leads from Home to each earlier year and its album', async ({
  openPhone,
  couple,
}) => {
  const { coupleId, first, today } = couple;
  const startDate = addCalendarDays(subtractYears(today, 4), -1);
  await seedTrip(couple, { title: 'Busan', startDate });
  await seedRecords(coupleId, 'workouts', [
    createWorkoutFields(coupleId, first.id, subtractYears(today, 8), { type: 'swim' }),
  ]);
  const phone = await openPhone(first);

  await getButtonContaining(phone, 'On this day').click();
  await expect(phone.getByRole('heading', { name: /^8 years ago/ })).toBeVisible();
  await expect(phone.getByText('Swim · 30 min')).toBeVisible();
  await getButtonContaining(phone, 'Day 2 of 4').click();
  await expect(phone.getByRole('heading', { name: 'Busan' })).toBeVisible();
  await tapButton(phone, 'Back');

  await expect(phone.getByRole('heading', { name: 'trips' })).toBeVisible();
});
