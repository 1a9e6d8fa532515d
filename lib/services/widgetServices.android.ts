import type { WidgetServices } from '@/types/widget';
import { createAndroidPublisher } from '@/widgets/androidPublisher';

export function createWidgetServices(): WidgetServices {
  return { widgetPublisher: createAndroidPublisher() };
}
