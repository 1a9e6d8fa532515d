import { formatInviteMessage } from '@/lib/domain/inviteCode';
import { callAcceptInvite, callPreviewInvite } from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { CalendarDate } from '@/types/records';

export function shareInviteCode(inviteCode: string): Promise<void> {
  return getServices().shareText(formatInviteMessage(inviteCode));
}

export function previewInvite(inviteCode: string) {
  return callPreviewInvite(getServices().database, inviteCode);
}

export function acceptInvite(inviteCode: string, startDate: CalendarDate): Promise<void> {
  return callAcceptInvite(getServices().database, { inviteCode, startDate });
}
