import { seedCouple } from '@/dev/seed/accounts';
import { seedMealHistory } from '@/dev/seed/meals';
import { getDateInTimeZone } from '@/lib/domain/calendar';

import { checkScreen } from '../support/checkScreen';
import {
  answerDialog,
  disconnect,
  expect,
  getField,
  getVisibleText,
  openTab,
  tapButton,
  test,
} from '../support/fixtures';
import { openMealForm, seedMeals } from '../support/meals';

test('screens: meals with history', async ({ openPhone, couple }) => {
  await seedMealHistory(couple, 8, 8);
  const phone = await openPhone(couple.first);
  await phone.getByText('3 meals today').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'meals-home');

  await openTab(phone, 'meals');
  await expect(phone.getByTestId('totals-me')).toBeVisible();
  await checkScreen(phone, 'meals');

  await tapButton(phone, 'Previous week');
  await expect(phone.getByTestId('totals-me')).toBeVisible();
  await checkScreen(phone, 'meals-past-day');
});

test('screens: first meal', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'meals');
  await expect(phone.getByText("What's on your plate?")).toBeVisible();
  await checkScreen(phone, 'meals-empty');

  await openMealForm(phone);
  await checkScreen(phone, 'meal-form');

  await disconnect(phone);
  await tapButton(phone, 'Save');
  await answerDialog(phone, 'Allow');
  await expect(getVisibleText(phone, 'Waiting for upload')).toBeVisible();
  await checkScreen(phone, 'meals-offline');
});

test('screens: analysis states', async ({ openPhone, couple }) => {
  const analysisDeadlineAt = Date.now() + 600_000;
  const states = [
    { analysisStatus: 'pending', analysisDeadlineAt, userId: couple.second.id },
    { analysisStatus: 'failed' },
    { analysisStatus: 'failed', attemptCount: 4, mealType: 'breakfast' },
    { analysisStatus: 'done', mealType: 'snack' },
    { analysisStatus: 'skipped', attemptCount: 0, skipReason: 'noConsent' },
  ];
  await seedMeals(
    couple,
    states.map((state) => ({ ...state, analysis: null })),
  );
  const phone = await openPhone(couple.first);
  await openTab(phone, 'meals');
  await expect(phone.getByText('Analyzing')).toBeVisible();
  await checkScreen(phone, 'meals-states');

  await phone.getByRole('button', { name: 'Analyze', exact: true }).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'meals-states-end');
});

test('screens: meals across time zones, with long and Korean text', async ({ openPhone }) => {
  const couple = await seedCouple({
    first: { timeZone: 'Pacific/Pago_Pago' },
    second: { timeZone: 'Pacific/Kiritimati', displayName: 'Maximiliana Wolfeschlegelstein' },
  });
  const { id: userId, timeZone } = couple.second;
  const dishes = ['돼지고기 김치찌개', '계란말이', '현미밥', '시금치나물'];
  await seedMeals(couple, [
    {
      note: '엄마가 보내주신 김치로 끓였어요 <b>&"x"',
      correction: { dishes, kcal: 1240, proteinG: 62, carbsG: 138, fatG: 48 },
    },
    { userId, eatenOn: getDateInTimeZone(Date.now(), timeZone) },
    { userId },
  ]);
  const phone = await openPhone(couple.first);
  await phone.getByText('2 meals today').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'meals-home-long-distance');

  await openTab(phone, 'meals');
  await expect(phone.getByTestId('totals-me')).toBeVisible();
  await checkScreen(phone, 'meals-long-distance');

  await phone.getByText('Corrected from').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'meals-corrected');

  await tapButton(phone, 'Options for lunch');
  await checkScreen(phone, 'meal-options');

  await tapButton(phone, 'Correct dishes and numbers');
  await getField(phone, 'Calories').fill('lots');
  await tapButton(phone, 'Save');
  await expect(phone.getByText('Enter just a number')).toBeVisible();
  await checkScreen(phone, 'meal-correction');
});
