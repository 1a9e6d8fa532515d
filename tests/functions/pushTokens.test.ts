import { randomUUID } from 'node:crypto';

import { seedUser } from '@/dev/seed/accounts';
import { getDocument } from '@/functions/src/shared/firestore';
import { getUserPath } from '@/lib/domain/paths';
import { callRegisterPushToken, callUnregisterPushToken } from '@/lib/firestore/notifications';
import { connectAs } from '@/tests/support/clients';

const createDeviceToken = () => ({ token: randomUUID(), platform: 'ios' as const });

async function connectNewUser() {
  const user = await seedUser();
  const readToken = async () => (await getDocument(getUserPath(user.id)).get()).get('pushToken');
  return { ...(await connectAs(user)), readToken };
}

test('a token moves to the account that registered it last', async () => {
  const [previous, current] = await Promise.all([connectNewUser(), connectNewUser()]);
  const deviceToken = createDeviceToken();
  await callRegisterPushToken(previous, deviceToken);

  await callRegisterPushToken(current, deviceToken);

  expect(await previous.readToken()).toBeNull();
  expect(await current.readToken()).toBe(deviceToken.token);
});

test('simultaneous registrations leave a token with one account', async () => {
  const clients = await Promise.all([connectNewUser(), connectNewUser()]);
  const deviceToken = createDeviceToken();

  await Promise.all(clients.map((client) => callRegisterPushToken(client, deviceToken)));

  const tokens = await Promise.all(clients.map((client) => client.readToken()));
  expect(tokens.filter(Boolean)).toEqual([deviceToken.token]);
});

test('unregistering removes the token', async () => {
  const client = await connectNewUser();
  const deviceToken = createDeviceToken();
  await callRegisterPushToken(client, deviceToken);
  await callUnregisterPushToken(client, deviceToken);
  expect(await client.readToken()).toBeNull();
});

test("unregistering keeps the token of the user's other phone", async () => {
  const client = await connectNewUser();
  const otherToken = createDeviceToken();
  await callRegisterPushToken(client, otherToken);
  await callUnregisterPushToken(client, createDeviceToken());
  expect(await client.readToken()).toBe(otherToken.token);
});

test('a signed-out caller cannot register a token', async () => {
  const request = callRegisterPushToken(await connectAs(null), createDeviceToken());
  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an oversized token is refused', async () => {
  const deviceToken = { ...createDeviceToken(), token: 'a'.repeat(1025) };
  const request = callRegisterPushToken(await connectNewUser(), deviceToken);
  await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
});
