export function createTestWidgetServices() {
  return { widgetPublisher: { publish: jest.fn(async () => undefined) } };
}
