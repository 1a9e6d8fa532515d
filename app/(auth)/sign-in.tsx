import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { AuthScreen } from '@/components/account/AuthScreen';
import { EmailField, PasswordField } from '@/components/account/credentialFields';
import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { signInSchema } from '@/lib/domain/account';
import { signIn } from '@/lib/stores/authActions';

export default function SignInScreen() {
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, submitError } = useSubmit(handleSubmit(signIn));

  function openWithEmail(pathname: string) {
    router.push({ pathname, params: { email: getValues('email') } });
  }

  return (
    <AuthScreen
      title="twofold"
      message="One journal for the two of you."
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton label="Sign in" isBusy={isSubmitting} onPress={submit} />
          <ActionButton
            variant="text"
            label="Create an account"
            onPress={() => router.push('/sign-up')}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={() => submit()} />
      <View className="-mt-2 gap-2">
        <ActionButton
          variant="text"
          label="Forgot password"
          onPress={() => openWithEmail('/forgot-password')}
        />
        <ActionButton
          variant="secondary"
          icon="mail-outline"
          label="Email me a link"
          onPress={() => openWithEmail('/email-link')}
        />
      </View>
    </AuthScreen>
  );
}
