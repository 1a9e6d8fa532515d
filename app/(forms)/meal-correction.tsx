import { CorrectionForm } from '@/components/meals/CorrectionForm';
import { EditedMealLoader } from '@/components/meals/EditedMealLoader';

export default function MealCorrectionScreen() {
  return <EditedMealLoader renderForm={(meal) => <CorrectionForm meal={meal} />} />;
}
