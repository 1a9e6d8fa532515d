import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface SurfaceProps {
  children: ReactNode;
  /** Replaces the default padding and gap. */
  className?: string;
  onPress?(): void;
  accessibilityLabel?: string;
}

const BASE_CLASSES = 'overflow-hidden rounded-card border border-borderDefault bg-surfaceBase';

/** The rounded card. With `onPress` it is one button, and must not contain another. */
export function Surface({
  children,
  className = 'gap-3 p-4',
  onPress,
  accessibilityLabel,
}: SurfaceProps) {
  if (!onPress) return <View className={`${BASE_CLASSES} ${className}`}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${BASE_CLASSES} active:opacity-80 ${className}`}
    >
      {children}
    </Pressable>
  );
}
