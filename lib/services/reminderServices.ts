import type { ReminderServices } from '@/types/reminders';

export function createReminderServices(): ReminderServices {
  return {};
}
