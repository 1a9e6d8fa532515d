import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { isRecentSignIn } from '@/lib/domain/account';

import { createRefusal, requireAuth } from '../shared/callable';

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([identifier])).users[0];
}

/** `code` is an Admin SDK error code, such as `auth/user-not-found`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: string }).code === code;
}

/** Also resolves if the user has already been deleted. */
export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

export function requireRecentSignIn(request: CallableRequest): void {
  if (!isRecentSignIn(requireAuth(request).token.auth_time * 1000, Date.now())) {
    throw createRefusal('unauthenticated', "For your safety, confirm it's you first.");
  }
}
