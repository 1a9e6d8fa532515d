import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { Surface } from '@/components/shared/Surface';
import { getTranslucentColor } from '@/constants/colors';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';

export function DayCountCard() {
  const { couple, me, partner } = useCouple();
  const dayCount = calculateDayCount(couple.startDate, useToday());
  return (
    <Surface className="p-5">
      <LinearGradient
        colors={[getTranslucentColor('accent', 0.24), getTranslucentColor('partner', 0.2)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText variant="display" maxFontSizeMultiplier={1}>
          D+{dayCount}
        </AppText>
        <AvatarPair me={me} partner={partner} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        Together since {formatCalendarDate(couple.startDate)}
      </AppText>
    </Surface>
  );
}
