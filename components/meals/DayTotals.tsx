import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Surface } from '@/components/shared/Surface';
import { getNutrition, macroLabels, MACROS, sumAmounts } from '@/lib/domain/nutrition';
import { formatCount } from '@/lib/domain/text';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Member } from '@/types/account';
import type { Meal } from '@/types/meals';

import { CalorieFigure, macroColors } from './NutritionFigures';

function MemberTotals({ member, meals }: { member: Member; meals: Meal[] }) {
  const countedAmounts = meals.flatMap((meal) => getNutrition(meal) ?? []);
  const totals = sumAmounts(countedAmounts);
  return (
    <View testID={`totals-${member.role}`} className="flex-1 gap-1 p-3.5">
      <View className="flex-row items-center gap-2">
        <Avatar member={member} size={22} />
        <AppText variant="secondary" weight="medium" numberOfLines={1} className="flex-1">
          {member.role === 'me' ? 'Me' : member.displayName}
        </AppText>
      </View>
      {countedAmounts.length === 0 ? (
        <AppText variant="caption" color="textTertiary" className="my-auto pt-1">
          {meals.length === 0 ? 'Nothing logged' : 'No numbers yet'}
        </AppText>
      ) : (
        <>
          <CalorieFigure kcal={totals.kcal} />
          <View className="flex-row flex-wrap gap-x-2">
            {MACROS.map((macro) => (
              <AppText
                key={macro}
                aria-label={`${macroLabels[macro]} ${totals[macro]} grams`}
                variant="caption"
                color="textSecondary"
              >
                <AppText variant="caption" weight="semiBold" color={macroColors[macro]}>
                  {macroLabels[macro][0]}
                </AppText>
                {` ${totals[macro]}g`}
              </AppText>
            ))}
          </View>
          {countedAmounts.length < meals.length && (
            <AppText variant="caption" color="textTertiary">
              From {countedAmounts.length} of {formatCount(meals.length, 'meal')}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

/** Each partner's calories and macros over `meals`; nothing until one of them has numbers. */
export function DayTotals({ meals }: { meals: Meal[] }) {
  const { me, partner } = useCouple();
  const getMealsOf = (member: Member) => meals.filter(({ userId }) => userId === member.id);
  if (!meals.some(getNutrition)) return null;
  return (
    <Surface className="flex-row">
      <MemberTotals member={me} meals={getMealsOf(me)} />
      <View className="my-3.5 w-px bg-borderDefault" />
      <MemberTotals member={partner} meals={getMealsOf(partner)} />
    </Surface>
  );
}
