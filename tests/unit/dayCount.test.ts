import { getDateInTimeZone } from '@/lib/domain/calendar';
import { calculateDayCount } from '@/lib/domain/dayCount';

test('the start date is day 1', () => {
  expect(calculateDayCount('2027-01-10', '2027-01-10')).toBe(1);
});

test('99 days after the start is day 100', () => {
  expect(calculateDayCount('2026-01-01', '2026-04-10')).toBe(100);
});

test('a start date that is still tomorrow in this time zone is day 1', () => {
  expect(calculateDayCount('2027-01-11', '2027-01-10')).toBe(1);
});

test('the midnight after a 23-hour daylight-saving day is day 2', () => {
  const today = getDateInTimeZone(Date.parse('2027-03-15T00:00:00-07:00'), 'America/Los_Angeles');
  expect(calculateDayCount('2027-03-14', today)).toBe(2);
});

test('07:00 on January 11 in Seoul is January 11 although it is January 10 in UTC', () => {
  expect(getDateInTimeZone(Date.parse('2027-01-10T22:00:00Z'), 'Asia/Seoul')).toBe('2027-01-11');
});
