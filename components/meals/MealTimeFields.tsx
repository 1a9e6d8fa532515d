import { millisecondsInMinute } from 'date-fns/constants';

import { DateTimeField } from '@/components/shared/form/DateField';
import { Notice } from '@/components/shared/Notice';
import { formatClockTime, formatDayHeading, toCalendarDate } from '@/lib/domain/calendar';
import { useClockStore } from '@/lib/stores/clockStore';
import type { Instant } from '@/types/records';

/** A photo that was taken closer than this to the meal's time is not worth a suggestion. */
const MIN_SUGGESTION_GAP_MS = 15 * millisecondsInMinute;

interface MealTimeFieldsProps {
  value: Instant;
  photoTakenAt: Instant | null;
  error?: string;
  onChange(value: Instant): void;
}

/** The fields are stacked because iOS expands each picker to the full width below its field. */
export function MealTimeFields({ value, photoTakenAt, error, onChange }: MealTimeFieldsProps) {
  const now = useClockStore((state) => state.now);
  const pickerProps = {
    value: new Date(value),
    onChange: (date: Date) => onChange(date.getTime()),
  };
  const hasSuggestion =
    photoTakenAt !== null &&
    photoTakenAt < now &&
    Math.abs(photoTakenAt - value) > MIN_SUGGESTION_GAP_MS;
  return (
    <>
      {hasSuggestion && (
        <Notice
          icon="time-outline"
          color="meals"
          message={`Use the photo's time: ${formatDayHeading(toCalendarDate(photoTakenAt), toCalendarDate(now))}, ${formatClockTime(photoTakenAt)}`}
          onPress={() => onChange(photoTakenAt)}
        />
      )}
      <DateTimeField
        {...pickerProps}
        mode="date"
        label="Date"
        maximumDate={new Date(Math.max(now, value))}
      />
      <DateTimeField {...pickerProps} mode="time" label="Time" error={error} />
    </>
  );
}
