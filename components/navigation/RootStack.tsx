import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/constants/navigation';
import type { AccountStatus } from '@/lib/stores/accountStore';
import { useCurrentUser } from '@/lib/stores/profile';

/** Each account status has its own routes, so a screen of another status never shows. */
export function RootStack({ status }: { status: AccountStatus }) {
  const needsReview = useCurrentUser()?.needsReview === true;
  const isLinked = status === 'linked' && !needsReview;
  const isUnlinked = status === 'unlinked' && !needsReview;
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={isLinked}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(forms)" options={{ presentation: 'modal' }} />
        <Stack.Screen
          name="call"
          options={{ presentation: 'fullScreenModal', gestureEnabled: false }}
        />
      </Stack.Protected>
      <Stack.Protected guard={isUnlinked}>
        <Stack.Screen name="pairing" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsProfile' || status === 'loading' || needsReview}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={isLinked || isUnlinked}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="unsent" />
      </Stack.Protected>
      {/* Last, because a closed route falls back to the first open one. */}
      <Stack.Screen name="magic-link" />
    </Stack>
  );
}
