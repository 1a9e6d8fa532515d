import { randomUUID } from 'node:crypto';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { acceptInviteSchema, previewInviteSchema } from '@/lib/domain/account';
import { getPublicProfile, isOpenArchive } from '@/lib/domain/couple';
import { encodeFields } from '@/lib/domain/fieldCodec';
import { getCouplePath, getUserPath } from '@/lib/domain/paths';
import type { Couple, InvitePreview, User } from '@/types/account';
import type { CalendarDate, RecordFields } from '@/types/records';

import { createRefusal, defineUserCallable } from '../shared/callable';
import { getDocument, readRecord, runTransaction } from '../shared/firestore';
import { consumeRateLimits, getClientAddress, refundRateLimits } from '../shared/rateLimit';
import { findUnusedInviteCode, getInviteCodeDocument, replaceInviteCode } from './inviteCodes';
import { requirePastStartDate } from './startDate';

/** Returns the caller and the owner of `inviteCode`, if the two can be linked. */
async function readInvitePair(transaction: Transaction, userId: string, inviteCode: string) {
  const user = await readRecord<User>(getUserPath(userId), transaction);
  if (!user || user.coupleId) throw createRefusal('failed-precondition', "You're already linked.");
  if (user.isBeingDeleted) {
    throw createRefusal('failed-precondition', 'This account is being deleted.');
  }
  if (user.inviteCode === inviteCode) {
    throw createRefusal('invalid-argument', "That's your own code. Enter your partner's instead.");
  }
  const ownerId: string | undefined = (
    await transaction.get(getInviteCodeDocument(inviteCode))
  ).get('userId');
  const owner = ownerId ? await readRecord<User>(getUserPath(ownerId), transaction) : null;
  if (!owner || owner.coupleId || owner.isBeingDeleted) {
    throw createRefusal('not-found', "That code doesn't work. Check it with your partner.");
  }
  return { user, owner };
}

/** Returns the pair's earlier couple, if it can still be restored. */
async function findSharedArchive(transaction: Transaction, user: User, owner: User) {
  for (const coupleId of user.archivedCoupleIds ?? []) {
    if (!owner.archivedCoupleIds?.includes(coupleId)) continue;
    const couple = await readRecord<Couple>(getCouplePath(coupleId), transaction);
    if (couple && isOpenArchive(couple, Date.now())) return couple;
  }
  return null;
}

/** Counts an attempt against the hourly limits only if `attempt` fails. */
async function limitWrongCodes<T>(user: User, request: CallableRequest, attempt: () => Promise<T>) {
  const limits = [
    { key: `invite:user:${user.id}`, maxCount: 10 },
    { key: `invite:address:${getClientAddress(request)}`, maxCount: 50 },
  ];
  await consumeRateLimits(limits);
  const result = await attempt();
  await refundRateLimits(limits);
  return result;
}

async function pairUsers(
  transaction: Transaction,
  user: User,
  owner: User,
  startDate: CalendarDate,
) {
  const members = await Promise.all(
    [owner, user].map(async (member) => ({
      member,
      newCode: await findUnusedInviteCode(transaction),
    })),
  );
  const archive = await findSharedArchive(transaction, user, owner);
  const coupleId = archive?.id ?? randomUUID();
  const couple: RecordFields<Couple> = {
    memberA: owner.id,
    memberB: user.id,
    memberIds: [owner.id, user.id],
    profiles: { [owner.id]: getPublicProfile(owner), [user.id]: getPublicProfile(user) },
    startDate,
    status: 'active',
    purgeAt: null,
    createdAt: archive?.createdAt ?? Date.now(),
    ...(archive && { restoredAt: Date.now() }),
  };
  transaction.set(getDocument(getCouplePath(coupleId)), encodeFields(couple));
  for (const { member, newCode } of members) {
    replaceInviteCode(transaction, member, newCode);
    transaction.update(getDocument(member.documentPath), {
      coupleId,
      inviteCode: newCode,
      archivedCoupleIds: FieldValue.arrayRemove(coupleId),
    });
  }
}

export const previewInvite = defineUserCallable(
  previewInviteSchema,
  ({ inviteCode }, { user, request }) =>
    limitWrongCodes(user, request, () =>
      runTransaction<InvitePreview>(async (transaction) => {
        const { owner } = await readInvitePair(transaction, user.id, inviteCode);
        const archive = await findSharedArchive(transaction, user, owner);
        return { partnerName: owner.displayName, archivedStartDate: archive?.startDate ?? null };
      }),
    ),
);

export const acceptInvite = defineUserCallable(
  acceptInviteSchema,
  ({ inviteCode, startDate }, caller) => {
    requirePastStartDate(startDate, caller.user);
    return limitWrongCodes(caller.user, caller.request, () =>
      runTransaction(async (transaction) => {
        const { user, owner } = await readInvitePair(transaction, caller.user.id, inviteCode);
        await pairUsers(transaction, user, owner, startDate);
      }),
    );
  },
);
