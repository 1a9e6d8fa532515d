/** @jest-environment ./tests/support/losAngelesEnvironment.js */
import * as fc from 'fast-check';

import { addCalendarDays } from '@/lib/domain/calendar';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { listMilestoneReminders } from '@/lib/domain/milestoneReminders';
import {
  formatMilestoneTitle,
  getMilestoneProgress,
  getNextMilestone,
  listPastMilestones,
  listUpcomingMilestones,
} from '@/lib/domain/milestones';

/** Start dates from 1990 on, each with a date from the day before it to 30 years later. */
const datePairs = fc
  .tuple(fc.nat(14_000), fc.integer({ min: -1, max: 11_000 }))
  .map(([startOffset, elapsedDayCount]) => {
    const startDate = addCalendarDays('1990-01-01', startOffset);
    return [startDate, addCalendarDays(startDate, elapsedDayCount)];
  });

const checkProperty = (predicate) => fc.assert(fc.property(datePairs, predicate), { seed: 1 });

const listTriggerTimes = (now) =>
  listMilestoneReminders('2026-01-01', 'Jun', Date.parse(now)).map(({ triggerAt }) => triggerAt);

test('day 100 of a January 1 start is April 10', () => {
  expect(getNextMilestone('2026-01-01', '2026-01-01')).toEqual({
    date: '2026-04-10',
    dayCount: 100,
    yearCount: null,
  });
});

test('a milestone is the next one on its own date', () => {
  expect(getNextMilestone('2026-01-01', '2026-04-10').date).toBe('2026-04-10');
});

test('anniversaries and 100th days are listed in date order', () => {
  const milestones = listUpcomingMilestones('2026-01-01', '2026-07-20', 3);
  expect(milestones.map(formatMilestoneTitle)).toEqual([
    'Day 300',
    '1-year anniversary',
    'Day 400',
  ]);
});

test('a February 29 anniversary falls on February 28 in other years', () => {
  expect(getNextMilestone('2024-02-29', '2025-02-20').date).toBe('2025-02-28');
});

test('a February 29 anniversary falls on February 29 in a leap year', () => {
  expect(getNextMilestone('2024-02-29', '2028-02-20').date).toBe('2028-02-29');
});

test('a start date that is still tomorrow in this time zone is no milestone', () => {
  expect(getNextMilestone('2027-01-01', '2026-12-31').dayCount).toBe(100);
});

test('past milestones are listed latest first, without the one today', () => {
  const milestones = listPastMilestones('2026-01-01', '2026-10-27');
  expect(milestones.map(({ dayCount }) => dayCount)).toEqual([200, 100]);
});

test('day 482 is 82% of the way to day 500', () => {
  expect(getMilestoneProgress('2025-09-16', '2027-01-10')).toMatchObject({
    remainingDayCount: 18,
    fraction: 0.82,
  });
});

test('progress restarts at an anniversary', () => {
  expect(getMilestoneProgress('2026-01-01', '2027-01-18').fraction).toBe(0.5);
});

test('progress is above 0 and reaches 1 only on the milestone', () => {
  checkProperty(([startDate, today]) => {
    const { fraction, remainingDayCount } = getMilestoneProgress(startDate, today);
    return fraction > 0 && (remainingDayCount === 0 ? fraction === 1 : fraction < 1);
  });
});

test('the next milestone equals the result of a day-by-day search', () => {
  checkProperty(([startDate, today]) => {
    const isAnniversary = (date) =>
      date > startDate &&
      (date.slice(5) === startDate.slice(5) ||
        (startDate.endsWith('02-29') && addCalendarDays(date, 1).endsWith('03-01')));
    let date = today;
    while (calculateDayCount(startDate, date) % 100 !== 0 && !isAnniversary(date)) {
      date = addCalendarDays(date, 1);
    }
    return getNextMilestone(startDate, today).date === date;
  });
});

test('reminders come at 09:00 a week before and on the day, across daylight saving', () => {
  expect(listTriggerTimes('2026-01-02T12:00:00-08:00').slice(0, 2)).toEqual([
    Date.parse('2026-04-03T09:00:00-07:00'),
    Date.parse('2026-04-10T09:00:00-07:00'),
  ]);
});

test('a reminder whose time has passed is not scheduled', () => {
  expect(listTriggerTimes('2026-04-10T09:00:01-07:00')[0]).toBe(
    Date.parse('2026-07-12T09:00:00-07:00'),
  );
});

test('reminders cover more than a year', () => {
  expect(listTriggerTimes('2026-01-02T12:00').at(-1)).toBeGreaterThan(Date.parse('2027-01-03'));
});
