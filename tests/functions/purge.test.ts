// Test files share one database and run in parallel, so only this file runs the daily purge.
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { purgeExpiredData } from '@/functions/src/account/dailyPurge';
import { eraseAccount } from '@/functions/src/account/deletion';
import { purgeCouple } from '@/functions/src/account/purge';
import { unlinkCouple } from '@/functions/src/account/unlinking';
import { DAY_MS, enterInviteCode, readCouple, readUser } from '@/tests/support/accounts';
import { countRecords, seedArchive, seedCoupleHistory } from '@/tests/support/coupleHistory';
import { findDocumentsContaining } from '@/tests/support/scanDatabase';

afterEach(() => jest.restoreAllMocks());

test('the daily purge keeps an archive on day 29', async () => {
  const { coupleId } = await seedArchive(29);
  await purgeExpiredData();
  expect(await countRecords(coupleId, 'messages')).toBe(1);
});

test('the daily purge on day 31 leaves no trace of the couple', async () => {
  const couple = await seedCouple();
  await seedCoupleHistory(couple);
  await unlinkCouple(couple.coupleId, Date.now() - 31 * DAY_MS);
  expect((await findDocumentsContaining(couple.coupleId)).length).toBeGreaterThan(30);
  await purgeExpiredData();
  expect(await findDocumentsContaining(couple.coupleId)).toEqual([]);
});

test('an interrupted purge is finished by the next one', async () => {
  const { coupleId } = await seedArchive(31);
  jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(purgeCouple(coupleId, Date.now())).rejects.toThrow('Interrupted');
  await purgeExpiredData();
  expect(await findDocumentsContaining(coupleId)).toEqual([]);
});

test('a couple whose purge has started is not restored, whatever the clock says', async () => {
  const { coupleId, first, second, client } = await seedArchive(29);
  jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(purgeCouple(coupleId, Date.now() + 2 * DAY_MS)).rejects.toThrow('Interrupted');
  await enterInviteCode(client, second);
  expect((await readUser(first)).coupleId).not.toBe(coupleId);
});

test('a purge leaves a restored couple alone', async () => {
  const { coupleId, second, client } = await seedArchive(29);
  await enterInviteCode(client, second);
  await purgeCouple(coupleId, Date.now() + 2 * DAY_MS);
  expect(await countRecords(coupleId, 'messages')).toBe(1);
});

test('a restore that races the purge gets all of the records or a new couple', async () => {
  const { coupleId, first, second, client } = await seedArchive(29);
  await Promise.all([
    enterInviteCode(client, second),
    purgeCouple(coupleId, Date.now() + 2 * DAY_MS),
  ]);
  const couple = await readCouple((await readUser(first)).coupleId);
  expect(couple.status).toBe('active');
  expect(await countRecords(coupleId, 'messages')).toBe(couple.id === coupleId ? 1 : 0);
});

test.each(['magicLinks', 'rateLimits'])('the daily purge clears only expired %s', async (name) => {
  const [expired, current] = await Promise.all(
    [-1, 1].map((dayCount) =>
      getFirestore()
        .collection(name)
        .add({ expiresAt: new Date(Date.now() + dayCount * DAY_MS) }),
    ),
  );
  await purgeExpiredData();
  expect([(await expired.get()).exists, (await current.get()).exists]).toEqual([false, true]);
});

test('the daily purge finishes an interrupted deletion', async () => {
  const user = await seedUser();
  jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(eraseAccount(user.id)).rejects.toThrow('Interrupted');
  await purgeExpiredData();
  expect(await findDocumentsContaining(user.id)).toEqual([]);
});
