import type { IconName } from '@/components/shared/Icon';
import type { WorkoutType } from '@/types/workouts';

export const workoutIcons: Record<WorkoutType, IconName> = {
  run: 'walk',
  walk: 'footsteps',
  gym: 'barbell',
  cycling: 'bicycle',
  swim: 'water',
  yoga: 'body',
  other: 'sparkles',
};
