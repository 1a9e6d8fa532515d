import { daysInWeek } from 'date-fns/constants';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatDayHeading,
  listDatesEndingOn,
  parseCalendarDate,
  toCalendarDate,
} from '@/lib/domain/calendar';
import { getServices } from '@/lib/services/registry';
import type { CalendarDate } from '@/types/records';

const DAY_WIDTH = 44;

interface MealDayPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  /** Later than `today` while the partner's time zone is a day ahead. */
  latestDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

interface DayButtonProps {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  onPress(): void;
}

function DayButton({ date, isSelected, isToday, onPress }: DayButtonProps) {
  const numberColor = isToday ? 'accent' : 'textPrimary';
  return (
    <Pressable
      role="radio"
      aria-label={formatCalendarDate(date, 'EEEE, MMMM d')}
      aria-checked={isSelected}
      onPress={onPress}
      className="items-center active:opacity-70"
      style={{ width: DAY_WIDTH }}
    >
      <View className={`w-10 items-center rounded-[18px] py-1.5 ${isSelected ? 'bg-accent' : ''}`}>
        <AppText variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {formatCalendarDate(date, 'EEEEE')}
        </AppText>
        <AppText variant="heading" color={isSelected ? 'onAccent' : numberColor}>
          {formatCalendarDate(date, 'd')}
        </AppText>
      </View>
    </Pressable>
  );
}

/** A strip of seven days, arrows that move it by a week, and the phone's calendar for any date. */
export function MealDayPicker({ date, today, latestDate, onChange }: MealDayPickerProps) {
  const { DatePicker } = getServices();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_CONTENT_STYLE.paddingHorizontal;
  const weekIndex = Math.floor(countDaysBetween(date, latestDate) / daysInWeek);
  const lastStripDate = addCalendarDays(latestDate, -weekIndex * daysInWeek);

  function selectDate(nextDate: CalendarDate) {
    playSelectionHaptic();
    onChange(nextDate);
  }

  return (
    <View className="gap-2">
      {/* The arrows overlay the row, so that iOS can expand its calendar to the full width. */}
      <View>
        <DatePicker
          key={date}
          mode="date"
          label="Day"
          value={parseCalendarDate(date)}
          maximumDate={parseCalendarDate(latestDate)}
          onChange={(value) => selectDate(toCalendarDate(value))}
        >
          <View className="min-h-11 flex-row items-center gap-1.5 pr-28">
            <AppText variant="heading" className="shrink">
              {formatDayHeading(date, today)}
            </AppText>
            <Icon name="chevron-down" color="textSecondary" size={16} />
          </View>
        </DatePicker>
        <View className="absolute right-0 top-0 flex-row gap-2">
          <IconButton
            icon="chevron-back"
            label="Previous week"
            onPress={() => selectDate(addCalendarDays(date, -daysInWeek))}
          />
          <IconButton
            icon="chevron-forward"
            label="Next week"
            isDisabled={weekIndex === 0}
            onPress={() => selectDate(addCalendarDays(date, daysInWeek))}
          />
        </View>
      </View>
      {/* On a narrow phone the strip extends into the gutters, so that no day shrinks. */}
      <View
        role="radiogroup"
        aria-label="Days"
        className="flex-row justify-between self-center"
        style={{ width: Math.max(contentWidth, daysInWeek * DAY_WIDTH) }}
      >
        {listDatesEndingOn(lastStripDate, daysInWeek).map((stripDate) => (
          <DayButton
            key={stripDate}
            date={stripDate}
            isSelected={stripDate === date}
            isToday={stripDate === today}
            onPress={() => selectDate(stripDate)}
          />
        ))}
      </View>
    </View>
  );
}
