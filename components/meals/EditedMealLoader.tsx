import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/shared/FallbackScreen';
import { useFirstDefined } from '@/components/shared/form/useFirstDefined';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useMealsOn } from '@/lib/stores/mealStore';
import type { Meal } from '@/types/meals';

/** Finds the user's own meal that the route names, and renders its form. */
export function EditedMealLoader({ renderForm }: { renderForm(meal: Meal): ReactNode }) {
  const { mealId, date } = useLocalSearchParams<{ mealId?: string; date?: string }>();
  const { me } = useCouple();
  const today = useToday();
  const list = useMealsOn(date ?? today);
  const listedMeal = list.records.find(({ id, userId }) => id === mealId && userId === me.id);
  // Kept once found: saving another date removes the meal from the list while the form closes.
  const meal = useFirstDefined(listedMeal);

  if (meal) return renderForm(meal);
  return (
    <FallbackScreen
      title="meal"
      navigation="close"
      list={list}
      empty={{
        icon: 'restaurant',
        hue: 'meals',
        title: "This meal isn't here anymore",
        message: 'It was deleted or moved to another day.',
      }}
    />
  );
}
