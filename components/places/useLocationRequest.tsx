import { useState } from 'react';

import { Notice } from '@/components/shared/Notice';
import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import type { Coordinates, LocationResult } from '@/types/places';

type LocationStatus = LocationResult['status'] | 'idle' | 'locating';

/** The position is handed to `onFound` and is never stored. */
export function useLocationRequest(onFound: (coordinates: Coordinates) => void) {
  const [status, setStatus] = useState<LocationStatus>('idle');

  async function requestLocation() {
    setStatus('locating');
    const result = await getServices().requestLocation();
    setStatus(result.status);
    if (result.status === 'found') onFound(result.coordinates);
  }

  return { status, requestLocation };
}

export function LocationNotice({ status }: { status: LocationStatus }) {
  if (status === 'denied') {
    return (
      <Notice
        icon="navigate-outline"
        message="Location access is off. Allow it in Settings, or enter the place yourself."
        onPress={() => getServices().openSystemSettings().catch(showErrorToast)}
      />
    );
  }
  if (status !== 'unavailable') return null;
  return (
    <Notice
      icon="navigate-outline"
      message="We couldn't find your location. Check that location is on, or enter the place yourself."
    />
  );
}
