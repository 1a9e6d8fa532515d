import { createContext, useContext, useMemo } from 'react';

import { createCoupleScope } from '@/lib/domain/couple';
import type { CoupleScope } from '@/types/account';

import { selectAccountStatus, useAccountStore } from './accountStore';
import { useCurrentUser, useRecordWithChanges } from './profile';

export const CoupleScopeContext = createContext<CoupleScope | null>(null);

/** Returns the linked couple, or `null`. Views under a `CoupleProvider` call `useCouple`. */
export function useLinkedCouple(): CoupleScope | null {
  const user = useCurrentUser();
  const couple = useRecordWithChanges(
    useAccountStore((state) => (selectAccountStatus(state) === 'linked' && state.couple) || null),
  );
  return useMemo(() => couple && user && createCoupleScope(couple, user), [couple, user]);
}

export function useCouple(): CoupleScope {
  const scope = useContext(CoupleScopeContext);
  if (!scope) throw new Error('useCouple was called outside a CoupleScopeContext provider');
  return scope;
}
