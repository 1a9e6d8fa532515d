import { View } from 'react-native';

import { CallButton } from '@/components/calls/CallButton';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { PartnerLocalTime } from '@/components/shared/PartnerLocalTime';
import { useIsPartnerTyping } from '@/lib/stores/chatTyping';
import { useCouple } from '@/lib/stores/coupleScope';

export function ChatHeader({ isChatOpen }: { isChatOpen: boolean }) {
  const { partner } = useCouple();
  const isTyping = useIsPartnerTyping(isChatOpen);
  return (
    <View className="gap-3 border-b border-textPrimary/5 px-6 pb-3 pt-4">
      <View className="flex-row items-center gap-3">
        <Avatar member={partner} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {partner.displayName}
          </AppText>
          {isTyping ? (
            <AppText variant="caption" color="partner" aria-live="polite">
              typing…
            </AppText>
          ) : (
            <PartnerLocalTime />
          )}
        </View>
        <CallButton />
      </View>
      <ConnectionNotice />
    </View>
  );
}
