import type { CalendarDate, Instant, StoredRecord } from './records';

export type MealType = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export interface Nutrition {
  dishes: string[];
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface MealAnalysis extends Nutrition {
  coaching: string;
}

export type SkipReason = 'noConsent' | 'notConfigured' | 'dailyLimit';

/** After a meal's creation, only the server writes these. */
export interface AnalysisFields {
  analysisStatus: 'pending' | 'done' | 'failed' | 'skipped';
  /** `null` with status `done` means that the photo shows no food. */
  analysis: MealAnalysis | null;
  /** The attempts that the server has started: the first, and each retry. */
  attemptCount: number;
  /** Set while an attempt runs. An attempt that outlasts it has failed. */
  analysisDeadlineAt: Instant | null;
  skipReason: SkipReason | null;
}

export interface MealTime {
  eatenAt: Instant;
  eatenOn: CalendarDate;
  /** The author's offset from UTC at `eatenAt`, so that the time of day survives travel. */
  utcOffsetMin: number;
}

export interface Meal extends StoredRecord, AnalysisFields, MealTime {
  coupleId: string;
  userId: string;
  mealType: MealType;
  photoPath: string;
  note: string | null;
  correction: Nutrition | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The input of the `analyzeMeal` callable. */
export interface AnalysisRequest {
  coupleId: string;
  photoPath: string;
  /** The meal's `attemptCount` plus one. The server runs each number at most once. */
  attemptNumber: number;
}

export type AnalysisState =
  | { kind: 'waiting' | 'notRequested' | 'analyzing' | 'done' | 'noFood' }
  | { kind: 'failed'; remainingRetryCount: number }
  | { kind: 'skipped'; reason: SkipReason };
