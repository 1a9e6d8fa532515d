import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { getDocument } from '@/functions/src/shared/firestore';
import { hashToDocumentId } from '@/functions/src/shared/hash';
import { addCalendarDays, getDateInTimeZone } from '@/lib/domain/calendar';
import { enterInviteCode, readCouple, readUser } from '@/tests/support/accounts';
import { connectAs } from '@/tests/support/clients';
import { findDocumentsContaining } from '@/tests/support/scanDatabase';
import { waitUntil } from '@/tests/support/waitUntil';

const UNUSED_CODE = '222222';

async function findCouplesOf({ id }) {
  return (await findDocumentsContaining(id)).filter((path) => path.startsWith('couples/'));
}

async function seedPair(userOptions) {
  const [user, owner] = await Promise.all([
    seedUser(userOptions),
    seedUser({ displayName: 'Jun' }),
  ]);
  return { user, owner, client: await connectAs(user) };
}

test("a pasted code shows its owner's name", async () => {
  const { owner, client } = await seedPair();
  const pastedCode = ` ${owner.inviteCode.slice(0, 3)}-${owner.inviteCode.slice(3)} `.toLowerCase();
  expect(await client.call('previewInvite', { inviteCode: pastedCode })).toEqual({
    partnerName: 'Jun',
    archivedStartDate: null,
  });
});

test('pairing regenerates both codes', async () => {
  const { user, owner, client } = await seedPair();
  await enterInviteCode(client, owner);
  for (const member of [user, owner]) {
    expect((await readUser(member)).inviteCode).not.toBe(member.inviteCode);
    expect((await getDocument(`inviteCodes/${member.inviteCode}`).get()).exists).toBe(false);
  }
});

test("two users who enter each other's code at once get one couple", async () => {
  const { user, owner, client } = await seedPair();
  const ownerClient = await connectAs(owner);
  await Promise.allSettled([enterInviteCode(client, owner), enterInviteCode(ownerClient, user)]);
  expect(await findCouplesOf(user)).toEqual([`couples/${(await readUser(owner)).coupleId}`]);
});

test('of two users who enter the same code at once, one is linked', async () => {
  const { owner, client } = await seedPair();
  const clients = [client, await connectAs(await seedUser())];
  const results = await Promise.allSettled(clients.map((each) => enterInviteCode(each, owner)));
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await findCouplesOf(owner)).toHaveLength(1);
});

test("a linked user's code is refused", async () => {
  const { first } = await seedCouple();
  const client = await connectAs(await seedUser());
  await expect(enterInviteCode(client, first)).rejects.toMatchObject({ code: 'not-found' });
});

test('a start date in the future is refused', async () => {
  const { user, owner, client } = await seedPair();
  const tomorrow = addCalendarDays(getDateInTimeZone(Date.now(), user.timeZone), 1);
  await expect(enterInviteCode(client, owner, tomorrow)).rejects.toMatchObject({
    userMessage: "The start date can't be in the future.",
  });
});

test("today in the author's time zone is accepted", async () => {
  const { user, owner, client } = await seedPair({ timeZone: 'Pacific/Kiritimati' });
  const startDate = getDateInTimeZone(Date.now(), user.timeZone);
  await enterInviteCode(client, owner, startDate);
  expect(await readCouple((await readUser(user)).coupleId)).toMatchObject({ startDate });
});

test('after ten wrong codes, even a right one says when to retry', async () => {
  const { owner, client } = await seedPair();
  for (let count = 0; count < 10; count++) {
    await expect(client.call('previewInvite', { inviteCode: UNUSED_CODE })).rejects.toMatchObject({
      code: 'not-found',
    });
  }
  await expect(enterInviteCode(client, owner)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/Try again in \d+ minutes/),
  });
});

test('a right code does not count towards the limit', async () => {
  const { user, owner, client } = await seedPair();
  await client.call('previewInvite', { inviteCode: owner.inviteCode });
  const limit = await getDocument(`rateLimits/${hashToDocumentId(`invite:user:${user.id}`)}`).get();
  expect(limit.get('count')).toBe(0);
});

test('a new name reaches the partner', async () => {
  const { coupleId, first } = await seedCouple();
  await getDocument(`users/${first.id}`).update({ displayName: '민아' });
  await waitUntil(async () =>
    expect((await readCouple(coupleId)).profiles[first.id].displayName).toBe('민아'),
  );
});

test('a member changes the start date', async () => {
  const { coupleId, second } = await seedCouple();
  await (await connectAs(second)).call('updateStartDate', { coupleId, startDate: '2020-02-29' });
  expect((await readCouple(coupleId)).startDate).toBe('2020-02-29');
});

test('the start date cannot be changed to the future', async () => {
  const { coupleId, first, today } = await seedCouple();
  const input = { coupleId, startDate: addCalendarDays(today, 1) };
  await expect((await connectAs(first)).call('updateStartDate', input)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('an outsider cannot change the start date', async () => {
  const { coupleId } = await seedCouple();
  const client = await connectAs(await seedUser());
  await expect(
    client.call('updateStartDate', { coupleId, startDate: '2020-02-29' }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
