import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline, today } from './support/renderApp';

const workout = {
  coupleId: COUPLE_ID,
  userId: 'me',
  type: 'run',
  durationMin: 32,
  distanceKm: 5.2,
  note: null,
  photoPath: null,
  performedOn: today,
  createdAt: 1,
};

test('an empty list invites the first workout', async () => {
  await renderApp('/workouts');
  expect(screen.getByRole('button', { name: 'Log a workout' })).toBeOnTheScreen();
});

test('a list that is still loading shows a skeleton', async () => {
  await renderApp('/workouts', {
    prepare: ({ database }) => database.setMode('offline', '/workouts'),
  });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a list that never loaded says so when offline', async () => {
  await renderApp('/workouts', {
    prepare: ({ database }) => database.setMode('offline', '/workouts'),
  });
  setOffline();
  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a refused list shows an error, not an empty list', async () => {
  await renderApp('/workouts', {
    prepare: ({ database }) => database.setMode('refusing', '/workouts'),
  });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("one's own workout can be edited", async () => {
  await renderApp('/workouts/a', { documents: { 'workouts/a': workout } });
  expect(screen.getByRole('button', { name: 'Edit workout' })).toBeOnTheScreen();
});

test("the partner's workout cannot be edited", async () => {
  await renderApp('/workouts/a', {
    documents: { 'workouts/a': { ...workout, userId: 'partner' } },
  });
  expect(screen.getByRole('button', { name: 'Send a cheer' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit workout' })).toBeNull();
});

test('a double tap on Save stores one workout', async () => {
  const { database } = await renderApp('/workout-form');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '30');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  expect([...database.records.keys()].filter((path) => path.includes('/workouts/'))).toHaveLength(
    1,
  );
});

test('a cheer over the limit keeps its draft', async () => {
  const draft = `${'a'.repeat(100)}👏`;
  await renderApp('/workouts', { documents: { 'workouts/a': { ...workout, userId: 'partner' } } });
  await pressControl('Cheer');
  fireEvent.changeText(screen.getByLabelText('Or say something'), draft);
  await pressControl('Send cheer');
  expect(screen.getByText('Keep it to 100 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(draft)).toBeOnTheScreen();
});
