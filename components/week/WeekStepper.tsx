import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { IconButton } from '@/components/shared/IconButton';
import { toCalendarDate } from '@/lib/domain/calendar';
import { addWeeks, formatWeekRange, getWeekStart } from '@/lib/domain/week';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';

interface WeekStepperProps {
  /** 0 is the current week, and −1 the one before. */
  weekOffset: number;
  onChange(weekOffset: number): void;
}

function describeOffset(weekOffset: number): string {
  if (weekOffset === 0) return 'This week';
  return weekOffset === -1 ? 'Last week' : `${-weekOffset} weeks ago`;
}

export function WeekStepper({ weekOffset, onChange }: WeekStepperProps) {
  const { startDate, createdAt } = useCouple().couple;
  const today = useToday();
  const weekStart = addWeeks(getWeekStart(today), weekOffset);
  const hasEarlierWeek = weekStart > startDate || weekStart > toCalendarDate(createdAt);

  function stepWeek(weekCount: number) {
    playSelectionHaptic();
    onChange(weekOffset + weekCount);
  }

  return (
    <View className="flex-row items-center gap-2 rounded-full border border-borderDefault bg-surfaceBase p-1">
      <IconButton
        icon="arrow-back"
        label="Earlier week"
        isDisabled={!hasEarlierWeek}
        onPress={() => stepWeek(-1)}
      />
      <View accessible role="status" className="flex-1">
        <AppText variant="heading" className="text-center">
          {describeOffset(weekOffset)}
        </AppText>
        <AppText variant="caption" color="textSecondary" className="text-center">
          {formatWeekRange(weekStart, today)}
        </AppText>
      </View>
      <IconButton
        icon="arrow-forward"
        label="Later week"
        isDisabled={weekOffset === 0}
        onPress={() => stepWeek(1)}
      />
    </View>
  );
}
