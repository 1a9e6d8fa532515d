import { seedDemoWorkouts } from '@/dev/seed/workouts';

import { checkScreen } from '../support/checkScreen';
import { disconnect, expect, getVisibleText, openTab, tapButton, test } from '../support/fixtures';
import { logWorkout } from '../support/workouts';

test('screens: workouts with history', async ({ openPhone, couple }) => {
  await seedDemoWorkouts(couple);
  const phone = await openPhone(couple.first);
  await openTab(phone, 'workouts');
  await expect(phone.getByTestId('streak-count')).toHaveText('12 days in a row');
  await checkScreen(phone, 'workouts');

  await phone
    .getByRole('button', { name: /^Jun: / })
    .first()
    .click();
  await expect(phone.getByRole('button', { name: 'Send a cheer' })).toBeVisible();
  await checkScreen(phone, 'workout-detail');

  await tapButton(phone, 'Send a cheer');
  await checkScreen(phone, 'cheer-sheet');
});

test('screens: first workout', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'workouts');
  await expect(phone.getByText('Your streak starts here')).toBeVisible();
  await checkScreen(phone, 'workouts-empty');

  await logWorkout(phone, '1.5');
  await expect(phone.getByText('Use whole minutes')).toBeVisible();
  await checkScreen(phone, 'workout-form-error');
});

test('screens: workouts offline', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await disconnect(phone);
  await logWorkout(phone);
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();
  await checkScreen(phone, 'workouts-offline');
});
