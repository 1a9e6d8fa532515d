import { seedRecords } from '@/dev/seed/records';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { unlinkCouple } from '@/functions/src/account/unlinking';
import { addCalendarDays } from '@/lib/domain/calendar';
import { createEmail, markUnverified, readUser } from '@/tests/support/accounts';
import { createPhotoFile } from '@/tests/support/photoFiles';

import { getHeading, openSetting, tapRow } from './support/account';
import {
  answerDialog,
  choosePhotos,
  expect,
  getField,
  getVisibleText,
  tapButton,
  test,
} from './support/fixtures';

function seedMessage({ coupleId, second }, body) {
  const message = { coupleId, senderId: second.id, kind: 'text', body, imagePath: null };
  return seedRecords(coupleId, 'messages', [{ ...message, sentAt: Date.now(), readAt: null }]);
}

test('a new name and avatar reach the partner', async ({ openPhone, couple }) => {
  const [phone, partnerPhone] = await Promise.all([
    openPhone(couple.first),
    openPhone(couple.second),
  ]);
  await tapButton(phone, 'Settings');
  await phone.getByText(couple.first.email).click();

  await getField(phone, 'Name').fill('<b>&"x"');
  await tapButton(phone, 'Add a photo');
  await choosePhotos(phone, await createPhotoFile());
  await expect(phone.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await tapButton(phone, 'Save');

  await openSetting(partnerPhone, 'Start date');
  await expect(partnerPhone.getByText('You and <b>&"x"').last()).toBeVisible();
  await expect(partnerPhone.locator('img').filter({ visible: true })).toHaveCount(1);
});

test("a new start date changes the partner's D-day", async ({ openPhone, couple }) => {
  const [phone, partnerPhone] = await Promise.all([
    openPhone(couple.first),
    openPhone(couple.second),
  ]);
  await openSetting(phone, 'Start date');

  await getField(phone, 'Start date').fill(addCalendarDays(couple.today, -41));
  await tapButton(phone, 'Save');

  await expect(getVisibleText(partnerPhone, 'D+42', { exact: true })).toBeVisible();
});

test('unlinking leaves the partner a notice and an archive', async ({ openPhone, couple }) => {
  await seedMessage(couple, 'See you at eight');
  const [phone, partnerPhone] = await Promise.all([
    openPhone(couple.first),
    openPhone(couple.second),
  ]);

  await openSetting(phone, 'Unlink partner');
  await tapButton(phone, 'Unlink us');
  await answerDialog(phone, 'Unlink');

  await expect(getHeading(phone, 'link your partner')).toBeVisible();
  await tapRow(partnerPhone, "You're no longer linked");
  await tapRow(partnerPhone, 'You and Mina');
  await tapRow(partnerPhone, 'Messages');
  await expect(getVisibleText(partnerPhone, 'See you at eight')).toBeVisible();
});

test('linking again prefills the start date and brings the records back', async ({
  openPhone,
  couple,
}) => {
  await seedMessage(couple, 'See you at eight');
  await unlinkCouple(couple.coupleId, Date.now());
  const phone = await openPhone(couple.first);

  await getField(phone, "Partner's code").fill(couple.second.inviteCode);
  await tapButton(phone, 'Continue');
  await expect(phone.getByText('D+482')).toBeVisible();
  await tapButton(phone, 'Link us');

  await expect(phone.getByText('Your records are back.')).toBeVisible();
  await expect(getVisibleText(phone, 'See you at eight').first()).toBeVisible();
});

test('a mistyped address is corrected without losing the sign-in', async ({
  openPhone,
  couple,
}) => {
  const email = createEmail();
  await markUnverified(couple.first);
  const phone = await openPhone(couple.first);
  await openSetting(phone, "Your email isn't verified");

  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(TEST_PASSWORD);
  await tapButton(phone, 'Change address');

  await expect(getHeading(phone, 'settings')).toBeVisible();
  await expect(getVisibleText(phone, email, { exact: true })).toBeVisible();
});

test('deleting the account ends on the sign-in screen', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openSetting(phone, 'Delete account');
  await expect(phone.getByText('Confirmed as')).toBeVisible();

  await tapButton(phone, 'Delete my account');
  await answerDialog(phone, 'Delete forever');

  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect(await readUser(couple.first)).toBeNull();
});

test("signing out clears the couple's data from the phone", async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  expect(await readStorage()).toContain(couple.coupleId);

  await openSetting(phone, 'Sign out');

  await expect.poll(readStorage).not.toContain(couple.coupleId);
});
