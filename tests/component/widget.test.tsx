import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { WIDGET_URL } from '@/constants/widget';

import { applyChange, changeDocument, setDayCount } from './support/coupleChanges';
import { COUPLE_ID, renderApp } from './support/renderApp';

const getPublishedData = ({ widgetPublisher }) => widgetPublisher.publish.mock.lastCall[0];

test('launch publishes the start date and both initials', async () => {
  const services = await renderApp('/');
  expect(getPublishedData(services)).toEqual({
    startDate: services.database.records.get(`couples/${COUPLE_ID}`).startDate,
    me: { initial: 'M', imageUri: null },
    partner: { initial: 'J', imageUri: null },
  });
});

test('a new start date is published', async () => {
  const services = await renderApp('/');
  let startDate;
  await applyChange(() => (startDate = setDayCount(services.database, 10)));
  expect(getPublishedData(services).startDate).toBe(startDate);
});

test('a new avatar is published', async () => {
  const services = await renderApp('/');
  services.mediaStore.urlFor = async () => 'file:///avatar.jpg';
  await applyChange(() =>
    changeDocument(services.database, 'users/me', { avatarPath: 'users/me/media/a' }),
  );
  expect(getPublishedData(services).me.imageUri).toBe('file:///avatar.jpg');
});

test('a change that the widget does not show publishes nothing', async () => {
  const { database, widgetPublisher } = await renderApp('/');
  widgetPublisher.publish.mockClear();
  await applyChange(() => changeDocument(database, 'users/me', { notifyCheers: false }));
  expect(widgetPublisher.publish).not.toHaveBeenCalled();
});

test('unlinking resets the widget', async () => {
  const services = await renderApp('/');
  await applyChange(() => changeDocument(services.database, 'users/me', { coupleId: null }));
  expect(getPublishedData(services)).toBeNull();
});

test('signing out resets the widget', async () => {
  const services = await renderApp('/');
  await applyChange(() => services.auth.signOut());
  expect(getPublishedData(services)).toBeNull();
});

test.each(['/workouts', '/milestones', '/settings/widget'])(
  "the widget's link opens Home while the app shows %s",
  async (url) => {
    const addListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await renderApp(url);
    const [, onUrl] = addListener.mock.lastCall;
    await applyChange(() => onUrl({ url: WIDGET_URL }));
    expect(screen).toHavePathname('/');
  },
);

test("the preview shows the couple's D-day", async () => {
  await renderApp('/settings/widget');
  expect(screen.getByText('D+482')).toBeOnTheScreen();
});

test('the wide preview shows the next milestone', async () => {
  await renderApp('/settings/widget');
  fireEvent.press(screen.getByRole('radio', { name: 'Wide' }));
  expect(screen.getByText('Day 500')).toBeOnTheScreen();
});

test('the preview of an unlinked user asks to link a partner', async () => {
  await renderApp('/settings/widget', { status: 'unlinked' });
  expect(screen.getByText('Link your partner')).toBeOnTheScreen();
});

test("the steps are those of the phone's platform", async () => {
  await renderApp('/settings/widget');
  const expectedStep = Platform.select({ ios: /^Tap Edit/, android: /^Tap Widgets/ });
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('a launcher that cannot add the widget points to the steps', async () => {
  await renderApp('/settings/widget', {
    prepare: ({ widgetPublisher }) => (widgetPublisher.requestPin = async () => false),
  });
  await applyChange(() => fireEvent.press(screen.getByText('Add to home screen')));
  expect(screen.getByText(/Follow the steps below/)).toBeOnTheScreen();
});
