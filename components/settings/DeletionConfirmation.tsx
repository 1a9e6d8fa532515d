import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { PasswordField } from '@/components/account/credentialFields';
import { formatLinkSentMessage } from '@/components/account/MagicLinkRequest';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { FormBody } from '@/components/shared/form/FormBody';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { isRecentSignIn, signInSchema } from '@/lib/domain/account';
import { getServices } from '@/lib/services/registry';
import { requestMagicLink } from '@/lib/stores/authActions';
import { useClockStore } from '@/lib/stores/clockStore';
import { hasExport } from '@/lib/stores/exportStore';
import { showToast } from '@/lib/stores/feedbackStore';
import { deleteAccount } from '@/lib/stores/settingsActions';

import { useSignInDetails } from './useSignInDetails';

async function confirmAccountDeletion(password: string | null): Promise<void> {
  const exportWarning = hasExport()
    ? ' Your export is removed from this phone too, so save it first.'
    : '';
  const isConfirmed = await getServices().requestConfirmation({
    title: 'Delete your account?',
    message: `Your account and everything you added will be erased. This can't be undone.${exportWarning}`,
    confirmLabel: 'Delete forever',
    isDestructive: true,
  });
  if (isConfirmed) await deleteAccount(password);
}

/** Below `children`, asks for a password or an emailed link unless the sign-in is recent. */
export function DeletionConfirmation({ email, children }: { email: string; children: ReactNode }) {
  const { value: details } = useSignInDetails();
  const isRecent = useClockStore(
    ({ now }) => details !== undefined && isRecentSignIn(details.signedInAt, now),
  );
  const hasPassword = details?.hasPassword ?? true;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const deletion = useSubmit(() =>
    isRecent
      ? confirmAccountDeletion(null)
      : handleSubmit(({ password }) => confirmAccountDeletion(password))(),
  );
  const linkRequest = useSubmit(async () => {
    await requestMagicLink(email);
    showToast({ message: formatLinkSentMessage(email), tone: 'success' });
  });

  return (
    <FormBody
      footer={
        <>
          <ErrorNotice message={deletion.submitError} />
          <ActionButton
            variant="danger"
            label="Delete my account"
            isBusy={deletion.isSubmitting}
            isDisabled={!isRecent && !hasPassword}
            onPress={deletion.submit}
          />
        </>
      }
    >
      {children}
      {isRecent ? (
        <Notice icon="shield-checkmark-outline" color="success" message={`Confirmed as ${email}`} />
      ) : (
        <View className="gap-3">
          <AppText role="heading" variant="heading">
            Confirm it&apos;s you
          </AppText>
          {hasPassword && (
            <PasswordField
              control={control}
              name="password"
              onSubmitEditing={() => deletion.submit()}
            />
          )}
          <ActionButton
            variant={hasPassword ? 'text' : 'secondary'}
            icon="mail-outline"
            label="Email me a link"
            isBusy={linkRequest.isSubmitting}
            onPress={linkRequest.submit}
          />
          <ErrorNotice message={linkRequest.submitError} />
        </View>
      )}
    </FormBody>
  );
}
