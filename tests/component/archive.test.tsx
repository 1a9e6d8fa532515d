import { screen } from 'expo-router/testing-library';

import { seedArchive } from './support/account';
import { pressControl } from './support/interactions';
import { flushUpdates, renderApp } from './support/renderApp';

const date = '2026-03-01';
const records = {
  'messages/a': { senderId: 'former', kind: 'text', body: '<b>&"x"', imagePath: null, sentAt: 1 },
  'workouts/a': { userId: 'me', type: 'run', durationMin: 32, performedOn: date },
  'meals/a': {
    userId: 'me',
    mealType: 'lunch',
    eatenAt: 1,
    eatenOn: date,
    utcOffsetMin: 0,
    analysis: null,
    correction: { dishes: ['비빔밥'], kcal: 610, proteinG: 24, carbsG: 86, fatG: 18 },
  },
  'places/a': {
    coupleId: 'old',
    name: 'Noodle Bar',
    grade: 'none',
    latestVisits: {},
    createdAt: 1,
  },
  'placeVerifications/a': { placeId: 'a', userId: 'me', score: 4, visitedOn: date, createdAt: 1 },
  'trips/a': { coupleId: 'old', title: 'Jeju', startDate: date, endDate: date, photoCount: 1 },
  'tripPhotos/a': { tripId: 'a', path: 'couples/old/media/a', caption: 'Sunrise', createdAt: 1 },
};

async function openArchive(url, adjust = (_database) => {}) {
  await renderApp(url, {
    prepare({ database }) {
      seedArchive(database);
      for (const [path, fields] of Object.entries(records))
        database.setDocument(`couples/old/${path}`, fields);
      adjust(database);
    },
  });
  await flushUpdates();
}

test('Settings lists an archive with its purge date while the user has a new partner', async () => {
  await openArchive('/settings');
  expect(screen.getByText('Read-only until Feb 9, 2099')).toBeOnTheScreen();
});

test('Settings leaves out an archive that the rules refuse', async () => {
  await openArchive('/settings', (database) => database.setMode('refusing', 'couples/old'));
  expect(screen.queryByText('Archive')).toBeNull();
});

test('an archive that failed to load offers a retry', async () => {
  await openArchive('/settings/archive/old', (database) =>
    database.setMode('offline', 'couples/old'),
  );
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an expired archive says that it has ended', async () => {
  await openArchive('/settings/archive/old', (database) =>
    database.setDocument('couples/old', { purgeAt: 1 }),
  );
  expect(screen.getByText('This archive has ended')).toBeOnTheScreen();
});

test('an archive opens its export', async () => {
  await openArchive('/settings/archive/old');
  await pressControl(/Export journal/);
  expect(screen).toHavePathnameWithParams('/settings/export?coupleId=old');
});

test.each([
  ['messages', '<b>&"x"'],
  ['workouts', 'Run · 32 min'],
  ['meals', '비빔밥'],
  ['places', 'Noodle Bar'],
  ['places/a', '4 out of 5'],
  ['trips', 'Jeju'],
])('the archive route %s shows its record', async (route, text) => {
  await openArchive(`/settings/archive/old/${route}`);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("an archived trip's photo opens in the viewer", async () => {
  await openArchive('/settings/archive/old/trips/a');
  await pressControl('Sunrise');
  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

test('a section without records says so', async () => {
  await openArchive('/settings/archive/old/meals', (database) =>
    database.deleteDocument('couples/old/meals/a'),
  );
  expect(screen.getByText('Nothing was saved here')).toBeOnTheScreen();
});
