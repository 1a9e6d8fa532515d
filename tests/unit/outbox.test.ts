import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { BackendError } from '@/lib/domain/errors';
import { createOutbox } from '@/lib/outbox/createOutbox';

const transientError = new BackendError('unavailable', true, 'Offline');
const refusal = new BackendError('permission-denied', false, 'Refused');

function createChange(kind, path, parentPath) {
  const operation = {
    queue: 'records',
    change: { kind, path, fields: {} },
    name: `${kind} ${path}`,
  };
  return { recordPath: path, parentPath, label: path, operation };
}

const createUpload = (path) => ({
  recordPath: path,
  label: path,
  operation: { queue: 'photos', name: `upload ${path}` },
});
const createJob = (path) => ({
  recordPath: path,
  label: path,
  operation: { queue: 'jobs', name: `job ${path}` },
});

/** `respond(name)` may throw or hang; each operation that gets past it is listed in `delivered`. */
async function startOutbox({ respond = (_name) => {}, storage = createMemoryStorage() } = {}) {
  const delivered = [];
  const onRefusal = jest.fn();
  const outbox = createOutbox({
    storage,
    createId: randomUUID,
    send: async ({ name }) => {
      await respond(name);
      delivered.push(name);
    },
    onRemove: async () => {},
    onRefusal,
  });
  await outbox.load();
  outbox.setSender('me');
  const enqueue = async (...requests) => {
    await outbox.enqueue('me', requests);
    await jest.advanceTimersByTimeAsync(0);
  };
  return { outbox, enqueue, delivered, onRefusal, getItems: () => outbox.store.getState().items };
}

const throwFor = (expectedName, error) => (name) => {
  if (name === expectedName) throw error;
};
const hangFor = (expectedName) => (name) =>
  name === expectedName ? new Promise(() => {}) : undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an item shows without waiting for the network', async () => {
  const { enqueue, getItems } = await startOutbox({ respond: hangFor('create a') });
  await enqueue(createChange('create', 'a'));
  expect(getItems()).toMatchObject([{ recordPath: 'a', status: 'pending' }]);
});

test('a transient error keeps the order of the queue', async () => {
  const respond = jest
    .fn()
    .mockRejectedValueOnce(transientError)
    .mockRejectedValueOnce(transientError);
  const { enqueue, delivered } = await startOutbox({ respond });
  await enqueue(...['1', '2', '3'].map((path) => createChange('create', path)));
  await jest.runAllTimersAsync();
  expect(delivered).toEqual(['create 1', 'create 2', 'create 3']);
});

test('retries wait 1, 2 and 4 seconds', async () => {
  const respond = jest.fn().mockRejectedValue(transientError);
  const { enqueue } = await startOutbox({ respond });
  await enqueue(createChange('create', 'a'));
  await jest.advanceTimersByTimeAsync(7_000);
  expect(respond).toHaveBeenCalledTimes(4);
});

test('a flush does not wait out the backoff', async () => {
  const { outbox, enqueue, delivered } = await startOutbox({
    respond: jest.fn().mockRejectedValueOnce(transientError),
  });
  await enqueue(createChange('create', 'a'));
  outbox.flush();
  await jest.advanceTimersByTimeAsync(0);
  expect(delivered).toEqual(['create a']);
});

test('unsent items are sent in order after a restart', async () => {
  const storage = createMemoryStorage();
  const { enqueue } = await startOutbox({ storage, respond: hangFor('create 2') });
  await enqueue(...['1', '2', '3'].map((path) => createChange('create', path)));

  const { delivered } = await startOutbox({ storage });
  await jest.advanceTimersByTimeAsync(0);

  expect(delivered).toEqual(['create 2', 'create 3']);
});

test('an item stored in format version 1 is sent', async () => {
  const storage = createMemoryStorage();
  const json = `{"id":"i","sequence":1,"userId":"me","queuedAt":1,"status":"pending","label":"A",
    "recordPath":"a","operation":{"queue":"records","name":"delete a","change":{"kind":"delete","path":"a"}}}`;
  await storage.multiSet([['outbox:v1:i', json]]);
  const { delivered } = await startOutbox({ storage });
  await jest.advanceTimersByTimeAsync(0);
  expect(delivered).toEqual(['delete a']);
});

test('a refused item is kept as failed, and the user is told', async () => {
  const { enqueue, getItems, onRefusal } = await startOutbox({
    respond: throwFor('create a', refusal),
  });
  await enqueue(createChange('create', 'a'));
  expect(getItems()).toMatchObject([{ status: 'failed', failureMessage: 'Refused' }]);
  expect(onRefusal).toHaveBeenCalledTimes(1);
});

test('a refused item does not block unrelated ones', async () => {
  const { enqueue, delivered } = await startOutbox({ respond: throwFor('create a', refusal) });
  await enqueue(createChange('create', 'a'), createChange('create', 'b'));
  expect(delivered).toEqual(['create b']);
});

test('a retried create is followed by the items that waited for it', async () => {
  const { outbox, enqueue, delivered } = await startOutbox({
    respond: jest.fn().mockRejectedValueOnce(refusal),
  });
  await enqueue(
    createChange('create', 'trip'),
    createChange('update', 'trip'),
    createChange('create', 'photo', 'trip'),
  );
  await outbox.retry(() => true);
  await jest.advanceTimersByTimeAsync(0);
  expect(delivered).toEqual(['create trip', 'update trip', 'create photo']);
});

test('discarding a create discards the items that depend on it', async () => {
  const storage = createMemoryStorage();
  const { outbox, enqueue } = await startOutbox({
    storage,
    respond: throwFor('create trip', refusal),
  });
  await enqueue(
    createChange('create', 'trip'),
    createChange('create', 'photo', 'trip'),
    createUpload('photo'),
  );
  await outbox.discard(({ status }) => status === 'failed');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a slow photo does not delay a later record', async () => {
  const { enqueue, delivered } = await startOutbox({ respond: hangFor('upload a') });
  await enqueue(createChange('create', 'a'), createUpload('a'));
  await enqueue(createChange('create', 'b'));
  expect(delivered).toEqual(['create a', 'create b']);
});

test('a job runs after its record and its photo', async () => {
  const { enqueue, delivered } = await startOutbox();
  await enqueue(createChange('create', 'a'), createUpload('a'), createJob('a'));
  expect(delivered).toEqual(['create a', 'upload a', 'job a']);
});

test('a job waits for a record change that was queued after it', async () => {
  const { enqueue, delivered } = await startOutbox({ respond: hangFor('update profile') });
  await enqueue(createJob('a'), createChange('update', 'profile'));
  expect(delivered).toEqual([]);
});

test("another user's items are not sent", async () => {
  const { outbox, delivered } = await startOutbox();
  await outbox.enqueue('someoneElse', [createChange('create', 'a')]);
  await jest.advanceTimersByTimeAsync(0);
  expect(delivered).toEqual([]);
});

test('an item that cannot be stored is rejected and not shown', async () => {
  const storage = {
    ...createMemoryStorage(),
    multiSet: () => Promise.reject(new Error('Disk full')),
  };
  const { enqueue, getItems } = await startOutbox({ storage });
  await expect(enqueue(createChange('create', 'a'))).rejects.toThrow('Disk full');
  expect(getItems()).toEqual([]);
});
