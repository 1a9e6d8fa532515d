import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import type { ColorName } from '@/constants/colors';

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
