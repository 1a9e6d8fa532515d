import { seedCouple } from '@/dev/seed/accounts';
import { seedMealHistory } from '@/dev/seed/meals';
import { seedRecords } from '@/dev/seed/records';
import { seedWorkoutHistory } from '@/dev/seed/workouts';

import { checkScreen } from '../support/checkScreen';
import { disconnect, expect, getVisibleText, tapButton, test } from '../support/fixtures';
import { openWeek } from '../support/week';

test('screens: our week', async ({ openPhone }) => {
  const couple = await seedCouple({ second: { displayName: 'Maximiliana Wolkenstein-Berger' } });
  await seedWorkoutHistory(couple, 14);
  await seedMealHistory(couple, 9, 1);
  await seedRecords(couple.coupleId, 'places', [
    { name: '북촌 돌솥밥집', grade: 'three', gradedOn: couple.today },
    { name: 'Noodle Alley', grade: 'two', gradedOn: couple.today },
  ]);
  const phone = await openPhone(couple.first);
  await getVisibleText(phone, 'Our week', { exact: true }).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'week-card');

  await openWeek(phone);
  await expect(getVisibleText(phone, 'min between you')).toBeVisible();
  await checkScreen(phone, 'week');

  await getVisibleText(phone, 'Noodle Alley').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'week-totals');
});

test('screens: our week without records', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openWeek(phone);
  await expect(phone.getByText('Your week starts here')).toBeVisible();
  await checkScreen(phone, 'week-empty');

  await disconnect(phone);
  await tapButton(phone, 'Earlier week');
  await expect(getVisibleText(phone, 'Not on this phone yet')).toBeVisible();
  await checkScreen(phone, 'week-offline');
});
