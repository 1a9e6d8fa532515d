import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useWindowDimensions } from 'react-native-keyboard-controller';

import { ChatHeader } from '@/components/chat/ChatHeader';
import { Composer } from '@/components/chat/Composer';
import { EmptyChat } from '@/components/chat/EmptyChat';
import { MessageList } from '@/components/chat/MessageList';
import { Screen } from '@/components/shared/Screen';
import { useConversation } from '@/lib/stores/chatStore';
import { useIsForeground } from '@/lib/stores/foregroundState';

export default function ChatScreen() {
  const { list, conversation } = useConversation();
  const isForeground = useIsForeground();
  const isChatOpen = useIsFocused() && isForeground;
  const windowHeight = useWindowDimensions().height;
  const [contentBottom, setContentBottom] = useState(windowHeight);
  // The keyboard covers the tab bar, so the composer and the list rise by that much less.
  const tabBarHeight = windowHeight - contentBottom;

  return (
    <Screen hue="partner">
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setContentBottom(layout.y + layout.height)}
      >
        <ChatHeader isChatOpen={isChatOpen} />
        {list.records.length === 0 ? (
          <EmptyChat />
        ) : (
          <MessageList
            conversation={conversation}
            isChatOpen={isChatOpen}
            tabBarHeight={tabBarHeight}
          />
        )}
        <KeyboardStickyView offset={{ opened: tabBarHeight }}>
          <Composer />
        </KeyboardStickyView>
      </View>
    </Screen>
  );
}
