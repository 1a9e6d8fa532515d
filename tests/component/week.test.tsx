import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { addCalendarDays } from '@/lib/domain/calendar';
import { EMPTY_STREAK } from '@/lib/domain/streak';

import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline, today } from './support/renderApp';

const createWorkout = (userId, daysAgo, durationMin) => ({
  userId,
  type: 'run',
  durationMin,
  distanceKm: null,
  photoPath: null,
  performedOn: addCalendarDays(today, -daysAgo),
  createdAt: 1,
});

const documents = {
  'workouts/a': createWorkout('me', 0, 32),
  'workouts/b': createWorkout('me', 7, 50),
};

test("Home's card counts this week's days from the streak", async () => {
  const countedRanges = [{ start: today, end: today }];
  await renderApp('/', { documents: { 'streak/summary': { ...EMPTY_STREAK, countedRanges } } });
  expect(screen.getByText('1 day counted so far')).toBeOnTheScreen();
});

test("a partner's minutes are beside the same partner's week before", async () => {
  await renderApp('/week', { documents });
  expect(screen.getByLabelText('Mina: 32 min, 50 the week before')).toBeOnTheScreen();
});

test('stepping back shows the earlier week', async () => {
  await renderApp('/week', { documents });
  await pressControl('Earlier week');
  expect(screen.getByLabelText('Mina: 50 min, 0 the week before')).toBeOnTheScreen();
});

test('there is no week after the current one', async () => {
  await renderApp('/week');
  expect(screen.getByRole('button', { name: 'Later week' })).toBeDisabled();
});

test("there is no week before the couple's first", async () => {
  await renderApp('/week', {
    prepare: ({ database }) =>
      database.setDocument(`couples/${COUPLE_ID}`, { startDate: today, createdAt: Date.now() }),
  });
  expect(screen.getByRole('button', { name: 'Earlier week' })).toBeDisabled();
});

test('returning to the recap shows a workout that was logged meanwhile', async () => {
  const { database } = await renderApp('/week', { documents });
  act(() => router.push('/unsent'));
  act(() =>
    database.setDocument(`couples/${COUPLE_ID}/workouts/c`, createWorkout('partner', 0, 9)),
  );
  act(() => router.back());
  await flushUpdates();
  expect(screen.getByLabelText('Jun: 9 min, 0 the week before')).toBeOnTheScreen();
});

test('two empty weeks invite a workout', async () => {
  await renderApp('/week');
  expect(screen.getByRole('button', { name: 'Log a workout' })).toBeOnTheScreen();
});

test('a failed fetch can be retried', async () => {
  const { database } = await renderApp('/week', {
    documents,
    prepare: (services) => services.database.setMode('offline', '/places'),
  });
  act(() => database.setMode('online', '/places'));
  await pressControl('Try again');
  expect(screen.getByLabelText('Mina: 32 min, 50 the week before')).toBeOnTheScreen();
});

test('a week that was never loaded says so when offline', async () => {
  await renderApp('/week', { documents });
  setOffline();
  await pressControl('Earlier week');
  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});
