import { screen } from 'expo-router/testing-library';

import { seedArchive, stubCallable } from './support/account';
import { pressControl, typeText } from './support/interactions';
import { renderApp, setOffline } from './support/renderApp';

function stubSignInDetails(details) {
  const defaults = { isEmailVerified: true, hasPassword: true, signedInAt: 0 };
  return ({ auth }) =>
    auth.fetchSignInDetails.mockImplementation(async () => ({ ...defaults, ...details }));
}

test('an unlinked user has no rows about a partner', async () => {
  await renderApp('/settings', { status: 'unlinked' });
  expect(screen.getByText('Delete account')).toBeOnTheScreen();
  expect(screen.queryByText(/Start date|Unlink partner|Widget/)).toBeNull();
});

test.each([
  ['Messages', 'notifyMessages', false],
  ['Calls', 'notifyCalls', false],
  ['Cheers', 'notifyCheers', false],
  ['Milestones', 'notifyMilestones', false],
  ['Meal analysis', 'mealAnalysisConsent', true],
])('the %s switch saves %s', async (title, field, expected) => {
  const { database } = await renderApp('/settings');
  await pressControl(new RegExp(title), 'switch');
  expect(database.records.get('users/me')[field]).toBe(expected);
});

test('switching a notification on asks for the permission', async () => {
  const { notificationClient } = await renderApp('/settings', {
    prepare(services) {
      services.database.setDocument('users/me', { notifyCalls: false });
      jest.spyOn(services.notificationClient, 'getPermission').mockResolvedValue('undecided');
      jest.spyOn(services.notificationClient, 'requestPermission');
    },
  });
  await pressControl(/Calls/, 'switch');
  expect(notificationClient.requestPermission).toHaveBeenCalledTimes(1);
});

test('a switch changes at once while offline', async () => {
  await renderApp('/settings', { prepare: ({ database }) => database.setMode('offline') });
  await pressControl(/Calls/, 'switch');
  expect(screen.getByRole('switch', { name: /Calls/ })).not.toBeChecked();
});

test('signing out warns about unsent changes', async () => {
  const { requestConfirmation } = await renderApp('/settings', {
    prepare: ({ database }) => database.setMode('offline'),
  });
  await pressControl(/Calls/, 'switch');
  await pressControl('Sign out');
  expect(requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: '1 change not sent yet' }),
  );
});

test('a name over the limit keeps its draft', async () => {
  await renderApp('/settings/profile');
  typeText('Name', 'a'.repeat(31));
  await pressControl('Save');
  expect(screen.getByText('Keep it to 30 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(31))).toBeOnTheScreen();
});

test('the start date form shows the current D-day', async () => {
  await renderApp('/settings/start-date');
  expect(screen.getByText('D+482')).toBeOnTheScreen();
});

test('an unverified address can get its email again', async () => {
  const { auth } = await renderApp('/settings', {
    prepare: stubSignInDetails({ isEmailVerified: false }),
  });
  await pressControl("Your email isn't verified yet");
  await pressControl('Send it again');
  expect(auth.sendEmailVerification).toHaveBeenCalledTimes(1);
});

test('a declined confirmation does not unlink', async () => {
  const { database, requestConfirmation } = await renderApp('/settings/unlink', {
    prepare: stubCallable('unlinkPartner'),
  });
  requestConfirmation.mockResolvedValue(false);
  await pressControl('Unlink us');
  expect(database.callables.unlinkPartner).not.toHaveBeenCalled();
});

test('unlinking says that it needs a connection', async () => {
  await renderApp('/settings/unlink', { prepare: ({ database }) => database.setMode('offline') });
  await pressControl('Unlink us');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

test('deletion offers an export of each journal', async () => {
  await renderApp('/settings/delete-account', { prepare: ({ database }) => seedArchive(database) });
  expect(screen.getAllByText('Export journal')).toHaveLength(2);
});

test('deletion after an old sign-in needs the password', async () => {
  const { database } = await renderApp('/settings/delete-account', {
    prepare: stubCallable('deleteAccount'),
  });
  await pressControl('Delete my account');
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(database.callables.deleteAccount).not.toHaveBeenCalled();
});

test('deletion with the password signs in again, then out', async () => {
  const { auth } = await renderApp('/settings/delete-account');
  typeText('Password', 'correct horse');
  await pressControl('Delete my account');
  expect(auth.reauthenticate).toHaveBeenCalledWith('correct horse');
  expect(screen).toHavePathname('/sign-in');
});

test('an account without a password confirms deletion by email', async () => {
  await renderApp('/settings/delete-account', {
    prepare: stubSignInDetails({ hasPassword: false }),
  });
  await pressControl('Email me a link');
  expect(screen.getByText(/^We sent a link to mina@example.test/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('an archive that is not loaded says so when offline', async () => {
  await renderApp('/settings', {
    prepare({ database }) {
      seedArchive(database);
      database.fetchDocument = () => new Promise(() => undefined);
    },
  });
  setOffline();
  expect(screen.getByText('Reconnect to open them')).toBeOnTheScreen();
});
