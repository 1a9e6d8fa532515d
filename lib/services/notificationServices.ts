import type { NotificationServices } from '@/types/notifications';

export function createNotificationServices(): NotificationServices {
  return {};
}
