import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { stubCallable } from './support/account';
import { pressControl, typeText } from './support/interactions';
import { flushUpdates, renderApp } from './support/renderApp';

const email = 'mina@example.test';
const REDEEMED = { status: 'redeemed', customToken: 'custom' };
const signedOut = { status: 'signedOut' };

function openLink(status, ...results) {
  return renderApp('/magic-link?token=abc', {
    status,
    prepare: stubCallable('redeemMagicLink', ...results),
  });
}

async function receiveLink() {
  act(() => router.navigate('/magic-link?token=new'));
  await flushUpdates();
}

test('a signed-out user who opens Settings gets the sign-in screen', async () => {
  await renderApp('/settings', signedOut);
  expect(screen).toHavePathname('/sign-in');
});

test('an unknown route leads an unlinked user to pairing', async () => {
  await renderApp('/no-such-route', { status: 'unlinked' });
  expect(screen).toHavePathname('/pairing');
});

test('a short password blocks sign-up', async () => {
  const { auth } = await renderApp('/sign-up', signedOut);
  typeText('Name', 'Mina');
  typeText('Email', email);
  typeText('Password', 'short');
  await pressControl('Create account');
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(auth.signUp).not.toHaveBeenCalled();
});

test('a password reset does not say whether the account exists', async () => {
  await renderApp(`/forgot-password?email=${email}`, signedOut);
  await pressControl('Send reset link');
  expect(screen.getByText(/^If mina@example.test has an account/)).toBeOnTheScreen();
});

test('the link request starts with the email typed at sign-in', async () => {
  const { database } = await renderApp('/sign-in', {
    ...signedOut,
    prepare: stubCallable('requestMagicLink'),
  });
  typeText('Email', ' Mina@Example.test ');
  await pressControl('Email me a link');
  await pressControl('Send link');
  expect(database.callables.requestMagicLink).toHaveBeenCalledWith({ email });
});

test('a valid link for a new address asks for a name', async () => {
  await openLink('signedOut', REDEEMED);
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('a valid link leads a signed-in user to Home', async () => {
  await openLink('linked', REDEEMED);
  expect(screen).toHavePathname('/');
});

test.each([
  ['expired', 'link expired'],
  ['used', 'link already used'],
])('a link that is %s offers a resend to its address', async (status, title) => {
  await openLink('signedOut', { status, email });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

test('a link that arrives on the request screen signs in', async () => {
  await renderApp('/email-link', {
    ...signedOut,
    prepare: stubCallable('redeemMagicLink', REDEEMED),
  });
  await receiveLink();
  expect(screen).toHavePathname('/welcome');
});

test('a resent link that arrives on the error screen signs in', async () => {
  await openLink('signedOut', { status: 'expired', email }, REDEEMED);
  await receiveLink();
  expect(screen).toHavePathname('/welcome');
});

test('a link that confirms a deletion returns to that screen', async () => {
  const { auth } = await renderApp('/settings/delete-account', {
    prepare: stubCallable('redeemMagicLink', REDEEMED),
  });
  auth.fetchSignInDetails.mockResolvedValue({ hasPassword: false, signedInAt: Date.now() });
  await receiveLink();
  expect(screen.getByText(`Confirmed as ${email}`)).toBeOnTheScreen();
});

test('an unknown link offers a new one', async () => {
  await openLink('signedOut', { status: 'unknown' });
  expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
});

test('a link opened offline can be tried again', async () => {
  const { database, auth } = await renderApp('/magic-link?token=abc', {
    ...signedOut,
    prepare: (services) => services.database.setMode('offline'),
  });
  stubCallable('redeemMagicLink', REDEEMED)({ database });
  database.setMode('online');
  await pressControl('Try again');
  expect(auth.signInWithToken).toHaveBeenCalledWith('custom');
});

test('a link for another account signs out only after a question', async () => {
  const { auth } = await openLink(
    'linked',
    { status: 'otherAccount', email: 'b@example.test' },
    REDEEMED,
  );
  expect(auth.signOut).not.toHaveBeenCalled();
  await pressControl('Switch account');
  expect(auth.signInWithToken).toHaveBeenCalledWith('custom');
});

describe('an account that needs a review', () => {
  const prepare = ({ database }) => database.setDocument('users/me', { needsReview: true });

  test('names the partner before Home', async () => {
    await renderApp('/', { prepare });
    expect(screen.getByText('Linked with Jun')).toBeOnTheScreen();
  });

  test('opens Home once the user stays linked', async () => {
    await renderApp('/', { prepare });
    await pressControl('Stay with Jun');
    expect(screen).toHavePathname('/');
  });
});

test('an account deleted on another phone is signed out', async () => {
  const { database } = await renderApp('/');
  act(() => database.deleteDocument('users/me'));
  await flushUpdates();
  expect(screen).toHavePathname('/sign-in');
});
