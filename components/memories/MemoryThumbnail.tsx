import { IconTile, type IconName } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { workoutIcons } from '@/components/workouts/workoutIcons';
import type { ColorName } from '@/constants/colors';
import type { Memory } from '@/types/memories';

export function getMemoryIcon(memory: Memory): { name: IconName; color: ColorName } {
  switch (memory.kind) {
    case 'trip':
      return { name: 'airplane', color: 'trips' };
    case 'place':
      return { name: 'location', color: 'places' };
    case 'meal':
      return { name: 'restaurant', color: 'meals' };
    case 'workout':
      return { name: workoutIcons[memory.workoutType], color: 'workouts' };
  }
}

export function MemoryThumbnail({ memory, isLarge }: { memory: Memory; isLarge: boolean }) {
  if (!memory.photoPath) return <IconTile {...getMemoryIcon(memory)} size={isLarge ? 64 : 44} />;
  return (
    <Photo
      photo={memory.photoPath}
      className={`rounded-inner ${isLarge ? 'h-[64px] w-[64px]' : 'h-[44px] w-[44px]'}`}
    />
  );
}
