import { onDocumentDeleted } from 'firebase-functions/firestore';

import { analysisRequestSchema } from '@/lib/domain/mealAnalysis';
import type { Meal } from '@/types/meals';

import type { MealAnalyzer } from '../services/mealAnalyzer';
import { defineCoupleCallable } from '../shared/callable';
import { decodeSnapshot } from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';
import { handleAnalysisRequest } from './analysis';

const onMealDeleted = onDocumentDeleted(
  { document: 'couples/{coupleId}/meals/{mealId}', retry: true },
  ({ data }) => deleteReplacedPhoto(decodeSnapshot<Meal>(data)?.photoPath),
);

export function createMealFunctions(mealAnalyzer: MealAnalyzer | null) {
  const analyzeMeal = defineCoupleCallable(
    analysisRequestSchema,
    (request, { user }) => handleAnalysisRequest(mealAnalyzer, user, request),
    { timeoutSeconds: 60 },
  );
  return { analyzeMeal, onMealDeleted };
}
