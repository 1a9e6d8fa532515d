import { router } from 'expo-router';

/** A screen that a link or notification opened has nothing behind it, and goes to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
