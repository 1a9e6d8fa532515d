import { test as base, expect } from '@playwright/test';

import { ports } from '@/dev/scripts/environment';
import { seedCouple } from '@/dev/seed/accounts';
import { TEST_PASSWORD } from '@/dev/testLogins';

export { expect };

export async function signIn(page, { email }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
}

export const test = base.extend({
  /** `openPhone(user?, contextOptions?)` opens the app in its own context, signed in as `user`. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, contextOptions) => {
      const context = await browser.newContext({ timezoneId: user?.timeZone, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto('/');
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** A new linked couple without records: `{ coupleId, first, second, today }`. */
  couple: async ({ baseURL: _ }, provide) => provide(await seedCouple()),
});

export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Screens below the top one stay in the document, so this ignores hidden matches. */
export function getVisibleText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function answerDialog(page, name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Answers an open photo source sheet with `files`: paths, or `{ name, mimeType, buffer }`. */
export async function choosePhotos(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

const isBackendUrl = (url) =>
  [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));

/** Cuts the backend but keeps serving the app's files, so a reload is a cold start with no network. */
export async function disconnect(page) {
  await page.context().route(isBackendUrl, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
}

export async function restartWhileDisconnected(page, path = '/') {
  await page.context().setOffline(false);
  await page.goto(path);
}

export async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().unroute(isBackendUrl);
  await page.context().setOffline(false);
}
