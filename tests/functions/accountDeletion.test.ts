import { getAuth } from 'firebase-admin/auth';

import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { findAuthUser } from '@/functions/src/account/authUsers';
import { deleteAccount, eraseAccount } from '@/functions/src/account/deletion';
import { issueMagicLink } from '@/functions/src/account/magicLink';
import { unlinkCouple } from '@/functions/src/account/unlinking';
import { readRecord } from '@/functions/src/shared/firestore';
import { enterInviteCode, readUser } from '@/tests/support/accounts';
import { connectAs } from '@/tests/support/clients';
import { countRecords, seedCoupleHistory, seedPhotoBytes } from '@/tests/support/coupleHistory';
import { findDocumentsContaining } from '@/tests/support/scanDatabase';
import { waitUntil } from '@/tests/support/waitUntil';

function requestDeletion(user, { signInAgeSeconds = 0 } = {}) {
  const token = { auth_time: Date.now() / 1000 - signInAgeSeconds };
  return deleteAccount.run({
    data: {},
    auth: { uid: user.id, token },
    rawRequest: { rawBody: '' },
  });
}

/** Triggers remove the fields that they derived from the deleted records. */
function waitUntilErased(text) {
  return waitUntil(async () => expect(await findDocumentsContaining(text)).toEqual([]));
}

afterEach(() => jest.restoreAllMocks());

describe('a linked user with records of every kind', () => {
  let couple;

  beforeAll(async () => {
    couple = await seedCouple();
    const { coupleId, first } = couple;
    await seedCoupleHistory(couple);
    await seedPhotoBytes(`users/${first.id}`, first.id);
    await issueMagicLink(first.email, Date.now());
    await waitUntil(async () => expect(await countRecords(coupleId, 'streak')).toBe(1));
    await (await connectAs(first)).call('deleteAccount', {});
  });

  test("no document holds the user's ID", () => waitUntilErased(couple.first.id));

  test("no document holds the user's email", () => waitUntilErased(couple.first.email));

  test('the sign-in account is gone', async () => {
    expect(await findAuthUser({ uid: couple.first.id })).toBeUndefined();
  });

  test.each(['workouts', 'meals', 'messages', 'placeVerifications', 'tripPhotos', 'calls'])(
    "the partner's %s stay",
    async (collection) => expect(await countRecords(couple.coupleId, collection)).toBe(1),
  );

  test("the partner's five photos and their thumbnails stay", async () => {
    expect(await countRecords(couple.coupleId, 'media')).toBe(10);
  });

  test.each(['places/place', 'trips/trip'])('%s stays without a creator', async (path) => {
    expect(await readRecord(`couples/${couple.coupleId}/${path}`)).toMatchObject({
      createdBy: null,
    });
  });

  test('the partner can read the archive', async () => {
    const client = await connectAs(couple.second);
    expect(await client.fetchDocument(`couples/${couple.coupleId}`)).toMatchObject({
      status: 'unlinked',
    });
  });

  test('a repeated request succeeds', async () => {
    await expect(requestDeletion(couple.first)).resolves.toBeUndefined();
  });
});

test('records in an earlier archive are erased too', async () => {
  const couple = await seedCouple();
  await seedCoupleHistory(couple);
  await unlinkCouple(couple.coupleId, Date.now());
  await enterInviteCode(await connectAs(couple.first), await seedUser());
  await requestDeletion(couple.first);
  await waitUntilErased(couple.first.id);
});

test('an archive is purged at once when its last member is deleted', async () => {
  const couple = await seedCouple();
  await seedCoupleHistory(couple);
  await requestDeletion(couple.first);
  await requestDeletion(couple.second);
  await waitUntilErased(couple.coupleId);
});

test('photos beyond the first page are erased', async () => {
  const { coupleId, first } = await seedCouple();
  await Promise.all(
    Array.from({ length: 25 }, () => seedPhotoBytes(`couples/${coupleId}/meals/a`, first.id)),
  );
  await requestDeletion(first);
  expect(await countRecords(coupleId, 'media')).toBe(0);
});

test('a sign-in from six minutes ago is not recent enough', async () => {
  const user = await seedUser();
  await expect(requestDeletion(user, { signInAgeSeconds: 360 })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(await readUser(user)).not.toBeNull();
});

test('the code of an account that is being deleted is refused', async () => {
  const user = await seedUser();
  const client = await connectAs(await seedUser());
  jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(eraseAccount(user.id)).rejects.toThrow('Interrupted');
  await expect(client.call('previewInvite', { inviteCode: user.inviteCode })).rejects.toMatchObject(
    { code: 'not-found' },
  );
});
