import * as Location from 'expo-location';

import type { LocationResult } from '@/types/places';

/** Indoors, a phone can wait for a position indefinitely. */
const POSITION_TIMEOUT_MS = 15_000;

export async function requestDeviceLocation(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null))),
    ]);
    if (!position) return { status: 'unavailable' };
    const { latitude: lat, longitude: lng } = position.coords;
    return { status: 'found', coordinates: { lat, lng } };
  } catch {
    // Location services are off for the whole phone.
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
