import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import {
  deviceTokenSchema,
  parseNotificationRoute,
  PUSH_CHANNEL_ID,
} from '@/lib/domain/notifications';
import type { NotificationPermission, NotificationServices } from '@/types/notifications';

/** Android reports the same state before the first prompt as after one refusal. */
const HAS_PROMPTED_KEY = 'notifications:v1:hasPrompted';

function getRoute({ request }: Notifications.Notification): string | null {
  return parseNotificationRoute(request.content.data);
}

/** While the app is open, its listeners announce what a push would. Local reminders still show. */
async function getForegroundBehavior({ request: { trigger } }: Notifications.Notification) {
  const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
}

/** Does nothing on iOS. Android shows no permission prompt until a channel exists. */
function createPushChannel() {
  return Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Messages, cheers and calls',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain && !(await AsyncStorage.getItem(HAS_PROMPTED_KEY)) ? 'undecided' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createPushChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return granted ? 'granted' : 'denied';
}

async function getDeviceToken() {
  // Android 12 and earlier grant the permission without `requestPermission` having run.
  await createPushChannel();
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return deviceTokenSchema.parse({ token: data, platform: type });
}

/** Delivered notifications quote the partner's messages, so they leave with the account. */
async function unregisterDevice(): Promise<void> {
  await Promise.all([
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

function observeTaps(onTap: (route: string) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const route = getRoute(response.notification);
    if (route) onTap(route);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function dismissDelivered(route: string): Promise<void> {
  const androidTag = `tag=${encodeURIComponent(`${route}#`)}`;
  const delivered = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    delivered
      .filter(
        (notification) =>
          getRoute(notification) === route || notification.request.identifier.includes(androidTag),
      )
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

export function createNotificationServices(): NotificationServices {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    notificationClient: {
      getPermission,
      requestPermission,
      getDeviceToken,
      unregisterDevice,
      observeTaps,
      dismissDelivered,
    },
  };
}
