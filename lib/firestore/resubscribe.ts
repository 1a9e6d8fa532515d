import { calculateBackoffMs } from '@/lib/domain/backoff';
import type { Observer, Unsubscribe } from '@/types/database';

/** Keeps a listener alive: Firestore ends one on its first error, so this subscribes again. */
export function subscribeWithRetry<T>(
  subscribe: (observer: Observer<T>) => Unsubscribe,
  observer: Observer<T>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function startListener() {
    unsubscribe = subscribe({
      ...observer,
      onValue(value) {
        failureCount = 0;
        observer.onValue(value);
      },
      onError(error) {
        retryTimer = setTimeout(startListener, calculateBackoffMs(++failureCount));
        observer.onError(error);
      },
    });
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
