import { getDeviceTimeZone } from '@/lib/domain/calendar';
import { formatCount } from '@/lib/domain/text';
import { callCreateProfile } from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';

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

export function sendPasswordReset(email: string): Promise<void> {
  return getServices().auth.sendPasswordReset(email);
}

export function createProfile(displayName: string): Promise<void> {
  return callCreateProfile(getServices().database, { displayName, timeZone: getDeviceTimeZone() });
}

/** Asks first if the outbox is not empty, because signing out discards it. */
export async function signOut(): Promise<void> {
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
  if (!isConfirmed) return;
  signUpName = null;
  await Promise.all([discardAllItems(), unregisterPush()]);
  await auth.signOut();
}
