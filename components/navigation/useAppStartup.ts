import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAccountStore } from '@/lib/stores/accountStore';
import { startStores } from '@/lib/stores/lifecycle';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the phone's stored data are loaded. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_200ExtraLight: require('@/assets/fonts/Inter_200ExtraLight.ttf'),
    Inter_300Light: require('@/assets/fonts/Inter_300Light.ttf'),
    Inter_400Regular: require('@/assets/fonts/Inter_400Regular.ttf'),
    Inter_500Medium: require('@/assets/fonts/Inter_500Medium.ttf'),
    Inter_600SemiBold: require('@/assets/fonts/Inter_600SemiBold.ttf'),
    ...Ionicons.font,
  });
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isSignInKnown = useAccountStore(({ authUser }) => authUser !== undefined);
  const isReady = (areFontsLoaded || fontError !== null) && areStoresLoaded && isSignInKnown;

  useEffect(() => {
    const startup = startStores();
    void startup.then(() => setAreStoresLoaded(true));
    return () => void startup.then((stopStores) => stopStores());
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
