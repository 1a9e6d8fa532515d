import type { NotificationServices } from '@/types/notifications';

import type { Runtime } from './runtime';

export function createDevNotificationServices(_runtime: Runtime): NotificationServices {
  return {};
}
