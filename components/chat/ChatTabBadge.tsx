import { View } from 'react-native';

import { useUnreadCount } from '@/lib/stores/chatReadState';

import { UnreadBadge } from './UnreadBadge';

export function ChatTabBadge() {
  const unreadCount = useUnreadCount();
  return (
    <View className="absolute left-1/2 top-1 ml-1">
      <UnreadBadge count={unreadCount} />
    </View>
  );
}
