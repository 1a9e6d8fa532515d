import { createMemoryDatabase } from '@/dev/fakes/memoryDatabase';
import { measureDatabase } from '@/dev/services/measureDatabase';
import {
  createMemories,
  createOnThisDayMemories,
  listEarlierDates,
  selectHighlights,
} from '@/lib/domain/memories';
import { fetchOnThisDaySources } from '@/lib/firestore/memories';

const noSources = { trips: [], visits: [], placeNames: {}, meals: [], workouts: [] };

test('earlier dates start a year before today', () => {
  expect(listEarlierDates('2027-01-10').slice(0, 2)).toEqual(['2026-01-10', '2025-01-10']);
});

test('February 29 is remembered on February 28 of a common year', () => {
  expect(listEarlierDates('2029-02-28')).toContain('2028-02-29');
});

test('February 28 of a leap year leaves the 29th to the next day', () => {
  expect(listEarlierDates('2032-02-28')).not.toContain('2028-02-29');
});

test('February 29 looks back only to leap years', () => {
  expect(listEarlierDates('2032-02-29').slice(0, 2)).toEqual(['2028-02-29', '2024-02-29']);
});

test('the longest list of earlier dates fits one "in" filter', () => {
  expect(listEarlierDates('2029-02-28').length).toBeLessThanOrEqual(30);
});

test("both partners' verifications of one visit are one memory", () => {
  const visits = [
    { placeId: 'a', visitedOn: '2026-10-09', userId: 'mina', score: 5 },
    { placeId: 'a', visitedOn: '2026-10-09', userId: 'jun', score: 4 },
  ];
  expect(createMemories({ ...noSources, visits, placeNames: { a: 'Noodle Alley' } })).toMatchObject(
    [{ title: 'Noodle Alley', detail: 'Scored 5 and 4', authorIds: ['mina', 'jun'] }],
  );
});

test('a trip is remembered on a day in its middle', () => {
  const trips = [{ title: 'Busan', startDate: '2026-01-08', endDate: '2026-01-11' }];
  expect(createOnThisDayMemories({ ...noSources, trips }, '2027-01-10')).toMatchObject([
    { title: 'Busan', date: '2026-01-10', detail: 'Day 3 of 4' },
  ]);
});

test('a trip that is under way is not a memory yet', () => {
  const trips = [{ title: 'Busan', startDate: '2027-01-08', endDate: '2027-01-11' }];
  expect(createOnThisDayMemories({ ...noSources, trips }, '2027-01-10')).toEqual([]);
});

test('highlights take each kind in turn', () => {
  const memories = ['meal', 'meal', 'meal', 'workout'].map((kind) => ({ kind }));
  expect(selectHighlights(memories, 2)).toEqual([{ kind: 'meal' }, { kind: 'workout' }]);
});

test('twenty full years cost "On this day" five reads for each unit of its limit', async () => {
  const database = createMemoryDatabase();
  for (const date of listEarlierDates('2027-01-10')) {
    const fields = { monthDays: ['01-10'], visitedOn: date, eatenOn: date, performedOn: date };
    for (const collection of ['trips', 'placeVerifications', 'meals', 'workouts']) {
      database.setDocument(`couples/a/${collection}/${date}`, { ...fields, placeId: date });
    }
  }
  await fetchOnThisDaySources(measureDatabase(database), 'a', '2027-01-10', 3);
  expect(globalThis.databaseUsage.documentReadCount).toBe(15);
});
