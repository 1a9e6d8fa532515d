import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import {
  FormTextField,
  type ControlledProps,
  type TextFieldProps,
} from '@/components/shared/form/TextField';
import { IconButton } from '@/components/shared/IconButton';
import { MAX_NAME_LENGTH } from '@/lib/domain/account';

type CredentialFieldProps<Values extends FieldValues, Output> = ControlledProps<Values, Output> &
  Partial<TextFieldProps>;

export function NameField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label="Name"
      placeholder="What your partner calls you"
      autoComplete="given-name"
      autoCapitalize="words"
      characterLimit={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <View className="-mr-3">
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
