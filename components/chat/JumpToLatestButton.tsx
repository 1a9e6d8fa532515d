import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/shared/IconButton';
import { useUnreadCount } from '@/lib/stores/chatReadState';

import { UnreadBadge } from './UnreadBadge';

interface JumpToLatestButtonProps {
  tabBarHeight: number;
  onPress(): void;
}

export function JumpToLatestButton({ tabBarHeight, onPress }: JumpToLatestButtonProps) {
  const unreadCount = useUnreadCount();
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight }}
      style={{ position: 'absolute', right: 21, bottom: 8 }}
    >
      <View className="rounded-full border-[3px] border-background">
        <IconButton icon="chevron-down" label="Jump to latest" onPress={onPress} />
      </View>
      <View pointerEvents="none" className="absolute right-0 top-0">
        <UnreadBadge count={unreadCount} />
      </View>
    </KeyboardStickyView>
  );
}
