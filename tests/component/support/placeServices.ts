export function createTestPlaceServices() {
  return {};
}
