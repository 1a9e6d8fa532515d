import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import type { ColorName } from '@/constants/colors';
import {
  calculateEnergyShare,
  macroLabels,
  MACROS,
  type Macro,
  type NutritionAmounts,
} from '@/lib/domain/nutrition';
import { formatNumber } from '@/lib/domain/text';

/** Below this window width, at the default text size, grams go under their label. */
const MIN_INLINE_WIDTH = 360;

export const macroColors: Record<Macro, ColorName> = {
  proteinG: 'places',
  carbsG: 'meals',
  fatG: 'trips',
};

export function CalorieFigure({ kcal }: { kcal: number }) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <AppText variant="statistic">{formatNumber(kcal)}</AppText>
      <AppText variant="caption" color="textSecondary">
        kcal
      </AppText>
    </View>
  );
}

/** Each bar is that macro's share of the meal's energy. */
export function MacroBars({ amounts }: { amounts: NutritionAmounts }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_WIDTH;
  return (
    <View className="flex-row gap-3.5">
      {MACROS.map((macro) => (
        <View key={macro} className="flex-1 justify-between gap-1.5">
          <View className={isNarrow ? '' : 'flex-row flex-wrap justify-between'}>
            <AppText variant="caption" color="textSecondary">
              {macroLabels[macro]}
            </AppText>
            <AppText variant="caption" weight="semiBold">
              {amounts[macro]} g
            </AppText>
          </View>
          <ProgressBar
            label={`${macroLabels[macro]}, share of calories`}
            fraction={calculateEnergyShare(amounts, macro)}
            color={macroColors[macro]}
          />
        </View>
      ))}
    </View>
  );
}
