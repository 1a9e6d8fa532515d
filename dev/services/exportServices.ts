import type { ExportServices } from '@/types/export';

import type { Runtime } from './runtime';

export function createDevExportServices(_runtime: Runtime): ExportServices {
  return {};
}
