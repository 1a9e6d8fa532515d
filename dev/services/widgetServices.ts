import type { WidgetServices } from '@/types/widget';

import type { Runtime } from './runtime';

export function createDevWidgetServices(_runtime: Runtime): WidgetServices {
  return {};
}
