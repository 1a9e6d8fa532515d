import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import {
  formatCalendarDate,
  formatClockTime,
  parseCalendarDate,
  toCalendarDate,
} from '@/lib/domain/calendar';
import { getServices } from '@/lib/services/registry';
import type { CalendarDate } from '@/types/records';
import type { DatePickerProps } from '@/types/services';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field, getFieldBoxClasses } from './Field';
import type { ControlledProps } from './TextField';

type DateTimeFieldProps = Omit<DatePickerProps, 'children'> & { error?: string };

/** Edits the date or the time of day of a `Date` with the phone's own picker. */
export function DateTimeField({ error, ...pickerProps }: DateTimeFieldProps) {
  const { DatePicker } = getServices();
  const { mode, label, value } = pickerProps;
  return (
    <Field label={label} error={error}>
      <DatePicker {...pickerProps}>
        <View className={getFieldBoxClasses(error)}>
          <AppText className="flex-1">
            {mode === 'date'
              ? formatCalendarDate(toCalendarDate(value), 'EEE, MMM d, yyyy')
              : formatClockTime(value.getTime())}
          </AppText>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="textTertiary" />
        </View>
      </DatePicker>
    </Field>
  );
}

/** A date picker bound to a react-hook-form field that holds a `CalendarDate`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  latestDate,
}: ControlledProps<Values, Output> & { label: string; latestDate?: CalendarDate }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      mode="date"
      label={label}
      error={fieldState.error?.message}
      value={parseCalendarDate(field.value)}
      maximumDate={latestDate ? parseCalendarDate(latestDate) : undefined}
      onChange={(date) => field.onChange(toCalendarDate(date))}
    />
  );
}
