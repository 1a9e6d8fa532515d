import { getAuth } from 'firebase-admin/auth';

import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { issueMagicLink } from '@/functions/src/account/magicLink';
import { createAuthClient } from '@/lib/services/authClient';
import { createEmail, markUnverified, readUser } from '@/tests/support/accounts';
import { connectAs } from '@/tests/support/clients';
import { findDocumentsContaining } from '@/tests/support/scanDatabase';

const MINUTE_MS = 60_000;

async function redeemToken(token, client) {
  return (client ?? (await connectAs())).call('redeemMagicLink', { token });
}

/** Resolves with a new client that a fresh link for `email` has signed in. */
async function signInByLink(email) {
  const client = await connectAs();
  const { customToken } = await redeemToken(await issueMagicLink(email, Date.now()), client);
  await createAuthClient(client.clients.auth).signInWithToken(customToken);
  return { client, userId: client.clients.auth.currentUser.uid };
}

test('a link signs in to the existing account', async () => {
  const user = await seedUser();
  expect((await signInByLink(user.email)).userId).toBe(user.id);
});

test('a link for a new address creates a verified account', async () => {
  const email = createEmail();
  const { userId } = await signInByLink(email);
  expect(await getAuth().getUser(userId)).toMatchObject({ email, emailVerified: true });
});

test("a verified account's password still works after a link", async () => {
  const user = await seedUser();
  await signInByLink(user.email);
  expect((await connectAs(user)).clients.auth.currentUser.uid).toBe(user.id);
});

test('the token itself is not stored', async () => {
  const token = await issueMagicLink(createEmail(), Date.now());
  expect(await findDocumentsContaining(token)).toEqual([]);
});

test('a link works after 14 minutes', async () => {
  const token = await issueMagicLink(createEmail(), Date.now() - 14 * MINUTE_MS);
  expect((await redeemToken(token)).status).toBe('redeemed');
});

test('a link has expired after 15 minutes', async () => {
  const email = createEmail();
  const token = await issueMagicLink(email, Date.now() - 15 * MINUTE_MS);
  expect(await redeemToken(token)).toEqual({ status: 'expired', email });
});

test('a link cannot be used twice', async () => {
  const email = createEmail();
  const token = await issueMagicLink(email, Date.now());
  await redeemToken(token);
  expect(await redeemToken(token)).toEqual({ status: 'used', email });
});

test('of two simultaneous redemptions, one succeeds', async () => {
  const token = await issueMagicLink(createEmail(), Date.now());
  const results = await Promise.all([redeemToken(token), redeemToken(token)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['redeemed', 'used']);
});

test('a truncated token is unknown', async () => {
  const token = await issueMagicLink(createEmail(), Date.now());
  expect(await redeemToken(token.slice(0, -1))).toEqual({ status: 'unknown' });
});

test('a link opened under another account is not consumed', async () => {
  const token = await issueMagicLink(createEmail(), Date.now());
  expect((await redeemToken(token, await connectAs(await seedUser()))).status).toBe('otherAccount');
  expect((await redeemToken(token)).status).toBe('redeemed');
});

describe('an address that someone else registered first with a password', () => {
  let couple;
  let registrantClient;
  let owner;

  beforeAll(async () => {
    couple = await seedCouple();
    await markUnverified(couple.first);
    registrantClient = await connectAs(couple.first);
    owner = await signInByLink(couple.first.email);
  });

  test('the password stops working', async () => {
    await expect(connectAs(couple.first)).rejects.toThrow();
  });

  test("the open sign-in cannot read the couple's records", async () => {
    await expect(
      registrantClient.fetchDocument(`couples/${couple.coupleId}`),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('the open sign-in cannot delete the account', async () => {
    await expect(registrantClient.call('deleteAccount', {})).rejects.toThrow();
    expect(await readUser(couple.first)).not.toBeNull();
  });

  test('the invite code is replaced', async () => {
    expect((await readUser(couple.first)).inviteCode).not.toBe(couple.first.inviteCode);
  });

  test('the owner of the address is asked to review the account', async () => {
    expect(await owner.client.fetchDocument(`users/${owner.userId}`)).toMatchObject({
      needsReview: true,
    });
  });
});

test('an unverified registration without a profile gets a new user ID', async () => {
  const email = createEmail();
  const { uid } = await getAuth().createUser({ email, password: TEST_PASSWORD });
  expect((await signInByLink(email)).userId).not.toBe(uid);
});

test('a link opened in the unverified account itself keeps the password', async () => {
  const user = await seedUser();
  await markUnverified(user);
  await redeemToken(await issueMagicLink(user.email, Date.now()), await connectAs(user));
  expect((await connectAs(user)).clients.auth.currentUser.emailVerified).toBe(true);
});
