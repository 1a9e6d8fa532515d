import { calculateBackoffMs } from '@/lib/domain/backoff';
import { BackendError } from '@/lib/domain/errors';

const MAX_FAILURE_COUNT = 4;
const OFFLINE_POLL_INTERVAL_MS = 500;

export interface RetryOptions {
  signal: AbortSignal;
  getIsOnline(): boolean;
}

/** Rejects as soon as `signal` aborts. `Promise.race` would retain every result until then. */
function runAbortable<T>(start: () => Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The request was aborted by its signal'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    start()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return runAbortable(() => new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
}

/** Waits while offline, and retries a transient failure. Only failures while online are counted. */
export async function retryRequest<T>(
  request: () => Promise<T>,
  { signal, getIsOnline }: RetryOptions,
): Promise<T> {
  let failureCount = 0;
  while (true) {
    while (!getIsOnline()) await waitForDelay(OFFLINE_POLL_INTERVAL_MS, signal);
    try {
      return await runAbortable(request, signal);
    } catch (error) {
      if (!(error instanceof BackendError && error.isTransient)) throw error;
      if (!getIsOnline()) continue;
      failureCount += 1;
      if (failureCount === MAX_FAILURE_COUNT) throw error;
      await waitForDelay(calculateBackoffMs(failureCount), signal);
    }
  }
}
