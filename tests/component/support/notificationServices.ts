import { createFakeNotificationClient } from '@/dev/fakes/fakeNotificationClient';

export function createTestNotificationServices() {
  return { notificationClient: createFakeNotificationClient() };
}
