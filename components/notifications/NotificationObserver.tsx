import { useEffect, useEffectEvent } from 'react';

import { useOpenRoute } from '@/components/navigation/useOpenRoute';
import { CoupleProvider } from '@/components/shared/CoupleProvider';
import { getServices } from '@/lib/services/registry';
import { useAccountStatus } from '@/lib/stores/accountStore';
import { useReadReceiptSync } from '@/lib/stores/chatReadState';
import { usePushRegistration } from '@/lib/stores/pushRegistration';

import { useCheerBanners, useMessageBanners } from './inAppBanners';

/** The phone keeps the tap that launched the app, so it is handled once the account has loaded. */
function useNotificationTaps() {
  const status = useAccountStatus();
  const openRoute = useEffectEvent(useOpenRoute());
  useEffect(() => {
    if (status === 'loading') return;
    return getServices().notificationClient.observeTaps((route) => {
      // Every notification is about the couple, whose routes exist only while linked.
      if (status === 'linked') openRoute(route);
    });
  }, [status]);
}

function PartnerActivityObserver() {
  useMessageBanners();
  useCheerBanners();
  useReadReceiptSync();
  return null;
}

export function NotificationObserver() {
  usePushRegistration();
  useNotificationTaps();
  return (
    <CoupleProvider>
      <PartnerActivityObserver />
    </CoupleProvider>
  );
}
