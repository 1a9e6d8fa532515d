import { randomUUID } from 'node:crypto';

import { seedCouple } from '@/dev/seed/accounts';
import { seedRecords } from '@/dev/seed/records';
import { createWorkoutFields } from '@/dev/seed/workouts';
import { unlinkCouple } from '@/functions/src/account/unlinking';
import { getCoupleCollection, getDocument } from '@/functions/src/shared/firestore';
import { createPhotoPath, getThumbnailPath } from '@/lib/domain/mediaPath';
import { getRecordPath } from '@/lib/domain/paths';

import { DAY_MS } from './accounts';
import { connectAs } from './clients';

export async function seedPhotoBytes(recordPath, ownerId) {
  const photoPath = createPhotoPath(recordPath, ownerId, randomUUID());
  await Promise.all(
    [photoPath, getThumbnailPath(photoPath)].map((path) =>
      getDocument(path).set({ bytes: Buffer.from('jpeg'), createdAt: new Date() }),
    ),
  );
  return photoPath;
}

async function seedMemberRecords({ coupleId, today }, userId, partnerId) {
  async function seedRecord(collection, fields, photoField) {
    const id = fields.id ?? randomUUID();
    const recordPath = getRecordPath(coupleId, collection, id);
    const photo = photoField && { [photoField]: await seedPhotoBytes(recordPath, userId) };
    await seedRecords(coupleId, collection, [{ createdAt: Date.now(), ...fields, ...photo, id }]);
    return id;
  }

  const workoutId = await seedRecord(
    'workouts',
    createWorkoutFields(coupleId, userId, today),
    'photoPath',
  );
  await seedRecord('cheers', { workoutId, fromUserId: partnerId, emoji: '👏', text: null });
  await seedRecord('meals', { userId, mealType: 'lunch', analysisStatus: 'skipped' }, 'photoPath');
  await seedRecord(
    'messages',
    { senderId: userId, kind: 'image', sentAt: Date.now() },
    'imagePath',
  );
  await seedRecord('presence', { id: userId });
  const channelName = `${getRecordPath(coupleId, 'calls', userId)}/signals`;
  await getDocument(`${channelName}/${userId}`).set({ isMuted: false });
  await seedRecord('calls', {
    id: userId,
    callerId: userId,
    channelName,
    state: 'ended',
    startedAt: 1,
    endedAt: 2,
  });
  await seedRecord(
    'placeVerifications',
    { placeId: 'place', userId, score: 5, visitedOn: today },
    'photoPath',
  );
  return seedRecord('tripPhotos', { tripId: 'trip', uploaderId: userId, takenOn: today }, 'path');
}

/** Gives each member one record of every kind, on a place and a trip that the first one created. */
export async function seedCoupleHistory(couple) {
  const { coupleId, first, second, today } = couple;
  const sharedFields = { coupleId, createdBy: first.id, createdAt: Date.now() };
  await seedRecords(coupleId, 'places', [
    { ...sharedFields, id: 'place', grade: 'none', gradedOn: null, latestVisits: {} },
  ]);
  await seedRecords(coupleId, 'trips', [
    { ...sharedFields, id: 'trip', startDate: today, endDate: today, coverPhotoId: null },
  ]);
  await Promise.all([
    seedMemberRecords(couple, first.id, second.id),
    seedMemberRecords(couple, second.id, first.id),
  ]);
}

export async function countRecords(coupleId, collection) {
  return (await getCoupleCollection(coupleId, collection).get()).size;
}

/** A couple with one message, unlinked `dayCount` days ago, and the first member's client. */
export async function seedArchive(dayCount) {
  const couple = await seedCouple();
  const message = { senderId: couple.first.id, kind: 'text', body: 'Hi', sentAt: Date.now() };
  await seedRecords(couple.coupleId, 'messages', [message]);
  await unlinkCouple(couple.coupleId, Date.now() - dayCount * DAY_MS);
  return { ...couple, client: await connectAs(couple.first) };
}
