import { fakePushSender, listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedCouple } from '@/dev/seed/accounts';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { getDocument } from '@/functions/src/shared/firestore';
import { notifyPartner } from '@/functions/src/shared/notifyPartner';
import { getRecordPath } from '@/lib/domain/paths';
import { connectAs } from '@/tests/support/clients';

function createWorkoutChange({ coupleId, first, today }, overrides) {
  const { id, ...fields } = createWorkoutFields(coupleId, first.id, today, overrides);
  return {
    kind: 'create',
    path: getRecordPath(coupleId, 'workouts', id),
    fields,
    serverTimeFields: ['createdAt', 'updatedAt'],
  };
}

function createNotification({ coupleId, first }) {
  return {
    coupleId,
    senderId: first.id,
    recordPath: `${coupleId}/cheer`,
    preference: 'notifyCheers',
    body: '👏',
    route: '/workouts',
  };
}

test('a replayed create succeeds and overwrites nothing', async () => {
  const couple = await seedCouple();
  const database = await connectAs(couple.first);
  const change = createWorkoutChange(couple);
  await database.write(change);
  await getDocument(change.path).update({ durationMin: 99 });

  await database.write(change);

  expect(await database.fetchDocument(change.path)).toMatchObject({ durationMin: 99 });
});

test('a create that the rules refuse is not transient', async () => {
  const couple = await seedCouple();
  const database = await connectAs(couple.first);
  await expect(
    database.write(createWorkoutChange(couple, { durationMin: 0 })),
  ).rejects.toMatchObject({
    code: 'permission-denied',
    isTransient: false,
  });
});

test('an event that is delivered twice sends one push', async () => {
  const couple = await seedCouple();
  await notifyPartner(fakePushSender, createNotification(couple));
  await notifyPartner(fakePushSender, createNotification(couple));
  expect(await listRecordedPushes(couple.second.id)).toHaveLength(1);
});

test('a partner who switched cheers off gets no push', async () => {
  const couple = await seedCouple();
  await getDocument(`users/${couple.second.id}`).update({ notifyCheers: false });
  await notifyPartner(fakePushSender, createNotification(couple));
  expect(await listRecordedPushes(couple.second.id)).toEqual([]);
});

test('a failed push does not fail the action', async () => {
  const failingSender = { send: () => Promise.reject(new Error('Gateway unavailable')) };
  await expect(
    notifyPartner(failingSender, createNotification(await seedCouple())),
  ).resolves.toBeUndefined();
});
