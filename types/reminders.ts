import type { Instant } from './records';

/** A notification that the phone shows by itself, with no server involved. */
export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  triggerAt: Instant;
}

export interface ReminderScheduler {
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

export interface ReminderServices {
  reminderScheduler: ReminderScheduler;
}
