import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { readRecord } from '@/functions/src/shared/firestore';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';

export const DAY_MS = 86_400_000;

export const createEmail = () => `${randomUUID()}@example.test`;
export const readUser = ({ id }) => readRecord(getUserPath(id));
export const readCouple = (coupleId) => readRecord(getCouplePath(coupleId));
export const markUnverified = ({ id }) => getAuth().updateUser(id, { emailVerified: false });

/** Enters the current code of `owner` through `client`. */
export async function enterInviteCode(client, owner, startDate = '2025-09-16') {
  const { inviteCode } = await readUser(owner);
  await client.call('acceptInvite', { inviteCode, startDate });
}
