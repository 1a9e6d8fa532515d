import type { MealAnalysis, MealType } from '@/types/meals';

type Sample = [
  dishes: string[],
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  coaching: string,
];

// prettier-ignore
const samplesByType: Record<MealType, Sample[]> = {
  breakfast: [
    [['Yogurt bowl', 'berries'], 380, 21, 49, 11, 'A steady start. The protein and fruit should carry you to lunch.'],
    [['Fried egg', 'rice', 'kimchi'], 440, 16, 62, 14, 'Simple and filling. A handful of spinach would add some greens.'],
    [['Savory oats', 'soft egg'], 360, 18, 42, 13, 'Good fiber this early. A glass of water alongside helps it do its work.'],
  ],
  lunch: [
    [['Bibimbap', 'fried egg'], 610, 24, 86, 18, 'Lots of vegetables here. Some tofu would round out the protein.'],
    [['Salmon poke bowl'], 640, 35, 71, 23, 'Salmon brings protein and good fats. This one needs no changes.'],
    [['Cobb salad'], 520, 36, 18, 34, 'Plenty of protein. A slice of whole-grain bread would keep your energy up.'],
  ],
  dinner: [
    [['Bulgogi rice bowl'], 720, 38, 84, 25, 'A satisfying dinner. Lettuce wraps are an easy way to add some crunch.'],
    [['Shoyu ramen', 'soft egg'], 680, 29, 82, 26, 'Warm and comforting. Most of the salt is in the broth, if you want less.'],
    [['Chickpea curry', 'rice'], 650, 21, 98, 19, 'Chickpeas give you fiber and protein at once. Nice choice.'],
  ],
  snack: [
    [['Fruit plate'], 160, 2, 37, 1, 'Fresh and light. A few nuts would make it last longer.'],
    [['Hummus', 'vegetable sticks'], 230, 8, 24, 12, 'A snack with some staying power, and vegetables too.'],
  ],
};

/** Returns a fixed result for `mealType`, which says that it is a sample. `index` wraps around. */
export function getSampleAnalysis(mealType: MealType, index: number): MealAnalysis {
  const samples = samplesByType[mealType];
  const [dishes, kcal, proteinG, carbsG, fatG, coaching] = samples[
    index % samples.length
  ] as Sample;
  return { dishes, kcal, proteinG, carbsG, fatG, coaching: `Sample result: ${coaching}` };
}
