import { countHoursUntilDateEnds, hasTimeDifference, isNightTime } from '@/lib/domain/longDistance';

const SEOUL = 'Asia/Seoul';
const LOS_ANGELES = 'America/Los_Angeles';
const now = Date.parse('2027-01-11T07:30:00+09:00');

test('Seoul and Los Angeles have a time difference', () => {
  expect(hasTimeDifference(now, SEOUL, LOS_ANGELES)).toBe(true);
});

test('Seoul and Tokyo have no time difference', () => {
  expect(hasTimeDifference(now, SEOUL, 'Asia/Tokyo')).toBe(false);
});

test('zones exactly a day apart have a time difference', () => {
  expect(hasTimeDifference(now, 'Pacific/Kiritimati', 'Pacific/Honolulu')).toBe(true);
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('night time at %s is %s', (time, expected) => {
  expect(isNightTime(Date.parse(`2027-01-11T${time}:00+09:00`), SEOUL)).toBe(expected);
});

test('a date stays open until it has ended in the later zone', () => {
  expect(countHoursUntilDateEnds(now, '2027-01-10', [SEOUL, LOS_ANGELES])).toBe(9);
});

test('a daylight-saving day closes an hour sooner', () => {
  const start = Date.parse('2027-03-14T00:30:00-08:00');
  expect(countHoursUntilDateEnds(start, '2027-03-14', [LOS_ANGELES])).toBe(22);
});
