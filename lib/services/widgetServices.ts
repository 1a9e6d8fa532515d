// iOS. Android bundles widgetServices.android.ts instead, so each has only its own widget library.
import type { WidgetServices } from '@/types/widget';
import { createIosPublisher } from '@/widgets/iosPublisher';

export function createWidgetServices(): WidgetServices {
  return { widgetPublisher: createIosPublisher() };
}
