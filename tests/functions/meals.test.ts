import { getSampleAnalysis } from '@/dev/fakes/sampleAnalyses';
import { seedCouple } from '@/dev/seed/accounts';
import { createMealFields, seedMealPhotos } from '@/dev/seed/meals';
import { seedRecords } from '@/dev/seed/records';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { createDailyLimit, handleAnalysisRequest } from '@/functions/src/meals/analysis';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';
import { hashToDocumentId } from '@/functions/src/shared/hash';
import { addCalendarDays } from '@/lib/domain/calendar';
import { ANALYSIS_TIMEOUT_MS, INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';
import { getUserPath } from '@/lib/domain/paths';
import { connectAs } from '@/tests/support/clients';
import { waitUntil } from '@/tests/support/waitUntil';

const analysis = getSampleAnalysis('lunch', 0);

/** Seeds an uploaded meal that awaits its first attempt, by an author who has consented. */
async function setUpMeal(overrides = {}) {
  const couple = await seedCouple();
  const { coupleId, first, today } = couple;
  const fields = createMealFields(coupleId, first.id, today, {
    ...INITIAL_ANALYSIS_FIELDS,
    ...overrides,
  });
  const [path] = await seedRecords(coupleId, 'meals', [fields]);
  await seedMealPhotos(coupleId, [fields]);
  await getDocument(getUserPath(first.id)).update({ mealAnalysisConsent: true });

  const analyzer = { analyze: jest.fn(async () => analysis) };
  const author = { id: first.id, mealAnalysisConsent: true };
  const createRequest = (attemptNumber = 1) => ({
    coupleId,
    photoPath: fields.photoPath,
    attemptNumber,
  });
  return {
    ...couple,
    path,
    analyzer,
    author,
    createRequest,
    readMeal: () => readRecord(path),
    runAttempt: (attemptNumber = 1) =>
      handleAnalysisRequest(analyzer, author, createRequest(attemptNumber)),
  };
}

describe('attempts', () => {
  test('a success stores the analysis', async () => {
    const { runAttempt, readMeal } = await setUpMeal();
    await runAttempt();
    expect(await readMeal()).toMatchObject({
      analysisStatus: 'done',
      analysis,
      attemptCount: 1,
      analysisDeadlineAt: null,
    });
  });

  test('a photo without food is done and has no numbers', async () => {
    const { runAttempt, readMeal, analyzer } = await setUpMeal();
    analyzer.analyze.mockResolvedValue(null);
    await runAttempt();
    expect(await readMeal()).toMatchObject({ analysisStatus: 'done', analysis: null });
  });

  test('a running attempt has a deadline just past the timeout', async () => {
    const { runAttempt, readMeal, analyzer } = await setUpMeal();
    let remainingMs;
    analyzer.analyze.mockImplementation(async () => {
      remainingMs = (await readMeal()).analysisDeadlineAt - Date.now();
      return analysis;
    });
    await runAttempt();
    expect(Math.abs(remainingMs - ANALYSIS_TIMEOUT_MS)).toBeLessThanOrEqual(5_000);
  });

  test('a replay of a failed attempt costs no retry', async () => {
    const { runAttempt, readMeal, analyzer } = await setUpMeal();
    analyzer.analyze.mockRejectedValue(new Error('HTTP status 500'));
    await runAttempt();
    await runAttempt();
    expect(await readMeal()).toMatchObject({ analysisStatus: 'failed', attemptCount: 1 });
  });

  test('simultaneous copies of a request analyze once', async () => {
    const { runAttempt, analyzer } = await setUpMeal();
    await Promise.all([runAttempt(), runAttempt(), runAttempt()]);
    expect(analyzer.analyze).toHaveBeenCalledTimes(1);
  });

  test('the fourth retry is refused', async () => {
    const { runAttempt, analyzer } = await setUpMeal();
    analyzer.analyze.mockRejectedValue(new Error('HTTP status 500'));
    for (const attemptNumber of [1, 2, 3, 4]) await runAttempt(attemptNumber);
    await expect(runAttempt(5)).rejects.toMatchObject({ code: 'failed-precondition' });
    expect(analyzer.analyze).toHaveBeenCalledTimes(4);
  });

  test.each([
    ['an attempt is running', { analysisDeadlineAt: Date.now() + 3_600_000 }],
    ['the analysis is done', { analysisStatus: 'done', analysis }],
  ])('no retry starts when %s', async (_, fields) => {
    const { runAttempt, analyzer } = await setUpMeal({ attemptCount: 1, ...fields });
    await runAttempt(2);
    expect(analyzer.analyze).not.toHaveBeenCalled();
  });

  test('an attempt whose function died can be retried after its deadline', async () => {
    const { runAttempt } = await setUpMeal({ attemptCount: 1, analysisDeadlineAt: Date.now() });
    expect(await runAttempt(2)).toEqual(analysis);
  });

  test('a late failure does not overwrite the retry that followed it', async () => {
    const { runAttempt, readMeal, analyzer, path } = await setUpMeal();
    analyzer.analyze.mockImplementationOnce(async () => {
      await getDocument(path).update({ analysisDeadlineAt: new Date(0) });
      await runAttempt(2);
      throw new Error('HTTP status 500');
    });
    await runAttempt(1);
    expect(await readMeal()).toMatchObject({ analysisStatus: 'done', analysis });
  });

  test('a meal deleted during its analysis stays deleted', async () => {
    const { runAttempt, readMeal, analyzer, path } = await setUpMeal();
    analyzer.analyze.mockImplementation(async () => {
      await getDocument(path).delete();
      return analysis;
    });
    await runAttempt();
    expect(await readMeal()).toBeNull();
  });

  test('a request before the upload is refused and costs nothing', async () => {
    const { runAttempt, readMeal, createRequest } = await setUpMeal();
    await getDocument(createRequest().photoPath).delete();
    await expect(runAttempt()).rejects.toMatchObject({ code: 'failed-precondition' });
    expect(await readMeal()).toMatchObject({ attemptCount: 0 });
  });
});

describe('skipping', () => {
  const createSkippedFields = (skipReason) => ({
    analysisStatus: 'skipped',
    skipReason,
    attemptCount: 0,
  });

  test.each([false, null])('consent %s keeps the photo from the analyzer', async (consent) => {
    const { analyzer, author, createRequest, readMeal } = await setUpMeal();
    const user = { ...author, mealAnalysisConsent: consent };
    await handleAnalysisRequest(analyzer, user, createRequest());
    expect(analyzer.analyze).not.toHaveBeenCalled();
    expect(await readMeal()).toMatchObject(createSkippedFields('noConsent'));
  });

  test('without an analyzer the meal is skipped', async () => {
    const { author, createRequest, readMeal } = await setUpMeal();
    await handleAnalysisRequest(null, author, createRequest());
    expect(await readMeal()).toMatchObject(createSkippedFields('notConfigured'));
  });

  test('past the daily limit the meal is skipped', async () => {
    const { author, runAttempt, readMeal } = await setUpMeal();
    const { key, maxCount } = createDailyLimit(author.id);
    await getDocument(`rateLimits/${hashToDocumentId(key)}`).set({
      count: maxCount,
      expiresAt: new Date(Date.now() + 3_600_000),
    });
    await runAttempt();
    expect(await readMeal()).toMatchObject(createSkippedFields('dailyLimit'));
  });
});

test("the analyzer gets the note and only the author's meals and workouts of that day", async () => {
  const { coupleId, first, second, today, runAttempt, analyzer } = await setUpMeal({
    note: 'Half the rice',
  });
  const correction = { dishes: ['Toast'], kcal: 200, proteinG: 6, carbsG: 30, fatG: 5 };
  const owners = [
    [first.id, today],
    [second.id, today],
    [first.id, addCalendarDays(today, -1)],
  ];
  const meals = owners.map(([id, date]) =>
    createMealFields(coupleId, id, date, { mealType: 'breakfast', correction }),
  );
  const workouts = owners.map(([id, date]) => createWorkoutFields(coupleId, id, date));
  await seedRecords(coupleId, 'meals', meals);
  await seedRecords(coupleId, 'workouts', workouts);

  await runAttempt();

  expect(analyzer.analyze.mock.calls[0][0]).toEqual({
    jpegBytes: expect.any(Buffer),
    mealType: 'lunch',
    note: 'Half the rice',
    otherMeals: [{ mealType: 'breakfast', ...correction }],
    workouts: [{ type: 'run', durationMin: 30, distanceKm: null }],
  });
});

describe('the analyzeMeal callable', () => {
  const callAs = async (user, request) => (await connectAs(user)).call('analyzeMeal', request);

  test('returns the analysis to the author', async () => {
    const { first, createRequest, readMeal } = await setUpMeal();
    const result = await callAs(first, createRequest());
    expect(result.coaching).toMatch(/^Sample result/);
    expect(result).toEqual((await readMeal()).analysis);
  });

  test('refuses the partner', async () => {
    const { second, createRequest } = await setUpMeal();
    await expect(callAs(second, createRequest())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses a member of another couple', async () => {
    const { createRequest } = await setUpMeal();
    await expect(callAs((await seedCouple()).first, createRequest())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('fails an attempt whose analyzer never replies after 30 seconds', async () => {
    const { first, createRequest, readMeal } = await setUpMeal({ note: '#hang' });
    const startTime = Date.now();
    await callAs(first, createRequest());
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(ANALYSIS_TIMEOUT_MS);
    expect(await readMeal()).toMatchObject({ analysisStatus: 'failed', attemptCount: 1 });
  });
});

test("deleting a meal deletes its photo's bytes", async () => {
  const { coupleId, path } = await setUpMeal();
  await getDocument(path).delete();
  await waitUntil(async () =>
    expect((await getCoupleCollection(coupleId, 'media').get()).size).toBe(0),
  );
});
