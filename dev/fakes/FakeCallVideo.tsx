import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { CallVideoProps } from '@/types/calls';

export function FakeCallVideo({ label }: CallVideoProps) {
  return (
    <View
      accessible
      aria-label={label}
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', padding: 8 }}
    >
      <AppText variant="caption" color="textSecondary" style={{ textAlign: 'center' }}>
        Video needs a development build
      </AppText>
    </View>
  );
}
