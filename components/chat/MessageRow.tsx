import { memo } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Photo } from '@/components/shared/Photo';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { formatClockTime, formatDayHeading, toCalendarDate } from '@/lib/domain/calendar';
import { isEmojiOnly } from '@/lib/domain/messageText';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { useSyncState } from '@/lib/stores/outboxStore';
import type { Message, MessageItem } from '@/types/chat';

import { MessageText } from './MessageText';

const BUBBLE_RADIUS = 20;
const JOINED_RADIUS = 6;
const PHOTO_WIDTH = 220;

/** Panoramas and long screenshots are cropped to this range in the list. */
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

interface MessageRowProps extends Omit<MessageItem, 'type' | 'key'> {
  onOpenActions(message: Message): void;
  onOpenPhoto(message: Message): void;
}

/** The corners on the sender's side are tight, except at the top of a group. */
function getCornerStyle(isOwn: boolean, isGroupStart: boolean): ViewStyle {
  const topRadius = isGroupStart ? BUBBLE_RADIUS : JOINED_RADIUS;
  return {
    borderTopLeftRadius: isOwn ? BUBBLE_RADIUS : topRadius,
    borderTopRightRadius: isOwn ? topRadius : BUBBLE_RADIUS,
    borderBottomLeftRadius: isOwn ? BUBBLE_RADIUS : JOINED_RADIUS,
    borderBottomRightRadius: isOwn ? JOINED_RADIUS : BUBBLE_RADIUS,
  };
}

interface BubbleContentProps extends Pick<MessageItem, 'message' | 'isOwn'> {
  isSynced: boolean;
  onLongPress(): void;
}

function BubbleContent({ message, isOwn, isSynced, onLongPress }: BubbleContentProps) {
  if (message.imagePath) {
    const { imageAspectRatio = 1 } = message;
    const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, imageAspectRatio));
    return (
      <View style={{ width: PHOTO_WIDTH, height: Math.round(PHOTO_WIDTH / aspectRatio) }}>
        <Photo photo={message.imagePath} className="flex-1" />
      </View>
    );
  }
  const text = message.body ?? '';
  if (isEmojiOnly(text)) {
    return <AppText style={{ fontSize: 40, lineHeight: 52 }}>{text}</AppText>;
  }
  const ownBackground = isSynced ? 'bg-accent' : 'bg-accent/75';
  return (
    <View className={`min-w-11 px-3.5 py-2.5 ${isOwn ? ownBackground : 'bg-partner/15'}`}>
      <MessageText text={text} isOwn={isOwn} onLongPress={onLongPress} />
    </View>
  );
}

function Receipt({ message: { readAt } }: { message: Message }) {
  const today = useToday();
  const readDate = readAt === null ? today : toCalendarDate(readAt);
  const dayText = readDate === today ? '' : `${formatDayHeading(readDate, today)} · `;
  return (
    <AppText variant="caption" color="textTertiary" className="pb-1 pt-0.5">
      {readAt === null ? 'Sent' : `Read ${dayText}${formatClockTime(readAt)}`}
    </AppText>
  );
}

/** Every prop keeps its identity until it changes, so a new message renders only its neighbours. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, isOwn, isGroupStart, isGroupEnd, receipt, onOpenActions, onOpenPhoto } = props;
  const { partner } = useCouple();
  const syncState = useSyncState(message.documentPath);
  const isSynced = syncState === 'synced';
  const isPhoto = message.kind === 'image';
  const senderName = isOwn ? 'You' : partner.displayName;
  const openActions = () => onOpenActions(message);

  return (
    <View
      className={`gap-0.5 px-6 ${isOwn ? 'items-end' : 'items-start'} ${isGroupEnd ? 'pb-3' : 'pb-1'}`}
    >
      <Pressable
        testID="message-bubble"
        role={isPhoto ? 'button' : 'group'}
        aria-label={`${senderName}: ${message.body ?? 'Photo'}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openActions}
        onPress={isPhoto ? () => onOpenPhoto(message) : undefined}
        onLongPress={openActions}
        delayLongPress={300}
        hitSlop={2}
        className="max-w-[85%] overflow-hidden active:opacity-80"
        style={getCornerStyle(isOwn, isGroupStart)}
      >
        <BubbleContent
          message={message}
          isOwn={isOwn}
          isSynced={isSynced}
          onLongPress={openActions}
        />
      </Pressable>
      {isSynced ? (
        receipt && <Receipt message={message} />
      ) : (
        <View className="pb-1 pt-0.5">
          <SyncStatus recordPath={message.documentPath} />
        </View>
      )}
    </View>
  );
});
