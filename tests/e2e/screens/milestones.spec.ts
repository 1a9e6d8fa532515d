import { seedUser } from '@/dev/seed/accounts';

import { checkScreen } from '../support/checkScreen';
import { openMilestones, seedCoupleOnDay } from '../support/dayCount';
import { expect, getVisibleText, test } from '../support/fixtures';

async function checkWidgetScreen(phone, name) {
  await phone.goto('/settings/widget');
  await expect(phone.getByText('How to add it')).toBeVisible();
  await checkScreen(phone, name);
}

test('screens: milestones and the widget', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await checkScreen(phone, 'day-count');

  await openMilestones(phone);
  await expect(phone.getByText('Coming up')).toBeVisible();
  await checkScreen(phone, 'milestones');

  await checkWidgetScreen(phone, 'widget');
  await phone.getByRole('radio', { name: 'Wide' }).click();
  await checkScreen(phone, 'widget-wide');
});

test('screens: day 10000 with long and Korean names', async ({ openPhone }) => {
  const couple = await seedCoupleOnDay(10_000, {
    first: { displayName: '김민아' },
    second: { displayName: 'Maximiliana Featherstonehaughs' },
  });
  const phone = await openPhone(couple.first);
  const celebration = getVisibleText(phone, '10,000 days together');
  await expect(celebration).toBeVisible();
  await expect(celebration).toBeHidden();
  await checkScreen(phone, 'day-count-milestone');

  await openMilestones(phone);
  await expect(phone.getByText("Today's the day")).toBeVisible();
  await checkScreen(phone, 'milestones-today');

  await checkWidgetScreen(phone, 'widget-milestone');
});

test('D+10000 stays beside the avatars on a 320-point screen', async ({ openPhone }) => {
  const couple = await seedCoupleOnDay(10_000);
  const phone = await openPhone(couple.first, { viewport: { width: 320, height: 568 } });
  const card = phone.getByRole('button', { name: /Together since/ });
  const dayCount = await card.getByText('D+10000').boundingBox();
  const initial = await card.getByText('M', { exact: true }).boundingBox();
  expect(dayCount.x + dayCount.width).toBeLessThan(initial.x);
});

test('screens: the widget without a partner', async ({ openPhone }) => {
  await checkWidgetScreen(await openPhone(await seedUser()), 'widget-unlinked');
});
