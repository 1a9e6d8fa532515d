import type { MealAnalyzer } from '../services/mealAnalyzer';

export function createMealFunctions(_mealAnalyzer: MealAnalyzer | null) {
  return {};
}
