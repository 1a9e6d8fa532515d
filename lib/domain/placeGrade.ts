import type { PlaceGrade } from '@/types/places';

export const placeGradeLabels: Record<PlaceGrade, string> = {
  three: 'Our favorite',
  two: 'Great',
  one: 'Good',
  none: 'Not recommended',
};

export const placeGradeStarCounts: Record<PlaceGrade, number> = {
  three: 3,
  two: 2,
  one: 1,
  none: 0,
};

/** Grades the mean of the members' scores. `three` needs a mean above 4.5, so 5 and 4 give `two`. */
export function calculatePlaceGrade(firstScore: number, secondScore: number): PlaceGrade {
  const meanScore = (firstScore + secondScore) / 2;
  if (meanScore > 4.5) return 'three';
  if (meanScore >= 3.5) return 'two';
  if (meanScore >= 2.5) return 'one';
  return 'none';
}
