/** @jest-environment ./tests/support/losAngelesEnvironment.js */
// The library's own JavaScript runs here; only its native module is replaced.

let mockHeadlessTask;
let mockDrawnTree;
const mockStorage = new Map();
const mockWidgetInfo = { widgetName: 'DayCount', widgetId: 1, width: 160, height: 170 };

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: (_name, getTask) => (mockHeadlessTask = getTask()) },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async () => [mockWidgetInfo],
      drawWidgetById: ({ light }) => (mockDrawnTree = light),
    },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockStorage.get(key) ?? null,
  setItem: async (key, value) => mockStorage.set(key, value),
  removeItem: async (key) => mockStorage.delete(key),
}));
jest.mock('@/widgets/avatarImage', () => ({ encodeAvatarImage: async (uri) => uri && btoa(uri) }));

const me = { initial: 'M', imageUri: null };
const partner = { initial: 'J', imageUri: null };
const data = { startDate: '2026-01-01', me, partner };

const listViews = (view) => [view, ...view.children.flatMap(listViews)];
const listTexts = (view) => listViews(view).flatMap(({ props }) => props.text || []);

/** Loads the modules afresh, as a new process does. */
function startProcess(time) {
  jest.resetModules();
  jest.useFakeTimers({ now: new Date(time) });
  return jest.requireActual('@/widgets/androidPublisher').createAndroidPublisher();
}

async function publishAt(time, widgetData) {
  await startProcess(time).publish(widgetData);
  await jest.runAllTimersAsync();
  return mockDrawnTree;
}

/** Runs Android's periodic update in a process in which the app was never mounted. */
async function runUpdateAt(time, size = {}) {
  startProcess(time);
  await mockHeadlessTask({ ...mockWidgetInfo, ...size, widgetAction: 'WIDGET_UPDATE' });
  return mockDrawnTree;
}

afterEach(() => {
  jest.useRealTimers();
  mockStorage.clear();
  mockDrawnTree = undefined;
});

test('publishing draws both avatars, the D-day and the start date', async () => {
  const widget = await publishAt('2026-04-09T12:00', data);
  expect(listTexts(widget)).toEqual(['M', 'J', 'D+99', 'Since Jan 1, 2026']);
});

test('D+99 becomes D+100 at local midnight without the app', async () => {
  await publishAt('2026-04-09T12:00', data);
  expect(listTexts(await runUpdateAt('2026-04-09T23:59:59-07:00'))).toContain('D+99');
  expect(listTexts(await runUpdateAt('2026-04-10T00:00:00-07:00'))).toContain('D+100');
});

test('the day changes after 23 hours when daylight saving starts', async () => {
  await publishAt('2027-03-14T00:30', { ...data, startDate: '2027-03-14' });
  expect(listTexts(await runUpdateAt('2027-03-14T23:59:59-07:00'))).toContain('D+1');
  expect(listTexts(await runUpdateAt('2027-03-15T00:00:00-07:00'))).toContain('D+2');
});

test('the day changes after 25 hours when daylight saving ends', async () => {
  await publishAt('2027-11-07T00:30', { ...data, startDate: '2027-11-07' });
  expect(listTexts(await runUpdateAt('2027-11-07T23:59:59-08:00'))).toContain('D+1');
  expect(listTexts(await runUpdateAt('2027-11-08T00:00:00-08:00'))).toContain('D+2');
});

test('a wide widget also shows the next milestone', async () => {
  await publishAt('2026-04-09T12:00', data);
  const widget = await runUpdateAt('2026-04-09T12:00', { width: 330 });
  expect(listTexts(widget)).toEqual(['D+99', 'Since Jan 1, 2026', 'M', 'J', 'Day 100', 'tomorrow']);
});

test('a tap opens Home', async () => {
  expect((await publishAt('2026-04-09T12:00', data)).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'twofold:///' },
  });
});

test('an avatar photo is embedded, so it outlasts the photo cache', async () => {
  await publishAt('2026-04-09T12:00', { ...data, me: { ...me, imageUri: 'mina.jpg' } });
  const views = listViews(await runUpdateAt('2026-04-10T12:00'));
  const image = views.find(({ type }) => type === 'ImageWidget');
  expect(image.props.image.uri).toBe(`data:image/jpeg;base64,${btoa('mina.jpg')}`);
});

test('a widget added before the first launch asks to link a partner', async () => {
  expect(listTexts(await runUpdateAt('2026-04-09T12:00'))).toContain('Link your partner');
});

test('publishing no couple deletes the stored data', async () => {
  await publishAt('2026-04-09T12:00', data);
  await publishAt('2026-04-09T12:01', null);
  expect(mockStorage.size).toBe(0);
});
