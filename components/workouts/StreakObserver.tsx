import { useEffect, useRef } from 'react';

import { showCelebration } from '@/lib/stores/feedbackStore';
import { useStreak } from '@/lib/stores/workoutStore';

/** Celebrates when the streak grows, including growth since the previous launch. */
export function StreakObserver() {
  const { summary, dayCount, isLoaded } = useStreak();
  const previousSummary = useRef(isLoaded ? summary : null);

  useEffect(() => {
    if (!isLoaded) return;
    const previous = previousSummary.current;
    previousSummary.current = summary;
    if (!previous || dayCount === 0) return;
    const hasNewDate = (summary.lastCountedDate ?? '') > (previous.lastCountedDate ?? '');
    if (hasNewDate)
      showCelebration({ title: `day ${dayCount} counts`, message: 'You both showed up.' });
  }, [summary, dayCount, isLoaded]);

  return null;
}
