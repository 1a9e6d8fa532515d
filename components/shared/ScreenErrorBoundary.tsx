import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { MessagePanel } from './MessagePanel';

/** A layout exports this as `ErrorBoundary`, so a broken screen leaves the rest of the app usable. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-background">
      <MessagePanel
        icon="bandage-outline"
        hue="danger"
        title="This screen ran into a problem"
        message="Everything you saved is safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
