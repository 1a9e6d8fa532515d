import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { View } from 'react-native';

import type { DatePickerProps } from '@/types/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Lays a transparent browser input over the control. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, label, value, minimumDate, maximumDate, onChange, children } = props;
  const pattern = PATTERNS[mode];

  function handleChange(text: string) {
    const date = parse(text, pattern, value);
    if (!isValid(date)) return;
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    onChange(date);
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleChange(event.currentTarget.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, colorScheme: 'dark' }}
      />
    </View>
  );
}
