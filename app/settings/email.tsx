import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EmailField, PasswordField } from '@/components/account/credentialFields';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { IconTile } from '@/components/shared/Icon';
import { ErrorNotice } from '@/components/shared/Notice';
import { Surface } from '@/components/shared/Surface';
import { signInSchema } from '@/lib/domain/account';
import { correctEmail, sendEmailVerification } from '@/lib/stores/authActions';
import { showToast } from '@/lib/stores/feedbackStore';
import { useCurrentUser } from '@/lib/stores/profile';

function showSentToast(email: string): void {
  showToast({ message: `We sent a verification email to ${email}.`, tone: 'success' });
}

export default function EmailScreen() {
  const email = useCurrentUser()?.email ?? '';
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const { submit, isSubmitting, submitError } = useSubmit(async () => {
    await sendEmailVerification();
    showSentToast(email);
  });

  return (
    <FormScreen
      title="your email"
      hue="meals"
      form={form}
      saveLabel="Change address"
      onSave={(values) => correctEmail(values).then(() => showSentToast(values.email))}
    >
      <Surface className="gap-3 p-5">
        <IconTile name="mail-unread-outline" color="meals" />
        <AppText variant="heading">{email}</AppText>
        <AppText variant="secondary" color="textSecondary">
          Open the link we emailed you to verify this address. It is your way back in if you forget
          your password.
        </AppText>
        <ActionButton
          variant="secondary"
          label="Send it again"
          isBusy={isSubmitting}
          onPress={submit}
        />
        <ErrorNotice message={submitError} />
      </Surface>
      <AppText role="heading" variant="heading">
        Wrong address?
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" returnKeyType="done" />
    </FormScreen>
  );
}
