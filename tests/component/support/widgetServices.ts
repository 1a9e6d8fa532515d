export function createTestWidgetServices() {
  return {};
}
