import type { MealAnalyzer } from '@/functions/src/services/mealAnalyzer';

export function createFakeMealAnalyzer(): MealAnalyzer {
  return {};
}
