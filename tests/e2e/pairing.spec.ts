import { randomUUID } from 'node:crypto';

import { seedUser } from '@/dev/seed/accounts';
import { readRecord } from '@/functions/src/shared/firestore';
import { addCalendarDays, toCalendarDate } from '@/lib/domain/calendar';

import { expect, getField, getVisibleText, tapButton, test } from './support/fixtures';

async function signUp(page, name) {
  await tapButton(page, 'Create an account');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(`${randomUUID()}@example.test`);
  await getField(page, 'Password').fill('correct horse');
  await tapButton(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'link your partner' })).toBeVisible();
}

test('acceptance 1: two new accounts pair and both see D+100', async ({ openPhone }) => {
  const [phoneA, phoneB] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([signUp(phoneA, 'Mina'), signUp(phoneB, 'Jun')]);

  await getField(phoneA, "Partner's code").fill(
    await phoneB.getByTestId('own-invite-code').innerText(),
  );
  await tapButton(phoneA, 'Continue');
  await expect(phoneA.getByText('You and Jun')).toBeVisible();
  await getField(phoneA, 'Start date').fill(addCalendarDays(toCalendarDate(Date.now()), -99));
  await tapButton(phoneA, 'Link us');

  for (const phone of [phoneA, phoneB]) {
    await expect(phone.getByRole('tab', { name: 'home' })).toBeVisible();
    await expect(getVisibleText(phone, 'D+100', { exact: true })).toBeVisible();
  }
});

test("acceptance 2: one's own code is rejected", async ({ openPhone }) => {
  const user = await seedUser();
  const phone = await openPhone(user);

  await getField(phone, "Partner's code").fill(user.inviteCode);
  await tapButton(phone, 'Continue');

  await expect(phone.getByText("That's your own code.")).toBeVisible();
  expect((await readRecord(`users/${user.id}`)).coupleId).toBeNull();
});
