import { createLatestTaskQueue } from '@/lib/domain/latestTaskQueue';

const waitForEventLoop = () => new Promise((resolve) => setImmediate(resolve));

test('a newer task runs after a slow one that has started', async () => {
  const enqueueTask = createLatestTaskQueue(jest.fn());
  const results = [];
  enqueueTask(() => waitForEventLoop().then(() => results.push('slow')));
  await Promise.resolve();
  await enqueueTask(async () => results.push('newer'));
  expect(results).toEqual(['slow', 'newer']);
});

test('a task that is superseded before it starts is skipped', async () => {
  const enqueueTask = createLatestTaskQueue(jest.fn());
  const supersededTask = jest.fn();
  enqueueTask(supersededTask);
  await enqueueTask(async () => undefined);
  expect(supersededTask).not.toHaveBeenCalled();
});

test('a failed task does not block the next', async () => {
  const enqueueTask = createLatestTaskQueue(jest.fn());
  const nextTask = jest.fn();
  await enqueueTask(() => Promise.reject(new Error('failure')));
  await enqueueTask(nextTask);
  expect(nextTask).toHaveBeenCalled();
});
