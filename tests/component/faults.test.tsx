import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { sharedText } from '@/constants/text';

import { chooseSheetAction, pressControl } from './support/interactions';
import { flushUpdates, renderApp, today } from './support/renderApp';

async function saveWorkout() {
  await pressControl('Add workout');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '30');
  await pressControl('Save');
}

async function saveRefusedWorkout() {
  const services = await renderApp('/workouts');
  const write = jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('Refused'));
  await saveWorkout();
  return { write };
}

test('a full disk keeps the form and says why', async () => {
  await renderApp('/workouts');
  await pressControl('Add workout');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '30');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressControl('Save');
  expect(screen.getByText(sharedText.localSaveFailed)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('30')).toBeOnTheScreen();
});

test('a refused write is shown as not sent', async () => {
  await saveRefusedWorkout();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('retrying a refused write sends it', async () => {
  const { write } = await saveRefusedWorkout();
  await pressControl('Retry');
  expect(write).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('discarding a refused write removes its record', async () => {
  await saveRefusedWorkout();
  await pressControl('Discard');
  expect(screen.getByText('Your streak starts here')).toBeOnTheScreen();
});

test('the list of unsent changes names a refused write', async () => {
  await saveRefusedWorkout();
  await pressControl("1 change couldn't be sent");
  expect(screen.getByText('Run · 30 min')).toBeOnTheScreen();
});

test('a malformed document breaks only its own tab', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedWorkout = { userId: 'me', type: 'run', performedOn: today, distanceKm: 'far' };
  await renderApp('/workouts', { documents: { 'workouts/a': malformedWorkout } });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'home' }));
  await flushUpdates();

  expect(screen.getByText('D+482')).toBeOnTheScreen();
});

test('a denied camera offers Settings', async () => {
  const { photoPicker, openSystemSettings } = await renderApp('/workout-form');
  photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  await pressControl('Add a photo');
  await chooseSheetAction('Take a photo');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("a partner's time zone that this phone does not know leaves Home working", async () => {
  const profiles = { partner: { displayName: 'Jun', avatarPath: null, timeZone: 'Mars/Olympus' } };
  await renderApp('/', {
    prepare: ({ database }) => database.setDocument('couples/couple', { profiles }),
  });
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
});

test('a new time zone reloads the app once the open form has closed', async () => {
  await renderApp('/workouts');
  await pressControl('Add workout');
  const reloadApp = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue(undefined);
  const resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  resolvedOptions.mockReturnValue({ timeZone: 'Pacific/Chatham' });
  await flushUpdates();
  expect(reloadApp).not.toHaveBeenCalled();

  await pressControl('Close');
  resolvedOptions.mockRestore();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});
