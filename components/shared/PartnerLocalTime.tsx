import { View } from 'react-native';

import { useCouple } from '@/lib/stores/coupleScope';
import { usePartnerLocalTime } from '@/lib/stores/partnerTime';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows nothing unless the partners' clocks differ. */
export function PartnerLocalTime() {
  const { partner } = useCouple();
  const localTime = usePartnerLocalTime();
  if (!localTime) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={localTime.isNight ? 'moon' : 'sunny'} color="partner" size={13} />
      <AppText variant="caption" color="partner" numberOfLines={1} className="shrink">
        {localTime.time} for {partner.displayName}
      </AppText>
    </View>
  );
}
