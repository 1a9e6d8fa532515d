import { ArchiveEntry } from '@/components/archive/ArchiveEntry';
import { ArchiveList } from '@/components/archive/ArchiveList';
import { archiveSections } from '@/components/archive/archiveSections';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { describeMeal, formatMealTime } from '@/lib/domain/meals';
import { getNutrition, macroLabels, MACROS } from '@/lib/domain/nutrition';
import { useArchivedMeals } from '@/lib/stores/archiveLists';
import type { Meal, Nutrition } from '@/types/meals';

function formatNutrition(nutrition: Nutrition): string {
  const macroTexts = MACROS.map((macro) => `${macroLabels[macro]} ${nutrition[macro]} g`);
  return [`${nutrition.kcal} kcal`, ...macroTexts].join(' · ');
}

function renderMeal(meal: Meal) {
  const nutrition = getNutrition(meal);
  return (
    <ArchiveEntry
      recordPath={meal.documentPath}
      authorId={meal.userId}
      dateText={`${formatCalendarDate(meal.eatenOn)} · ${formatMealTime(meal)}`}
      title={describeMeal(meal)}
      detail={nutrition && formatNutrition(nutrition)}
      text={meal.note}
      photoPath={meal.photoPath}
    />
  );
}

export default function ArchivedMealsScreen() {
  const list = useArchivedMeals();
  return <ArchiveList section={archiveSections.meals} list={list} renderRecord={renderMeal} />;
}
