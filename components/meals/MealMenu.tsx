import type { SheetAction } from '@/components/shared/ActionSheet';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { OptionsMenu } from '@/components/shared/OptionsMenu';
import { describeMeal } from '@/lib/domain/meals';
import { getNutrition } from '@/lib/domain/nutrition';
import { correctMeal, deleteMeal } from '@/lib/stores/mealStore';
import type { Meal } from '@/types/meals';

import { openMealEditor } from './mealNavigation';

function listMealActions(meal: Meal): SheetAction[] {
  const removeCorrection: SheetAction = {
    icon: 'arrow-undo-outline',
    label: 'Remove my numbers',
    onPress: () =>
      confirmDeletion(
        {
          title: 'Remove your numbers?',
          message: meal.analysis ? 'The estimate comes back.' : 'The meal and its photo stay.',
          confirmLabel: 'Remove',
        },
        () => correctMeal(meal, null),
      ),
  };
  return [
    {
      icon: 'create-outline',
      label: 'Edit meal',
      onPress: () => openMealEditor('/meal-form', meal),
    },
    {
      icon: 'options-outline',
      label: getNutrition(meal) ? 'Correct dishes and numbers' : 'Enter dishes and numbers',
      onPress: () => openMealEditor('/meal-correction', meal),
    },
    ...(meal.correction ? [removeCorrection] : []),
    {
      icon: 'trash-outline',
      label: 'Delete meal',
      isDestructive: true,
      onPress: () =>
        confirmDeletion(
          { title: 'Delete this meal?', message: 'Its photo and numbers go too, for both of you.' },
          () => deleteMeal(meal),
        ),
    },
  ];
}

/** The actions on the user's own meal. */
export function MealMenu({ meal, isOnPhoto }: { meal: Meal; isOnPhoto: boolean }) {
  return (
    <OptionsMenu
      label={`Options for ${meal.mealType}`}
      variant={isOnPhoto ? 'overlay' : 'secondary'}
      title={describeMeal(meal)}
      actions={listMealActions(meal)}
    />
  );
}
