import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Field } from '@/components/shared/form/Field';
import { extractInviteCode, INVITE_CODE_LENGTH } from '@/lib/domain/inviteCode';

interface InviteCodeFieldProps {
  value: string;
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** One invisible input over six boxes, so that typing, deleting and pasting work as usual. */
export function InviteCodeField({ value, error, onChange, onSubmit }: InviteCodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characters = Array.from(extractInviteCode(value));
  const activeIndex = isFocused ? Math.min(characters.length, INVITE_CODE_LENGTH - 1) : -1;
  const restingBorder = error ? 'border-danger' : 'border-borderDefault';
  const hint =
    characters.length > INVITE_CODE_LENGTH
      ? `${characters.length} / ${INVITE_CODE_LENGTH}`
      : undefined;
  return (
    <Field label="Partner's code" error={error} hint={hint}>
      <View className="flex-row gap-2">
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            className={`h-[58px] flex-1 items-center justify-center rounded-inner border bg-surfaceBase ${index === activeIndex ? 'border-accent' : restingBorder}`}
          >
            <AppText variant="statistic">{characters[index]}</AppText>
          </View>
        ))}
        <TextInput
          aria-label="Partner's code"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          keyboardAppearance="dark"
          returnKeyType="go"
          caretHidden
          // iOS ignores touches on a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
