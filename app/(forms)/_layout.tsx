import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoupleProvider } from '@/components/shared/CoupleProvider';
import { ScreenStack } from '@/components/shared/ScreenStack';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/shared/ScreenErrorBoundary';

export default function FormsLayout() {
  // An iOS sheet has its own safe area, without the status bar.
  return (
    <SafeAreaProvider>
      <CoupleProvider>
        <ScreenStack />
      </CoupleProvider>
    </SafeAreaProvider>
  );
}
