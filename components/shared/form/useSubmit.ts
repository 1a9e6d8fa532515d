import { useRef, useState } from 'react';

import { getUserMessage } from '@/lib/stores/feedbackStore';

/** Runs `action` one call at a time, so a double tap submits once, and keeps its error message. */
export function useSubmit<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string | null>(null);

  async function submit(...args: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setSubmitError(null);
    try {
      await action(...args);
    } catch (error) {
      setSubmitError(getUserMessage(error));
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, submitError };
}
