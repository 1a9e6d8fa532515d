import { randomUUID } from 'node:crypto';

import { getDocument } from '@/functions/src/shared/firestore';
import { addCalendarDays, parseCalendarDate } from '@/lib/domain/calendar';
import { getRecordPath, getStreakPath } from '@/lib/domain/paths';
import { EMPTY_STREAK, updateStreakForDate } from '@/lib/domain/streak';
import { CHEER_EMOJI } from '@/lib/domain/workouts';
import type { CalendarDate } from '@/types/records';
import type { Workout } from '@/types/workouts';

import type { SeededCouple } from './accounts';
import { drawLandscape } from './illustrations';
import { createRandom } from './random';
import { seedPhoto, seedRecords } from './records';

const SESSIONS = [
  { type: 'run', durationMin: 32, distanceKm: 5.2 },
  { type: 'run', durationMin: 48, distanceKm: 7.8, note: 'River loop, cold but clear' },
  { type: 'walk', durationMin: 40, distanceKm: 3.4 },
  { type: 'gym', durationMin: 70 },
  { type: 'gym', durationMin: 55, note: 'Leg day' },
  { type: 'cycling', durationMin: 58, distanceKm: 21 },
  { type: 'swim', durationMin: 40 },
  { type: 'yoga', durationMin: 45 },
] as const;

const CHEER_TEXTS = ['So fast!', 'Proud of you', 'Look at you go'];

export function createWorkoutFields(
  coupleId: string,
  userId: string,
  performedOn: CalendarDate,
  overrides: Partial<Workout> = {},
) {
  const createdAt = Math.min(Date.now(), parseCalendarDate(performedOn).setHours(8));
  const defaults = { type: 'run', durationMin: 30, distanceKm: null, note: null, photoPath: null };
  return {
    id: randomUUID(),
    coupleId,
    userId,
    performedOn,
    ...defaults,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/**
 * Writes `dayCount` days of workouts and cheers with the streak that they give, for use while
 * triggers are off. The last 12 days count, and today only the first member has worked out.
 */
export async function seedWorkoutHistory(couple: SeededCouple, dayCount: number, seed = 1) {
  const { coupleId, first, second, today } = couple;
  const random = createRandom(seed);
  const workouts: ReturnType<typeof createWorkoutFields>[] = [];
  let streak = EMPTY_STREAK;
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = addCalendarDays(today, -daysAgo);
    const isActive = () => daysAgo <= 12 || random.getInteger(1, 6) > 1;
    const hasWorkout = {
      [first.id]: isActive(),
      [second.id]: isActive() && daysAgo !== 0 && daysAgo !== 13,
    };
    for (const { id } of [first, second].filter((member) => hasWorkout[member.id])) {
      workouts.push(createWorkoutFields(coupleId, id, date, random.getElement(SESSIONS)));
    }
    streak = updateStreakForDate(streak, date, hasWorkout);
  }
  const cheers = workouts
    .filter(() => random.getInteger(1, 3) > 1)
    .map(({ id, userId, createdAt }) => ({
      workoutId: id,
      fromUserId: userId === first.id ? second.id : first.id,
      createdAt: createdAt + 1,
      ...(random.getInteger(1, 3) > 1
        ? { emoji: random.getElement(CHEER_EMOJI), text: null }
        : { emoji: null, text: random.getElement(CHEER_TEXTS) }),
    }));
  await seedRecords(coupleId, 'workouts', workouts);
  await seedRecords(coupleId, 'cheers', cheers);
  await getDocument(getStreakPath(coupleId)).set({ ...streak, coupleId });
  return workouts;
}

export async function seedDemoWorkouts(couple: SeededCouple): Promise<void> {
  const workouts = await seedWorkoutHistory(couple, 35);
  for (const [index, { id, userId }] of workouts.entries()) {
    if (index % 9 !== 0) continue;
    const path = getRecordPath(couple.coupleId, 'workouts', id);
    await getDocument(path).update({
      photoPath: await seedPhoto(path, userId, drawLandscape(index)),
    });
  }
}
