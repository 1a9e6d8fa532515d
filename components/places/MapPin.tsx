import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { colors, getTranslucentColor } from '@/constants/colors';
import type { PlaceStatus } from '@/types/places';

import { statusAppearances } from './placeAppearance';
import { Stars } from './Stars';

/** `status` is omitted for a position that is not a place yet. */
export function MapPin({ status, isSelected }: { status?: PlaceStatus; isSelected: boolean }) {
  const { color, icon, starCount } = status
    ? statusAppearances[status]
    : ({ color: 'accent', icon: 'restaurant', starCount: 0 } as const);
  const symbolColor = isSelected ? 'onAccent' : color;
  return (
    <View
      className="h-11 min-w-11 items-center justify-center rounded-full px-1.5"
      style={{ backgroundColor: getTranslucentColor(color, isSelected ? 0.25 : 0) }}
    >
      <View
        className="h-8 min-w-8 items-center justify-center rounded-full border-[1.5px] px-1.5"
        style={{
          borderColor: colors[color],
          backgroundColor: colors[isSelected ? color : 'background'],
        }}
      >
        {starCount > 0 ? (
          <Stars count={starCount} color={symbolColor} size={11} />
        ) : (
          <Icon name={icon} color={symbolColor} size={15} />
        )}
      </View>
    </View>
  );
}

export function ClusterPin({ count, isSelected }: { count: number; isSelected: boolean }) {
  return (
    <View className="h-11 min-w-11 items-center justify-center rounded-full bg-places/25 px-1.5">
      <View
        className={`h-8 min-w-8 items-center justify-center rounded-full px-1.5 ${isSelected ? 'bg-textPrimary' : 'bg-places'}`}
      >
        <AppText variant="secondary" weight="semiBold" color="onAccent" allowFontScaling={false}>
          {count}
        </AppText>
      </View>
    </View>
  );
}
