export function AccountObserver() {
  return null;
}
