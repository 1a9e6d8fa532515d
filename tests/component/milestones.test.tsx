import { fireEvent, screen } from 'expo-router/testing-library';

import { addCalendarDays, parseCalendarDate } from '@/lib/domain/calendar';
import { useFeedbackStore } from '@/lib/stores/feedbackStore';

import { applyChange, changeDocument, setDayCount } from './support/coupleChanges';
import { flushUpdates, renderApp, today } from './support/renderApp';

function renderOnDay(dayCount, url = '/', permission = 'granted') {
  return renderApp(url, {
    prepare({ database, notificationClient }) {
      setDayCount(database, dayCount);
      notificationClient.state.permission = permission;
    },
  });
}

const getReminders = ({ reminderScheduler }) => reminderScheduler.replaceReminders.mock.lastCall[0];

const toggleReminders = () => applyChange(() => fireEvent.press(screen.getByRole('switch')));

afterEach(() => jest.useRealTimers());

test("Home's card counts down to the next milestone", async () => {
  await renderOnDay(482);
  expect(screen.getByRole('button', { name: 'D+482' })).toHaveTextContent(/Day 500in 18 days/);
});

test("Home's card opens the milestones", async () => {
  await renderOnDay(482);
  await applyChange(() => fireEvent.press(screen.getByText('D+482')));
  expect(screen).toHavePathname('/milestones');
});

test('D+99 becomes D+100 at midnight while the app is open', async () => {
  await renderOnDay(99);
  jest.setSystemTime(parseCalendarDate(addCalendarDays(today, 1)).getTime() - 61_000);
  await flushUpdates(60_000);
  expect(screen.getByText('D+99')).toBeOnTheScreen();
  await flushUpdates(61_000);
  expect(screen.getByText('D+100')).toBeOnTheScreen();
});

test('the list has coming and reached milestones', async () => {
  await renderOnDay(250, '/milestones');
  const titles = screen.getAllByText(/^(Day \d+|\d-year anniversary)$/);
  expect(titles.map(({ props }) => props.children).join()).toMatch(
    /^Day 300,1-year anniversary,Day 400,Day 500,Day 600,Day 200/,
  );
});

test("a milestone's date has a celebration", async () => {
  await renderOnDay(100);
  await flushUpdates(1_000);
  expect(screen.getByText('100 days together')).toBeOnTheScreen();
});

test('the celebration does not repeat', async () => {
  await renderOnDay(100);
  await flushUpdates(3_000);
  await flushUpdates(1_000);
  expect(useFeedbackStore.getState().celebration).toBeNull();
});

test('the card stays festive after the celebration', async () => {
  await renderOnDay(100);
  await flushUpdates(5_000);
  expect(screen.getAllByTestId('confetti')).not.toHaveLength(0);
});

test('another date has no celebration', async () => {
  await renderOnDay(101);
  await flushUpdates(1_000);
  expect(useFeedbackStore.getState().celebration).toBeNull();
});

test('launch schedules reminders if notifications are allowed', async () => {
  const services = await renderOnDay(482);
  expect(getReminders(services)[0].title).toBe('Day 500 is a week away');
});

test('launch does not ask for the notification permission', async () => {
  const { notificationClient } = await renderOnDay(482, '/', 'undecided');
  expect(notificationClient.state.promptCount).toBe(0);
});

test('allowing notifications from the list schedules reminders', async () => {
  const services = await renderOnDay(482, '/milestones', 'undecided');
  await applyChange(() =>
    fireEvent.press(screen.getByText('Allow notifications to get reminders.')),
  );
  expect(getReminders(services)).not.toHaveLength(0);
});

test("a denied permission offers the phone's Settings", async () => {
  const services = await renderOnDay(482, '/milestones', 'denied');
  await applyChange(() => fireEvent.press(screen.getByText(/Notifications are off/)));
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('turning reminders on asks for the permission', async () => {
  const { notificationClient } = await renderOnDay(482, '/milestones', 'undecided');
  await toggleReminders();
  await toggleReminders();
  expect(notificationClient.state.promptCount).toBe(1);
});

test('turning reminders off cancels them', async () => {
  const services = await renderOnDay(482, '/milestones');
  await toggleReminders();
  expect(getReminders(services)).toEqual([]);
});

test('a new start date reschedules reminders', async () => {
  const services = await renderOnDay(482);
  await applyChange(() => setDayCount(services.database, 10));
  expect(getReminders(services)[0].title).toBe('Day 100 is a week away');
});

test('unlinking cancels reminders', async () => {
  const services = await renderOnDay(482);
  await applyChange(() => changeDocument(services.database, 'users/me', { coupleId: null }));
  expect(getReminders(services)).toEqual([]);
});

test('signing out cancels reminders', async () => {
  const services = await renderOnDay(482);
  await applyChange(() => services.auth.signOut());
  expect(getReminders(services)).toEqual([]);
});
