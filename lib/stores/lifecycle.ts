import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { getServices } from '@/lib/services/registry';

import { refreshTimeZone, startAccountSync } from './accountSync';
import { refreshClock, startClock } from './clockStore';
import { getIsOnline, useConnectionStore } from './connectionStore';
import { discardExport } from './exportStore';
import { loadLocalCache } from './localCache';
import { outbox } from './outboxStore';
import { recoverPickedPhoto } from './photoStore';

/** How long connected listeners get to deliver a sent change before lists stop overlaying it. */
const SETTLE_INTERVAL_MS = 4_000;

/** Drops each sent item after it has seen one whole interval online. */
function startSettlingSentItems(): () => void {
  let settledIds = new Set<string>();
  const timer = setInterval(() => {
    if (!getIsOnline()) return settledIds.clear();
    const expiredIds = settledIds;
    const { items } = outbox.store.getState();
    settledIds = new Set(items.filter(({ status }) => status === 'sent').map(({ id }) => id));
    outbox.forgetSentItems(expiredIds);
  }, SETTLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

function observeNetwork(): () => void {
  // The default reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    const isReconnection = hasNetwork && !useConnectionStore.getState().hasNetwork;
    useConnectionStore.setState({ hasNetwork });
    if (isReconnection) getServices().database.reconnect().catch(console.warn);
  });
  const stopFlushing = useConnectionStore.subscribe(({ hasNetwork }) => {
    if (hasNetwork) outbox.flush();
  });
  return () => {
    stopNetInfo();
    stopFlushing();
  };
}

function observeForeground(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    refreshClock();
    refreshTimeZone();
    outbox.flush();
  });
  return () => subscription.remove();
}

/** Loads what the phone has stored and starts all background work; resolves with its stop function. */
export async function startStores(): Promise<() => void> {
  await Promise.all([loadLocalCache(), outbox.load()]);
  // No screen knows of an earlier launch's export, so nothing else would delete its file.
  void discardExport();
  recoverPickedPhoto().catch(console.warn);
  const stopFunctions = [
    startClock(),
    startAccountSync(),
    startSettlingSentItems(),
    observeNetwork(),
    observeForeground(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
