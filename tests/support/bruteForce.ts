import { addCalendarDays } from '@/lib/domain/calendar';

/** Counts back from the latest date on which two different users have a workout. */
export function countStreakByBruteForce(workouts) {
  const isShared = (date) =>
    new Set(workouts.filter(({ performedOn }) => performedOn === date).map(({ userId }) => userId))
      .size === 2;
  const latestDate = workouts
    .map(({ performedOn }) => performedOn)
    .filter(isShared)
    .sort()
    .at(-1);
  let dayCount = 0;
  while (latestDate && isShared(addCalendarDays(latestDate, -dayCount))) dayCount += 1;
  return dayCount;
}
