import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Cheer, Workout } from '@/types/workouts';

import { decodeSnapshot, deleteMatchingDocuments, getCoupleCollection } from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';
import { notifyPartner, type PushSender } from '../shared/notifyPartner';
import { recheckStreakDate } from './streak';

const onWorkoutWritten = onDocumentWritten(
  { document: 'couples/{coupleId}/workouts/{workoutId}', retry: true },
  async ({ data, params: { coupleId, workoutId } }) => {
    const before = decodeSnapshot<Workout>(data?.before);
    const after = decodeSnapshot<Workout>(data?.after);
    if (before?.performedOn !== after?.performedOn) {
      // The old date is first, so a moved workout never counts twice towards the best streak.
      if (before) await recheckStreakDate(coupleId, before.performedOn);
      if (after) await recheckStreakDate(coupleId, after.performedOn);
    }
    await deleteReplacedPhoto(before?.photoPath, after?.photoPath);
    if (!after) {
      await deleteMatchingDocuments(
        getCoupleCollection(coupleId, 'cheers').where('workoutId', '==', workoutId),
      );
    }
  },
);

export function createWorkoutFunctions(pushSender: PushSender) {
  const onCheerCreated = onDocumentCreated(
    'couples/{coupleId}/cheers/{cheerId}',
    async ({ data, params }) => {
      const cheer = decodeSnapshot<Cheer>(data);
      if (!cheer) return;
      await notifyPartner(pushSender, {
        coupleId: params.coupleId,
        senderId: cheer.fromUserId,
        recordPath: cheer.documentPath,
        preference: 'notifyCheers',
        body: `Cheered your workout: ${cheer.emoji ?? cheer.text}`,
        route: '/workouts',
      });
    },
  );
  return { onWorkoutWritten, onCheerCreated };
}
