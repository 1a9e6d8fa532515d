import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { emailInputSchema } from '@/lib/domain/account';

import { AuthScreen } from './AuthScreen';
import { EmailField } from './credentialFields';

interface EmailRequestScreenProps {
  title: string;
  message: string;
  initialEmail?: string;
  sendLabel: string;
  onSend(email: string): Promise<void>;
  formatSentMessage(email: string): string;
}

/** Asks for an address, has an email sent to it, and then offers to send it again. */
export function EmailRequestScreen(props: EmailRequestScreenProps) {
  const { title, message, initialEmail = '', sendLabel, onSend, formatSentMessage } = props;
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailInputSchema),
    defaultValues: { email: initialEmail },
  });
  const { submit, isSubmitting, submitError } = useSubmit(
    handleSubmit(async ({ email }) => {
      await onSend(email);
      setRecipient(email);
    }),
  );

  return (
    <AuthScreen
      title={recipient ? 'check your email' : title}
      message={recipient ? 'It can take a minute, and may land in spam.' : message}
      hasBackButton
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton
            variant={recipient ? 'secondary' : 'primary'}
            label={recipient ? 'Send again' : sendLabel}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {recipient && (
        <Notice icon="mail-outline" color="success" message={formatSentMessage(recipient)} />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </AuthScreen>
  );
}
