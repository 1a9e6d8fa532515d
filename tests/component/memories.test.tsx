import { act, screen } from 'expo-router/testing-library';

import { addCalendarDays } from '@/lib/domain/calendar';
import { listEarlierDates } from '@/lib/domain/memories';
import { createTrip, deleteTrip } from '@/lib/stores/tripStore';

import { COUPLE_ID, flushUpdates, renderApp, today } from './support/renderApp';
import { trip } from './support/trips';

const startDate = addCalendarDays(today, 12);
const upcomingTrip = { title: 'Kyoto', startDate, endDate: startDate, description: null };
const createWorkout = (performedOn) => ({
  coupleId: COUPLE_ID,
  userId: 'partner',
  type: 'swim',
  durationMin: 25,
  distanceKm: null,
  note: null,
  photoPath: null,
  performedOn,
  createdAt: 1,
});

describe('the countdown on Home', () => {
  test('is absent when every trip has ended', async () => {
    await renderApp('/', { documents: { 'trips/a': trip } });
    expect(screen.queryByText('Jeju')).toBeNull();
  });

  test('shows a trip that was saved offline', async () => {
    const { database } = await renderApp('/');
    database.setMode('offline');
    await act(() => createTrip(COUPLE_ID, upcomingTrip));
    expect(screen.getByText('In 12 days')).toBeOnTheScreen();
  });

  test('keeps a saved trip after the outbox has forgotten it', async () => {
    await renderApp('/');
    await act(() => createTrip(COUPLE_ID, upcomingTrip));
    await flushUpdates();
    await flushUpdates(10_000);
    expect(screen.getByText('In 12 days')).toBeOnTheScreen();
  });

  test('drops a trip that was deleted offline', async () => {
    const documents = { 'trips/a': { ...trip, ...upcomingTrip } };
    const { database } = await renderApp('/', { documents });
    expect(screen.getByText('Kyoto')).toBeOnTheScreen();
    database.setMode('offline');
    await act(() => deleteTrip(database.records.get(`couples/${COUPLE_ID}/trips/a`)));
    expect(screen.queryByText('Kyoto')).toBeNull();
  });
});

describe('"On this day"', () => {
  test('is absent from Home when only this year has records', async () => {
    await renderApp('/', { documents: { 'workouts/a': createWorkout(today) } });
    expect(screen.queryByText('On this day')).toBeNull();
  });

  test('shows on Home when an earlier year has a record', async () => {
    const [earlierDate] = listEarlierDates(today);
    await renderApp('/', { documents: { 'workouts/a': createWorkout(earlierDate) } });
    expect(screen.getByText('On this day')).toBeOnTheScreen();
  });

  test('has an empty state on its own screen', async () => {
    await renderApp('/on-this-day');
    expect(screen.getByText('Nothing from this day yet')).toBeOnTheScreen();
  });

  test('has an error state on its own screen', async () => {
    await renderApp('/on-this-day', {
      prepare: ({ database }) => database.setMode('refusing', '/placeVerifications'),
    });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe("a trip's memories", () => {
  test('are listed under their day of the trip', async () => {
    const documents = { 'trips/a': trip, 'workouts/a': createWorkout('2020-10-10') };
    await renderApp('/trips/a/memories', { documents });
    expect(screen.getByRole('heading', { name: 'Day 2 · Sat, Oct 10' })).toBeOnTheScreen();
  });

  test('have an empty state', async () => {
    await renderApp('/trips/a/memories', { documents: { 'trips/a': trip } });
    expect(screen.getByText('Nothing logged on these days')).toBeOnTheScreen();
  });

  test('that failed to load say so in the album', async () => {
    await renderApp('/trips/a', {
      documents: { 'trips/a': trip },
      prepare: ({ database }) => database.setMode('refusing', '/placeVerifications'),
    });
    expect(screen.getByRole('button', { name: /^We couldn't load this trip's/ })).toBeOnTheScreen();
  });
});
