import * as Notifications from 'expo-notifications';

import type { Reminder, ReminderServices } from '@/types/reminders';

/** Android lists this channel in its settings, where reminders can be silenced separately. */
const CHANNEL_ID = 'milestones';

function scheduleReminder({ id, title, body, route, triggerAt }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { route } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** Reminders are the app's only scheduled notifications, so all of those can be cancelled. */
async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Milestones',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Promise.all(reminders.map(scheduleReminder));
}

export function createReminderServices(): ReminderServices {
  return { reminderScheduler: { replaceReminders } };
}
