import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { colors } from '@/constants/colors';
import type { DatePickerProps } from '@/types/services';

/** Android opens its dialog; iOS shows its picker in a sheet. */
export function DeviceDatePicker({ label, onChange, children, ...options }: DatePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const pickerOptions = { ...options, onValueChange: (_: unknown, date: Date) => onChange(date) };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerOptions);
    else setIsSheetOpen(true);
  }

  return (
    <View>
      <Pressable role="button" accessibilityHint={`Change ${label}`} onPress={openPicker}>
        {children}
      </Pressable>
      <BottomSheet isOpen={isSheetOpen} title={label} onClose={closeSheet}>
        <DateTimePicker
          {...pickerOptions}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accent}
          style={{ alignSelf: 'center' }}
        />
        <ActionButton label="Done" onPress={closeSheet} />
      </BottomSheet>
    </View>
  );
}
