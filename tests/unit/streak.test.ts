import * as fc from 'fast-check';

import { addCalendarDays, listDatesEndingOn } from '@/lib/domain/calendar';
import { EMPTY_STREAK, getDisplayedStreak, updateStreakForDate } from '@/lib/domain/streak';
import { countStreakByBruteForce } from '@/tests/support/bruteForce';

const BOTH = { a: true, b: true };

const countDates = (dates, summary = EMPTY_STREAK) =>
  dates.reduce((result, date) => updateStreakForDate(result, date, BOTH), summary);

test('a day with one partner does not count', () => {
  expect(updateStreakForDate(EMPTY_STREAK, '2027-01-10', { a: true, b: false }).current).toBe(0);
});

test('a second workout on a counted date changes nothing', () => {
  const summary = countDates(['2027-01-09', '2027-01-10']);
  expect(countDates(['2027-01-10'], summary)).toEqual(summary);
});

test('a gap resets the current streak and keeps the best', () => {
  expect(countDates(['2027-01-01', '2027-01-02', '2027-01-04'])).toMatchObject({
    current: 1,
    best: 2,
  });
});

test('adding January 5 on January 6 revives the streak of January 1 to 4', () => {
  const summary = countDates(['2027-01-05'], countDates(listDatesEndingOn('2027-01-04', 4)));
  expect(getDisplayedStreak(summary, ['2027-01-06', '2027-01-06'])).toBe(5);
});

describe('five shared days through January 9', () => {
  const summary = countDates(listDatesEndingOn('2027-01-09', 5));

  test('show as 5 during January 10', () => {
    expect(getDisplayedStreak(summary, ['2027-01-10', '2027-01-10'])).toBe(5);
  });

  test('show as 5 while January 10 lasts for one partner', () => {
    expect(getDisplayedStreak(summary, ['2027-01-11', '2027-01-10'])).toBe(5);
  });

  test('show as 0 once January 10 has ended for both', () => {
    expect(getDisplayedStreak(summary, ['2027-01-11', '2027-01-11'])).toBe(0);
  });
});

describe('over random creates, edits and deletes', () => {
  const operationsArbitrary = fc.array(
    fc.record({
      workoutIndex: fc.nat(29),
      date: fc.option(fc.nat(7).map((offset) => addCalendarDays('2026-12-28', offset))),
    }),
    { maxLength: 120, size: 'max' },
  );

  /** An operation gives a workout a date, which creates or moves it, or `null`, which deletes it. */
  function replayOperations(operations) {
    const workoutsByIndex = new Map();
    let summary = EMPTY_STREAK;
    return operations.map(({ workoutIndex, date }) => {
      const previousDate = workoutsByIndex.get(workoutIndex)?.performedOn;
      if (date)
        workoutsByIndex.set(workoutIndex, {
          userId: workoutIndex % 2 ? 'a' : 'b',
          performedOn: date,
        });
      else workoutsByIndex.delete(workoutIndex);
      const workouts = [...workoutsByIndex.values()];
      for (const changedDate of [previousDate, date].filter(Boolean)) {
        const hasWorkout = (id) =>
          workouts.some(({ userId, performedOn }) => userId === id && performedOn === changedDate);
        summary = updateStreakForDate(summary, changedDate, {
          a: hasWorkout('a'),
          b: hasWorkout('b'),
        });
      }
      return { summary, workouts };
    });
  }

  function assertForAllHistories(assertion) {
    fc.assert(
      fc.property(operationsArbitrary, (operations) => assertion(replayOperations(operations))),
      { seed: 20270110, numRuns: 200 },
    );
  }

  test('the current streak equals a brute-force count', () => {
    assertForAllHistories((steps) => {
      expect(steps.map(({ summary }) => summary.current)).toEqual(
        steps.map(({ workouts }) => countStreakByBruteForce(workouts)),
      );
    });
  });

  test('the best streak never decreases', () => {
    assertForAllHistories((steps) => {
      const bests = steps.map(({ summary }) => summary.best);
      expect(bests).toEqual([...bests].sort((first, second) => first - second));
    });
  });
});
