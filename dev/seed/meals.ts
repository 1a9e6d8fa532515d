import { randomUUID } from 'node:crypto';

import { addCalendarDays, formatCalendarDate, parseCalendarDate } from '@/lib/domain/calendar';
import { INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';
import { createMealTime } from '@/lib/domain/meals';
import { createPhotoPath, getThumbnailPath } from '@/lib/domain/mediaPath';
import { getRecordPath, splitRecordPath } from '@/lib/domain/paths';
import type { Meal, MealType } from '@/types/meals';
import type { CalendarDate } from '@/types/records';

import { getSampleAnalysis } from '../fakes/sampleAnalyses';
import type { SeededCouple } from './accounts';
import { drawMeal } from './illustrations';
import { createRandom } from './random';
import { renderJpeg, seedRecords } from './records';

/** Keeps a batch of photos below Firestore's request size limit. */
const PHOTO_BATCH_SIZE = 50;

const USUAL_HOURS: Record<MealType, number> = { breakfast: 8, lunch: 12, snack: 16, dinner: 19 };

const NOTES = [
  'Made it together',
  'Extra gochujang, as always',
  'Half the rice',
  'New spot by work',
];

/** Returns an analyzed meal at the usual time of its type. Its photo's bytes are not stored. */
export function createMealFields(
  coupleId: string,
  userId: string,
  eatenOn: CalendarDate,
  overrides: Partial<Meal> = {},
): Omit<Meal, 'documentPath'> {
  const { id = randomUUID(), mealType = 'lunch' } = overrides;
  const { eatenAt = parseCalendarDate(eatenOn).setHours(USUAL_HOURS[mealType]) } = overrides;
  const createdAt = Math.min(Date.now(), eatenAt);
  return {
    ...INITIAL_ANALYSIS_FIELDS,
    ...createMealTime(eatenAt),
    id,
    coupleId,
    userId,
    mealType,
    eatenOn,
    photoPath: createPhotoPath(getRecordPath(coupleId, 'meals', id), userId, randomUUID()),
    note: null,
    analysisStatus: 'done',
    analysis: getSampleAnalysis(mealType, 0),
    attemptCount: 1,
    correction: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Stores a photo and a thumbnail for each of `meals`. Meals of one dish share a drawing. */
export async function seedMealPhotos(
  coupleId: string,
  meals: Pick<Meal, 'photoPath' | 'analysis'>[],
) {
  const dishNames = [...new Set(meals.map(({ analysis }) => analysis?.dishes[0]))];
  const drawings = await Promise.all(
    dishNames.map(async (name, index) => ({
      full: await renderJpeg(drawMeal(index, name), 960),
      thumbnail: await renderJpeg(drawMeal(index, name), 480),
    })),
  );
  const createdAt = Date.now();
  const mediaRecords = meals.flatMap(({ photoPath, analysis }) => {
    const { id } = splitRecordPath(photoPath);
    const drawing = drawings[dishNames.indexOf(analysis?.dishes[0])];
    return [
      { id, bytes: drawing?.full, createdAt },
      { id: getThumbnailPath(id), bytes: drawing?.thumbnail, createdAt },
    ];
  });
  for (let start = 0; start < mediaRecords.length; start += PHOTO_BATCH_SIZE) {
    await seedRecords(coupleId, 'media', mediaRecords.slice(start, start + PHOTO_BATCH_SIZE));
  }
}

/**
 * Writes about 5.5 analyzed meals a day for `dayCount` days, of which today has exactly three.
 * Photos' bytes are stored only for the last `photoDayCount` days and for the anniversaries of
 * today, which Home shows.
 */
export async function seedMealHistory(
  { coupleId, first, second, today }: SeededCouple,
  dayCount: number,
  photoDayCount = 7,
) {
  const random = createRandom(1);
  const meals: ReturnType<typeof createMealFields>[] = [];

  function addMeal(userId: string, date: CalendarDate, mealType: MealType) {
    const usualTime = parseCalendarDate(date).setHours(
      USUAL_HOURS[mealType],
      random.getInteger(0, 11) * 5,
    );
    meals.push(
      createMealFields(coupleId, userId, date, {
        mealType,
        eatenAt: Math.min(usualTime, Date.now()),
        note: random.getInteger(1, 5) === 1 ? random.getElement(NOTES) : null,
        analysis: getSampleAnalysis(mealType, random.getInteger(0, 5)),
      }),
    );
  }

  addMeal(first.id, today, 'breakfast');
  addMeal(second.id, today, 'breakfast');
  addMeal(first.id, today, new Date().getHours() > USUAL_HOURS.lunch ? 'lunch' : 'snack');
  for (let daysAgo = 1; daysAgo < dayCount; daysAgo += 1) {
    const date = addCalendarDays(today, -daysAgo);
    for (const { id } of [first, second]) {
      if (random.getInteger(1, 2) === 1) addMeal(id, date, 'breakfast');
      addMeal(id, date, 'lunch');
      if (random.getInteger(1, 4) === 1) addMeal(id, date, 'snack');
      addMeal(id, date, 'dinner');
    }
  }

  const lastDateWithoutPhotos = addCalendarDays(today, -photoDayCount);
  const monthAndDay = formatCalendarDate(today, 'MM-dd');
  await seedRecords(coupleId, 'meals', meals);
  await seedMealPhotos(
    coupleId,
    meals.filter(({ eatenOn }) => eatenOn > lastDateWithoutPhotos || eatenOn.endsWith(monthAndDay)),
  );
  return meals;
}

export async function seedDemoMeals(couple: SeededCouple): Promise<void> {
  await seedMealHistory(couple, 28, 28);
}
