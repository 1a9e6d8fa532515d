import { create } from 'zustand';

import { INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';
import { mealTypeLabels, sortMealsLatestFirst, type MealInput } from '@/lib/domain/meals';
import { createMealsOnDateQuery, createMealsSinceQuery } from '@/lib/firestore/meals';
import type { Meal, Nutrition } from '@/types/meals';
import type { PreparedPhoto } from '@/types/media';
import type { CalendarDate, FieldValues } from '@/types/records';

import { getUserId } from './accountStore';
import { useToday } from './clockStore';
import { useCouple } from './coupleScope';
import { createAnalysisJob } from './mealAnalysisStore';
import { useAutoPagination, useRecordList, type RecordList } from './recordList';
import {
  createPhotoAttachment,
  createRecordPath,
  queueChange,
  queueDeletion,
} from './recordWrites';

interface MealViewState {
  /** The date that the Meals tab shows; `null` follows today. */
  selectedDate: CalendarDate | null;
  /** The photo with which the meal form opens. */
  draftPhoto: PreparedPhoto | null;
}

export const useMealViewStore = create<MealViewState>(() => ({
  selectedDate: null,
  draftPhoto: null,
}));

export function selectMealDate(selectedDate: CalendarDate | null): void {
  useMealViewStore.setState({ selectedDate });
}

/** Returns all pages of the meals on `date` or, if it is today for either partner, of both todays. */
function useMealsIncluding(date: CalendarDate): RecordList<Meal> {
  const { couple, partner } = useCouple();
  const today = useToday();
  const partnerToday = useToday(partner.timeZone);
  const earlierToday = today < partnerToday ? today : partnerToday;
  const isCurrent = date >= earlierToday;
  const list = useRecordList(
    isCurrent
      ? createMealsSinceQuery(couple.id, earlierToday)
      : createMealsOnDateQuery(couple.id, date),
    isCurrent ? 'todayMeals' : 'pastMeals',
  );
  // A day's totals need all of its meals.
  useAutoPagination(list);
  return list;
}

/** Both partners' meals on `date`, latest first. */
export function useMealsOn(date: CalendarDate): RecordList<Meal> {
  const list = useMealsIncluding(date);
  const records = list.records.filter(({ eatenOn }) => eatenOn === date);
  return { ...list, records: sortMealsLatestFirst(records) };
}

/** The meals of each partner's own today, latest first. */
export function useTodayMeals(): RecordList<Meal> {
  const { me, partner } = useCouple();
  const today = useToday();
  const partnerToday = useToday(partner.timeZone);
  const list = useMealsIncluding(today);
  const records = list.records.filter(
    ({ userId, eatenOn }) => eatenOn === (userId === me.id ? today : partnerToday),
  );
  return { ...list, records: sortMealsLatestFirst(records) };
}

/** Queues the meal, its photo and its analysis request, which the outbox sends in that order. */
export function createMeal(
  coupleId: string,
  { time, ...input }: MealInput,
  preparedPhoto: PreparedPhoto,
): Promise<void> {
  const path = createRecordPath(coupleId, 'meals');
  const photo = createPhotoAttachment(path, preparedPhoto);
  const now = Date.now();
  const fields = {
    ...input,
    ...time,
    ...INITIAL_ANALYSIS_FIELDS,
    coupleId,
    userId: getUserId(),
    photoPath: photo.path as string,
    correction: null,
    createdAt: now,
    updatedAt: now,
  };
  return queueChange(
    { kind: 'create', path, fields, serverTimeFields: ['createdAt', 'updatedAt'] },
    { label: mealTypeLabels[input.mealType], photo, job: createAnalysisJob(fields) },
  );
}

function queueMealUpdate(meal: Meal, changedFields: FieldValues, label: string): Promise<void> {
  const fields = { ...changedFields, updatedAt: Date.now() };
  return queueChange(
    { kind: 'update', path: meal.documentPath, fields, serverTimeFields: ['updatedAt'] },
    { label },
  );
}

export function updateMeal(meal: Meal, { time, ...input }: MealInput): Promise<void> {
  return queueMealUpdate(meal, { ...input, ...time }, mealTypeLabels[input.mealType]);
}

/** A `null` correction brings back the analysis. */
export function correctMeal(meal: Meal, correction: Nutrition | null): Promise<void> {
  return queueMealUpdate(meal, { correction }, `${mealTypeLabels[meal.mealType]} numbers`);
}

export function deleteMeal(meal: Meal): Promise<void> {
  return queueDeletion(meal.documentPath, { label: `Delete ${meal.mealType}` });
}
