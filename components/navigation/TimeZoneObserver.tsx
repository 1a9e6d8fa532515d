import { reloadAppAsync } from 'expo';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getDeviceTimeZone } from '@/lib/domain/calendar';
import { useCallStore } from '@/lib/stores/callStore';
import { useIsForeground } from '@/lib/stores/foregroundState';

const launchTimeZone = getDeviceTimeZone();

/**
 * Reloads the app after the phone's time zone has changed, because Hermes keeps the UTC offset of
 * `Date` for the life of its runtime. It waits until no form, settings screen or call is open.
 */
export function TimeZoneObserver() {
  const areTabsFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isInCall = useCallStore(({ status }) => status.phase !== 'idle');

  useEffect(() => {
    if (!areTabsFocused || !isForeground || isInCall) return;
    if (getDeviceTimeZone() === launchTimeZone) return;
    reloadAppAsync('The time zone changed').catch(console.warn);
  }, [areTabsFocused, isForeground, isInCall]);

  return null;
}
