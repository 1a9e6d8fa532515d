import type { WidgetServices } from '@/types/widget';

import { recordingWidgetPublisher } from '../fakes/recordingWidgetPublisher';
import type { Runtime } from './runtime';

type ProductionModule = typeof import('@/lib/services/widgetServices');

export function createDevWidgetServices(runtime: Runtime): WidgetServices {
  if (runtime !== 'developmentBuild') return { widgetPublisher: recordingWidgetPublisher };
  const production: ProductionModule = require('@/lib/services/widgetServices');
  return production.createWidgetServices();
}
