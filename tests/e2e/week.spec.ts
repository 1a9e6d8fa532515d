import { createMealFields } from '@/dev/seed/meals';
import { createPlaceFields } from '@/dev/seed/places';
import { seedRecords } from '@/dev/seed/records';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { addWeeks, getWeekStart } from '@/lib/domain/week';

import { expect, getField, tapButton, test } from './support/fixtures';
import { openWeek } from './support/week';

test('our week shows each total beside the week before', async ({ openPhone, couple }) => {
  const { coupleId, first, second, today } = couple;
  const monday = getWeekStart(today);
  const previousMonday = addWeeks(monday, -1);
  const workouts = [
    createWorkoutFields(coupleId, first.id, monday, { durationMin: 32, distanceKm: 5.2 }),
    createWorkoutFields(coupleId, second.id, monday, { durationMin: 45 }),
    createWorkoutFields(coupleId, second.id, previousMonday, { durationMin: 20, distanceKm: 3 }),
  ];
  await seedRecords(coupleId, 'workouts', workouts);
  await seedRecords(coupleId, 'cheers', [
    {
      workoutId: workouts[0].id,
      fromUserId: second.id,
      emoji: '👏',
      text: null,
      createdAt: Date.now(),
    },
  ]);
  await seedRecords(
    coupleId,
    'meals',
    [monday, monday, previousMonday].map((date) => createMealFields(coupleId, first.id, date)),
  );
  await seedRecords(coupleId, 'places', [
    createPlaceFields(coupleId, first.id, { grade: 'two', gradedOn: monday }),
  ]);

  const phone = await openPhone(first);
  await openWeek(phone);
  for (const label of [
    '1 day counted, 0 the week before',
    'Mina: 32 min, 0 the week before',
    'Mina: 5.2 km, 0 the week before',
    'Jun: 45 min, 20 the week before',
    'Jun: 0 km, 3 the week before',
    '2 meals logged, 1 the week before',
    '1 cheer, 0 the week before',
    '1 new grade, 0 the week before',
  ]) {
    await expect(getField(phone, label)).toBeVisible();
  }
});

test('a workout logged from our week appears in it', async ({ openPhone, couple }) => {
  const phone = await openPhone(couple.first);
  await openWeek(phone);
  await tapButton(phone, 'Log a workout');
  await getField(phone, 'Minutes').fill('25');
  await tapButton(phone, 'Save');
  await expect(getField(phone, 'Mina: 25 min, 0 the week before')).toBeVisible();
});
