import type { Unsubscribe } from './database';

export type NotificationPermission = 'undecided' | 'granted' | 'denied';

/** An APNs or FCM device token. */
export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

/** The phone's notification system. */
export interface NotificationClient {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves with `null` if this build cannot receive pushes. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Stops pushes to this phone until `getDeviceToken` is next called. */
  unregisterDevice(): Promise<void>;
  /** Reports the route of each tapped notification, including the one that launched the app. */
  observeTaps(onTap: (route: string) => void): Unsubscribe;
  /** Removes the delivered notifications that open `route`. */
  dismissDelivered(route: string): Promise<void>;
}

export interface NotificationServices {
  notificationClient: NotificationClient;
}
