import type { IconName } from '@/components/shared/Icon';
import type { ColorName } from '@/constants/colors';

export interface ArchiveSection {
  /** Also the name of the section's route. */
  name: string;
  title: string;
  icon: IconName;
  color: ColorName;
}

export const archiveSections = {
  messages: { name: 'messages', title: 'Messages', icon: 'chatbubble', color: 'partner' },
  workouts: { name: 'workouts', title: 'Workouts', icon: 'barbell', color: 'workouts' },
  meals: { name: 'meals', title: 'Meals', icon: 'restaurant', color: 'meals' },
  places: { name: 'places', title: 'Places', icon: 'location', color: 'places' },
  trips: { name: 'trips', title: 'Trips', icon: 'images', color: 'trips' },
} satisfies Record<string, ArchiveSection>;
