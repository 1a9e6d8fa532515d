import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@/lib/domain/inviteCode';
import type { User } from '@/types/account';

import { getDocument } from '../shared/firestore';

/** The document holds the `userId` of the code's owner. */
export function getInviteCodeDocument(inviteCode: string) {
  return getDocument(`inviteCodes/${inviteCode}`);
}

/** Only reads, so call it before the transaction's first write. */
export async function findUnusedInviteCode(transaction: Transaction): Promise<string> {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const { exists } = await transaction.get(getInviteCodeDocument(inviteCode));
  return exists ? findUnusedInviteCode(transaction) : inviteCode;
}

/** Only writes. The caller stores `newCode` on the user's document. */
export function replaceInviteCode(transaction: Transaction, user: User, newCode: string): void {
  transaction.delete(getInviteCodeDocument(user.inviteCode));
  transaction.create(getInviteCodeDocument(newCode), { userId: user.id });
}
