import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { countCodePoints } from '@/lib/domain/text';

import { Field, getFieldBoxClasses } from './Field';

/** Shared by every text input, including those that draw their own frame. */
export const textInputDefaults = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textTertiary,
  cursorColor: colors.accent,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  style: { fontFamily: fontFamilies.regular, fontSize: 16, color: colors.textPrimary },
} as const satisfies TextInputProps;

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** In code points. A counter shows near the limit; the text is never cut. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, characterLimit = Infinity, trailing, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value?.trim() ?? '');
  const counter = length >= characterLimit * 0.8 ? `${length} / ${characterLimit}` : undefined;
  return (
    <Field label={label} error={error} hint={counter ?? hint}>
      <View className={getFieldBoxClasses(error, isFocused)}>
        <TextInput
          {...textInputDefaults}
          {...inputProps}
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`min-w-0 flex-1 py-3.5 outline-none ${inputProps.multiline ? 'max-h-48 min-h-24' : ''}`}
        />
        {trailing}
      </View>
    </Field>
  );
}

export interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} error={error?.message} {...props} />
  );
}
