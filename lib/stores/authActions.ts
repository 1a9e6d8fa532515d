import { getDeviceTimeZone } from '@/lib/domain/calendar';
import { formatCount } from '@/lib/domain/text';
import {
  callCorrectEmail,
  callCreateProfile,
  callRedeemMagicLink,
  callRequestMagicLink,
} from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { MagicLinkResult } from '@/types/account';

import { useAccountStore } from './accountStore';
import { hangUpCall } from './callActions';
import { showToast } from './feedbackStore';
import { countUnsentRecords, discardAllItems } from './outboxStore';
import { unregisterPush } from './pushRegistration';

/** The name typed at sign-up. The welcome screen creates the profile with it. */
let signUpName: string | null = null;

export function getSignUpName(): string | null {
  return signUpName;
}

export function signIn({ email, password }: { email: string; password: string }): Promise<void> {
  signUpName = null;
  return getServices().auth.signIn(email, password);
}

export function signUp(input: { displayName: string; email: string; password: string }) {
  signUpName = input.displayName;
  return getServices().auth.signUp(input.email, input.password);
}

export function requestMagicLink(email: string): Promise<void> {
  return callRequestMagicLink(getServices().database, email);
}

/** Signs in if the link is valid. Any other result says why it is not. */
export async function redeemMagicLink(token: string): Promise<MagicLinkResult> {
  const { auth, database } = getServices();
  const result = await callRedeemMagicLink(database, token);
  signUpName = null;
  if (result.status === 'redeemed') await auth.signInWithToken(result.customToken);
  return result;
}

export function sendEmailVerification(): Promise<void> {
  return getServices().auth.sendEmailVerification();
}

export async function correctEmail({ email, password }: { email: string; password: string }) {
  const { auth, database } = getServices();
  await auth.reauthenticate(password);
  await callCorrectEmail(database, email);
  // Changing the address has ended this sign-in.
  await auth.signIn(email, password);
  await auth.sendEmailVerification();
}

export function sendPasswordReset(email: string): Promise<void> {
  return getServices().auth.sendPasswordReset(email);
}

export function createProfile(displayName: string): Promise<void> {
  return callCreateProfile(getServices().database, { displayName, timeZone: getDeviceTimeZone() });
}

/** Asks first if the outbox is not empty, because this discards it. Resolves with the answer. */
export async function signOut(): Promise<boolean> {
  const { auth, requestConfirmation } = getServices();
  const unsentCount = countUnsentRecords();
  const isConfirmed =
    unsentCount === 0 ||
    (await requestConfirmation({
      title: `${formatCount(unsentCount, 'change')} not sent yet`,
      message: 'Signing out removes unsent changes from this phone.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    }));
  if (!isConfirmed) return false;
  signUpName = null;
  hangUpCall();
  await Promise.all([discardAllItems(), unregisterPush()]);
  await auth.signOut();
  return true;
}

/** Both the reply to a deletion and the profile's listener call this, in either order. */
export async function signOutDeletedAccount(): Promise<void> {
  if (!useAccountStore.getState().authUser) return;
  signUpName = null;
  await discardAllItems();
  await getServices().auth.signOut();
  showToast({ message: 'Your account has been deleted.', tone: 'success' });
}
