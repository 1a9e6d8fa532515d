import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SummaryRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** A chevron by default; `null` for nothing. */
  trailing?: ReactNode;
}

/** The content of a card that summarizes something and opens it. */
export function SummaryRow({ leading, title, subtitle, trailing }: SummaryRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-forward" color="textTertiary" size={18} />
      ) : (
        trailing
      )}
    </View>
  );
}
