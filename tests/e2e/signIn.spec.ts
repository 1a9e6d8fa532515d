import { seedUser } from '@/dev/seed/accounts';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { issueMagicLink } from '@/functions/src/account/magicLink';
import { createEmail, markUnverified, readCouple, readUser } from '@/tests/support/accounts';

import { followEmailLink, getEmailLink, getHeading, readLatestEmail } from './support/account';
import { answerDialog, expect, getField, tapButton, test } from './support/fixtures';

async function requestLink(page, email) {
  await tapButton(page, 'Email me a link');
  await getField(page, 'Email').fill(email);
  await tapButton(page, 'Send link');
  await expect(getHeading(page, 'check your email')).toBeVisible();
  return getEmailLink(await readLatestEmail(email));
}

test('a new address signs in through an email and is asked for a name', async ({ openPhone }) => {
  const phone = await openPhone();
  await followEmailLink(phone, await requestLink(phone, createEmail()));

  await getField(phone, 'Name').fill('Mina');
  await tapButton(phone, 'Continue');

  await expect(getHeading(phone, 'link your partner')).toBeVisible();
});

test('a link that a mail scanner loaded twice still signs in', async ({ openPhone, couple }) => {
  const phone = await openPhone();
  const linkUrl = await requestLink(phone, couple.first.email);
  const scanner = await phone.context().newPage();
  await scanner.goto(linkUrl);
  await scanner.reload();

  await followEmailLink(phone, linkUrl);

  await expect(phone.getByRole('tab', { name: 'home' })).toBeVisible();
});

test('an expired link offers a new one that works', async ({ openPhone, couple }) => {
  const { email } = couple.first;
  const phone = await openPhone();
  await phone.goto(`/magic-link?token=${await issueMagicLink(email, 0)}`);
  await expect(getHeading(phone, 'link expired')).toBeVisible();

  await tapButton(phone, 'Send a new link');
  await followEmailLink(phone, getEmailLink(await readLatestEmail(email)));

  await expect(phone.getByRole('tab', { name: 'home' })).toBeVisible();
});

test("the owner of an address can unlink a registrant's partner", async ({ openPhone, couple }) => {
  await markUnverified(couple.first);
  const phone = await openPhone();
  await phone.goto(`/magic-link?token=${await issueMagicLink(couple.first.email, Date.now())}`);
  await expect(phone.getByText('Linked with Jun')).toBeVisible();

  await tapButton(phone, 'Unlink');
  await answerDialog(phone, 'Unlink');

  await expect(getHeading(phone, 'link your partner')).toBeVisible();
  expect((await readCouple(couple.coupleId)).status).toBe('unlinked');
});

test('a typed email in any letter case opens its account', async ({ openPhone }) => {
  const user = await seedUser();
  const phone = await openPhone();

  await getField(phone, 'Email').fill(` ${user.email.toUpperCase()} `);
  await getField(phone, 'Password').fill(TEST_PASSWORD);
  await tapButton(phone, 'Sign in');

  await expect(phone.getByTestId('own-invite-code')).toHaveText(user.inviteCode);
});

test('a sign-in survives a restart', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await phone.reload();
  await tapButton(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Calls' }).click();
  await expect.poll(async () => (await readUser(couple.first)).notifyCalls).toBe(false);
});
