import '../global.css';

import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountObserver } from '@/components/account/AccountObserver';
import { MilestoneObserver } from '@/components/milestones/MilestoneObserver';
import { RootStack } from '@/components/navigation/RootStack';
import { useAppStartup } from '@/components/navigation/useAppStartup';
import { NotificationObserver } from '@/components/notifications/NotificationObserver';
import { WidgetObserver } from '@/components/widget/WidgetObserver';
import { colors } from '@/constants/colors';
import { useAccountStatus } from '@/lib/stores/accountStore';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/shared/ScreenErrorBoundary';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function AppLayout() {
  const isReady = useAppStartup();
  const status = useAccountStatus();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="light" />
          <RootStack status={status} />
          <AccountObserver />
          <MilestoneObserver />
          <NotificationObserver />
          <WidgetObserver />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
