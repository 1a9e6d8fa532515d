import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { Surface } from '@/components/shared/Surface';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import { finishAccountReview } from '@/lib/stores/settingsActions';
import type { User } from '@/types/account';

import { AuthScreen } from './AuthScreen';
import { confirmUnlinking, emailPasswordReset } from './accountPrompts';

/** Follows a magic link to an unverified account, which someone else may have registered. */
export function AccountReview({ user }: { user: User }) {
  const scope = useLinkedCouple();
  const { submit, isSubmitting, submitError } = useSubmit(async () => {
    if (scope && (await confirmUnlinking(scope))) await finishAccountReview();
  });

  return (
    <AuthScreen
      title="it's yours now"
      message="This address was never verified, so we turned off its old password and signed out other phones."
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton
            label={scope ? `Stay with ${scope.partner.displayName}` : 'Continue'}
            isDisabled={isSubmitting}
            onPress={() => finishAccountReview().catch(showErrorToast)}
          />
          {scope && (
            <ActionButton variant="danger" label="Unlink" isBusy={isSubmitting} onPress={submit} />
          )}
        </>
      }
    >
      {scope && (
        <Surface className="items-center gap-2 p-5">
          <Avatar member={scope.partner} size={56} />
          <AppText variant="heading" className="text-center">
            Linked with {scope.partner.displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            They will see everything you add. If this is not your partner, unlink first.
          </AppText>
        </Surface>
      )}
      <ActionButton
        variant="text"
        label="Set a new password"
        onPress={() => emailPasswordReset(user.email)}
      />
    </AuthScreen>
  );
}
