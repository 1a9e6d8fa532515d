export function createTestCallServices() {
  return {};
}
