import type { Database } from '@/types/database';
import type { DeviceToken } from '@/types/notifications';

export function callRegisterPushToken(database: Database, input: DeviceToken): Promise<void> {
  return database.call('registerPushToken', input);
}

export function callUnregisterPushToken(database: Database, input: DeviceToken): Promise<void> {
  return database.call('unregisterPushToken', input);
}
