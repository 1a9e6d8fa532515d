import { router } from 'expo-router';

import { Avatar } from '@/components/shared/Avatar';
import { Skeleton } from '@/components/shared/Skeleton';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { CHAT_ROUTE, describeMessage, isCallMessage } from '@/lib/domain/chat';
import { useUnreadCount } from '@/lib/stores/chatReadState';
import { useConversation } from '@/lib/stores/chatStore';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Message } from '@/types/chat';

import { UnreadBadge } from './UnreadBadge';

function formatPreview(message: Message, userId: string): string {
  const isOwn = message.senderId === userId;
  const description = describeMessage(message);
  return isOwn && !isCallMessage(message) ? `You: ${description}` : description;
}

export function LastMessageCard() {
  const { me, partner } = useCouple();
  const { list, conversation } = useConversation();
  const unreadCount = useUnreadCount();
  const isOnline = useIsOnline();
  const message = conversation.queued.at(-1) ?? conversation.delivered.at(-1);
  if (!message && list.status === 'loading' && isOnline) return <Skeleton heights={[78]} />;

  const prompt = list.status === 'ready' ? 'Say hello in your chat' : 'Open your chat';
  return (
    <Surface onPress={() => router.navigate(CHAT_ROUTE)}>
      <SummaryRow
        leading={<Avatar member={partner} />}
        title={partner.displayName}
        subtitle={message ? formatPreview(message, me.id) : prompt}
        trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} size={26} /> : undefined}
      />
    </Surface>
  );
}
