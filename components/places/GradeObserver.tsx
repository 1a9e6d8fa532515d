import { useEffect, useRef } from 'react';

import { placeGradeLabels } from '@/lib/domain/placeGrade';
import { showCelebration } from '@/lib/stores/feedbackStore';
import { usePlaces } from '@/lib/stores/placeStore';

/** Celebrates when a place that was waiting earns stars, including since the previous launch. */
export function GradeObserver() {
  const { records } = usePlaces();
  const ungradedIds = useRef(new Set<string>());
  const celebratedIds = useRef(new Set<string>());

  useEffect(() => {
    for (const { id, name, grade } of records) {
      if (grade === 'none') ungradedIds.current.add(id);
      else if (ungradedIds.current.has(id) && !celebratedIds.current.has(id)) {
        celebratedIds.current.add(id);
        const title = placeGradeLabels[grade].toLowerCase();
        showCelebration({ title, message: `${name} is in your guide.` });
      }
    }
  }, [records]);

  return null;
}
