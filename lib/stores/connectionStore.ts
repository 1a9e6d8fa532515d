import { create } from 'zustand';

interface ConnectionState {
  /** What the phone reports. An unknown state counts as connected. */
  hasNetwork: boolean;
  /** What the account's listener reports. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

const selectIsOnline = (state: ConnectionState) => state.hasNetwork && state.isServerReachable;

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}

export function getIsOnline(): boolean {
  return selectIsOnline(useConnectionStore.getState());
}
