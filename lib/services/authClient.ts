import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';

import { sharedText } from '@/constants/text';
import { toBackendError } from '@/lib/firestore/backendError';
import type { AuthClient } from '@/types/account';

/** One message for all three codes, so that a reply never reveals whether an account exists. */
const WRONG_CREDENTIALS =
  "That email and password don't match. Check both, or reset your password.";

const userMessagesByCode: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/invalid-email': 'Enter an email like name@example.com.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
};

function getErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

function throwBackendError(error: unknown): never {
  throw toBackendError(
    error,
    userMessagesByCode[getErrorCode(error)] ?? sharedText.unexpectedError,
  );
}

export function createAuthClient(auth: Auth): AuthClient {
  return {
    observeUser: (onChange) =>
      onAuthStateChanged(auth, (user) =>
        onChange(user && { id: user.uid, email: user.email ?? '' }),
      ),

    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwBackendError);
    },

    async signUp(email, password) {
      const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(
        throwBackendError,
      );
      // Verification never blocks use, and Settings can send the email again.
      sendEmailVerification(user).catch(console.warn);
    },

    async sendPasswordReset(email) {
      await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (getErrorCode(error) !== 'auth/user-not-found') throwBackendError(error);
      });
    },

    signOut: () => auth.signOut(),
  };
}
