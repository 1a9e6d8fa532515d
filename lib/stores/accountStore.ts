import { create } from 'zustand';

import type { AuthUser, Couple, User } from '@/types/account';

/** `undefined` is "not loaded yet"; `null` is "there is none". */
export interface AccountState {
  authUser: AuthUser | null | undefined;
  user: User | null | undefined;
  couple: Couple | null | undefined;
}

export type AccountStatus = 'loading' | 'signedOut' | 'needsProfile' | 'unlinked' | 'linked';

export const UNKNOWN_ACCOUNT: AccountState = {
  authUser: undefined,
  user: undefined,
  couple: undefined,
};

export const useAccountStore = create<AccountState>(() => UNKNOWN_ACCOUNT);

export function selectAccountStatus({ authUser, user, couple }: AccountState): AccountStatus {
  if (authUser === null) return 'signedOut';
  if (user === undefined) return 'loading';
  if (user === null) return 'needsProfile';
  if (user.coupleId === null) return 'unlinked';
  if (couple === undefined) return 'loading';
  return couple?.id === user.coupleId && couple.status === 'active' ? 'linked' : 'unlinked';
}

export function useAccountStatus(): AccountStatus {
  return useAccountStore(selectAccountStatus);
}

export function getUserId(): string {
  const { authUser } = useAccountStore.getState();
  if (!authUser) throw new Error('getUserId was called while no user is signed in');
  return authUser.id;
}
