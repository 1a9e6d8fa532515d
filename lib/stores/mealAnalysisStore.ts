import { useCallback, useSyncExternalStore } from 'react';

import { getAnalysisState } from '@/lib/domain/mealAnalysis';
import { getServices } from '@/lib/services/registry';
import type { AnalysisRequest, AnalysisState, Meal } from '@/types/meals';
import type { Instant } from '@/types/records';

import { useCouple } from './coupleScope';
import { useOutboxItems } from './outboxStore';
import { getCurrentUser, updateProfile } from './profile';
import { queueJob } from './recordWrites';

export function createAnalysisJob(meal: Pick<Meal, 'coupleId' | 'photoPath' | 'attemptCount'>) {
  const { coupleId, photoPath, attemptCount } = meal;
  const input: AnalysisRequest = { coupleId, photoPath, attemptNumber: attemptCount + 1 };
  return { name: 'analyzeMeal', input };
}

/** Asks unless the user has already consented, and stores the answer. Resolves with it. */
export async function requestAnalysisConsent(): Promise<boolean> {
  if (getCurrentUser()?.mealAnalysisConsent) return true;
  const mealAnalysisConsent = await getServices().requestConfirmation({
    title: 'Analyze your meals with AI?',
    message:
      "To estimate calories and coach you, Twofold sends each meal's photo and note, and a summary of your meals and workouts that day, to its AI analyzer. You can change this in Settings.",
    confirmLabel: 'Allow',
    cancelLabel: 'Not now',
  });
  await updateProfile({ mealAnalysisConsent });
  return mealAnalysisConsent;
}

/** Queues the meal's next attempt, unless the user declines consent. */
export async function requestAnalysis(meal: Meal): Promise<void> {
  if (!(await requestAnalysisConsent())) return;
  await queueJob(meal.documentPath, `Analyze ${meal.mealType}`, createAnalysisJob(meal));
}

/** Renders again at `deadline`, which the minute clock would miss by up to a minute. */
function useIsDeadlinePassed(deadline: Instant | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      // A timer can fire slightly early, so it is set again until the deadline has passed.
      function checkDeadline() {
        const remainingMs = (deadline ?? 0) - Date.now();
        if (remainingMs > 0) timer = setTimeout(checkDeadline, remainingMs);
        else onChange();
      }
      checkDeadline();
      return () => clearTimeout(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => deadline !== null && Date.now() >= deadline);
}

export function useAnalysisState(meal: Meal): AnalysisState {
  const isAuthor = useCouple().me.id === meal.userId;
  const isDeadlinePassed = useIsDeadlinePassed(meal.analysisDeadlineAt);
  const isRequestQueued = useOutboxItems((items) =>
    items.some(
      ({ recordPath, operation, status }) =>
        recordPath === meal.documentPath &&
        operation.queue === 'jobs' &&
        status !== 'sent' &&
        (operation.callable.input as AnalysisRequest).attemptNumber > meal.attemptCount,
    ),
  );
  return getAnalysisState(meal, { isAuthor, isRequestQueued, isDeadlinePassed });
}
