import { IconButton } from '@/components/shared/IconButton';
import { requestCall } from '@/lib/stores/callActions';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useCouple } from '@/lib/stores/coupleScope';

/** Stays pressable while offline, so that a tap can say why there is no call. */
export function CallButton() {
  const scope = useCouple();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={isOnline ? 'videocam-outline' : 'videocam-off-outline'}
      label={isOnline ? 'Video call' : 'Video call, unavailable offline'}
      onPress={() => void requestCall(scope)}
    />
  );
}
