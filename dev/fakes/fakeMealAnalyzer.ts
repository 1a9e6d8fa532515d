import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MealAnalyzer } from '@/functions/src/services/mealAnalyzer';

import { getSampleAnalysis } from './sampleAnalyses';

/** Long enough to see the Analyzing state. */
const LATENCY_MS = 2_000;

/** Returns sample results. `#fail`, `#hang` or `#nofood` in a meal's note selects that outcome. */
export function createFakeMealAnalyzer(): MealAnalyzer {
  return {
    async analyze({ jpegBytes, mealType, note, workouts: [workout] }, signal) {
      await (note?.includes('#hang') ? once(signal, 'abort') : sleep(LATENCY_MS));
      signal.throwIfAborted();
      if (note?.includes('#fail')) throw new Error('The note contains "#fail"');
      if (note?.includes('#nofood')) return null;
      const sample = getSampleAnalysis(mealType, jpegBytes.length);
      if (!workout) return sample;
      const workoutRemark = `It also helps you recover from your ${workout.durationMin}-minute workout.`;
      return { ...sample, coaching: `${sample.coaching} ${workoutRemark}` };
    },
  };
}
