import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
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
  const [meal, setMeal] = useState(listedMeal);
  if (!meal && listedMeal) setMeal(listedMeal);

  if (meal) return renderForm(meal);
  return (
    <Screen hue="meals">
      <TitleBar title="meal" navigation="close" />
      <ScrollContent>
        <ListFallback
          list={list}
          empty={{
            icon: 'restaurant',
            hue: 'meals',
            title: "This meal isn't here anymore",
            message: 'It was deleted or moved to another day.',
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
