import { onDocumentUpdated } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';

import { createProfileSchema } from '@/lib/domain/account';
import { isValidTimeZone } from '@/lib/domain/calendar';
import { getPublicProfile } from '@/lib/domain/couple';
import { encodeFields } from '@/lib/domain/fieldCodec';
import { getUserPath } from '@/lib/domain/paths';
import type { User } from '@/types/account';
import type { RecordFields } from '@/types/records';

import { createRefusal, definePublicCallable, requireAuth } from '../shared/callable';
import {
  decodeSnapshot,
  getDocument,
  readActiveCouple,
  readRecord,
  runTransaction,
} from '../shared/firestore';
import { deleteReplacedPhoto } from '../shared/media';
import { findAuthUser } from './authUsers';
import { findUnusedInviteCode, getInviteCodeDocument } from './inviteCodes';

/** Creates the user's document and invite code, unless they exist. */
export function ensureProfile(
  userId: string,
  profile: Pick<User, 'email' | 'displayName' | 'timeZone'>,
) {
  return runTransaction(async (transaction) => {
    if (await readRecord(getUserPath(userId), transaction)) return;
    const inviteCode = await findUnusedInviteCode(transaction);
    const user: RecordFields<User> = {
      ...profile,
      inviteCode,
      avatarPath: null,
      coupleId: null,
      pushToken: null,
      pushPlatform: null,
      notifyCheers: true,
      notifyMessages: true,
      notifyCalls: true,
      notifyMilestones: true,
      mealAnalysisConsent: null,
      minimumAuthTime: 0,
      createdAt: Date.now(),
    };
    transaction.create(getDocument(getUserPath(userId)), encodeFields(user));
    transaction.create(getInviteCodeDocument(inviteCode), { userId });
  });
}

export const createProfile = definePublicCallable(createProfileSchema, async (profile, request) => {
  const { uid } = requireAuth(request);
  // A deleted account's ID token stays valid for up to an hour.
  const authUser = await findAuthUser({ uid });
  if (!authUser?.email) throw createRefusal('permission-denied', 'This account no longer exists.');
  await ensureProfile(uid, { ...profile, email: authUser.email });
});

/** Copies the current profile, not the event's, because events arrive in any order. */
function publishProfile(userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const user = await readRecord<User>(getUserPath(userId), transaction);
    const couple = user?.coupleId && (await readActiveCouple(user.coupleId, transaction));
    if (!user || !couple) return;
    const timeZone = isValidTimeZone(user.timeZone) ? user.timeZone : 'UTC';
    transaction.update(getDocument(couple.documentPath), {
      [`profiles.${userId}`]: { ...getPublicProfile(user), timeZone },
    });
  });
}

export const onUserUpdated = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async (event) => {
    const before = decodeSnapshot<User>(event.data?.before);
    const after = decodeSnapshot<User>(event.data?.after);
    if (!before || !after || isDeepStrictEqual(getPublicProfile(before), getPublicProfile(after)))
      return;
    await publishProfile(after.id);
    await deleteReplacedPhoto(before.avatarPath, after.avatarPath);
  },
);
