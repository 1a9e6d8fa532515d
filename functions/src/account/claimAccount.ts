import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';

import { getUserPath } from '@/lib/domain/paths';
import type { User } from '@/types/account';

import { getDocument, readRecord, runTransaction } from '../shared/firestore';
import { deleteAuthUser, findAuthUser, hasErrorCode } from './authUsers';
import { findUnusedInviteCode, replaceInviteCode } from './inviteCodes';

async function createVerifiedUser(email: string): Promise<string> {
  try {
    return (await getAuth().createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    // Another request registered the address after the look-up.
    if (hasErrorCode(error, 'auth/email-already-exists')) return claimAccount(email);
    throw error;
  }
}

/** Ends everything that the password's holder has: sign-ins, pushes and the invite code. */
async function revokePasswordAccess(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { password: randomBytes(32).toString('hex') });
  await getAuth().revokeRefreshTokens(userId);
  // auth_time has whole seconds, so the limit is the next second, and the new sign-in waits for it.
  const minimumAuthTime = Math.floor(Date.now() / 1000) + 1;
  await runTransaction(async (transaction) => {
    const user = await readRecord<User>(getUserPath(userId), transaction);
    if (!user) return;
    const inviteCode = await findUnusedInviteCode(transaction);
    replaceInviteCode(transaction, user, inviteCode);
    transaction.update(getDocument(user.documentPath), {
      minimumAuthTime,
      inviteCode,
      pushToken: null,
      pushPlatform: null,
      needsReview: true,
    });
  });
  await sleep(Math.max(0, minimumAuthTime * 1000 - Date.now()));
}

/**
 * Returns the user ID for someone who has proved that they receive mail at `email`. An unverified
 * account may have been registered by someone else, unless `callerId` is already signed in to it.
 */
export async function claimAccount(email: string, callerId?: string): Promise<string> {
  const authUser = await findAuthUser({ email });
  if (!authUser) return createVerifiedUser(email);
  const { uid, emailVerified } = authUser;
  if (emailVerified) return uid;

  if (!(await readRecord(getUserPath(uid))) && uid !== callerId) {
    // With no profile to hold minimumAuthTime, only a new user ID ends the open ID tokens.
    await deleteAuthUser(uid);
    return createVerifiedUser(email);
  }
  if (uid !== callerId) await revokePasswordAccess(uid);
  // Last, so that the next link repeats an interrupted revocation.
  await getAuth().updateUser(uid, { email, emailVerified: true });
  return uid;
}
