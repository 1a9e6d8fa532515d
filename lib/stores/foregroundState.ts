import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** `inactive` is iOS's state under the app switcher, the notification center or a system prompt. */
function getIsForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
