export function createTestReminderServices() {
  return {};
}
