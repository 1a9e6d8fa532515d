import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { getTranslucentColor } from '@/constants/colors';
import { placeStatusLabels } from '@/lib/domain/places';
import type { PlaceStatus } from '@/types/places';

import { statusAppearances } from './placeAppearance';
import { Stars } from './Stars';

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
