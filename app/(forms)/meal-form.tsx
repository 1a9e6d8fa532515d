import { useLocalSearchParams } from 'expo-router';

import { EditedMealLoader } from '@/components/meals/EditedMealLoader';
import { MealForm } from '@/components/meals/MealForm';

export default function MealFormScreen() {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  if (!mealId) return <MealForm />;
  return <EditedMealLoader renderForm={(meal) => <MealForm existing={meal} />} />;
}
