export function CallObserver() {
  return null;
}
