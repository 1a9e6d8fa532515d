import type { WidgetServices } from '@/types/widget';

export function createWidgetServices(): WidgetServices {
  return {};
}
