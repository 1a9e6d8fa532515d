import { decodeRecord } from '@/lib/domain/fieldCodec';
import { sortMealsLatestFirst } from '@/lib/domain/meals';
import { getNutrition } from '@/lib/domain/nutrition';
import type { Meal } from '@/types/meals';
import type { Workout } from '@/types/workouts';

import type { AnalyzerInput } from '../services/mealAnalyzer';
import { createRefusal } from '../shared/callable';
import { getCoupleCollection, getDocument } from '../shared/firestore';

const MAX_CONTEXT_RECORD_COUNT = 20;

function summarizeMeal(meal: Meal): AnalyzerInput['otherMeals'][number] {
  const nutrition = getNutrition(meal);
  if (!nutrition) return { mealType: meal.mealType };
  const { dishes, kcal, proteinG, carbsG, fatG } = nutrition;
  return { mealType: meal.mealType, dishes, kcal, proteinG, carbsG, fatG };
}

/** Reads the photo and the author's own day. Nothing of the partner's is included. */
export async function readAnalyzerInput(meal: Meal): Promise<AnalyzerInput> {
  const { coupleId, userId, eatenOn, photoPath, mealType, note } = meal;
  const readAuthorRecords = (collection: 'meals' | 'workouts', dateField: string) =>
    getCoupleCollection(coupleId, collection)
      .where('userId', '==', userId)
      .where(dateField, '==', eatenOn)
      .limit(MAX_CONTEXT_RECORD_COUNT)
      .get();
  const [photo, meals, workouts] = await Promise.all([
    getDocument(photoPath).get(),
    readAuthorRecords('meals', 'eatenOn'),
    readAuthorRecords('workouts', 'performedOn'),
  ]);
  if (!photo.exists) {
    throw createRefusal('failed-precondition', "This meal's photo hasn't been uploaded yet.");
  }
  const otherMeals = meals.docs.filter(({ id }) => id !== meal.id).map(decodeRecord<Meal>);
  return {
    jpegBytes: photo.get('bytes'),
    mealType,
    note,
    otherMeals: sortMealsLatestFirst(otherMeals).reverse().map(summarizeMeal),
    workouts: workouts.docs
      .map(decodeRecord<Workout>)
      .map(({ type, durationMin, distanceKm }) => ({ type, durationMin, distanceKm })),
  };
}
