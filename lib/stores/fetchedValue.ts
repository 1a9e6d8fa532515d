import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from './connectionStore';
import { readCachedValue, writeCachedValue } from './localCache';

interface KeyedValue<T> {
  key: string;
  value: T;
}

export interface FetchedValue<T> {
  status: 'loading' | 'ready' | 'error';
  value: T | undefined;
  retry(): void;
}

/**
 * Fetches a value without a listener: after the first paint, when `key` changes and on reconnect.
 * With `cacheName`, the last value for the same `key` shows meanwhile, also after a restart.
 */
export function useFetchedValue<T>(
  key: string,
  fetchValue: () => Promise<T>,
  cacheName?: string,
): FetchedValue<T> {
  const [result, setResult] = useState(() =>
    cacheName ? readCachedValue<KeyedValue<T>>(cacheName) : undefined,
  );
  const [failedKey, setFailedKey] = useState<string>();
  const [attemptCount, setAttemptCount] = useState(0);
  const isOnline = useIsOnline();
  const startFetch = useEffectEvent(fetchValue);

  useEffect(() => {
    if (!isOnline) return;
    let isActive = true;
    startFetch().then(
      (value) => {
        if (!isActive) return;
        setResult({ key, value });
        if (cacheName) writeCachedValue(cacheName, { key, value });
      },
      () => isActive && setFailedKey(key),
    );
    return () => {
      isActive = false;
    };
  }, [key, cacheName, isOnline, attemptCount]);

  function retry() {
    setFailedKey(undefined);
    setAttemptCount((count) => count + 1);
  }

  if (result?.key === key) return { status: 'ready', value: result.value, retry };
  return { status: failedKey === key ? 'error' : 'loading', value: undefined, retry };
}
