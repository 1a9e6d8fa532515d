import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ChoiceChips } from '@/components/shared/form/ChoiceChips';
import { Field } from '@/components/shared/form/Field';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { FormTextField } from '@/components/shared/form/TextField';
import { Photo } from '@/components/shared/Photo';
import {
  correctionSchema,
  getNutrition,
  macroLabels,
  MACROS,
  scaleAmounts,
  type NutritionAmounts,
} from '@/lib/domain/nutrition';
import { formatNumber } from '@/lib/domain/text';
import { correctMeal } from '@/lib/stores/mealStore';
import type { Meal } from '@/types/meals';

const PORTION_CHOICES = [
  { value: 0.5, label: 'Half' },
  { value: 1, label: 'All' },
  { value: 1.5, label: '1.5×' },
  { value: 2, label: '2×' },
];

const AMOUNT_FIELDS: (keyof NutritionAmounts)[] = ['kcal', ...MACROS];

export function CorrectionForm({ meal }: { meal: Meal }) {
  const { analysis, correction } = meal;
  const nutrition = getNutrition(meal);
  const [portion, setPortion] = useState<number | null>(correction ? null : 1);
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      dishes: nutrition?.dishes.join('\n') ?? '',
      kcal: String(nutrition?.kcal ?? ''),
      proteinG: String(nutrition?.proteinG ?? ''),
      carbsG: String(nutrition?.carbsG ?? ''),
      fatG: String(nutrition?.fatG ?? ''),
    },
  });
  const { control } = form;

  function choosePortion(factor: number | null) {
    if (!analysis || factor === null) return;
    setPortion(factor);
    const amounts = scaleAmounts(analysis, factor);
    for (const field of AMOUNT_FIELDS) {
      form.setValue(field, String(amounts[field]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={nutrition ? 'correct meal' : 'enter numbers'}
      hue="meals"
      form={form}
      onSave={(values) => correctMeal(meal, values)}
    >
      <View className="flex-row items-center gap-3">
        <Photo photo={meal.photoPath} alt="Meal photo" className="h-16 w-16 rounded-inner" />
        <AppText variant="secondary" color="textSecondary" className="flex-1">
          {analysis
            ? `The estimate was ${formatNumber(analysis.kcal)} kcal. Your numbers replace it for both of you.`
            : "A rough guess is fine. It counts toward your day's totals."}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="dishes"
        label="Dishes"
        hint="One per line"
        placeholder="Bibimbap"
        multiline
      />
      {analysis && (
        <Field label="Portion" hint="Scales the estimate">
          <ChoiceChips
            label="Portion"
            choices={PORTION_CHOICES}
            value={portion}
            onChange={choosePortion}
          />
        </Field>
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-5">
        {AMOUNT_FIELDS.map((field) => (
          <View key={field} className="grow basis-2/5">
            <FormTextField
              control={control}
              name={field}
              label={field === 'kcal' ? 'Calories' : macroLabels[field]}
              placeholder={field === 'kcal' ? undefined : '0'}
              inputMode="numeric"
              selectTextOnFocus
              onChange={() => setPortion(null)}
              trailing={
                <AppText variant="secondary" color="textTertiary">
                  {field === 'kcal' ? 'kcal' : 'g'}
                </AppText>
              }
            />
          </View>
        ))}
      </View>
    </FormScreen>
  );
}
