import { useEffect } from 'react';

import { syncLatestCall } from '@/lib/stores/callActions';
import { useCallStore, useLatestCall } from '@/lib/stores/callStore';
import { useCouple } from '@/lib/stores/coupleScope';

import { useCallSounds } from './useCallSounds';

/** Follows the couple's latest call under every screen. */
export function CallObserver() {
  const scope = useCouple();
  const { latestCall } = useLatestCall();
  const status = useCallStore((state) => state.status);
  useCallSounds();

  // `status` is a dependency because the record can arrive before this phone is ready for it.
  useEffect(() => {
    if (latestCall) syncLatestCall(scope, latestCall);
  }, [scope, latestCall, status]);

  return null;
}
