import { z } from 'zod';

import type { Meal, Nutrition } from '@/types/meals';

import { createTypedNumberSchema } from './fieldSchemas';
import { countCodePoints, formatNumber } from './text';

export const MAX_DISH_COUNT = 8;
export const MAX_DISH_LENGTH = 60;
export const MAX_KCAL = 10_000;
export const MAX_MACRO_GRAMS = 1_000;

export type Macro = 'proteinG' | 'carbsG' | 'fatG';
export type NutritionAmounts = Omit<Nutrition, 'dishes'>;

export const MACROS: Macro[] = ['proteinG', 'carbsG', 'fatG'];

export const macroLabels: Record<Macro, string> = {
  proteinG: 'Protein',
  carbsG: 'Carbs',
  fatG: 'Fat',
};

const kcalPerGram: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

/** The author's correction takes precedence over the analysis. */
export function getNutrition(meal: Pick<Meal, 'analysis' | 'correction'>): Nutrition | null {
  return meal.correction ?? meal.analysis;
}

function mapAmounts(getAmount: (field: keyof NutritionAmounts) => number): NutritionAmounts {
  return {
    kcal: getAmount('kcal'),
    proteinG: getAmount('proteinG'),
    carbsG: getAmount('carbsG'),
    fatG: getAmount('fatG'),
  };
}

export function sumAmounts(amounts: NutritionAmounts[]): NutritionAmounts {
  return mapAmounts((field) => amounts.reduce((sum, amount) => sum + amount[field], 0));
}

/** Multiplies every amount by `factor` and rounds it to an integer. */
export function scaleAmounts(amounts: NutritionAmounts, factor: number): NutritionAmounts {
  return mapAmounts((field) => Math.round(amounts[field] * factor));
}

/** Returns the fraction, from 0 to 1, of the three macros' energy that comes from `macro`. */
export function calculateEnergyShare(amounts: NutritionAmounts, macro: Macro): number {
  const totalKcal = MACROS.reduce((sum, name) => sum + amounts[name] * kcalPerGram[name], 0);
  return totalKcal === 0 ? 0 : (amounts[macro] * kcalPerGram[macro]) / totalKcal;
}

/** No amount has three decimals, so the separator in `1,200` or `1.200` groups thousands. */
function removeThousandsSeparator(input: string): string {
  const normalized = input.normalize('NFKC').trim();
  return normalized.replace(/^([1-9]\d?)[., ](\d{3})$/, '$1$2');
}

function createAmountSchema(example: string, maximum: number, unit: string) {
  return z
    .string()
    .transform(removeThousandsSeparator)
    .pipe(createTypedNumberSchema(example))
    .refine(
      (amount) => amount === null || (amount >= 0 && amount <= maximum),
      `Enter 0 to ${formatNumber(maximum)} ${unit}.`,
    )
    .transform((amount) => (amount === null ? null : Math.abs(Math.round(amount))));
}

const gramsSchema = createAmountSchema('24', MAX_MACRO_GRAMS, 'g').transform((grams) => grams ?? 0);

/** Parses the correction form's typed values. `dishes` has one dish on each line. */
export const correctionSchema = z.object({
  dishes: z
    .string()
    .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
    .refine((dishes) => dishes.length > 0, 'Name at least one dish.')
    .refine((dishes) => dishes.length <= MAX_DISH_COUNT, `List up to ${MAX_DISH_COUNT} dishes.`)
    .refine(
      (dishes) => dishes.every((dish) => countCodePoints(dish) <= MAX_DISH_LENGTH),
      `Keep each line to ${MAX_DISH_LENGTH} characters or fewer.`,
    ),
  kcal: createAmountSchema('610', MAX_KCAL, 'kcal').pipe(z.number('Enter the calories.')),
  proteinG: gramsSchema,
  carbsG: gramsSchema,
  fatG: gramsSchema,
});
