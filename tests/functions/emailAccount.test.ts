import { seedUser } from '@/dev/seed/accounts';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createAuthClient } from '@/lib/services/authClient';
import { createEmail, markUnverified, readUser } from '@/tests/support/accounts';
import { connectAs } from '@/tests/support/clients';

const connectAuth = async (user) => createAuthClient((await connectAs(user)).clients.auth);

async function seedUnverifiedUser() {
  const user = await seedUser();
  await markUnverified(user);
  return { user, client: await connectAs(user) };
}

test('an unknown address and a wrong password give the same message', async () => {
  const auth = await connectAuth();
  const { email } = await seedUser();
  const getMessage = (address) => auth.signIn(address, 'wrong').catch((error) => error.userMessage);
  expect(await getMessage(createEmail())).toMatch("don't match");
  expect(await getMessage(createEmail())).toBe(await getMessage(email));
});

test('a password reset does not reveal an unknown address', async () => {
  await expect((await connectAuth()).sendPasswordReset(createEmail())).resolves.toBeUndefined();
});

test('a password sign-up starts unverified', async () => {
  const auth = await connectAuth();
  await auth.signUp(createEmail(), TEST_PASSWORD);
  expect(await auth.fetchSignInDetails()).toMatchObject({
    isEmailVerified: false,
    hasPassword: true,
  });
});

test('reauthentication refuses a wrong password', async () => {
  const auth = await connectAuth(await seedUser());
  await expect(auth.reauthenticate('wrong')).rejects.toMatchObject({ isTransient: false });
});

test('an unverified address can be corrected', async () => {
  const { user, client } = await seedUnverifiedUser();
  const email = createEmail();
  await client.call('correctEmail', { email });
  expect((await readUser(user)).email).toBe(email);
  expect((await connectAs({ email })).clients.auth.currentUser.uid).toBe(user.id);
});

test("a correction cannot take another account's address", async () => {
  const { client } = await seedUnverifiedUser();
  const { email } = await seedUser();
  await expect(client.call('correctEmail', { email })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test('a verified address cannot be replaced', async () => {
  const client = await connectAs(await seedUser());
  await expect(client.call('correctEmail', { email: createEmail() })).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});
