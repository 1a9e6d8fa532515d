import { MAX_RETRY_COUNT } from '@/lib/domain/mealAnalysis';
import { formatCount } from '@/lib/domain/text';
import type { AnalysisState, SkipReason } from '@/types/meals';

interface AnalysisText {
  title: string;
  message?: string;
}

const ownSkipMessages: Record<SkipReason, string> = {
  noConsent: "Meal analysis was off, so this photo wasn't sent to the analyzer.",
  notConfigured: "Meal analysis isn't set up on this server.",
  dailyLimit: 'You reached the daily limit for analysis. Try again tomorrow.',
};

const partnerSkipMessages: Record<SkipReason, string> = {
  noConsent: 'This meal was saved without analysis.',
  notConfigured: ownSkipMessages.notConfigured,
  dailyLimit: 'The daily limit for analysis was reached.',
};

function describeOwnFailure(remainingRetryCount: number): string {
  return remainingRetryCount > 0
    ? `We couldn't analyze this photo. Your meal is saved. ${formatCount(remainingRetryCount, 'retry', 'retries')} left.`
    : `All ${MAX_RETRY_COUNT} retries failed. Your meal is saved, and you can enter its numbers yourself.`;
}

/** Returns what the card of a meal without numbers says. */
export function describeAnalysisState(
  state: AnalysisState,
  { isAuthor, isUploaded }: { isAuthor: boolean; isUploaded: boolean },
): AnalysisText {
  switch (state.kind) {
    case 'waiting':
      return { title: isUploaded ? 'Waiting for analysis' : 'Waiting for upload' };
    case 'analyzing':
      return { title: 'Analyzing' };
    case 'done':
      return { title: 'Analyzed' };
    case 'noFood':
      return { title: 'No food found', message: "We couldn't spot a meal in this photo." };
    case 'notRequested':
      return { title: 'Not analyzed yet' };
    case 'skipped':
      return {
        title: 'Not analyzed',
        message: (isAuthor ? ownSkipMessages : partnerSkipMessages)[state.reason],
      };
    case 'failed':
      return {
        title: 'Failed',
        message: isAuthor
          ? describeOwnFailure(state.remainingRetryCount)
          : "We couldn't analyze this photo.",
      };
  }
}
