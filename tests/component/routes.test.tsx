import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { seedArchive } from './support/account';
import { renderApp } from './support/renderApp';

const routeFiles = readdirSync('app', { recursive: true }).filter(
  (file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file),
);

function toUrl(file) {
  const path = file.replace(/\([^)]+\)\//g, '').replace(/\/?(index)?\.tsx$/, '');
  return `/${path.replace('[coupleId]', 'old').replace(/\[\w+\]/, 'missing')}`;
}

function getAccountStatus(file) {
  if (file.startsWith('(auth)')) return 'signedOut';
  if (file.startsWith('pairing')) return 'unlinked';
  return file.startsWith('welcome') ? 'needsProfile' : 'linked';
}

test.each(routeFiles)('%s mounts with no parameters and no records', async (file) => {
  const consoleError = jest.spyOn(console, 'error');
  await renderApp(toUrl(file), {
    status: getAccountStatus(file),
    prepare: ({ database }) => getAccountStatus(file) === 'linked' && seedArchive(database),
  });
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  expect(screen.queryAllByRole('button')).not.toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

afterEach(() => jest.mocked(console.error).mockRestore());
