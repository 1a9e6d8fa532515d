import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  Keyboard,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { isCallMessage } from '@/lib/domain/chat';
import { buildTimeline, type Conversation } from '@/lib/domain/chatTimeline';
import { markMessagesSeen } from '@/lib/stores/chatReadState';
import { useMessages } from '@/lib/stores/chatStore';
import { useCouple } from '@/lib/stores/coupleScope';
import type { TimelineItem } from '@/types/chat';

import { CallMessageRow } from './CallMessageRow';
import { HistoryHeader } from './HistoryHeader';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { SeparatorRow } from './SeparatorRow';
import { useMessageOverlays } from './useMessageOverlays';

/** Within this fraction of the viewport from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // The next message's offset correction would cancel an animation short of the end.
  animateAutoScrollToBottom: false,
};

const getItemKey = ({ key }: TimelineItem) => key;
const getItemType = (item: TimelineItem) =>
  item.type === 'message' ? item.message.kind : item.type;

/** FlashList remounts its scroll view when this changes, so `offset` comes from `overrideProps`. */
const renderScrollView = (props: ScrollViewProps) => <KeyboardChatScrollView {...props} />;

interface MessageListProps {
  conversation: Conversation;
  isChatOpen: boolean;
  tabBarHeight: number;
}

export function MessageList({ conversation, isChatOpen, tabBarHeight }: MessageListProps) {
  const { couple, me, partner } = useCouple();
  const { hasMore, loadMore } = useMessages();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const { overlays, openActions, openPhoto } = useMessageOverlays(conversation);
  const items = useMemo(
    () => buildTimeline(conversation, me.id, hasMore),
    [conversation, me.id, hasMore],
  );

  // KeyboardChatScrollView ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  const latestReceived = conversation.delivered.findLast(({ senderId }) => senderId === partner.id);
  const seenAt = isChatOpen && isAtLatest ? latestReceived?.sentAt : undefined;
  useEffect(() => {
    if (seenAt !== undefined) markMessagesSeen(couple.id, seenAt);
  }, [couple.id, seenAt]);

  const scrollToLatest = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);

  const latestQueuedId = conversation.queued.at(-1)?.id;
  useEffect(() => {
    if (latestQueuedId) scrollToLatest();
  }, [latestQueuedId, scrollToLatest]);

  // FlashList's own autoscroll misses messages that arrive in a burst or while the tab is hidden.
  const latestDeliveredId = conversation.delivered.at(-1)?.id;
  const followLatest = useEffectEvent(() => {
    if (isAtLatest) scrollToLatest();
  });
  useEffect(() => {
    if (isChatOpen) followLatest();
  }, [isChatOpen, latestDeliveredId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement: viewport } = nativeEvent;
    const distanceToEnd = contentSize.height - viewport.height - contentOffset.y;
    setIsAtLatest(distanceToEnd <= viewport.height * FOLLOW_THRESHOLD);
  }

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) => {
      if (item.type === 'separator') {
        return <SeparatorRow date={item.date} startedAt={item.startedAt} />;
      }
      if (isCallMessage(item.message)) {
        return <CallMessageRow message={item.message} isOwn={item.isOwn} />;
      }
      // A React key on the row would stop FlashList from recycling it.
      const { type, key, ...rowProps } = item;
      return <MessageRow {...rowProps} onOpenActions={openActions} onOpenPhoto={openPhoto} />;
    },
    [openActions, openPhoto],
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={HistoryHeader}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={loadMore}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        renderScrollComponent={renderScrollView}
        overrideProps={{ offset: tabBarHeight }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtLatest && <JumpToLatestButton tabBarHeight={tabBarHeight} onPress={scrollToLatest} />}
      {overlays}
    </View>
  );
}
