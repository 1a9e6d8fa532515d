// Keeps the account store in step with Firebase Authentication and the user and couple documents.
import { getDeviceTimeZone } from '@/lib/domain/calendar';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import { subscribeWithRetry } from '@/lib/firestore/resubscribe';
import { getServices } from '@/lib/services/registry';
import type { AuthUser, Couple, User } from '@/types/account';
import type { Unsubscribe } from '@/types/database';

import { UNKNOWN_ACCOUNT, useAccountStore, type AccountState } from './accountStore';
import { signOutDeletedAccount } from './authActions';
import { useConnectionStore } from './connectionStore';
import { discardExport } from './exportStore';
import { clearLocalCache, readCachedValue, writeCachedValue } from './localCache';
import { outbox } from './outboxStore';
import { usePhotoStore } from './photoStore';
import { getCurrentUser, updateProfile } from './profile';
import { resetRecordLists } from './recordList';

const CACHE_NAME = 'account';

function setAccount(change: Partial<AccountState>): void {
  useAccountStore.setState(change);
  writeCachedValue(CACHE_NAME, useAccountStore.getState());
}

export function refreshTimeZone(): void {
  const user = getCurrentUser();
  const timeZone = getDeviceTimeZone();
  if (user && user.timeZone !== timeZone) updateProfile({ timeZone }).catch(console.warn);
}

/**
 * Clears everything, or only the values of `coupleId`. The outbox is kept: after an involuntary
 * sign-out its items are sent on the next sign-in.
 */
function clearCachedRecords(coupleId?: string): void {
  resetRecordLists();
  usePhotoStore.setState({ recoveredPhoto: null });
  Promise.all([clearLocalCache(coupleId), getServices().fileStore.clearArea('cache')]).catch(
    console.warn,
  );
}

function observeCouple(coupleId: string): Unsubscribe {
  return subscribeWithRetry<Couple | null>(
    (observer) => getServices().database.observeDocument(getCouplePath(coupleId), observer),
    { onValue: (couple) => setAccount({ couple }), onError: console.warn },
  );
}

function observeAccount(userId: string): Unsubscribe {
  let observedCoupleId: string | null = null;
  let stopCouple: Unsubscribe | undefined;
  let hasCheckedTimeZone = false;

  function handleUser(user: User | null) {
    const previousUser = useAccountStore.getState().user;
    if (previousUser && !user) return void signOutDeletedAccount().catch(console.warn);
    const coupleId = user?.coupleId ?? null;
    // A former couple's records must not stay on the phone beyond their purge.
    if (previousUser?.coupleId && previousUser.coupleId !== coupleId) {
      clearCachedRecords(previousUser.coupleId);
    } else if (previousUser && previousUser.coupleId !== coupleId) {
      // The lists of an archive that has just been restored have no launch cache.
      resetRecordLists();
    }
    setAccount(coupleId ? { user } : { user, couple: null });
    if (coupleId !== observedCoupleId) {
      observedCoupleId = coupleId;
      stopCouple?.();
      stopCouple = coupleId ? observeCouple(coupleId) : undefined;
    }
    // Once only: two phones in different zones would otherwise overwrite each other without end.
    if (user && !hasCheckedTimeZone) {
      hasCheckedTimeZone = true;
      refreshTimeZone();
    }
  }

  const stopUser = subscribeWithRetry<User | null>(
    (observer) => getServices().database.observeDocument(getUserPath(userId), observer),
    {
      onValue: handleUser,
      onReachabilityChange: (isServerReachable) =>
        useConnectionStore.setState({ isServerReachable }),
      // The rules refuse a user's own document only after the sign-in has been revoked.
      onError: (error) => {
        if ((error as { code?: string }).code === 'permission-denied') {
          void getServices().auth.signOut();
        }
      },
    },
  );
  return () => {
    stopUser();
    stopCouple?.();
  };
}

/** Shows the cached account at once; Authentication's start-up can wait a minute on a bad network. */
export function startAccountSync(): Unsubscribe {
  useAccountStore.setState({ ...UNKNOWN_ACCOUNT, ...readCachedValue<AccountState>(CACHE_NAME) });
  let stopAccount: Unsubscribe | undefined;

  function handleAuthUser(authUser: AuthUser | null) {
    stopAccount?.();
    const previousUser = useAccountStore.getState().authUser;
    if (previousUser && previousUser.id !== authUser?.id) {
      clearCachedRecords();
      void discardExport();
      useConnectionStore.setState({ isServerReachable: true });
      useAccountStore.setState(UNKNOWN_ACCOUNT);
    }
    setAccount({ authUser });
    outbox.setSender(authUser?.id ?? null);
    stopAccount = authUser ? observeAccount(authUser.id) : undefined;
  }

  const stopAuth = getServices().auth.observeUser(handleAuthUser);
  return () => {
    stopAuth();
    stopAccount?.();
  };
}
