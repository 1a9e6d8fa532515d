import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getUserPath } from '@/lib/domain/paths';
import type { User } from '@/types/account';

import { createRefusal, definePublicCallable, requireAuth } from '../shared/callable';
import {
  deleteMatchingDocuments,
  getDocument,
  readRecord,
  runTransaction,
} from '../shared/firestore';
import { deleteAuthUser, requireRecentSignIn } from './authUsers';
import { deleteOwnMedia, eraseMember } from './eraseMember';
import { getInviteCodeDocument } from './inviteCodes';
import { getMagicLinkCollection } from './magicLink';
import { unlinkCouple } from './unlinking';

/** Pairing refuses a marked user, so the returned user's couples are final. */
function markForDeletion(userId: string): Promise<User | null> {
  return runTransaction(async (transaction) => {
    const user = await readRecord<User>(getUserPath(userId), transaction);
    if (user) transaction.update(getDocument(user.documentPath), { isBeingDeleted: true });
    return user;
  });
}

/** Every step can be repeated. The profile goes last, because a rerun starts from it. */
export async function eraseAccount(userId: string): Promise<void> {
  const user = await markForDeletion(userId);
  if (!user) return deleteAuthUser(userId);

  const { coupleId, archivedCoupleIds = [] } = user;
  if (coupleId) await unlinkCouple(coupleId, Date.now());
  for (const id of coupleId ? [coupleId, ...archivedCoupleIds] : archivedCoupleIds) {
    await eraseMember(id, userId);
  }
  const userDocument = getDocument(user.documentPath);
  await deleteOwnMedia(userDocument.collection('media'), userId);
  await deleteMatchingDocuments(getMagicLinkCollection().where('email', '==', user.email));
  await deleteAuthUser(userId);
  await getFirestore()
    .batch()
    .delete(getInviteCodeDocument(user.inviteCode))
    .delete(userDocument)
    .commit();
}

/** Needs no profile, so a retry after a lost reply succeeds. */
export const deleteAccount = definePublicCallable(
  z.object({}),
  async (_input, request) => {
    const { uid, token } = requireAuth(request);
    requireRecentSignIn(request);
    const user = await readRecord<User>(getUserPath(uid));
    if (user && token.auth_time < user.minimumAuthTime) {
      throw createRefusal('permission-denied', 'Sign in again to delete this account.');
    }
    await eraseAccount(uid);
  },
  { timeoutSeconds: 540 },
);
