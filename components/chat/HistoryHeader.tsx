import { ActivityIndicator, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { colors } from '@/constants/colors';
import { useMessages } from '@/lib/stores/chatStore';
import { useIsOnline } from '@/lib/stores/connectionStore';

function HistoryStatus() {
  const { status, hasMore, isLoadingMore, isFromServer, loadMore, retry } = useMessages();
  const isOnline = useIsOnline();
  const isComplete = status === 'ready' && !hasMore;
  if (isComplete || !isOnline) {
    return (
      <>
        <Icon
          name={isComplete ? 'lock-closed-outline' : 'cloud-offline-outline'}
          color="textTertiary"
          size={13}
        />
        <AppText variant="caption" color="textTertiary" className="shrink">
          {isComplete ? 'Just the two of you' : 'Earlier messages load when you reconnect'}
        </AppText>
      </>
    );
  }
  if (status === 'error') {
    return <ActionButton variant="text" label="Couldn't load · Try again" onPress={retry} />;
  }
  if (isLoadingMore || !isFromServer) {
    return <ActivityIndicator color={colors.textTertiary} aria-label="Loading earlier messages" />;
  }
  return <ActionButton variant="text" label="Show earlier messages" onPress={loadMore} />;
}

/** The top of the list. Its height is the same in every state, so the rows below it never move. */
export function HistoryHeader() {
  return (
    <View className="h-14 flex-row items-center justify-center gap-1.5 px-4">
      <HistoryStatus />
    </View>
  );
}
