import { act, screen, within } from 'expo-router/testing-library';

import { addCalendarDays, formatCalendarDate, getDateInTimeZone } from '@/lib/domain/calendar';
import { INITIAL_ANALYSIS_FIELDS } from '@/lib/domain/mealAnalysis';
import { createMealTime } from '@/lib/domain/meals';
import { useMealViewStore } from '@/lib/stores/mealStore';

import { pressControl } from './support/interactions';
import { COUPLE_ID, flushUpdates, renderApp, setOffline, today } from './support/renderApp';

const MEAL_PATH = `couples/${COUPLE_ID}/meals/a`;
const nutrition = { dishes: ['Bibimbap'], kcal: 610, proteinG: 24, carbsG: 86, fatG: 18 };
const analyzed = { analysisStatus: 'done', analysis: { ...nutrition, coaching: 'Add tofu.' } };
const failed = { analysisStatus: 'failed', attemptCount: 1 };
const skipped = { analysisStatus: 'skipped', skipReason: 'noConsent' };

function createDocuments(...overridesList) {
  const entries = overridesList.map((overrides, index) => [
    `meals/${index === 0 ? 'a' : index}`,
    {
      ...INITIAL_ANALYSIS_FIELDS,
      ...createMealTime(Date.now()),
      coupleId: COUPLE_ID,
      userId: 'me',
      mealType: 'lunch',
      photoPath: `couples/${COUPLE_ID}/media/${index}`,
      note: null,
      correction: null,
      ...overrides,
    },
  ]);
  return Object.fromEntries(entries);
}

const renderMeals = (...overridesList) =>
  renderApp('/meals', { documents: createDocuments(...overridesList) });

