import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/constants/navigation';

/** The layout of a tab or route group whose screens draw their own title bars. */
export function ScreenStack() {
  return <Stack screenOptions={stackScreenOptions} />;
}
