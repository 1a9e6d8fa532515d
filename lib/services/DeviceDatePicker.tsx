import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { DatePickerProps } from '@/types/services';

/** Android opens its dialog; iOS expands its picker below the control. */
export function DeviceDatePicker({ label, onChange, children, ...options }: DatePickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerOptions = { ...options, onValueChange: (_: unknown, date: Date) => onChange(date) };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerOptions);
    else setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable role="button" accessibilityHint={`Change ${label}`} onPress={openPicker}>
        {children}
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerOptions}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accent}
          style={{ alignSelf: 'center' }}
        />
      )}
    </View>
  );
}
