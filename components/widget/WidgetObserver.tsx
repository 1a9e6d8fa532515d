import { useWidgetSync } from '@/lib/stores/widgetStore';

export function WidgetObserver() {
  useWidgetSync();
  return null;
}
