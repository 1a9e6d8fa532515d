import { ScrollView } from 'react-native';

import { ListFallback } from '@/components/shared/ListFallback';
import { sendTextMessage, useMessages } from '@/lib/stores/chatStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';

/** The chat without messages: loading, offline, failed or new. */
export function EmptyChat() {
  const { couple, partner } = useCouple();
  const list = useMessages();

  function sendGreeting() {
    sendTextMessage(couple.id, '👋').catch(showErrorToast);
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 24, paddingTop: 12 }}>
      <ListFallback
        list={list}
        skeletonHeights={[44, 72, 44, 160, 44]}
        empty={{
          icon: 'chatbubbles',
          hue: 'partner',
          title: 'Just the two of you',
          message: `Only you and ${partner.displayName} can see this chat.`,
          action: { label: 'Say hello', icon: 'hand-left-outline', onPress: sendGreeting },
        }}
      />
    </ScrollView>
  );
}
