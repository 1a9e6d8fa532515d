import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/lib/services/registry';
import { useFetchedValue } from '@/lib/stores/fetchedValue';

/** An emailed link changes these details elsewhere, so they are fetched again on every return. */
export function useSignInDetails() {
  const details = useFetchedValue('signInDetails', () => getServices().auth.fetchSignInDetails());
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const refreshDetails = useEffectEvent(details.retry);

  useEffect(() => {
    if (isFocused && !wasFocused.current) refreshDetails();
    wasFocused.current = isFocused;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isFocused && appState === 'active') refreshDetails();
    });
    return () => subscription.remove();
  }, [isFocused]);

  return details;
}
