import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';

interface WeekStatisticProps {
  value: number;
  previousValue: number;
  unit: string;
  /** Whose figure it is, for screen readers. */
  ownerName?: string;
}

const formatValue = (value: number) => value.toLocaleString('en-US', { maximumFractionDigits: 1 });

/** A figure above the same figure of the week before. */
export function WeekStatistic({ value, previousValue, unit, ownerName }: WeekStatisticProps) {
  const comparison = `${formatValue(previousValue)} the week before`;
  const owner = ownerName ? `${ownerName}: ` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${owner}${formatValue(value)} ${unit}, ${comparison}`}
      className="flex-1"
    >
      <AppText variant="statistic">
        {formatValue(value)}
        <AppText
          variant="secondary"
          color="textSecondary"
          style={{ letterSpacing: 0, lineHeight: 32 }}
        >
          {` ${unit}`}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {comparison}
      </AppText>
    </View>
  );
}
