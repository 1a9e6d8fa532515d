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

export interface Meal extends StoredRecord {
  coupleId: string;
  userId: string;
  mealType: MealType;
  photoPath: string;
  note: string | null;
  eatenAt: Instant;
  eatenOn: CalendarDate;
  analysisStatus: 'pending' | 'done' | 'failed' | 'skipped';
  analysis: MealAnalysis | null;
  correction: Nutrition | null;
  createdAt: Instant;
}
