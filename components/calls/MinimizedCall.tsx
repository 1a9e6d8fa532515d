import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { openCallScreen } from '@/lib/stores/callActions';
import { isCallInProgress, useCallStore } from '@/lib/stores/callStore';
import { showToast } from '@/lib/stores/feedbackStore';

import { CallStatusText } from './CallStatusText';
import { describeEndedCall } from './callText';

/** Represents the call while its screen is closed: a way back to it, and a toast when it ends. */
export function MinimizedCall() {
  const isInProgress = useCallStore(({ status }) => isCallInProgress(status));
  const isMuted = useCallStore((state) => state.isMuted);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isInProgress) return;
    return useCallStore.subscribe(({ status, isIncoming }) => {
      if (status.phase !== 'ended') return;
      const { title, detail } = describeEndedCall(status, isIncoming);
      showToast(detail ? { title, message: detail } : { message: title });
    });
  }, [isInProgress]);

  if (!isInProgress) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center"
      style={{ top: insets.top }}
    >
      <Pressable role="button" onPress={openCallScreen} className="min-h-11 pt-1 active:opacity-70">
        <View className="flex-row items-center gap-1.5 rounded-full bg-success px-3 py-1">
          <Icon name={isMuted ? 'mic-off' : 'videocam'} color="onAccent" size={14} />
          <AppText variant="caption" weight="semiBold" color="onAccent">
            Return to call
          </AppText>
          <CallStatusText variant="caption" color="onAccent" />
        </View>
      </Pressable>
    </View>
  );
}
