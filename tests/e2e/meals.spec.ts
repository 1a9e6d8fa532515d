import { getCoupleCollection } from '@/functions/src/shared/firestore';
import { addCalendarDays } from '@/lib/domain/calendar';

import {
  answerDialog,
  choosePhotos,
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
  chooseMealAction,
  grantAnalysisConsent,
  logMeal,
  readMeals,
  seedMeals,
} from './support/meals';

const GUIDANCE_TEXT = 'General guidance, not medical advice';

test('acceptance 6: a meal shows Analyzing, then calories, macros and coaching', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  await openTab(phoneB, 'meals');

  await logMeal(phoneA);
  await answerDialog(phoneA, 'Allow');

  await expect(getVisibleText(phoneA, 'Analyzing', { exact: true })).toBeVisible();
  for (const phone of [phoneA, phoneB]) {
    await expect(getVisibleText(phone, GUIDANCE_TEXT)).toBeVisible({ timeout: 30_000 });
    const [{ analysis }] = await readMeals(couple.coupleId);
    await expect(getVisibleText(phone, `${analysis.kcal}`, { exact: true }).last()).toBeVisible();
    await expect(getVisibleText(phone, `${analysis.proteinG} g`, { exact: true })).toBeVisible();
    await expect(getVisibleText(phone, analysis.coaching)).toBeVisible();
  }
});

test('acceptance 7: a failed analysis offers three retries, then hides the button', async ({
  openPhone,
  couple,
}) => {
  await grantAnalysisConsent(couple.first);
  const phone = await openPhone(couple.first);
  await logMeal(phone, '#fail');

  for (const remainingText of ['3 retries left', '2 retries left', '1 retry left']) {
    await expect(getVisibleText(phone, remainingText)).toBeVisible();
    await expect(getVisibleText(phone, 'Failed', { exact: true })).toBeVisible();
    await tapButton(phone, 'Retry');
  }

  await expect(getVisibleText(phone, 'All 3 retries failed')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeHidden();
});

test('a meal added offline survives a restart and is analyzed once', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await expect(phone.getByText('No meals yet today')).toBeVisible();
  await disconnect(phone);
  await logMeal(phone);
  await answerDialog(phone, 'Allow');
  await expect(getVisibleText(phone, 'Waiting for upload')).toBeVisible();

  await restartWhileDisconnected(phone);
  await openTab(phone, 'meals');
  await expect(getVisibleText(phone, 'Waiting for upload')).toBeVisible();
  await reconnect(phone);

  await expect(getVisibleText(phone, GUIDANCE_TEXT)).toBeVisible();
  expect(await readMeals(couple.coupleId)).toMatchObject([{ attemptCount: 1 }]);
});

test('killing the app during an analysis costs no retry', async ({ openPhone, couple }) => {
  await grantAnalysisConsent(couple.first);
  const phone = await openPhone(couple.first);
  await logMeal(phone);
  await expect(getVisibleText(phone, 'Analyzing', { exact: true })).toBeVisible();

  await phone.goto('/meals');

  await expect(getVisibleText(phone, GUIDANCE_TEXT)).toBeVisible();
  expect(await readMeals(couple.coupleId)).toMatchObject([{ attemptCount: 1 }]);
});

test('a meal skipped without consent is analyzed once consent is given', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await logMeal(phone);
  await answerDialog(phone, 'Not now');
  await expect(getVisibleText(phone, 'Meal analysis was off')).toBeVisible();

  await tapButton(phone, 'Analyze');
  await answerDialog(phone, 'Allow');

  await expect(getVisibleText(phone, GUIDANCE_TEXT)).toBeVisible();
});

test("a correction changes the totals on the partner's phone", async ({ openPhone, couple }) => {
  await seedMeals(couple, [{}]);
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);
  await Promise.all([openTab(phoneA, 'meals'), openTab(phoneB, 'meals')]);

  await chooseMealAction(phoneA, 'Correct dishes and numbers');
  await getField(phoneA, 'Calories').fill('1,200');
  await tapButton(phoneA, 'Save');

  await expect(phoneB.getByTestId('totals-partner')).toContainText('1,200');
});

test('a meal moved to yesterday shows on that day', async ({ openPhone, couple }) => {
  const yesterday = addCalendarDays(couple.today, -1);
  await seedMeals(couple, [{}]);
  const phone = await openPhone(couple.first);
  await openTab(phone, 'meals');

  await chooseMealAction(phone, 'Edit meal');
  await getField(phone, 'Date').fill(yesterday);
  await tapButton(phone, 'Save');

  await expect(getVisibleText(phone, 'Yesterday', { exact: true })).toBeVisible();
  await expect(getVisibleText(phone, GUIDANCE_TEXT)).toBeVisible();
  await expect.poll(() => readMeals(couple.coupleId)).toMatchObject([{ eatenOn: yesterday }]);
});

test("deleting a meal deletes its photo's bytes", async ({ openPhone, couple }) => {
  await seedMeals(couple, [{}]);
  const phone = await openPhone(couple.first);
  await openTab(phone, 'meals');

  await chooseMealAction(phone, 'Delete meal');
  await answerDialog(phone, 'Delete');

  const media = getCoupleCollection(couple.coupleId, 'media');
  await expect.poll(async () => (await media.get()).size).toBe(0);
});

test('a file that is not an image gets a message', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'meals');
  await tapButton(phone, 'Add meal');

  await choosePhotos(phone, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(getVisibleText(phone, "We couldn't read that photo")).toBeVisible();
});
