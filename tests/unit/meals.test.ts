import * as fc from 'fast-check';

import { formatClockTime } from '@/lib/domain/calendar';
import { getAnalysisState, INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';
import {
  createMealSchema,
  formatMealTime,
  suggestMealType,
  toDeviceClockInstant,
} from '@/lib/domain/meals';
import { calculateEnergyShare, correctionSchema, MACROS } from '@/lib/domain/nutrition';

describe('meal time', () => {
  const now = new Date(2027, 0, 10, 12, 40).getTime();
  const seoulBreakfast = {
    eatenAt: Date.parse('2027-01-11T07:00:00+09:00'),
    eatenOn: '2027-01-11',
    utcOffsetMin: 540,
  };
  const parseTime = (time, existing) =>
    createMealSchema(() => now, existing).safeParse({ mealType: 'lunch', note: '', time });

  test.each([
    [2, 'snack'],
    [5, 'breakfast'],
    [10, 'breakfast'],
    [11, 'lunch'],
    [15, 'snack'],
    [17, 'dinner'],
    [22, 'snack'],
  ])('hour %i suggests %s', (hour, expectedType) => {
    expect(suggestMealType(new Date(2027, 0, 10, hour).getTime())).toBe(expectedType);
  });

  test("shows the author's time of day in any time zone", () => {
    expect(formatMealTime(seoulBreakfast)).toBe(
      formatClockTime(seoulBreakfast.eatenAt, 'Asia/Seoul'),
    );
  });

  test("a new meal gets the device's date", () => {
    expect(parseTime(now).data.time).toMatchObject({ eatenAt: now, eatenOn: '2027-01-10' });
  });

  test('a time later today is refused', () => {
    expect(parseTime(now + 3_600_000).error.issues[0].message).toMatch(/future/);
  });

  test('an edit in another time zone keeps an unchanged time and date', () => {
    const { data } = parseTime(toDeviceClockInstant(seoulBreakfast), seoulBreakfast);
    expect(data.time).toEqual(seoulBreakfast);
  });
});

describe('correction', () => {
  const parseCorrection = (values) =>
    correctionSchema.safeParse({
      dishes: 'Rice',
      kcal: '300',
      proteinG: '',
      carbsG: '',
      fatG: '',
      ...values,
    });

  test.each([
    [' 610 ', 610],
    ['６１０', 610],
    ['1,000', 1000],
    ['1.200', 1200],
    ['1 200', 1200],
    ['609,6', 610],
  ])('reads calories "%s" as %i', (kcal, expectedKcal) => {
    expect(parseCorrection({ kcal }).data.kcal).toBe(expectedKcal);
  });

  test('reads one dish from each non-blank line', () => {
    const { data } = parseCorrection({ dishes: ' 비빔밥 \r\n\nEgg, fried\n' });
    expect(data.dishes).toEqual(['비빔밥', 'Egg, fried']);
  });

  test('reads blank grams as 0', () => {
    expect(parseCorrection({}).data).toMatchObject({ proteinG: 0, carbsG: 0, fatG: 0 });
  });

  test.each([
    [{ kcal: '' }, 'Enter the calories.'],
    [{ kcal: 'lots' }, 'Enter just a number, like 610.'],
    [{ kcal: '10001' }, 'Enter 0 to 10,000 kcal.'],
    [{ fatG: '-1' }, 'Enter 0 to 1,000 g.'],
    [{ dishes: ' \n' }, 'Name at least one dish.'],
    [{ dishes: 'Rice\n'.repeat(9) }, 'List up to 8 dishes.'],
    [{ dishes: 'x'.repeat(61) }, 'Keep each line to 60 characters or fewer.'],
  ])('refuses %j', (values, expectedMessage) => {
    expect(parseCorrection(values).error.issues[0].message).toBe(expectedMessage);
  });
});

test('the energy shares add up to 1, or to 0 without macros', () => {
  const grams = fc.nat(1_000);
  fc.assert(
    fc.property(fc.record({ proteinG: grams, carbsG: grams, fatG: grams }), (amounts) => {
      const total = MACROS.reduce((sum, macro) => sum + calculateEnergyShare(amounts, macro), 0);
      expect(total).toBeCloseTo(Object.values(amounts).some(Boolean) ? 1 : 0);
    }),
    { seed: 1, examples: [[{ proteinG: 0, carbsG: 0, fatG: 0 }]] },
  );
});

describe('analysis state', () => {
  const failed = { analysisStatus: 'failed', attemptCount: 1 };

  test.each([
    ['a queued request', {}, { isRequestQueued: true }, { kind: 'waiting' }],
    ['a queued retry', failed, { isRequestQueued: true }, { kind: 'waiting' }],
    ['a lost request, to the author', {}, {}, { kind: 'notRequested' }],
    ['an unstarted request, to the partner', {}, { isAuthor: false }, { kind: 'waiting' }],
    ['a running attempt', { attemptCount: 1 }, {}, { kind: 'analyzing' }],
    ['a first failure', failed, {}, { kind: 'failed', remainingRetryCount: 3 }],
    [
      'a last attempt past its deadline',
      { attemptCount: 4 },
      { isDeadlinePassed: true },
      { kind: 'failed', remainingRetryCount: 0 },
    ],
    ['a result without analysis', { analysisStatus: 'done' }, {}, { kind: 'noFood' }],
  ])('of %s', (_, fields, context, expectedState) => {
    const state = getAnalysisState(
      { ...INITIAL_ANALYSIS_FIELDS, ...fields },
      { isAuthor: true, isRequestQueued: false, isDeadlinePassed: false, ...context },
    );
    expect(state).toEqual(expectedState);
  });
});
