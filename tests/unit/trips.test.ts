import {
  createAlbumRows,
  describeImportProblems,
  selectCoverPath,
  sortAlbumPhotos,
} from '@/lib/domain/tripAlbum';
import {
  createTripListRows,
  formatTripCountdown,
  formatTripDates,
  listMonthDays,
  pickChangedFields,
  tripSchema,
} from '@/lib/domain/trips';

const input = { title: 'Jeju', startDate: '2026-10-09', endDate: '2026-10-12', description: '' };
const listIssuePaths = (overrides) =>
  tripSchema.safeParse({ ...input, ...overrides }).error?.issues.map(({ path }) => path[0]) ?? [];

describe('the trip form', () => {
  test.each([
    ['an end before the start', { endDate: '2026-10-08' }, ['endDate']],
    ['an end on the start date', { endDate: '2026-10-09' }, []],
    ['a blank title', { title: '  ' }, ['title']],
    ['a title of 59 letters and an emoji', { title: `${'x'.repeat(59)}🌊` }, []],
    ['a title of 61 letters', { title: 'x'.repeat(61) }, ['title']],
    ['a description of 501 letters', { description: 'x'.repeat(501) }, ['description']],
    ['a blank title and crossed dates', { title: '', endDate: '2026-10-08' }, ['title', 'endDate']],
  ])('%s has the expected field errors', (_, overrides, expectedPaths) => {
    expect(listIssuePaths(overrides)).toEqual(expectedPaths);
  });

  test('an edit holds only the fields that changed', () => {
    const edited = { ...input, title: 'Udo' };
    expect(pickChangedFields(input, edited, ['title', 'description'])).toEqual({ title: 'Udo' });
  });
});

test.each([
  ['2026-10-09', '2026-10-09', 'Oct 9, 2026'],
  ['2026-10-09', '2026-10-12', 'Oct 9 – 12, 2026'],
  ['2026-10-30', '2026-11-02', 'Oct 30 – Nov 2, 2026'],
  ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
])('the dates %s to %s read "%s"', (startDate, endDate, expected) => {
  expect(formatTripDates({ startDate, endDate })).toBe(expected);
});

test.each([
  ['2026-09-27', 'In 12 days'],
  ['2026-10-08', 'Tomorrow'],
  ['2026-10-09', 'Day 1 of 4'],
  ['2026-10-12', 'Day 4 of 4'],
  ['2026-10-13', null],
])('the countdown on %s is %p', (today, expected) => {
  expect(formatTripCountdown(input, today)).toBe(expected);
});

test('the list has current and upcoming trips first, then past ones by year', () => {
  const trips = ['2027-06-01', '2027-02-01', '2027-01-10', '2026-10-09', '2025-05-05'].map(
    (date) => ({ startDate: date, endDate: date }),
  );
  const rows = createTripListRows(trips, '2027-01-10');
  expect(rows.map((row) => row.text ?? row.trip.startDate).join(', ')).toBe(
    'Happening now, 2027-01-10, Coming up, 2027-02-01, 2027-06-01, 2026, 2026-10-09, 2025, 2025-05-05',
  );
});

test('month-days continue across New Year', () => {
  const trip = { startDate: '2026-12-31', endDate: '2027-01-01' };
  expect(listMonthDays(trip)).toEqual(['12-31', '01-01']);
});

test('a trip of a thousand years has 366 month-days', () => {
  expect(listMonthDays({ startDate: '2026-01-01', endDate: '3026-01-01' })).toHaveLength(366);
});

describe('the album', () => {
  const createPhoto = (id, takenOn = null, takenAt = null, createdAt = 0) => ({
    id,
    path: id,
    takenOn,
    takenAt,
    createdAt,
  });
  const describeRows = (photos) =>
    createAlbumRows(photos).map((row) => row.photos?.map(({ id }) => id).join('') ?? row.key);

  test('photos are ordered by the time taken, with undated ones last', () => {
    const photos = [
      createPhoto('e', null, null, 2),
      createPhoto('c', '2026-10-10', 30),
      createPhoto('d', null, null, 1),
      createPhoto('b', '2026-10-09', 20),
      createPhoto('a', '2026-10-09', 10, 9),
    ];
    expect(sortAlbumPhotos(photos).map(({ id }) => id)).toEqual([...'abcde']);
  });

  test('each date starts a row under its heading', () => {
    const photos = [...[...'abcd'].map((id) => createPhoto(id, '2026-10-09')), createPhoto('e')];
    expect(describeRows(photos)).toEqual(['2026-10-09', 'abc', 'd', 'undated', 'e']);
  });

  test('undated photos alone have no heading', () => {
    expect(describeRows([createPhoto('a')])).toEqual(['a']);
  });

  test('a cover that was just removed gives way to the first photo', () => {
    expect(selectCoverPath({ coverPath: 'removed' }, [createPhoto('a')])).toBe('a');
  });

  test.each([
    [{ addedCount: 5 }, null],
    [{ addedCount: 2, overflowCount: 3 }, 'Added 2 of 5 photos. An album holds up to 300.'],
    [
      { addedCount: 4, unreadableCount: 1 },
      "Added 4 of 5 photos. We couldn't read 1. Try JPEG, PNG or HEIC pictures.",
    ],
  ])('an import with %j reports %p', (counts, expected) => {
    const result = { unreadableCount: 0, overflowCount: 0, ...counts };
    expect(describeImportProblems(result)).toBe(expected);
  });
});
