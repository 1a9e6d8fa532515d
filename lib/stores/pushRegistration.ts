import { useEffect } from 'react';
import { create } from 'zustand';

import { callRegisterPushToken, callUnregisterPushToken } from '@/lib/firestore/notifications';
import { getServices } from '@/lib/services/registry';
import type { DeviceToken, NotificationPermission } from '@/types/notifications';

import { useAccountStore } from './accountStore';
import { getIsOnline, useIsOnline } from './connectionStore';
import { useIsForeground } from './foregroundState';
import { readCachedValue, writeCachedValue } from './localCache';

const TOKEN_CACHE_NAME = 'deviceToken';

/** The longest that signing out waits for the server and the push service. */
const UNREGISTER_TIMEOUT_MS = 2_000;

/** `null` until the phone has answered. */
export const useNotificationPermission = create<NotificationPermission | null>(() => null);

async function refreshPermission(): Promise<NotificationPermission> {
  const permission = await getServices().notificationClient.getPermission();
  useNotificationPermission.setState(permission, true);
  return permission;
}

async function registerDeviceToken(): Promise<void> {
  const { database, notificationClient } = getServices();
  const deviceToken = await notificationClient.getDeviceToken();
  const { user } = useAccountStore.getState();
  if (!deviceToken || !user) return;
  writeCachedValue(TOKEN_CACHE_NAME, deviceToken);
  if (user.pushToken !== deviceToken.token) await callRegisterPushToken(database, deviceToken);
}

/** Prompts only if the user has not decided. Never rejects, and never waits for the network. */
export async function requestNotificationPermission(): Promise<boolean> {
  try {
    const permission = await refreshPermission();
    if (permission !== 'undecided') return permission === 'granted';
    const answer = await getServices().notificationClient.requestPermission();
    // `usePushRegistration` registers the token when this state becomes `granted`.
    useNotificationPermission.setState(answer, true);
    return answer === 'granted';
  } catch (error) {
    console.warn(error);
    return false;
  }
}

/** Removes this phone's token from the account and from the push service. Never rejects. */
export async function unregisterPush(): Promise<void> {
  const { database, notificationClient } = getServices();
  const deviceToken = readCachedValue<DeviceToken>(TOKEN_CACHE_NAME);
  const requests = Promise.allSettled([
    notificationClient.unregisterDevice(),
    deviceToken && getIsOnline() && callUnregisterPushToken(database, deviceToken),
  ]);
  if (!getIsOnline()) return;
  await Promise.race([
    requests,
    new Promise((resolve) => setTimeout(resolve, UNREGISTER_TIMEOUT_MS)),
  ]);
}

/**
 * Keeps this phone's registration in step with the account. The permission and the token can change
 * while the app is in the background, and a request can fail, so each return repeats the check.
 */
export function usePushRegistration(): void {
  const userId = useAccountStore(({ user }) => user?.id);
  const isSignedOut = useAccountStore(({ authUser }) => authUser === null);
  const isGranted = useNotificationPermission((permission) => permission === 'granted');
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground) refreshPermission().catch(console.warn);
  }, [isForeground]);

  useEffect(() => {
    if (!isGranted || !isForeground || !isOnline) return;
    if (userId) registerDeviceToken().catch(console.warn);
    // Covers a revoked sign-in, and a sign-out while the push service was unreachable.
    if (isSignedOut) getServices().notificationClient.unregisterDevice().catch(console.warn);
  }, [userId, isSignedOut, isGranted, isForeground, isOnline]);
}
