import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/constants/navigation';
import type { AccountStatus } from '@/lib/stores/accountStore';

/** Each account status has its own routes, so a screen of another status never shows. */
export function RootStack({ status }: { status: AccountStatus }) {
  const hasProfile = status === 'linked' || status === 'unlinked';
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={status === 'linked'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(forms)" options={{ presentation: 'modal' }} />
        <Stack.Screen
          name="call"
          options={{ presentation: 'fullScreenModal', gestureEnabled: false }}
        />
      </Stack.Protected>
      <Stack.Protected guard={status === 'unlinked'}>
        <Stack.Screen name="pairing" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsProfile' || status === 'loading'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="unsent" />
      </Stack.Protected>
    </Stack>
  );
}
