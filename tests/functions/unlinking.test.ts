import { seedCouple, seedUser } from '@/dev/seed/accounts';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { DAY_MS, enterInviteCode, readCouple, readUser } from '@/tests/support/accounts';
import { connectAs } from '@/tests/support/clients';
import { countRecords, seedArchive } from '@/tests/support/coupleHistory';
import { waitUntil } from '@/tests/support/waitUntil';

test('unlinking archives the couple for both members', async () => {
  const { coupleId, first, second } = await seedCouple();
  await (await connectAs(first)).call('unlinkPartner', { coupleId });
  const couple = await readCouple(coupleId);
  expect(couple.status).toBe('unlinked');
  expect((couple.purgeAt - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
  for (const member of [first, second]) {
    expect(await readUser(member)).toMatchObject({ coupleId: null, archivedCoupleIds: [coupleId] });
  }
});

test('unlinking ends a ringing call', async () => {
  const { coupleId, first } = await seedCouple();
  const client = await connectAs(first);
  await client.call('startCall', { coupleId });
  await client.call('unlinkPartner', { coupleId });
  const [call] = (await getCoupleCollection(coupleId, 'calls').get()).docs;
  expect(call.get('endedAt')).not.toBeNull();
});

test('an outsider cannot unlink a couple', async () => {
  const { coupleId } = await seedCouple();
  const client = await connectAs(await seedUser());
  await expect(client.call('unlinkPartner', { coupleId })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a delayed unlink request leaves a later partner linked', async () => {
  const { coupleId, first, client } = await seedArchive(1);
  await enterInviteCode(client, await seedUser());
  await client.call('unlinkPartner', { coupleId });
  expect((await readUser(first)).coupleId).not.toBeNull();
});

test('a later name stays hidden from the former partner', async () => {
  const { coupleId, first, client } = await seedArchive(1);
  await enterInviteCode(client, await seedUser());
  const laterCoupleId = (await readUser(first)).coupleId;
  await getDocument(`users/${first.id}`).update({ displayName: 'Renamed' });
  await waitUntil(async () =>
    expect((await readCouple(laterCoupleId)).profiles[first.id].displayName).toBe('Renamed'),
  );
  expect((await readCouple(coupleId)).profiles[first.id].displayName).toBe('Mina');
});

test("a former partner's code gives the old start date", async () => {
  const { coupleId, second, client } = await seedArchive(1);
  expect(await client.call('previewInvite', { inviteCode: second.inviteCode })).toMatchObject({
    archivedStartDate: (await readCouple(coupleId)).startDate,
  });
});

test('pairing again on day 29 restores the records', async () => {
  const { coupleId, first, second, client } = await seedArchive(29);
  await enterInviteCode(client, second);
  expect(await readUser(first)).toMatchObject({ coupleId, archivedCoupleIds: [] });
  expect(await readCouple(coupleId)).toMatchObject({ status: 'active', purgeAt: null });
  expect(await countRecords(coupleId, 'messages')).toBe(1);
});

test('pairing again on day 31 starts an empty couple', async () => {
  const { first, second, client } = await seedArchive(31);
  await enterInviteCode(client, second);
  expect(await countRecords((await readUser(first)).coupleId, 'messages')).toBe(0);
});

test('a new partner cannot read the earlier archive', async () => {
  const { coupleId, client } = await seedArchive(1);
  const newPartner = await seedUser();
  await enterInviteCode(client, newPartner);
  const query = { collectionPath: `couples/${coupleId}/messages`, limit: 1 };
  await expect((await connectAs(newPartner)).fetchQuery(query)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('returning after a link with someone else restores the first couple', async () => {
  const { coupleId, first, second, client } = await seedArchive(10);
  await enterInviteCode(client, await seedUser());
  const laterCoupleId = (await readUser(first)).coupleId;
  await client.call('unlinkPartner', { coupleId: laterCoupleId });
  await enterInviteCode(client, second);
  expect(await readUser(first)).toMatchObject({ coupleId, archivedCoupleIds: [laterCoupleId] });
});
