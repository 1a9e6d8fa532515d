import { getUserPath } from '@/lib/domain/paths';
import { callDeleteAccount } from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { Preferences } from '@/types/account';
import type { PhotoValue } from '@/types/media';

import { getUserId } from './accountStore';
import { signOutDeletedAccount } from './authActions';
import { getCurrentUser, updateProfile } from './profile';
import { requestNotificationPermission } from './pushRegistration';
import { createPhotoAttachment, queueChange } from './recordWrites';

export type NotificationPreference = Exclude<keyof Preferences, 'mealAnalysisConsent'>;

export function saveProfile({ displayName, avatar }: { displayName: string; avatar: PhotoValue }) {
  // An unchanged path is not sent, so it cannot undo a change from the user's other phone.
  if (avatar === getCurrentUser()?.avatarPath) return updateProfile({ displayName });
  const photo = createPhotoAttachment(getUserPath(getUserId()), avatar);
  return updateProfile({ displayName, avatarPath: photo.path }, photo);
}

export async function setNotificationPreference(name: NotificationPreference, isOn: boolean) {
  await updateProfile({ [name]: isOn });
  if (isOn) await requestNotificationPermission();
}

export function finishAccountReview(): Promise<void> {
  return queueChange(
    { kind: 'update', path: getUserPath(getUserId()), fields: { needsReview: false } },
    { label: 'Your profile' },
  );
}

/** Without a `password`, the sign-in has to be recent. */
export async function deleteAccount(password: string | null): Promise<void> {
  const { auth, database } = getServices();
  if (password !== null) await auth.reauthenticate(password);
  await callDeleteAccount(database);
  await signOutDeletedAccount();
}
