import { z } from 'zod';

import type { AnalysisFields, AnalysisRequest, AnalysisState } from '@/types/meals';

import { documentIdSchema } from './fieldSchemas';

export const ANALYSIS_TIMEOUT_MS = 30_000;
export const MAX_RETRY_COUNT = 3;
export const MAX_ATTEMPT_COUNT = 1 + MAX_RETRY_COUNT;

/** The only values with which the rules let a meal be created. */
export const INITIAL_ANALYSIS_FIELDS: AnalysisFields = {
  analysisStatus: 'pending',
  analysis: null,
  attemptCount: 0,
  analysisDeadlineAt: null,
  skipReason: null,
};

export const analysisRequestSchema: z.ZodType<AnalysisRequest> = z.object({
  coupleId: documentIdSchema,
  photoPath: z.string().max(500),
  attemptNumber: z.int().min(1),
});

interface AnalysisContext {
  isAuthor: boolean;
  /** Whether this phone's outbox holds a request that the server has not started. */
  isRequestQueued: boolean;
  isDeadlinePassed: boolean;
}

/** Derives what a meal's card shows. */
export function getAnalysisState(meal: AnalysisFields, context: AnalysisContext): AnalysisState {
  const { analysisStatus, analysis, attemptCount, skipReason } = meal;
  if (analysisStatus === 'done') return { kind: analysis ? 'done' : 'noFood' };
  if (context.isRequestQueued) return { kind: 'waiting' };
  if (skipReason) return { kind: 'skipped', reason: skipReason };
  // The author's phone has no request if, for example, it was signed out before sending it.
  if (attemptCount === 0) return { kind: context.isAuthor ? 'notRequested' : 'waiting' };
  if (analysisStatus === 'pending' && !context.isDeadlinePassed) return { kind: 'analyzing' };
  return { kind: 'failed', remainingRetryCount: MAX_ATTEMPT_COUNT - attemptCount };
}
