export function createTestExportServices() {
  return {};
}
