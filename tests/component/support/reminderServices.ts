export function createTestReminderServices() {
  return { reminderScheduler: { replaceReminders: jest.fn(async () => undefined) } };
}
