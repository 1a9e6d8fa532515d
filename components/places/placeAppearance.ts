import type { IconName } from '@/components/shared/Icon';
import type { ColorName } from '@/constants/colors';
import { placeGradeStarCounts } from '@/lib/domain/placeGrade';
import type { PlaceStatus } from '@/types/places';

interface StatusAppearance {
  color: ColorName;
  icon: IconName;
  starCount: number;
}

export const statusAppearances: Record<PlaceStatus, StatusAppearance> = {
  three: { color: 'meals', icon: 'star', starCount: placeGradeStarCounts.three },
  two: { color: 'meals', icon: 'star', starCount: placeGradeStarCounts.two },
  one: { color: 'meals', icon: 'star', starCount: placeGradeStarCounts.one },
  none: { color: 'textTertiary', icon: 'thumbs-down', starCount: 0 },
  yourTurn: { color: 'accent', icon: 'camera', starCount: 0 },
  waiting: { color: 'textSecondary', icon: 'hourglass', starCount: 0 },
  wantToTry: { color: 'places', icon: 'bookmark', starCount: 0 },
};

/** Indexed by `score − 1`. */
const SCORE_LABELS = ['Never again', 'Not for me', 'It was fine', 'Really good', 'Loved it'];

export function getScoreLabel(score: number): string {
  return SCORE_LABELS[score - 1] ?? '';
}
