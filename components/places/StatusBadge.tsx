import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { getTranslucentColor, type ColorName } from '@/constants/colors';
import { placeStatusLabels } from '@/lib/domain/places';
import type { PlaceStatus } from '@/types/places';

import { statusAppearances } from './placeAppearance';

export function Stars({ count, color, size }: { count: number; color: ColorName; size: number }) {
  if (count === 0) return null;
  return (
    <View className="flex-row gap-px">
      {Array.from({ length: count }, (_, index) => (
        <Icon key={index} name="star" color={color} size={size} />
      ))}
    </View>
  );
}

export function StatusBadge({ status }: { status: PlaceStatus }) {
  const { color, starCount } = statusAppearances[status];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: getTranslucentColor(color, 0.14) }}
    >
      <Stars count={starCount} color={color} size={11} />
      <AppText variant="caption" weight="medium" color={color} className="shrink">
        {placeStatusLabels[status]}
      </AppText>
    </View>
  );
}
