let mockPendingRequests = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  cancelAllScheduledNotificationsAsync: async () => (mockPendingRequests = []),
  scheduleNotificationAsync: async (request) => mockPendingRequests.push(request),
}));

const { createReminderServices } = jest.requireActual('@/lib/services/reminderServices');
const { replaceReminders } = createReminderServices().reminderScheduler;
const reminder = { id: 'a', title: 'Title', body: 'Body', route: '/milestones', triggerAt: 1000 };

test('a reminder is scheduled at its time with its route', async () => {
  await replaceReminders([reminder]);
  expect(mockPendingRequests).toMatchObject([
    { content: { data: { route: '/milestones' } }, trigger: { type: 'date', date: 1000 } },
  ]);
});

test('new reminders replace the pending ones', async () => {
  await replaceReminders([reminder]);
  await replaceReminders([{ ...reminder, id: 'b' }]);
  expect(mockPendingRequests.map(({ identifier }) => identifier)).toEqual(['b']);
});
