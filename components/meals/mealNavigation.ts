import { router } from 'expo-router';

import { selectMealDate, useMealViewStore } from '@/lib/stores/mealStore';
import type { Meal } from '@/types/meals';
import type { PreparedPhoto } from '@/types/media';
import type { CalendarDate } from '@/types/records';

/** Opens the Meals tab on `date`, or on today. */
export function openMealDay(date: CalendarDate | null = null): void {
  selectMealDate(date);
  router.navigate('/meals');
}

export function openNewMealForm(draftPhoto: PreparedPhoto): void {
  useMealViewStore.setState({ draftPhoto });
  router.push('/meal-form');
}

/** `date` names the day's list, in which the form finds the meal without another read. */
export function openMealEditor(pathname: '/meal-form' | '/meal-correction', meal: Meal): void {
  router.push({ pathname, params: { mealId: meal.id, date: meal.eatenOn } });
}
