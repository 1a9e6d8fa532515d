import { openMilestones, readReminders, seedCoupleOnDay } from './support/dayCount';
import { expect, getVisibleText, openTab, tapButton, test } from './support/fixtures';

test("Home's card opens the coming and reached milestones", async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await expect(getVisibleText(phone, 'in 18 days')).toBeVisible();

  await openMilestones(phone);
  await expect(getVisibleText(phone, '500 days together')).toBeVisible();
  await expect(getVisibleText(phone, '2-year anniversary')).toBeVisible();
  await expect(getVisibleText(phone, 'Day 400')).toBeVisible();
});

test('a reminder is scheduled once allowed, and its tap opens the milestones', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await openMilestones(phone);
  await tapButton(phone, 'Allow notifications to get reminders.');
  await expect
    .poll(async () => (await readReminders(phone))?.slice(0, 2))
    .toMatchObject([{ title: 'Day 500 is a week away' }, { title: '500 days together' }]);

  await tapButton(phone, 'Back');
  await openTab(phone, 'workouts');
  const [{ route }] = await readReminders(phone);
  await phone.evaluate((tappedRoute) => notificationClient.tapNotification(tappedRoute), route);
  await expect(phone.getByRole('heading', { name: 'milestones' })).toBeVisible();
});

test('the reminder switch is saved to the account', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openMilestones(phone);
  await phone.getByRole('switch', { name: /^Reminders/ }).click();

  const secondPhone = await openPhone(couple.first);
  await openMilestones(secondPhone);
  await expect(secondPhone.getByRole('switch', { name: /^Reminders/ })).not.toBeChecked();
});

test('day 100 opens with a celebration', async ({ openPhone }) => {
  const phone = await openPhone((await seedCoupleOnDay(100)).first);
  await expect(getVisibleText(phone, "Here's to you and Jun.")).toBeVisible();
});
