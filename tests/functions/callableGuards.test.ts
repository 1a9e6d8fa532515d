import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { createFunctions } from '@/functions/src/createFunctions';
import { getDocument } from '@/functions/src/shared/firestore';
import { connectAs } from '@/tests/support/clients';

const allCallables = Object.entries(createFunctions({}))
  .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
  .map(([name]) => name);

const MAGIC_LINK_CALLABLES = ['requestMagicLink', 'redeemMagicLink'];
const CALLABLES_WITHOUT_COUPLE = [
  'createProfile',
  'correctEmail',
  'deleteAccount',
  'previewInvite',
  'acceptInvite',
  'registerPushToken',
  'unregisterPushToken',
];
const signedInCallables = allCallables.filter((name) => !MAGIC_LINK_CALLABLES.includes(name));
const coupleCallables = signedInCallables.filter(
  (name) => !CALLABLES_WITHOUT_COUPLE.includes(name),
);

let input, member, outsider, signedOut, deletedUser;

beforeAll(async () => {
  const { coupleId, first } = await seedCouple();
  const userToDelete = await seedUser();
  [member, outsider, signedOut, deletedUser] = await Promise.all(
    [first, await seedUser(), undefined, userToDelete].map(connectAs),
  );
  await getAuth().deleteUser(userToDelete.id);
  await getDocument(`users/${userToDelete.id}`).delete();

  // Valid for every callable, each of which ignores the fields that it does not declare.
  const id = randomUUID();
  input = {
    coupleId,
    ...{ placeId: id, tripId: id, photoId: id, callId: id, attemptNumber: 1 },
    ...{ path: `couples/${coupleId}/media/${id}`, photoPath: `couples/${coupleId}/media/${id}` },
    ...{ takenAt: null, takenOn: null, createdAt: 1, lastSeenAt: 1, reason: 'hangUp' },
    ...{ displayName: 'Mina', timeZone: 'UTC', email: `${id}@example.test`, inviteCode: 'K7M2QX' },
    ...{ startDate: '2025-01-01', token: 'token', platform: 'ios' },
  };
});

test.each(signedInCallables)('%s refuses a signed-out caller', (name) =>
  expect(signedOut.call(name, input)).rejects.toMatchObject({ code: 'unauthenticated' }),
);

test.each(coupleCallables)('%s refuses an outsider', (name) =>
  expect(outsider.call(name, input)).rejects.toMatchObject({
    code: 'permission-denied',
    isTransient: false,
  }),
);

// Deleting a deleted account succeeds, so that it is safe to retry.
test.each(signedInCallables.filter((name) => name !== 'deleteAccount'))(
  '%s refuses a deleted user',
  (name) =>
    expect(deletedUser.call(name, input)).rejects.toMatchObject({
      code: 'permission-denied',
      isTransient: false,
    }),
);

test.each(allCallables)('%s refuses oversized input', (name) =>
  expect(member.call(name, { ...input, padding: 'x'.repeat(20_000) })).rejects.toMatchObject({
    code: 'invalid-argument',
    userMessage: "That's too much to send at once.",
  }),
);
