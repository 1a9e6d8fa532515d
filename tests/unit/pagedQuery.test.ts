import { createMemoryDatabase } from '@/dev/fakes/memoryDatabase';
import { observePagedQuery } from '@/lib/firestore/pagedQuery';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Observes records ranked 1 to `recordCount`, highest first, three to a page. */
async function observeRanks(recordCount) {
  const database = createMemoryDatabase();
  const addRecord = (rank) => database.setDocument(`records/${rank}`, { rank });
  for (let rank = 1; rank <= recordCount; rank += 1) addRecord(rank);
  let result;
  const query = { collectionPath: 'records', orderBy: ['rank', 'desc'], limit: 3 };
  const subscription = observePagedQuery(database, query, (next) => (result = next), jest.fn());
  await flushPromises();
  return {
    database,
    addRecord,
    getResult: () => result,
    getRanks: () => result.records.map(({ rank }) => rank),
    async loadMore() {
      subscription.loadMore();
      await flushPromises();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only the first page loads at first', async () => {
  const { getRanks } = await observeRanks(7);
  expect(getRanks()).toEqual([7, 6, 5]);
});

test('a short page ends the list', async () => {
  const { getResult, loadMore } = await observeRanks(5);
  await loadMore();
  expect(getResult()).toMatchObject({ hasMore: false, isLoadingMore: false });
});

test('loading a page does not read the previous one again', async () => {
  const { database, loadMore } = await observeRanks(7);
  const observeQuery = jest.spyOn(database, 'observeQuery');
  await loadMore();
  expect(observeQuery).toHaveBeenCalledTimes(1);
});

test('a new record leaves no gap between pages', async () => {
  const { getRanks, loadMore, addRecord } = await observeRanks(7);
  await loadMore();
  addRecord(8);
  await flushPromises();
  expect(getRanks()).toEqual([8, 7, 6, 5, 4, 3, 2]);
});

test('a deletion in an older page shows', async () => {
  const { database, getRanks, loadMore } = await observeRanks(5);
  await loadMore();
  database.deleteDocument('records/2');
  expect(getRanks()).toEqual([5, 4, 3, 1]);
});

test('a first page that outgrows its maximum size leaves no gap', async () => {
  const { getRanks, loadMore, addRecord } = await observeRanks(6);
  await loadMore();
  for (let rank = 7; rank <= 520; rank += 1) addRecord(rank);
  await flushPromises();
  await loadMore();
  expect(getRanks()).toEqual(Array.from({ length: 503 }, (_, index) => 520 - index));
});

test('a listener that failed is subscribed again', async () => {
  const { database, getRanks, addRecord } = await observeRanks(1);
  database.setMode('refusing');
  database.setMode('online');
  addRecord(2);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getRanks()).toEqual([2, 1]);
});
