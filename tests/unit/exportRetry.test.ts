import { BackendError } from '@/lib/domain/errors';
import { retryRequest } from '@/lib/export/retryRequest';

const transientError = new BackendError('unavailable', true, '');
const onlineOptions = { signal: new AbortController().signal, getIsOnline: () => true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a transient failure is retried', async () => {
  const request = jest.fn().mockRejectedValueOnce(transientError).mockResolvedValue('page');
  const result = retryRequest(request, onlineOptions);
  await jest.runAllTimersAsync();
  expect(await result).toBe('page');
});

test('a refusal is not retried', async () => {
  const request = jest.fn().mockRejectedValue(new BackendError('permission-denied', false, ''));
  await expect(retryRequest(request, onlineOptions)).rejects.toThrow('permission-denied');
  expect(request).toHaveBeenCalledTimes(1);
});

test('a request that keeps failing while online rejects', async () => {
  const result = retryRequest(() => Promise.reject(transientError), onlineOptions).catch(
    (error) => error,
  );
  await jest.runAllTimersAsync();
  expect(await result).toBe(transientError);
});

test('a request outlasts ten minutes offline', async () => {
  let isOnline = false;
  const request = () => (isOnline ? Promise.resolve('page') : Promise.reject(transientError));
  const result = retryRequest(request, { ...onlineOptions, getIsOnline: () => isOnline });
  await jest.advanceTimersByTimeAsync(600_000);
  isOnline = true;
  await jest.runAllTimersAsync();
  expect(await result).toBe('page');
});

test('an abort does not wait for the request in flight', async () => {
  const controller = new AbortController();
  const result = retryRequest(() => new Promise(() => {}), {
    ...onlineOptions,
    signal: controller.signal,
  });
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
});
