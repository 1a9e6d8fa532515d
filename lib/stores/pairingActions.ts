import { formatInviteMessage } from '@/lib/domain/inviteCode';
import {
  callAcceptInvite,
  callPreviewInvite,
  callUnlinkPartner,
  createStartDateRequest,
} from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { Couple } from '@/types/account';
import type { CalendarDate } from '@/types/records';

import { queueChange } from './recordWrites';

export function shareInviteCode(inviteCode: string): Promise<void> {
  return getServices().shareText(formatInviteMessage(inviteCode));
}

export function previewInvite(inviteCode: string) {
  return callPreviewInvite(getServices().database, inviteCode);
}

export function acceptInvite(inviteCode: string, startDate: CalendarDate): Promise<void> {
  return callAcceptInvite(getServices().database, { inviteCode, startDate });
}

export function updateStartDate(couple: Couple, startDate: CalendarDate): Promise<void> {
  return queueChange(
    { kind: 'update', path: couple.documentPath, fields: { startDate } },
    { label: 'Your start date', callable: createStartDateRequest(couple.id, startDate) },
  );
}

export function unlinkPartner(coupleId: string): Promise<void> {
  return callUnlinkPartner(getServices().database, coupleId);
}
