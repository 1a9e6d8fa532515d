import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { getTranslucentColor, type ColorName } from '@/constants/colors';

import { CelebrationOverlay } from './CelebrationOverlay';
import { ToastOverlay } from './ToastOverlay';

/** The content padding of a scrolling screen, for lists too. */
export const SCREEN_CONTENT_STYLE = { paddingHorizontal: 24, paddingBottom: 24 } as const;

interface ScreenProps {
  /** The feature's color, which tints the top of the screen. */
  hue: ColorName;
  /** The safe-area edges to keep clear. Inside a tab, the tab bar covers the bottom one. */
  edges?: Edge[];
  children: ReactNode;
}

export function Screen({ hue, edges = ['top'], children }: ScreenProps) {
  // Each screen draws the overlays itself, because a native modal covers the root view.
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-background">
      <LinearGradient
        colors={[getTranslucentColor(hue, 0.19), getTranslucentColor(hue, 0)]}
        style={{ position: 'absolute', left: 0, right: 0, height: 320, pointerEvents: 'none' }}
      />
      <SafeAreaView edges={edges} style={{ flex: 1 }}>
        {children}
      </SafeAreaView>
      {isFocused && <CelebrationOverlay />}
      {isFocused && <ToastOverlay />}
    </View>
  );
}

export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...SCREEN_CONTENT_STYLE, gap: 14, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
