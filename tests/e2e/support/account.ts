import { ports } from '@/dev/scripts/environment';
import { waitUntil } from '@/tests/support/waitUntil';

import { tapButton } from './fixtures';

/** Resolves with the latest message that the local SMTP server has received for `address`. */
export function readLatestEmail(address) {
  return waitUntil(async () => {
    const emails = await (await fetch(`http://127.0.0.1:${ports.inbox}/api/email`)).json();
    const email = emails.findLast(({ to }) => to[0].address === address);
    if (!email) throw new Error(`The inbox has no email for address "${address}"`);
    return email;
  });
}

export function getEmailLink(email) {
  return email.text.match(/http\S+/)[0];
}

export async function followEmailLink(page, linkUrl) {
  await page.goto(linkUrl);
  await page.getByRole('link', { name: 'Open Twofold' }).click();
}

/** A row's name is its title followed by its subtitle. */
export function tapRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function openSetting(page, title) {
  await tapButton(page, 'Settings');
  await tapRow(page, title);
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}
