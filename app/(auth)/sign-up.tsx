import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/account/AuthScreen';
import { EmailField, NameField, PasswordField } from '@/components/account/credentialFields';
import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/lib/domain/account';
import { signUp } from '@/lib/stores/authActions';

export default function SignUpScreen() {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submit, isSubmitting, submitError } = useSubmit(handleSubmit(signUp));

  return (
    <AuthScreen
      title="start together"
      message="Make your account, then link your partner."
      hasBackButton
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton label="Create account" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <NameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        onSubmitEditing={() => submit()}
      />
    </AuthScreen>
  );
}
