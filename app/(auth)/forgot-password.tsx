import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/account/AuthScreen';
import { EmailField } from '@/components/account/credentialFields';
import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { signInSchema } from '@/lib/domain/account';
import { sendPasswordReset } from '@/lib/stores/authActions';

export default function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema.pick({ email: true })),
    defaultValues: { email: params.email ?? '' },
  });
  const { submit, isSubmitting, submitError } = useSubmit(
    handleSubmit(async ({ email }) => {
      await sendPasswordReset(email);
      setRecipient(email);
    }),
  );

  return (
    <AuthScreen
      title="reset password"
      message="We'll email you a link to choose a new one."
      hasBackButton
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton
            label={recipient ? 'Send again' : 'Send reset link'}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {recipient && (
        <Notice
          icon="mail-outline"
          color="success"
          message={`If ${recipient} has an account, a reset link is on its way.`}
        />
      )}
    </AuthScreen>
  );
}