describe('the list', () => {
  const renderInMode = (mode) =>
    renderApp('/meals', { prepare: ({ database }) => database.setMode(mode, '/meals') });

  test('invites the first meal when empty', async () => {
    await renderMeals();
    expect(screen.getByRole('button', { name: 'Log a meal' })).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    await renderInMode('offline');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('says so when it never loaded and is offline', async () => {
    await renderInMode('offline');
    setOffline();
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  test('shows an error when refused', async () => {
    await renderInMode('refusing');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shows the day that was picked', async () => {
    const yesterday = addCalendarDays(today, -1);
    await renderMeals({ ...analyzed, eatenOn: yesterday });
    expect(screen.queryByText('Bibimbap')).toBeNull();
    await pressControl(formatCalendarDate(yesterday, 'EEEE, MMMM d'), 'radio');
    expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
  });
});

describe('the totals', () => {
  const getTotals = (role) => within(screen.getByTestId(`totals-${role}`));

  test("add up each partner's own meals, with corrections", async () => {
    const corrected = { ...analyzed, correction: { ...nutrition, kcal: 400 } };
    await renderMeals(analyzed, corrected, { ...analyzed, userId: 'partner' });
    expect(getTotals('me').getByText('1,010')).toBeOnTheScreen();
    expect(getTotals('partner').getByText('610')).toBeOnTheScreen();
  });

  test('say when a meal has no numbers', async () => {
    await renderMeals(analyzed, failed);
    expect(getTotals('me').getByText('From 1 of 2 meals')).toBeOnTheScreen();
  });

  test('cover a day with more meals than one page', async () => {
    await renderMeals(...Array(21).fill(analyzed));
    await flushUpdates();
    expect(getTotals('me').getByText('12,810')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test.each([
    ['General guidance, not medical advice', analyzed],
    ['Waiting for upload', { userId: 'partner' }],
    ['Not analyzed yet', {}],
    ['No food found', { analysisStatus: 'done', attemptCount: 1 }],
    [/3 retries left/, failed],
    [/Meal analysis was off/, skipped],
    [/isn't set up/, { ...skipped, skipReason: 'notConfigured' }],
    [/daily limit/, { ...skipped, skipReason: 'dailyLimit' }],
    ['Entered by hand', { ...failed, correction: nutrition }],
  ])('shows %s', async (expectedText, fields) => {
    await renderMeals(fields);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('turns from Analyzing to Failed at the deadline, with no word from the server', async () => {
    const { database } = await renderMeals({ attemptCount: 1 });
    act(() => database.setDocument(MEAL_PATH, { analysisDeadlineAt: Date.now() + 35_000 }));
    await flushUpdates(34_000);
    expect(screen.getByText('Analyzing')).toBeOnTheScreen();
    await flushUpdates(1_000);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  test('requests the next attempt number on Retry', async () => {
    const { database } = await renderMeals(failed);
    database.callables.analyzeMeal = jest.fn();
    await pressControl('Retry');
    expect(database.callables.analyzeMeal.mock.calls).toMatchObject([[{ attemptNumber: 2 }]]);
  });

  test('has no Retry after the third retry', async () => {
    await renderMeals({ ...failed, attemptCount: 4 });
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test("has no actions on the partner's meal", async () => {
    await renderMeals({ ...failed, userId: 'partner' });
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Retry|Options|Enter numbers/ })).toBeNull();
  });

  test('holds back a request until the consent has reached the server', async () => {
    const { database } = await renderMeals(skipped);
    database.callables.analyzeMeal = jest.fn();
    act(() => database.setMode('offline', 'users/me'));
    await pressControl('Analyze');
    expect(database.callables.analyzeMeal).not.toHaveBeenCalled();
    act(() => database.setMode('online', 'users/me'));
    await flushUpdates(2_000);
    expect(database.callables.analyzeMeal).toHaveBeenCalledTimes(1);
  });
});

describe('the forms', () => {
  async function renderNewMealForm({ consent = null, takenAt = null } = {}) {
    const uri = 'memory://cache/photo.jpg';
    useMealViewStore.setState({ draftPhoto: { uri, thumbnailUri: uri, takenAt } });
    return renderApp('/meal-form', {
      prepare({ database, fileStore }) {
        database.setDocument('users/me', { mealAnalysisConsent: consent });
        fileStore.writeFile('cache', 'photo.jpg', Uint8Array.of(1));
      },
    });
  }

  test('a meal needs a photo', async () => {
    await renderApp('/meal-form');
    await pressControl('Save');
    expect(screen.getByText('Add a photo of your meal.')).toBeOnTheScreen();
  });

  test.each([
    [null, 1],
    [false, 0],
    [true, 0],
  ])('saving with consent %s asks %i times', async (consent, expectedCount) => {
    const { requestConfirmation } = await renderNewMealForm({ consent });
    await pressControl('Save');
    expect(requestConfirmation).toHaveBeenCalledTimes(expectedCount);
  });

  test("the photo's own time presets the meal type", async () => {
    await renderNewMealForm({ takenAt: new Date(2020, 0, 9, 19, 10).getTime() });
    await pressControl(/Use the photo's time/);
    expect(screen.getByRole('radio', { name: 'Dinner' })).toBeChecked();
  });

  test("an existing meal's photo cannot be replaced", async () => {
    await renderApp('/meal-form?mealId=a', { documents: createDocuments(analyzed) });
    expect(screen.getByText('edit meal')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace photo' })).toBeNull();
  });

  test('a half portion halves the estimate', async () => {
    const { database } = await renderApp('/meal-correction?mealId=a', {
      documents: createDocuments(analyzed),
    });
    await pressControl('Half', 'radio');
    await pressControl('Save');
    expect(database.records.get(MEAL_PATH).correction).toMatchObject({ kcal: 305, proteinG: 12 });
  });

  test('a deleted meal cannot be corrected', async () => {
    await renderApp('/meal-correction?mealId=a');
    expect(screen.getByText("This meal isn't here anymore")).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test("names today's latest meal", async () => {
    await renderApp('/', { documents: createDocuments(analyzed, { eatenAt: 1 }) });
    expect(screen.getByText('2 meals today')).toBeOnTheScreen();
    expect(screen.getByText('Latest: Bibimbap')).toBeOnTheScreen();
  });

  test("counts the partner's meals on the partner's own date", async () => {
    // At any moment, at least one of these zones has another date than the device.
    const timeZone = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
      (zone) => getDateInTimeZone(Date.now(), zone) !== today,
    );
    const partnerToday = getDateInTimeZone(Date.now(), timeZone);
    await renderApp('/', {
      documents: createDocuments(
        { userId: 'partner', eatenOn: partnerToday },
        { userId: 'partner', eatenOn: today },
        { userId: 'me', eatenOn: partnerToday },
      ),
      prepare({ database }) {
        const partner = { displayName: 'Jun', avatarPath: null, timeZone };
        database.setDocument(`couples/${COUPLE_ID}`, { profiles: { partner } });
      },
    });
    const weekday = formatCalendarDate(partnerToday, 'EEEE');
    expect(screen.getByText('1 meal today')).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`Their ${weekday}: 1`))).toBeOnTheScreen();
  });
});
