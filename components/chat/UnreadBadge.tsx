import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatCount } from '@/lib/domain/text';

const MAX_SHOWN_COUNT = 9;

export function UnreadBadge({ count, size = 18 }: { count: number; size?: number }) {
  if (count === 0) return null;
  const isOverMaximum = count > MAX_SHOWN_COUNT;
  return (
    <View
      role="img"
      aria-label={isOverMaximum ? 'Many unread messages' : formatCount(count, 'unread message')}
      className="items-center justify-center rounded-full bg-accent px-1"
      style={{ minWidth: size, height: size }}
    >
      <AppText
        aria-hidden
        color="onAccent"
        weight="semiBold"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size / 2), lineHeight: size }}
      >
        {isOverMaximum ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
