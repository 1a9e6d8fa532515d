import { router, usePathname } from 'expo-router';

import { sharedText } from '@/constants/text';
import { formatCount } from '@/lib/domain/text';
import { useAccountStatus } from '@/lib/stores/accountStore';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useOutboxItems } from '@/lib/stores/outboxStore';

import { Notice } from './Notice';

/** Says that the phone is offline, or that changes were refused. */
export function ConnectionNotice() {
  const isOnline = useIsOnline();
  const isLinked = useAccountStatus() === 'linked';
  const isOnUnsentScreen = usePathname() === '/unsent';
  const failedCount = useOutboxItems(
    (items) =>
      new Set(items.filter(({ status }) => status === 'failed').map((item) => item.recordPath))
        .size,
  );

  if (!isOnline) {
    const message = isLinked ? sharedText.offline : "You're offline. Reconnect to continue.";
    return <Notice icon="cloud-offline-outline" message={message} />;
  }
  if (failedCount === 0 || isOnUnsentScreen) return null;
  return (
    <Notice
      icon="alert-circle"
      color="danger"
      message={`${formatCount(failedCount, 'change')} couldn't be sent`}
      onPress={() => router.push('/unsent')}
    />
  );
}
