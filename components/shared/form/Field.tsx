import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldProps {
  label: string;
  error?: string;
  /** Shown opposite the label, such as `Optional` or a counter. */
  hint?: string;
  children: ReactNode;
}

export function getFieldBoxClasses(error: string | undefined, isFocused = false): string {
  const focusBorder = isFocused ? 'border-accent' : 'border-borderDefault';
  return `min-h-[52px] flex-row items-center gap-2 rounded-inner border bg-surfaceRaised px-4 ${error ? 'border-danger' : focusBorder}`;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" color="danger" size={16} />
      <AppText variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

/** The label above a control and the error below it. */
export function Field({ label, error, hint, children }: FieldProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color={error ? 'danger' : 'textTertiary'}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
