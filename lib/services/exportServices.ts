import type { ExportServices } from '@/types/export';

export function createExportServices(): ExportServices {
  return {};
}
