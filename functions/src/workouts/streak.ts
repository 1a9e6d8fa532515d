import { getStreakPath } from '@/lib/domain/paths';
import { EMPTY_STREAK, updateStreakForDate } from '@/lib/domain/streak';
import type { CalendarDate } from '@/types/records';
import type { Streak } from '@/types/workouts';

import {
  getCoupleCollection,
  getDocument,
  readActiveCouple,
  readRecord,
  runTransaction,
} from '../shared/firestore';

/** Rechecks one date against the stored workouts: four reads, whatever the streak's length. */
export function recheckStreakDate(coupleId: string, date: CalendarDate): Promise<void> {
  return runTransaction(async (transaction) => {
    const couple = await readActiveCouple(coupleId, transaction);
    if (!couple) return;
    const streak = await readRecord<Streak>(getStreakPath(coupleId), transaction);
    const workoutsOnDate = getCoupleCollection(coupleId, 'workouts').where(
      'performedOn',
      '==',
      date,
    );
    const hasWorkout: Record<string, boolean> = {};
    for (const userId of couple.memberIds) {
      const { empty } = await transaction.get(
        workoutsOnDate.where('userId', '==', userId).limit(1),
      );
      hasWorkout[userId] = !empty;
    }
    const summary = updateStreakForDate(streak ?? EMPTY_STREAK, date, hasWorkout);
    transaction.set(getDocument(getStreakPath(coupleId)), { ...summary, coupleId });
  });
}
