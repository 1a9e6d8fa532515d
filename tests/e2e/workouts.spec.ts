import { listRecordedPushes } from '@/dev/fakes/fakePushSender';
import { seedRecords } from '@/dev/seed/records';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { getCoupleCollection, readRecord } from '@/functions/src/shared/firestore';
import { listDatesEndingOn } from '@/lib/domain/calendar';
import { getStreakPath } from '@/lib/domain/paths';
import { createPhotoFile } from '@/tests/support/photoFiles';

import {
  answerDialog,
  choosePhotos,
  disconnect,
  expect,
  getField,
  getVisibleText,
  openTab,
  reconnect,
  restartWhileDisconnected,
  tapButton,
  test,
} from './support/fixtures';
import { logWorkout } from './support/workouts';

const countDocuments = async (coupleId, collection) =>
  (await getCoupleCollection(coupleId, collection).get()).size;

test('acceptance 3: the streak counts a day once both have worked out', async ({
  openPhone,
  couple,
}) => {
  const [phoneA, phoneB] = await Promise.all([openPhone(couple.first), openPhone(couple.second)]);

  await logWorkout(phoneA);
  await expect.poll(() => readRecord(getStreakPath(couple.coupleId))).toMatchObject({ current: 0 });
  await expect(phoneA.getByTestId('streak-count')).toHaveText('0 days in a row');

  await logWorkout(phoneB);
  await expect(phoneA.getByTestId('streak-count')).toHaveText('1 day in a row');
  await expect(phoneB.getByTestId('streak-count')).toHaveText('1 day in a row');
});

test('acceptance 4: a duration of 0 is blocked with a field error', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await logWorkout(phone, '0');
  await expect(phone.getByText('Enter 1 to 600 minutes.')).toBeVisible();
  await expect(getField(phone, 'Minutes')).toHaveValue('0');
});

test('acceptance 5: a cheer reaches the workout and sends a push', async ({
  openPhone,
  couple,
}) => {
  const { coupleId, first, second, today } = couple;
  await seedRecords(coupleId, 'workouts', [createWorkoutFields(coupleId, second.id, today)]);
  const [phoneA, phoneB] = await Promise.all([openPhone(first), openPhone(second)]);
  await Promise.all([openTab(phoneA, 'workouts'), openTab(phoneB, 'workouts')]);

  await tapButton(phoneA, 'Cheer');
  await tapButton(phoneA, 'Send 👏');

  await expect(getVisibleText(phoneB, '👏', { exact: true })).toBeVisible();
  await expect
    .poll(() => listRecordedPushes(second.id))
    .toEqual([{ title: 'Mina', body: 'Cheered your workout: 👏', route: '/workouts' }]);
});

test('a workout saved offline survives a restart and arrives once', async ({
  openPhone,
  couple,
}) => {
  const phone = await openPhone(couple.first);
  await expect(phone.getByText('0-day streak')).toBeVisible();
  await disconnect(phone);
  await logWorkout(phone);
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();

  await restartWhileDisconnected(phone);
  await expect(phone.getByText('D+482')).toBeVisible();
  await expect(phone.getByText('Run · 32 min')).toBeVisible();
  await openTab(phone, 'workouts');
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();

  await reconnect(phone);
  await expect(getVisibleText(phone, 'Pending')).toBeHidden();
  expect(await countDocuments(couple.coupleId, 'workouts')).toBe(1);
});

test('leaving a changed form asks first', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'workouts');
  await tapButton(phone, 'Add workout');
  await getField(phone, 'Minutes').fill('45');

  await tapButton(phone, 'Close');
  await answerDialog(phone, 'Keep editing');

  await expect(getField(phone, 'Minutes')).toHaveValue('45');
});

test("deleting a workout deletes its photo's bytes", async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openTab(phone, 'workouts');
  await tapButton(phone, 'Add workout');
  await getField(phone, 'Minutes').fill('45');
  await tapButton(phone, 'Add a photo');
  await choosePhotos(phone, await createPhotoFile());
  await expect(phone.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await tapButton(phone, 'Save');
  await expect.poll(() => countDocuments(couple.coupleId, 'media')).toBe(2);

  await tapButton(phone, 'Mina: Run 45 min');
  await tapButton(phone, 'Delete workout');
  await answerDialog(phone, 'Delete');

  await expect.poll(() => countDocuments(couple.coupleId, 'media')).toBe(0);
});

test('editing a workout updates the list', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await logWorkout(phone);
  await tapButton(phone, 'Mina: Run 32 min');
  await tapButton(phone, 'Edit workout');

  await getField(phone, 'Kilometers').fill('5,2');
  await tapButton(phone, 'Save');
  await tapButton(phone, 'Back');

  await expect(phone.getByRole('button', { name: 'Mina: Run 32 min · 5.2 km' })).toBeVisible();
});

test("we did this together: the partner's workout prefills one's own", async ({
  openPhone,
  couple,
}) => {
  const { coupleId, first, second, today } = couple;
  const ride = createWorkoutFields(coupleId, second.id, today, {
    type: 'cycling',
    durationMin: 58,
    distanceKm: 21,
  });
  await seedRecords(coupleId, 'workouts', [ride]);
  const phone = await openPhone(first);
  await openTab(phone, 'workouts');

  await tapButton(phone, 'We did this together');
  await tapButton(phone, 'Save');

  await expect(phone.getByRole('button', { name: 'Mina: Cycling 58 min · 21 km' })).toBeVisible();
});

test('scrolling loads older workouts with their cheers', async ({ openPhone, couple }) => {
  const { coupleId, first, second, today } = couple;
  const workouts = listDatesEndingOn(today, 60).map((date) =>
    createWorkoutFields(coupleId, first.id, date),
  );
  const cheers = workouts.map(({ id, createdAt }, index) => ({
    workoutId: id,
    fromUserId: second.id,
    emoji: null,
    text: `Cheer ${index}`,
    createdAt: createdAt + 1,
  }));
  await seedRecords(coupleId, 'workouts', workouts);
  await seedRecords(coupleId, 'cheers', cheers);
  const phone = await openPhone(first);
  await openTab(phone, 'workouts');
  await phone.getByText('Cheer 59').hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2_000);
    await expect(phone.getByText('Cheer 0', { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
