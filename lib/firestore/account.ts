import type { InvitePreview } from '@/types/account';
import type { Database } from '@/types/database';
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
