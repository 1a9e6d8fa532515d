import type { ExportProgress, ExportStage } from '@/types/export';

export const EXPORT_STAGES: ExportStage[] = ['records', 'photos', 'album'];

export const INITIAL_PROGRESS: ExportProgress = {
  stage: 'records',
  stageFraction: 0,
  recordCount: 0,
  photoCount: 0,
};

/** Each stage's interval of the whole progress bar. Downloading photos takes most of the time. */
const stageIntervals: Record<ExportStage, [start: number, end: number]> = {
  records: [0, 0.15],
  photos: [0.15, 0.85],
  album: [0.85, 1],
};

export function calculateExportFraction({ stage, stageFraction }: ExportProgress): number {
  const [start, end] = stageIntervals[stage];
  return start + (end - start) * stageFraction;
}
