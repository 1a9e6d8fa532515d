import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type Auth,
  type User,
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
  /** The app draws a cached account before Authentication has restored its user. */
  async function runAsUser<T>(request: (user: User) => Promise<T>): Promise<T> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('auth.currentUser is null');
    return request(auth.currentUser).catch(throwBackendError);
  }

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

    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwBackendError);
    },

    reauthenticate: (password) =>
      runAsUser(async (user) => {
        const credential = EmailAuthProvider.credential(user.email ?? '', password);
        await reauthenticateWithCredential(user, credential);
      }),

    fetchSignInDetails: () =>
      runAsUser(async (user) => {
        await user.reload();
        return {
          isEmailVerified: user.emailVerified,
          hasPassword: user.providerData.some(({ providerId }) => providerId === 'password'),
          signedInAt: Number((await user.getIdTokenResult()).claims.auth_time) * 1000,
        };
      }),

    sendEmailVerification: () => runAsUser(sendEmailVerification),

    async sendPasswordReset(email) {
      await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (getErrorCode(error) !== 'auth/user-not-found') throwBackendError(error);
      });
    },

    signOut: () => auth.signOut(),
  };
}
