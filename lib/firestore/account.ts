import { BackendError } from '@/lib/domain/errors';
import { getCouplePath } from '@/lib/domain/paths';
import type { Couple, InvitePreview, MagicLinkResult } from '@/types/account';
import type { Database } from '@/types/database';
import type { CallableRequest } from '@/types/outbox';
import type { CalendarDate } from '@/types/records';

export function callCreateProfile(
  database: Database,
  input: { displayName: string; timeZone: string },
): Promise<void> {
  return database.call('createProfile', input);
}

export function callPreviewInvite(database: Database, inviteCode: string): Promise<InvitePreview> {
  return database.call('previewInvite', { inviteCode });
}

export function callAcceptInvite(
  database: Database,
  input: { inviteCode: string; startDate: CalendarDate },
): Promise<void> {
  return database.call('acceptInvite', input);
}

export function callRequestMagicLink(database: Database, email: string): Promise<void> {
  return database.call('requestMagicLink', { email });
}

export function callRedeemMagicLink(database: Database, token: string): Promise<MagicLinkResult> {
  return database.call('redeemMagicLink', { token });
}

export function callCorrectEmail(database: Database, email: string): Promise<void> {
  return database.call('correctEmail', { email });
}

export function callUnlinkPartner(database: Database, coupleId: string): Promise<void> {
  return database.call('unlinkPartner', { coupleId });
}

export function callDeleteAccount(database: Database): Promise<void> {
  return database.call('deleteAccount', {});
}

export function createStartDateRequest(coupleId: string, startDate: CalendarDate): CallableRequest {
  return { name: 'updateStartDate', input: { coupleId, startDate } };
}

/** Resolves with `null` once the rules refuse the couple, which they do from its purge date. */
export async function fetchArchivedCouple(database: Database, coupleId: string) {
  try {
    return await database.fetchDocument<Couple>(getCouplePath(coupleId));
  } catch (error) {
    if (error instanceof BackendError && error.code === 'permission-denied') return null;
    throw error;
  }
}
