import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { getMemberColor } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { ZoomablePhoto } from '@/components/shared/ZoomablePhoto';
import { describeMeal, formatMealTime, mealTypeLabels } from '@/lib/domain/meals';
import { getNutrition } from '@/lib/domain/nutrition';
import { formatNumber } from '@/lib/domain/text';
import { useAnalysisState } from '@/lib/stores/mealAnalysisStore';
import { useSyncState } from '@/lib/stores/outboxStore';
import type { Member } from '@/types/account';
import type { Meal, Nutrition } from '@/types/meals';

import { AnalysisActions } from './AnalysisActions';
import { describeAnalysisState } from './analysisText';
import { AnalyzingBar } from './AnalyzingBar';
import { MealMenu } from './MealMenu';
import { CalorieFigure, MacroBars } from './NutritionFigures';

interface MealCardProps {
  meal: Meal;
  author: Member;
}

function MealPhoto({ meal, author, className }: MealCardProps & { className: string }) {
  const alt = `Photo of ${author.role === 'me' ? 'my' : `${author.displayName}'s`} ${meal.mealType}`;
  return <ZoomablePhoto photo={meal.photoPath} alt={alt} className={className} />;
}

function Byline({ meal, author }: MealCardProps) {
  return (
    <AppText variant="caption" color="textSecondary">
      <AppText variant="caption" weight="medium" color={getMemberColor(author)}>
        {author.role === 'me' ? 'Me' : author.displayName}
      </AppText>
      {` · ${mealTypeLabels[meal.mealType]} · ${formatMealTime(meal).replace(' ', '\u00A0')}`}
    </AppText>
  );
}

function MealNote({ note }: Pick<Meal, 'note'>) {
  if (!note) return null;
  return (
    <AppText selectable variant="secondary">
      “{note}”
    </AppText>
  );
}

function ResultCard({ meal, author, nutrition }: MealCardProps & { nutrition: Nutrition }) {
  return (
    <Surface className="">
      <MealPhoto meal={meal} author={author} className="aspect-[8/5]" />
      {author.role === 'me' && (
        <View className="absolute right-3 top-3">
          <MealMenu meal={meal} isOnPhoto />
        </View>
      )}
      <View className="gap-3.5 p-4">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="grow basis-40 gap-0.5">
            <AppText variant="heading">{describeMeal(meal)}</AppText>
            <Byline meal={meal} author={author} />
          </View>
          <CalorieFigure kcal={nutrition.kcal} />
        </View>
        <MacroBars amounts={nutrition} />
        {meal.correction && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="pencil" color="textTertiary" size={12} />
            <AppText variant="caption" color="textTertiary" className="flex-1">
              {meal.analysis
                ? `Corrected from an estimate of ${formatNumber(meal.analysis.kcal)} kcal`
                : 'Entered by hand'}
            </AppText>
          </View>
        )}
        <MealNote note={meal.note} />
        {meal.analysis && (
          <View className="gap-1.5 rounded-inner bg-surfaceRaised p-3">
            <AppText selectable variant="secondary">
              {meal.analysis.coaching}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              General guidance, not medical advice
            </AppText>
          </View>
        )}
        <SyncStatus recordPath={meal.documentPath} />
      </View>
    </Surface>
  );
}

function StatusCard({ meal, author }: MealCardProps) {
  const isAuthor = author.role === 'me';
  const state = useAnalysisState(meal);
  const syncState = useSyncState(meal.documentPath);
  // The partner's phone learns of the upload only when the first attempt starts.
  const isUploaded = meal.attemptCount > 0 || (isAuthor && syncState === 'synced');
  const { title, message } = describeAnalysisState(state, { isAuthor, isUploaded });
  const isInProgress = state.kind === 'waiting' || state.kind === 'analyzing';
  return (
    <Surface className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <MealPhoto meal={meal} author={author} className="h-16 w-16 rounded-inner" />
        <View className="flex-1 gap-0.5">
          <AppText
            aria-live="polite"
            variant="heading"
            color={state.kind === 'failed' ? 'danger' : 'textPrimary'}
          >
            {title}
          </AppText>
          <Byline meal={meal} author={author} />
          {state.kind === 'analyzing' && <AnalyzingBar />}
        </View>
        {isAuthor && <MealMenu meal={meal} isOnPhoto={false} />}
      </View>
      <MealNote note={meal.note} />
      {message && (
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      )}
      {isAuthor && !isInProgress && <AnalysisActions meal={meal} state={state} />}
      <SyncStatus recordPath={meal.documentPath} />
    </Surface>
  );
}

/** A large card once the meal has numbers; until then, a compact one with the analysis state. */
export const MealCard = memo(function MealCard(props: MealCardProps) {
  const nutrition = getNutrition(props.meal);
  return nutrition ? <ResultCard {...props} nutrition={nutrition} /> : <StatusCard {...props} />;
});
