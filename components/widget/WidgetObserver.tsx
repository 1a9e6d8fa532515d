export function WidgetObserver() {
  return null;
}
