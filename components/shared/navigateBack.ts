import { router } from 'expo-router';

import { getFirstRoute } from '@/lib/stores/firstRoute';

/** A screen that a link or notification opened has nothing behind it, and goes to the first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(getFirstRoute());
}
