import { getAuth } from 'firebase-admin/auth';

import { emailInputSchema } from '@/lib/domain/account';

import { createRefusal, defineUserCallable } from '../shared/callable';
import { getDocument } from '../shared/firestore';
import { consumeRateLimits } from '../shared/rateLimit';
import { hasErrorCode, requireRecentSignIn } from './authUsers';

/** Replaces a mistyped address. Authentication then ends the user's sign-ins. */
export const correctEmail = defineUserCallable(
  emailInputSchema,
  async ({ email }, { user, request }) => {
    requireRecentSignIn(request);
    if ((await getAuth().getUser(user.id)).emailVerified) {
      throw createRefusal('failed-precondition', 'Your address is already verified.');
    }
    await consumeRateLimits([{ key: `correctEmail:user:${user.id}`, maxCount: 5 }]);
    try {
      await getAuth().updateUser(user.id, { email });
    } catch (error) {
      if (!hasErrorCode(error, 'auth/email-already-exists')) throw error;
      throw createRefusal('already-exists', 'That email belongs to another account.');
    }
    await getDocument(user.documentPath).update({ email });
  },
);
