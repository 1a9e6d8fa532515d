import { millisecondsInDay } from 'date-fns/constants';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { encodeFields } from '@/lib/domain/fieldCodec';
import { ANALYSIS_TIMEOUT_MS, MAX_ATTEMPT_COUNT, MAX_RETRY_COUNT } from '@/lib/domain/mealAnalysis';
import type { User } from '@/types/account';
import type {
  AnalysisFields,
  AnalysisRequest,
  Meal,
  MealAnalysis,
  SkipReason,
} from '@/types/meals';

import type { AnalyzerInput, MealAnalyzer } from '../services/mealAnalyzer';
import { createRefusal } from '../shared/callable';
import {
  decodeSnapshot,
  getCoupleCollection,
  getDocument,
  readRecord,
  runTransaction,
} from '../shared/firestore';
import { consumeRateLimits, refundRateLimits, type RateLimit } from '../shared/rateLimit';
import { readAnalyzerInput } from './analyzerInput';

export const DAILY_ATTEMPT_LIMIT = 100;

/** The time that an attempt gets, after the analyzer's timeout, to store its outcome. */
const DEADLINE_MARGIN_MS = 5_000;

export function createDailyLimit(userId: string): RateLimit {
  return { key: `mealAnalysis:user:${userId}`, maxCount: DAILY_ATTEMPT_LIMIT };
}

async function findMeal({ coupleId, photoPath }: AnalysisRequest): Promise<Meal | null> {
  const query = getCoupleCollection(coupleId, 'meals').where('photoPath', '==', photoPath);
  return decodeSnapshot<Meal>((await query.limit(1).get()).docs[0]);
}

/** False for a replayed request, a finished analysis, and while another attempt runs. */
function canStartAttempt(meal: Meal, attemptNumber: number): boolean {
  const isRunning = meal.analysisDeadlineAt !== null && meal.analysisDeadlineAt > Date.now();
  return attemptNumber === meal.attemptCount + 1 && meal.analysisStatus !== 'done' && !isRunning;
}

/** Writes `fields` if the meal still exists and satisfies `predicate`; resolves with whether it did. */
function updateMealIf(
  { documentPath }: Meal,
  predicate: (meal: Meal) => boolean,
  fields: Partial<AnalysisFields>,
): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const meal = await readRecord<Meal>(documentPath, transaction);
    if (!meal || !predicate(meal)) return false;
    transaction.update(getDocument(documentPath), encodeFields(fields));
    return true;
  });
}

/** Resolves with `false` if `limit` is exhausted. */
async function tryConsumeDailyLimit(limit: RateLimit): Promise<boolean> {
  try {
    await consumeRateLimits([limit], millisecondsInDay);
    return true;
  } catch (error) {
    if (error instanceof HttpsError && error.code === 'resource-exhausted') return false;
    throw error;
  }
}

async function runAnalyzer(analyzer: MealAnalyzer, input: AnalyzerInput, meal: Meal) {
  try {
    const analysis = await analyzer.analyze(input, AbortSignal.timeout(ANALYSIS_TIMEOUT_MS));
    return { analysisStatus: 'done', analysis } as const;
  } catch (error) {
    logger.warn(`Analysis of meal "${meal.documentPath}" failed`, error);
    return { analysisStatus: 'failed', analysis: null } as const;
  }
}

/**
 * Runs one attempt and stores its outcome on the meal. Resolves with the meal's analysis, or with
 * `null` if it has none. A failed or skipped attempt resolves too: the outbox must not repeat it.
 */
export async function handleAnalysisRequest(
  analyzer: MealAnalyzer | null,
  user: Pick<User, 'id' | 'mealAnalysisConsent'>,
  request: AnalysisRequest,
): Promise<MealAnalysis | null> {
  const { attemptNumber } = request;
  const meal = await findMeal(request);
  // The meal was deleted while its request was queued.
  if (!meal) return null;
  if (meal.userId !== user.id) {
    throw createRefusal('permission-denied', 'Only the person who logged a meal can analyze it.');
  }
  if (attemptNumber > MAX_ATTEMPT_COUNT) {
    const userMessage = `This meal has used all ${MAX_RETRY_COUNT} retries. You can enter its numbers yourself.`;
    throw createRefusal('failed-precondition', userMessage);
  }
  const canStart = (current: Meal) => canStartAttempt(current, attemptNumber);
  if (!canStart(meal)) return meal.analysis;

  const skipAnalysis = async (skipReason: SkipReason) => {
    const fields = { analysisStatus: 'skipped', skipReason, analysisDeadlineAt: null } as const;
    await updateMealIf(meal, canStart, fields);
    return null;
  };
  if (!analyzer) return skipAnalysis('notConfigured');
  if (!user.mealAnalysisConsent) return skipAnalysis('noConsent');
  const input = await readAnalyzerInput(meal);
  const dailyLimit = createDailyLimit(user.id);
  if (!(await tryConsumeDailyLimit(dailyLimit))) return skipAnalysis('dailyLimit');

  const isStarted = await updateMealIf(meal, canStart, {
    analysisStatus: 'pending',
    attemptCount: attemptNumber,
    analysisDeadlineAt: Date.now() + ANALYSIS_TIMEOUT_MS + DEADLINE_MARGIN_MS,
    skipReason: null,
  });
  if (!isStarted) {
    await refundRateLimits([dailyLimit]);
    return null;
  }

  const outcome = await runAnalyzer(analyzer, input, meal);
  // An attempt that outlasted its deadline must not overwrite the retry that followed it.
  await updateMealIf(meal, ({ attemptCount }) => attemptCount === attemptNumber, {
    ...outcome,
    analysisDeadlineAt: null,
    skipReason: null,
  });
  return outcome.analysis;
}
