import { calculatePlaceGrade } from '@/lib/domain/placeGrade';
import { summarizeVerifications } from '@/lib/domain/placeVisits';

/** Rows are the first score and columns the second, each from 1 to 5. */
const EXPECTED_GRADES = [
  ['none', 'none', 'none', 'one', 'one'],
  ['none', 'none', 'one', 'one', 'two'],
  ['none', 'one', 'one', 'two', 'two'],
  ['one', 'one', 'two', 'two', 'two'],
  ['one', 'two', 'two', 'two', 'three'],
];

test.each(
  EXPECTED_GRADES.flatMap((grades, row) =>
    grades.map((grade, column) => [row + 1, column + 1, grade]),
  ),
)('scores %i and %i give grade %s', (firstScore, secondScore, expectedGrade) => {
  expect(calculatePlaceGrade(firstScore, secondScore)).toBe(expectedGrade);
});

describe('summarizeVerifications', () => {
  const createVisit = (userId, score, visitedOn = '2027-01-05', createdAt = 1) => ({
    userId,
    score,
    visitedOn,
    createdAt,
  });

  test('two visits by one member give no grade', () => {
    const visits = [createVisit('a', 5), createVisit('a', 5, '2027-01-06')];
    expect(summarizeVerifications(visits)).toMatchObject({ grade: 'none', gradedOn: null });
  });

  test('the visit date outranks the creation time', () => {
    const visits = [createVisit('a', 1, '2026-12-01', 9), createVisit('a', 5), createVisit('b', 5)];
    expect(summarizeVerifications(visits).grade).toBe('three');
  });

  test('the creation time orders visits on one date', () => {
    const visits = [createVisit('a', 5), createVisit('a', 1, '2027-01-05', 2), createVisit('b', 5)];
    expect(summarizeVerifications(visits).grade).toBe('one');
  });
});
