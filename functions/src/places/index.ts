export function createPlaceFunctions() {
  return {};
}
