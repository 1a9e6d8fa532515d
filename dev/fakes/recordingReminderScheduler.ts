import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ReminderScheduler } from '@/types/reminders';

/** Stores the pending reminders under `dev:reminders`, where end-to-end tests read them. */
export const recordingReminderScheduler: ReminderScheduler = {
  replaceReminders: (reminders) => AsyncStorage.setItem('dev:reminders', JSON.stringify(reminders)),
};
