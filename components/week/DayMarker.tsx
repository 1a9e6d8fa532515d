import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { useToday } from '@/lib/stores/clockStore';
import type { CalendarDate } from '@/types/records';

/** A weekday's initial under a circle, which has a flame if the day counted. */
export function DayMarker({ date, isCounted }: { date: CalendarDate; isCounted: boolean }) {
  const today = useToday();
  const uncountedClasses =
    date < today ? 'bg-surfaceRaised' : 'border border-dashed border-textTertiary/40';
  return (
    <View className="items-center gap-1">
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${isCounted ? 'bg-workouts/15' : uncountedClasses}`}
      >
        {isCounted && <Icon name="flame" color="workouts" size={15} />}
      </View>
      <AppText
        variant="caption"
        color={date === today ? 'textPrimary' : 'textTertiary'}
        weight={date === today ? 'semiBold' : 'regular'}
      >
        {formatCalendarDate(date, 'EEEEE')}
      </AppText>
    </View>
  );
}
