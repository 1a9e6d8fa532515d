import {
  FieldPath,
  FieldValue,
  getFirestore,
  type CollectionReference,
} from 'firebase-admin/firestore';

import { DELETED_MEMBER_ID } from '@/lib/domain/couple';
import { getCouplePath, getStreakPath, type CoupleCollection } from '@/lib/domain/paths';
import type { Couple } from '@/types/account';

import {
  deleteMatchingDocuments,
  getCoupleCollection,
  getDocument,
  readRecord,
  runTransaction,
} from '../shared/firestore';
import { forEachDocument } from './forEachDocument';
import { purgeCouple } from './purge';

const AUTHOR_FIELDS: [collection: CoupleCollection, field: string][] = [
  ['workouts', 'userId'],
  ['meals', 'userId'],
  ['messages', 'senderId'],
  ['placeVerifications', 'userId'],
  ['tripPhotos', 'uploaderId'],
];

/** Deletes one by one, because a batch's 10 MiB limit counts the documents that it deletes. */
export function deleteOwnMedia(media: CollectionReference, ownerId: string): Promise<void> {
  // A media ID starts with its owner's ID.
  const ownMedia = media
    .select()
    .orderBy(FieldPath.documentId())
    .startAt(`${ownerId}_`)
    .endBefore(`${ownerId}_\uf8ff`);
  return forEachDocument(ownMedia, ({ ref }) => ref.delete());
}

async function deleteAuthoredRecords(coupleId: string, userId: string): Promise<void> {
  const getCollection = (name: CoupleCollection) => getCoupleCollection(coupleId, name);
  // Before the messages, because a call can still leave one.
  await forEachDocument(getCollection('calls').where('callerId', '==', userId), ({ ref }) =>
    getFirestore().recursiveDelete(ref),
  );
  await Promise.all([
    ...AUTHOR_FIELDS.map(([name, field]) =>
      deleteMatchingDocuments(getCollection(name).where(field, '==', userId)),
    ),
    // Every cheer is either by this user or on one of this user's workouts.
    deleteMatchingDocuments(getCollection('cheers')),
    deleteOwnMedia(getCollection('media'), userId),
    getCollection('presence').doc(userId).delete(),
  ]);
}

async function clearCreator(coupleId: string, userId: string): Promise<void> {
  for (const name of ['places', 'trips'] as const) {
    await forEachDocument(
      getCoupleCollection(coupleId, name).where('createdBy', '==', userId),
      ({ ref }) => ref.update({ createdBy: null }),
    );
  }
}

/** Resolves with whether the archive exists and has no member left. */
function removeMembership(coupleId: string, userId: string): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const couple = await readRecord<Couple>(getCouplePath(coupleId), transaction);
    const streak = await transaction.get(getDocument(getStreakPath(coupleId)));
    if (!couple) return false;
    const memberIds = couple.memberIds.filter((id) => id !== userId);
    const replaceId = (id: string) => (id === userId ? DELETED_MEMBER_ID : id);
    transaction.update(getDocument(couple.documentPath), {
      memberIds,
      memberA: replaceId(couple.memberA),
      memberB: replaceId(couple.memberB),
      [`profiles.${userId}`]: FieldValue.delete(),
      ...(memberIds.length === 0 && { purgeAt: new Date(0) }),
    });
    if (streak.exists) {
      transaction.update(streak.ref, { [`recentDates.${userId}`]: FieldValue.delete() });
    }
    return memberIds.length === 0;
  });
}

/** Removes a user from an archive. Triggers then update place grades and trip covers. */
export async function eraseMember(coupleId: string, userId: string): Promise<void> {
  await deleteAuthoredRecords(coupleId, userId);
  await clearCreator(coupleId, userId);
  const hasNoMembers = await removeMembership(coupleId, userId);
  if (hasNoMembers) await purgeCouple(coupleId, Date.now());
}
