import { calculateBackoffMs } from '@/lib/domain/backoff';

export interface QueueWorker {
  /** Starts sending, unless the worker is busy or waiting out a backoff. */
  wake(): void;
  /** Ends the backoff, for when the connection may be back. */
  resetBackoff(): void;
}

/** Calls `sendNext` one call at a time until it resolves with `false`; a rejection backs off. */
export function createQueueWorker(sendNext: () => Promise<boolean>): QueueWorker {
  let isRunning = false;
  let isWakePending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainQueue() {
    isRunning = true;
    try {
      do {
        isWakePending = false;
        while (await sendNext()) failureCount = 0;
      } while (isWakePending);
    } catch {
      retryTimer = setTimeout(() => {
        retryTimer = undefined;
        wake();
      }, calculateBackoffMs(++failureCount));
    } finally {
      isRunning = false;
    }
  }

  function wake() {
    isWakePending = true;
    if (!isRunning && retryTimer === undefined) void drainQueue();
  }

  function resetBackoff() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failureCount = 0;
  }

  return { wake, resetBackoff };
}
