import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { textInputDefaults } from '@/components/shared/form/TextField';
import { Icon } from '@/components/shared/Icon';

interface SearchInputProps extends TextInputProps {
  label: string;
  /** A button at the end of the field. */
  trailing?: ReactNode;
}

export function SearchInput({ label, trailing, ...inputProps }: SearchInputProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-borderDefault bg-surfaceRaised pl-4 pr-0.5">
      <Icon name="search" color="textTertiary" size={18} />
      <TextInput
        {...textInputDefaults}
        {...inputProps}
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoComplete="off"
        className="min-w-0 flex-1 py-2.5 outline-none"
      />
      {trailing}
    </View>
  );
}
