import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Field } from '@/components/shared/form/Field';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { Icon, type IconName } from '@/components/shared/Icon';
import { MEAL_TYPES, mealTypeLabels } from '@/lib/domain/meals';
import type { MealType } from '@/types/meals';

const mealTypeIcons: Record<MealType, IconName> = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
};

interface MealTypeFieldProps {
  value: MealType;
  onChange(value: MealType): void;
}

/** A segmented control, which fits all four types in one row. */
export function MealTypeField({ value, onChange }: MealTypeFieldProps) {
  return (
    <Field label="Meal">
      <View
        role="radiogroup"
        aria-label="Meal"
        className="flex-row flex-wrap rounded-[18px] border border-borderDefault bg-surfaceRaised p-1"
      >
        {MEAL_TYPES.map((mealType) => {
          const isSelected = mealType === value;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Pressable
              key={mealType}
              role="radio"
              aria-label={mealTypeLabels[mealType]}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(mealType);
              }}
              className={`min-w-14 grow items-center gap-0.5 rounded-inner px-1 py-2 active:opacity-70 ${isSelected ? 'bg-accent' : ''}`}
            >
              <Icon name={mealTypeIcons[mealType]} color={color} size={18} />
              <AppText variant="caption" weight="medium" color={color}>
                {mealTypeLabels[mealType]}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
