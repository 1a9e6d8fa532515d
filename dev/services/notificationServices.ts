import type { NotificationServices } from '@/types/notifications';

import { createFakeNotificationClient } from '../fakes/fakeNotificationClient';
import type { Runtime } from './runtime';

type ProductionModule = typeof import('@/lib/services/notificationServices');

/** Browsers and Expo Go have no device token. */
export function createDevNotificationServices(runtime: Runtime): NotificationServices {
  if (runtime === 'developmentBuild') {
    const production: ProductionModule = require('@/lib/services/notificationServices');
    return production.createNotificationServices();
  }
  const notificationClient = createFakeNotificationClient();
  // End-to-end tests drive the fake through `globalThis.notificationClient`.
  Object.assign(globalThis, { notificationClient });
  return { notificationClient };
}
