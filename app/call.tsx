import { Redirect, useNavigation } from 'expo-router';

import { CallView } from '@/components/calls/CallView';
import { CoupleProvider } from '@/components/shared/CoupleProvider';

export default function CallScreen() {
  // A link can open this route without the tabs, whose observer reopens it if a call is ringing.
  if (!useNavigation().canGoBack()) return <Redirect href="/" />;
  return (
    <CoupleProvider>
      <CallView />
    </CoupleProvider>
  );
}
