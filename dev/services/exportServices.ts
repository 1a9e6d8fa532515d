import { createExportServices } from '@/lib/services/exportServices';
import type { ExportServices } from '@/types/export';

import { browserExportFiles } from '../browser/browserExportFiles';
import type { Runtime } from './runtime';

export function createDevExportServices(runtime: Runtime): ExportServices {
  return runtime === 'browser' ? { exportFiles: browserExportFiles } : createExportServices();
}
