import { seedCouple } from '@/dev/seed/accounts';
import { seedRecords } from '@/dev/seed/records';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { getCoupleCollection, getDocument, readRecord } from '@/functions/src/shared/firestore';
import { recheckStreakDate } from '@/functions/src/workouts/streak';
import { addCalendarDays } from '@/lib/domain/calendar';
import { getStreakPath } from '@/lib/domain/paths';
import { EMPTY_STREAK } from '@/lib/domain/streak';
import { waitUntil } from '@/tests/support/waitUntil';

function logSharedDay({ coupleId, first, second }, date) {
  const workouts = [first, second].map(({ id }) => createWorkoutFields(coupleId, id, date));
  return seedRecords(coupleId, 'workouts', workouts);
}

function waitForStreak({ coupleId }, expected) {
  return waitUntil(async () =>
    expect(await readRecord(getStreakPath(coupleId))).toMatchObject(expected),
  );
}

test('a backdated day joins the runs on both sides', async () => {
  const couple = await seedCouple();
  await logSharedDay(couple, addCalendarDays(couple.today, -2));
  await logSharedDay(couple, couple.today);
  await waitForStreak(couple, { current: 1, lastCountedDate: couple.today });

  await logSharedDay(couple, addCalendarDays(couple.today, -1));

  await waitForStreak(couple, { current: 3, best: 3 });
});

test('deleting the only workout of a day lowers the current streak but not the best', async () => {
  const couple = await seedCouple();
  const [workoutPath] = await logSharedDay(couple, couple.today);
  await waitForStreak(couple, { current: 1 });

  await getDocument(workoutPath).delete();

  await waitForStreak(couple, { current: 0, best: 1 });
});

test('deleting one of two workouts on a date leaves a 200-day streak at 200', async () => {
  const couple = await seedCouple();
  const { coupleId, first, today } = couple;
  const countedRanges = [{ start: addCalendarDays(today, -199), end: today }];
  await logSharedDay(couple, today);
  const [extraPath] = await seedRecords(coupleId, 'workouts', [
    createWorkoutFields(coupleId, first.id, today),
  ]);
  await getDocument(getStreakPath(coupleId)).set({ ...EMPTY_STREAK, countedRanges });

  await getDocument(extraPath).delete();
  await recheckStreakDate(coupleId, today);

  expect(await readRecord(getStreakPath(coupleId))).toMatchObject({ current: 200 });
});

test('a recheck writes nothing for a couple that has been purged', async () => {
  await recheckStreakDate('purged', '2027-01-10');
  expect(await readRecord(getStreakPath('purged'))).toBeNull();
});

test('deleting a workout deletes its cheers', async () => {
  const { coupleId, first, second, today } = await seedCouple();
  const workout = createWorkoutFields(coupleId, first.id, today);
  const [workoutPath] = await seedRecords(coupleId, 'workouts', [workout]);
  await seedRecords(coupleId, 'cheers', [
    { workoutId: workout.id, fromUserId: second.id, emoji: '👏' },
  ]);

  await getDocument(workoutPath).delete();

  await waitUntil(async () =>
    expect((await getCoupleCollection(coupleId, 'cheers').get()).size).toBe(0),
  );
});
