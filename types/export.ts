export type ExportServices = Record<never, never>;
