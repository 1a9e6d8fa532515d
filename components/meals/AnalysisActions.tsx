import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { requestAnalysis } from '@/lib/stores/mealAnalysisStore';
import type { AnalysisState, Meal } from '@/types/meals';

import { openMealEditor } from './mealNavigation';

/** What the author can do about a meal that got no numbers. */
export function AnalysisActions({ meal, state }: { meal: Meal; state: AnalysisState }) {
  const isFailed = state.kind === 'failed';
  const canAnalyze = isFailed ? state.remainingRetryCount > 0 : state.kind !== 'noFood';
  const { submit, submitError } = useSubmit(() => requestAnalysis(meal));
  return (
    <>
      <ErrorNotice message={submitError} />
      <View className="flex-row flex-wrap gap-2">
        {canAnalyze && (
          <View className="grow">
            <ActionButton
              icon={isFailed ? 'refresh' : 'sparkles'}
              label={isFailed ? 'Retry' : 'Analyze'}
              onPress={submit}
            />
          </View>
        )}
        <View className="grow">
          <ActionButton
            variant="secondary"
            label="Enter numbers"
            onPress={() => openMealEditor('/meal-correction', meal)}
          />
        </View>
      </View>
    </>
  );
}
