import { create } from 'zustand';

import { durationsMs } from '@/constants/motion';
import { sharedText } from '@/constants/text';
import { UserFacingError } from '@/lib/domain/errors';

export interface Toast {
  title?: string;
  message: string;
  tone?: 'info' | 'success' | 'error';
  /** The route that a tap opens. */
  route?: string;
}

export interface Celebration {
  title: string;
  message: string;
}

export const useFeedbackStore = create<{ toast: Toast | null; celebration: Celebration | null }>(
  () => ({ toast: null, celebration: null }),
);

export function dismissToast(toast: Toast): void {
  if (useFeedbackStore.getState().toast === toast) useFeedbackStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  useFeedbackStore.setState({ toast });
  setTimeout(() => dismissToast(toast), durationsMs.toast);
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  console.warn(error);
  return sharedText.unexpectedError;
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error), tone: 'error' });
}

export function showCelebration(celebration: Celebration): void {
  useFeedbackStore.setState({ celebration });
  setTimeout(() => {
    if (useFeedbackStore.getState().celebration !== celebration) return;
    useFeedbackStore.setState({ celebration: null });
  }, durationsMs.celebration);
}
