import { applyChanges, selectChanges } from '@/lib/outbox/overlay';

const stored = { id: 'a', documentPath: 'trips/a', title: 'Jeju', description: 'Wind' };

test('a queued create appears with its ID', () => {
  const change = { kind: 'create', path: 'trips/b', fields: { title: 'Busan' } };
  expect(applyChanges([], [change])).toEqual([
    { id: 'b', documentPath: 'trips/b', title: 'Busan' },
  ]);
});

test("the server's copy wins over its own create", () => {
  expect(
    applyChanges([stored], [{ kind: 'create', path: 'trips/a', fields: { title: 'Old' } }]),
  ).toEqual([stored]);
});

test('a queued update keeps the other fields', () => {
  const change = { kind: 'update', path: 'trips/a', fields: { title: 'Busan' } };
  expect(applyChanges([stored], [change])).toEqual([{ ...stored, title: 'Busan' }]);
});

test('a queued update does not bring back a deleted record', () => {
  expect(applyChanges([], [{ kind: 'update', path: 'trips/a', fields: {} }])).toEqual([]);
});

test('a queued delete hides the record', () => {
  expect(applyChanges([stored], [{ kind: 'delete', path: 'trips/a' }])).toEqual([]);
});

test('a refused delete does not hide the record', () => {
  const operation = { queue: 'records', change: { kind: 'delete', path: 'trips/a' } };
  expect(
    selectChanges([{ recordPath: 'trips/a', status: 'failed', operation }], () => true),
  ).toEqual([]);
});

test('the same change gives the same object, so its row does not render again', () => {
  const changes = [{ kind: 'update', path: 'trips/a', fields: { title: 'Busan' } }];
  expect(applyChanges([stored], changes)[0]).toBe(applyChanges([stored], changes)[0]);
});
