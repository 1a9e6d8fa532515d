import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { PartnerLocalTime } from '@/components/shared/PartnerLocalTime';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { useClockStore, useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'good morning';
  return hour >= 12 && hour < 18 ? 'good afternoon' : 'good evening';
}

export function HomeHeader() {
  const { me } = useCouple();
  const today = useToday();
  const greeting = useClockStore(({ now }) => getGreeting(new Date(now).getHours()));
  return (
    <View className="flex-row items-center gap-3 pt-4">
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" color="textSecondary">
          {formatCalendarDate(today, 'EEEE, MMMM d')}
        </AppText>
        <AppText role="heading" variant="subtitle" numberOfLines={3}>
          {greeting}, {me.displayName.toLowerCase()}
        </AppText>
        <PartnerLocalTime />
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}
