import { ARCHIVE_DAY_COUNT } from '@/lib/domain/couple';
import { formatCount } from '@/lib/domain/text';
import { getServices } from '@/lib/services/registry';
import { sendPasswordReset } from '@/lib/stores/authActions';
import { showErrorToast, showToast } from '@/lib/stores/feedbackStore';
import { countUnsentRecords } from '@/lib/stores/outboxStore';
import { unlinkPartner } from '@/lib/stores/pairingActions';
import type { CoupleScope } from '@/types/account';

/** Asks, then unlinks. Resolves with whether the user confirmed. */
export async function confirmUnlinking({ couple, partner }: CoupleScope): Promise<boolean> {
  const unsentCount = countUnsentRecords();
  const unsentWarning =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'change')} not sent yet will be left out.` : '';
  const isConfirmed = await getServices().requestConfirmation({
    title: `Unlink from ${partner.displayName}?`,
    message: `Your shared records become read-only, and are deleted after ${ARCHIVE_DAY_COUNT} days unless you two link again.${unsentWarning}`,
    confirmLabel: 'Unlink',
    isDestructive: true,
  });
  if (isConfirmed) await unlinkPartner(couple.id);
  return isConfirmed;
}

export function emailPasswordReset(email: string): Promise<void> {
  const message = `We sent a link to ${email} for choosing a password.`;
  return sendPasswordReset(email).then(
    () => showToast({ message, tone: 'success' }),
    showErrorToast,
  );
}
