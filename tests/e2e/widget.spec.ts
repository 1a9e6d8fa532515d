import { addCalendarDays, parseCalendarDate } from '@/lib/domain/calendar';

import { readWidget, seedCoupleOnDay } from './support/dayCount';
import { expect, getVisibleText, openTab, signIn, test } from './support/fixtures';

const readWidgetDayCount = async (page) => (await readWidget(page))?.summary?.dayCount;

test('acceptance 12: the widget has the current D-day, and its link opens Home', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await expect.poll(() => readWidgetDayCount(phone)).toBe(482);

  await openTab(phone, 'workouts');
  await phone.goto(new URL((await readWidget(phone)).url).pathname);
  await expect(phone.getByRole('tab', { name: /^home/, selected: true })).toBeVisible();
  await expect(getVisibleText(phone, 'D+482')).toBeVisible();
});

test('D+99 becomes D+100 at midnight in the untouched app and its widget', async ({
  openPhone,
}) => {
  const couple = await seedCoupleOnDay(99);
  const midnight = parseCalendarDate(addCalendarDays(couple.today, 1));
  const phone = await openPhone();
  await phone.clock.install();
  await phone.reload();
  await signIn(phone, couple.first);
  await expect(getVisibleText(phone, 'D+99')).toBeVisible();

  await phone.clock.fastForward(midnight.getTime() - (await phone.evaluate(() => Date.now())));
  await expect(getVisibleText(phone, 'D+100')).toBeVisible();
  await expect.poll(() => readWidgetDayCount(phone)).toBe(100);
});
