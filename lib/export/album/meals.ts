import { formatMealTime, mealTypeLabels } from '@/lib/domain/meals';
import { getNutrition } from '@/lib/domain/nutrition';
import { createExportQuery } from '@/lib/firestore/export';
import type { Meal, Nutrition } from '@/types/meals';

import { markup, type Html, type HtmlValue } from './html';
import { renderAuthor, renderPhoto, renderText, type AlbumContext } from './layout';
import { writeTimeline } from './timeline';

function renderNutrition({ dishes, kcal, proteinG, carbsG, fatG }: Nutrition): Html {
  return markup`<h3 dir="auto">${dishes.join(', ')}</h3>
<p class="statistic">${kcal} <small>kcal</small></p>
<small>Protein ${proteinG} g · Carbs ${carbsG} g · Fat ${fatG} g</small>`;
}

function renderMeal(context: AlbumContext, meal: Meal): Html {
  const { analysis } = meal;
  const nutrition = getNutrition(meal);
  const coaching =
    analysis?.coaching &&
    markup`<p class="inset">${analysis.coaching}<small>General guidance, not medical advice</small></p>`;
  return markup`<article class="card">${renderPhoto(context, meal.photoPath)}<div class="content">
${renderAuthor(context, meal.userId, `${mealTypeLabels[meal.mealType]} · ${formatMealTime(meal)}`)}
${nutrition && renderNutrition(nutrition)}${renderText(meal.note)}${coaching}
</div></article>`;
}

export function writeMealPages(context: AlbumContext): Promise<HtmlValue> {
  return writeTimeline<Meal>(context, {
    section: 'meals',
    query: createExportQuery(context.scope.couple.id, 'meals', { orderBy: ['eatenOn', 'asc'] }),
    getDate: ({ eatenOn }) => eatenOn,
    createDayRenderer: () => (meals) =>
      markup`<div class="grid">${meals
        .sort((first, second) => first.eatenAt - second.eatenAt)
        .map((meal) => renderMeal(context, meal))}</div>`,
  });
}
