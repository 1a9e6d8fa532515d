import { randomBytes } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  emailInputSchema,
  MAGIC_LINK_LIFETIME_MINUTES,
  redeemMagicLinkSchema,
} from '@/lib/domain/account';
import type { MagicLinkResult } from '@/types/account';
import type { Instant, StoredRecord } from '@/types/records';

import type { Mailer } from '../services/mailer';
import { createRefusal, definePublicCallable } from '../shared/callable';
import { decodeSnapshot, runTransaction } from '../shared/firestore';
import { hashToDocumentId } from '../shared/hash';
import { consumeRateLimits, getClientAddress, refundRateLimits } from '../shared/rateLimit';
import { findAuthUser } from './authUsers';
import { claimAccount } from './claimAccount';

/** A used link stays until the purge, so that the app can offer a resend to its address. */
interface MagicLink extends StoredRecord {
  email: string;
  isUsed: boolean;
  expiresAt: Instant;
}

export function getMagicLinkCollection() {
  return getFirestore().collection('magicLinks');
}

function getMagicLinkDocument(token: string) {
  return getMagicLinkCollection().doc(hashToDocumentId(token));
}

/** Stores the hash of a new token for `email`, and returns the token. */
export async function issueMagicLink(email: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('hex');
  const expiresAt = new Date(now + MAGIC_LINK_LIFETIME_MINUTES * millisecondsInMinute);
  await getMagicLinkDocument(token).create({ email, isUsed: false, expiresAt });
  return token;
}

/** Never looks the address up, so neither the reply nor its timing reveals an account. */
export function createRequestMagicLink(mailer: Mailer | null) {
  return definePublicCallable(emailInputSchema, async ({ email }, request) => {
    if (!mailer) {
      logger.warn('A magic link was requested, but SMTP_URL is not set');
      throw createRefusal('unimplemented', "Sign-in links aren't available. Use a password.");
    }
    const limits = [
      { key: `magicLink:email:${email}`, maxCount: 5 },
      { key: `magicLink:address:${getClientAddress(request)}`, maxCount: 50 },
    ];
    await consumeRateLimits(limits);
    const token = await issueMagicLink(email, Date.now());
    try {
      await mailer.sendMagicLink(email, token);
    } catch (error) {
      logger.error('Sending a magic link by SMTP failed', error);
      await Promise.all([getMagicLinkDocument(token).delete(), refundRateLimits(limits)]);
      throw createRefusal(
        'unavailable',
        "We couldn't send that email. Check the address and try again.",
      );
    }
  });
}

/** Marks a valid link as used. The transaction lets only one of two simultaneous calls succeed. */
function consumeMagicLink(token: string, callerEmail: string | undefined) {
  const document = getMagicLinkDocument(token);
  return runTransaction(async (transaction) => {
    const link = decodeSnapshot<MagicLink>(await transaction.get(document));
    if (!link) return { status: 'unknown' } as const;
    const { email } = link;
    if (link.isUsed) return { status: 'used', email } as const;
    if (link.expiresAt <= Date.now()) return { status: 'expired', email } as const;
    if (callerEmail && callerEmail !== email) return { status: 'otherAccount', email } as const;
    transaction.update(document, { isUsed: true });
    return { status: 'consumed', email } as const;
  });
}

export const redeemMagicLink = definePublicCallable(
  redeemMagicLinkSchema,
  async ({ token }, { auth }): Promise<MagicLinkResult> => {
    const caller = auth && (await findAuthUser({ uid: auth.uid }));
    const outcome = await consumeMagicLink(token, caller?.email);
    if (outcome.status !== 'consumed') return outcome;
    const userId = await claimAccount(outcome.email, caller?.uid);
    return { status: 'redeemed', customToken: await getAuth().createCustomToken(userId) };
  },
);
