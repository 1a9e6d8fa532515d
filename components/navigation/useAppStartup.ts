import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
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
    Inter_200ExtraLight,
    Inter_300Light,
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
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
