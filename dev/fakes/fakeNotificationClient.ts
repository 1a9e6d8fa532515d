import type { DeviceToken, NotificationPermission } from '@/types/notifications';

interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  deviceToken: DeviceToken | null;
  isDeviceRegistered: boolean;
  /** The route of the notification that launched the app. */
  launchRoute: string | null;
  dismissedRoutes: string[];
}

/** A notification system without a push service. Tests read and change its `state`. */
export function createFakeNotificationClient() {
  const state: FakeNotificationState = {
    permission: 'undecided',
    promptAnswer: 'granted',
    promptCount: 0,
    deviceToken: null,
    isDeviceRegistered: false,
    launchRoute: null,
    dismissedRoutes: [],
  };
  const tapListeners = new Set<(route: string) => void>();

  return {
    state,
    tapNotification: (route: string) => tapListeners.forEach((onTap) => onTap(route)),
    getPermission: async () => state.permission,
    async requestPermission() {
      state.promptCount += 1;
      state.permission = state.promptAnswer;
      return state.permission;
    },
    async getDeviceToken() {
      state.isDeviceRegistered = true;
      return state.deviceToken;
    },
    async unregisterDevice() {
      state.isDeviceRegistered = false;
    },
    observeTaps(onTap: (route: string) => void) {
      tapListeners.add(onTap);
      if (state.launchRoute) onTap(state.launchRoute);
      state.launchRoute = null;
      return () => void tapListeners.delete(onTap);
    },
    async dismissDelivered(route: string) {
      state.dismissedRoutes.push(route);
    },
  };
}
