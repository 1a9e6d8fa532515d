import type { ReminderServices } from '@/types/reminders';

import type { Runtime } from './runtime';

export function createDevReminderServices(_runtime: Runtime): ReminderServices {
  return {};
}
