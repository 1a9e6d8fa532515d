/** @jest-environment ./tests/support/losAngelesEnvironment.js */
import { listViews, renderEntry } from './support/iosWidgetRuntime';

let mockTimeline = [];
const mockFiles = new Map();

jest.mock('@/widgets/IosWidget', () => ({}));
jest.mock('@/widgets/avatarImage', () => ({
  encodeAvatarImage: async (uri) => uri && `square of ${uri}`,
}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/',
  createWidget: () => ({
    updateTimeline: (entries) => (mockTimeline = entries),
    updateSnapshot: (props) => (mockTimeline = [{ date: new Date(), props }]),
  }),
}));
jest.mock('expo-file-system', () => ({
  File: function (directory, name) {
    const uri = directory + name;
    return {
      uri,
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
      write: (content) => mockFiles.set(uri, content),
    };
  },
}));

const { createIosPublisher } = jest.requireActual('@/widgets/iosPublisher');

const me = { initial: 'M', imageUri: null };
const partner = { initial: 'J', imageUri: null };
const data = { startDate: '2026-01-01', me, partner };
const dataWithPhoto = { ...data, partner: { ...partner, imageUri: 'jun.jpg' } };

function publishAt(time, widgetData) {
  jest.useFakeTimers({ now: new Date(time) });
  return createIosPublisher().publish(widgetData);
}

/** WidgetKit renders all entries in advance and shows the last one whose date has passed. */
function getViewsAt(time, environment) {
  const entry = mockTimeline.findLast(({ date }) => date <= new Date(time));
  return listViews(renderEntry(entry, environment));
}

const getTextsAt = (time, environment) =>
  getViewsAt(time, environment).flatMap(({ props }) => props.text ?? []);

afterEach(() => jest.useRealTimers());

test('the small widget shows both avatars, the D-day and the start date', async () => {
  await publishAt('2026-04-09T12:00', data);
  expect(getTextsAt('2026-04-09T12:00')).toEqual(['M', 'J', 'D+99', 'Since Jan 1, 2026']);
});

test('D+99 becomes D+100 at local midnight without the app', async () => {
  await publishAt('2026-04-09T12:00', data);
  expect(getTextsAt('2026-04-09T23:59:59-07:00')).toContain('D+99');
  expect(getTextsAt('2026-04-10T00:00:00-07:00')).toContain('D+100');
});

test('the day changes after 23 hours when daylight saving starts', async () => {
  await publishAt('2027-03-14T00:30', { ...data, startDate: '2027-03-14' });
  expect(getTextsAt('2027-03-14T23:59:59-07:00')).toContain('D+1');
  expect(getTextsAt('2027-03-15T00:00:00-07:00')).toContain('D+2');
});

test('the day changes after 25 hours when daylight saving ends', async () => {
  await publishAt('2027-11-07T00:30', { ...data, startDate: '2027-11-07' });
  expect(getTextsAt('2027-11-07T23:59:59-08:00')).toContain('D+1');
  expect(getTextsAt('2027-11-08T00:00:00-08:00')).toContain('D+2');
});

test('the count continues after the last timeline entry', async () => {
  await publishAt('2026-01-01T12:00', data);
  jest.setSystemTime(new Date('2026-12-31T08:00'));
  expect(getTextsAt('2026-12-31T08:00', { widgetFamily: 'systemMedium' })).toEqual([
    'M',
    'J',
    'D+365',
    'Since Jan 1, 2026',
  ]);
});

test.each([
  ['systemMedium', ['D+99', 'M', 'J', 'Since Jan 1, 2026', 'Day 100', 'tomorrow']],
  ['accessoryRectangular', ['D+99', 'Since Jan 1, 2026']],
  ['accessoryInline', ['D+99']],
])('the %s family shows what fits it', async (widgetFamily, expectedTexts) => {
  await publishAt('2026-04-09T12:00', data);
  expect(getTextsAt('2026-04-09T12:00', { widgetFamily })).toEqual(expectedTexts);
});

test('a tap opens Home', async () => {
  await publishAt('2026-04-09T12:00', data);
  const [root] = getViewsAt('2026-04-09T12:00');
  expect(root.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'twofold:///' });
});

test('the widget draws its own background on iOS 16', async () => {
  await publishAt('2026-04-09T12:00', data);
  const [root] = getViewsAt('2026-04-09T12:00', { widgetContentMargins: undefined });
  expect(root.props.modifiers.map(({ $type }) => $type)).toContain('background');
});

test('an avatar photo is drawn from the shared directory', async () => {
  await publishAt('2026-04-09T12:00', dataWithPhoto);
  const image = getViewsAt('2026-04-09T12:00').find(({ type }) => type === 'ImageView');
  expect(mockFiles.get(image.props.uiImage)).toBe('square of jun.jpg');
});

test('with no couple the widget asks to link a partner', async () => {
  await publishAt('2026-04-09T12:00', null);
  expect(getTextsAt('2026-04-09T12:00')).toContain('Link your partner');
});

test('publishing no couple deletes the avatar files', async () => {
  await publishAt('2026-04-09T12:00', dataWithPhoto);
  await publishAt('2026-04-09T12:01', null);
  expect(mockFiles.size).toBe(0);
});

test("WidgetKit's placeholder renders without props", () => {
  expect(renderEntry({ date: new Date(), props: {} }).props.text).toBe('D-day');
});

test.each([data, null])('the timeline has no value that UserDefaults refuses', async (input) => {
  await publishAt('2026-04-09T12:00', input);
  const json = JSON.stringify(mockTimeline, (_key, value) => value ?? null);
  expect(json).not.toContain('null');
});
