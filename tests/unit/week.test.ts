import * as fc from 'fast-check';

import { createMemoryDatabase } from '@/dev/fakes/memoryDatabase';
import { addCalendarDays } from '@/lib/domain/calendar';
import { describeWeek, formatWeekRange, getWeekStart, summarizeWeek } from '@/lib/domain/week';
import { fetchWeekRecords } from '@/lib/firestore/week';

const MONDAY = '2027-01-04';

const createWorkout = (userId, dayIndex, durationMin = 30, distanceKm = null) => ({
  userId,
  performedOn: addCalendarDays(MONDAY, dayIndex),
  durationMin,
  distanceKm,
});

const summarizeRecords = (records, weekStart = MONDAY) =>
  summarizeWeek(weekStart, { workouts: [], meals: [], cheers: [], places: [], ...records });

function describeWorkouts(workouts, isCurrentWeek = true) {
  const week = summarizeRecords({ workouts });
  return describeWeek(
    { week, previousWeek: summarizeRecords({ workouts }, '2026-12-28') },
    isCurrentWeek,
  );
}

test.each([
  ['2027-01-04', MONDAY],
  ['2027-01-10', MONDAY],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test.each([
  [MONDAY, 'Jan 4 – 10'],
  ['2026-12-28', 'Dec 28 – Jan 3'],
  ['2026-12-21', 'Dec 21 – 27, 2026'],
])('the week from %s is labelled %s', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, '2027-01-10')).toBe(expected);
});

test('a day counts only when both partners have a workout', () => {
  const workouts = [
    createWorkout('a', 0),
    createWorkout('a', 0),
    createWorkout('a', 1),
    createWorkout('b', 1),
  ];
  expect(summarizeRecords({ workouts }).countedDayCount).toBe(1);
});

test("each partner's totals include Monday to Sunday only", () => {
  const workouts = [-1, 0, 6, 7].map((dayIndex) => createWorkout('a', dayIndex, 20, 2.5));
  expect(
    summarizeRecords({ workouts: [...workouts, createWorkout('b', 3)] }).activityByUser,
  ).toEqual({
    a: { minutes: 40, distanceKm: 5 },
    b: { minutes: 30, distanceKm: 0 },
  });
});

test('a cheer belongs to the week of its local date', () => {
  const mondayMidnight = new Date(2027, 0, 4).getTime();
  const cheers = [{ createdAt: mondayMidnight - 1 }, { createdAt: mondayMidnight }];
  expect(summarizeRecords({ cheers }).cheerCount).toBe(1);
});

test('new grades are the places graded in the week', () => {
  const places = [null, '2027-01-03', MONDAY].map((gradedOn, id) => ({ id, gradedOn }));
  expect(summarizeRecords({ places }).gradedPlaces.map(({ id }) => id)).toEqual([2]);
});

test('an increase in counted days is celebrated', () => {
  expect(describeWorkouts([createWorkout('a', 0), createWorkout('b', 0)])).toBe(
    '1 more day together than the week before.',
  );
});

test('a slower week is not compared with the week before', () => {
  expect(describeWorkouts([createWorkout('a', -1, 200), createWorkout('a', 0)])).toBe(
    '30 minutes between you, and every one counts.',
  );
});

test('the message does not depend on which partner did more', () => {
  const workoutArguments = fc.tuple(
    fc.boolean(),
    fc.integer({ min: -7, max: 6 }),
    fc.integer({ min: 1, max: 600 }),
  );
  fc.assert(
    fc.property(fc.array(workoutArguments), (entries) => {
      const createWorkouts = (firstId, secondId) =>
        entries.map(([isFirst, ...values]) =>
          createWorkout(isFirst ? firstId : secondId, ...values),
        );
      expect(describeWorkouts(createWorkouts('a', 'b'))).toBe(
        describeWorkouts(createWorkouts('b', 'a')),
      );
    }),
    { seed: 1 },
  );
});

test('a week with more records than a page is fetched whole', async () => {
  const database = createMemoryDatabase();
  for (let index = 0; index < 450; index += 1) {
    database.setDocument(`couples/c/meals/${index}`, { eatenOn: MONDAY });
  }
  const { meals } = await fetchWeekRecords(database, 'c', MONDAY, '2027-01-11');
  expect(new Set(meals.map(({ id }) => id)).size).toBe(450);
});
