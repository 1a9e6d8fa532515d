import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/shared/Screen';

/** The layout of every call state without video: content above, actions within thumb reach. */
export function CallFrame({ actions, children }: { actions: ReactNode; children: ReactNode }) {
  return (
    <Screen hue="partner" edges={['top', 'bottom']}>
      {children}
      <View className="flex-row px-6 pb-8 pt-3">{actions}</View>
    </Screen>
  );
}
