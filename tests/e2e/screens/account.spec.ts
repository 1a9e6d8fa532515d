import { initializeAdminApp } from '@/dev/adminApp';
import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { seedDemoHistory } from '@/dev/seed/seedDemoData';
import { issueMagicLink } from '@/functions/src/account/magicLink';
import { unlinkCouple } from '@/functions/src/account/unlinking';
import { createEmail, markUnverified } from '@/tests/support/accounts';

import { getEmailLink, getHeading, openSetting, readLatestEmail, tapRow } from '../support/account';
import { checkScreen } from '../support/checkScreen';
import { expect, getField, tapButton, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaughs';
const KOREAN_NAME = '김민아';

async function checkTitledScreen(page, heading, name) {
  await expect(getHeading(page, heading)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await checkScreen(page, name);
}

test('screens: signing in', async ({ openPhone }) => {
  const phone = await openPhone();
  await checkTitledScreen(phone, 'twofold', 'sign-in');

  await tapButton(phone, 'Create an account');
  await tapButton(phone, 'Create account');
  await expect(phone.getByText('Enter your name.')).toBeVisible();
  await checkScreen(phone, 'sign-up-errors');
  await tapButton(phone, 'Back');

  await tapButton(phone, 'Forgot password');
  await checkTitledScreen(phone, 'reset password', 'forgot-password');
});

test('screens: magic link', async ({ openPhone }) => {
  initializeAdminApp();
  const address = createEmail();
  const phone = await openPhone();
  await phone.goto(`/magic-link?token=${await issueMagicLink(address, 0)}`);
  await checkTitledScreen(phone, 'link expired', 'link-expired');

  await tapButton(phone, 'Send a new link');
  await checkTitledScreen(phone, 'check your email', 'link-sent');

  const email = await readLatestEmail(address);
  await phone.setContent(email.html);
  await checkTitledScreen(phone, 'your sign-in link', 'link-email');

  await phone.goto(getEmailLink(email));
  await checkTitledScreen(phone, 'almost there', 'link-page');

  await phone.getByRole('link', { name: 'Open Twofold' }).click();
  await expect(getField(phone, 'Name')).toBeVisible();
  await checkScreen(phone, 'profile-setup');
});

test('screens: account review', async ({ openPhone }) => {
  const { first } = await seedCouple({ second: { displayName: LONG_NAME } });
  await markUnverified(first);
  const phone = await openPhone(await seedUser());
  await phone.goto(`/magic-link?token=${await issueMagicLink(first.email, Date.now())}`);
  await checkTitledScreen(phone, 'switch account?', 'link-other-account');

  await tapButton(phone, 'Switch account');
  await checkTitledScreen(phone, "it's yours now", 'account-review');
});

test('screens: pairing', async ({ openPhone }) => {
  const { coupleId, first, second } = await seedCouple({ second: { displayName: LONG_NAME } });
  await unlinkCouple(coupleId, Date.now());
  const phone = await openPhone(first);
  await checkTitledScreen(phone, 'link your partner', 'pairing-after-unlinking');

  await getField(phone, "Partner's code").fill(second.inviteCode);
  await tapButton(phone, 'Continue');
  await checkTitledScreen(phone, 'your first day', 'pairing-restore');
});

test('screens: settings', async ({ openPhone }) => {
  const { first } = await seedCouple({
    first: { displayName: KOREAN_NAME },
    second: { displayName: LONG_NAME },
  });
  await markUnverified(first);
  const phone = await openPhone(first);
  await tapButton(phone, 'Settings');
  await expect(phone.getByText("Your email isn't verified")).toBeVisible();
  await checkScreen(phone, 'settings');
  await phone.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'settings-end');

  for (const [row, heading, name, exitLabel] of [
    [KOREAN_NAME, 'your profile', 'settings-profile', 'Close'],
    ["Your email isn't verified", 'your email', 'settings-email', 'Close'],
    ['Start date', 'your first day', 'settings-start-date', 'Close'],
    ['Unlink partner', 'unlink partner', 'settings-unlink', 'Back'],
  ]) {
    await tapRow(phone, row);
    await checkTitledScreen(phone, heading, name);
    await tapButton(phone, exitLabel);
  }
});

test('screens: account deletion with an old sign-in', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await phone.clock.setSystemTime(Date.now() + 10 * 60_000);
  await phone.reload();
  await openSetting(phone, 'Delete account');
  await checkTitledScreen(phone, "Confirm it's you", 'settings-delete');
});

test('screens: archive', async ({ openPhone }) => {
  const couple = await seedCouple({ second: { displayName: KOREAN_NAME } });
  await seedDemoHistory(couple);
  await unlinkCouple(couple.coupleId, Date.now());
  const phone = await openPhone(couple.first);
  await openSetting(phone, `You and ${KOREAN_NAME}`);
  await checkTitledScreen(phone, 'Records', 'archive');

  for (const title of ['Messages', 'Workouts', 'Meals', 'Places', 'Trips']) {
    const name = title.toLowerCase();
    await tapRow(phone, title);
    await checkTitledScreen(phone, name, `archive-${name}`);
    if (name === 'places' || name === 'trips') {
      await phone
        .getByRole('button')
        .filter({ has: phone.locator('img') })
        .first()
        .click();
      await expect(getHeading(phone, name)).toBeHidden();
      await checkScreen(phone, `archive-${name}-detail`);
      await tapButton(phone, 'Back');
    }
    await tapButton(phone, 'Back');
  }
});
