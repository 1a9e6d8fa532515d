import { memo } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/shared/Pill';
import { formatClockTime } from '@/lib/domain/calendar';
import { describeMessage } from '@/lib/domain/chat';
import { requestCall } from '@/lib/stores/callActions';
import { useCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import type { MessageItem } from '@/types/chat';

export const CallMessageRow = memo(function CallMessageRow({
  message,
  isOwn,
}: Pick<MessageItem, 'message' | 'isOwn'>) {
  const scope = useCouple();
  const time = formatClockTime(message.sentAt);
  return (
    <View className="flex-row justify-center px-4 pb-5 pt-2.5">
      {message.kind === 'missed_call' ? (
        <Pill
          icon="videocam-off-outline"
          color={isOwn ? 'textSecondary' : 'danger'}
          label={`Missed call · ${time} · ${isOwn ? 'Call again' : 'Call back'}`}
          onPress={() => requestCall(scope).catch(showErrorToast)}
        />
      ) : (
        <Pill icon="videocam-outline" label={`${describeMessage(message)} · ${time}`} />
      )}
    </View>
  );
});
