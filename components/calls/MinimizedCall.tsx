import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { openCallScreen } from '@/lib/stores/callActions';
import { isCallInProgress, useCallStore } from '@/lib/stores/callStore';
import { showToast } from '@/lib/stores/feedbackStore';

import { CallStatusText } from './CallStatusText';
import { describeEndedCall } from './callText';

/** Represents the call while its screen is closed: a bar above the tabs, and a toast when it ends. */
export function MinimizedCall() {
  const isCallScreenOpen = usePathname() === '/call';
  const isMinimized = useCallStore(({ status }) => isCallInProgress(status) && !isCallScreenOpen);
  const isMuted = useCallStore((state) => state.isMuted);

  useEffect(() => {
    if (!isMinimized) return;
    return useCallStore.subscribe(({ status, isIncoming }) => {
      if (status.phase !== 'ended') return;
      const { title, detail } = describeEndedCall(status, isIncoming);
      showToast(detail ? { title, message: detail } : { message: title });
    });
  }, [isMinimized]);

  if (!isMinimized) return null;
  return (
    <Pressable
      role="button"
      onPress={openCallScreen}
      className="min-h-11 flex-row items-center gap-2 bg-success px-6 py-1 active:opacity-70"
    >
      <Icon name={isMuted ? 'mic-off' : 'videocam'} color="onAccent" size={18} />
      <AppText variant="secondary" weight="semiBold" color="onAccent" className="grow">
        Return to call
      </AppText>
      <CallStatusText variant="secondary" color="onAccent" numberOfLines={1} className="shrink" />
    </Pressable>
  );
}
