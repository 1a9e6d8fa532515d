import { router, useSegments } from 'expo-router';

/** The routes of notifications and banners that are not inside a tab. */
const ROUTES_ABOVE_TABS = ['/call', '/unsent', '/settings'];

/** Returns a function that opens a notification's or banner's route from any screen. */
export function useOpenRoute(): (route: string) => void {
  const [rootSegment] = useSegments();
  return (route) => {
    const areTabsCovered = rootSegment !== '(tabs)' && router.canDismiss();
    // From above the tabs, `navigate` would push a second set of tabs with its own observers.
    if (areTabsCovered && !ROUTES_ABOVE_TABS.some((prefix) => route.startsWith(prefix)))
      router.dismissTo(route);
    else router.navigate(route);
  };
}
