import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { signUpSchema } from '@/lib/domain/account';
import { createProfile, getSignUpName, signOut } from '@/lib/stores/authActions';

import { AuthScreen } from './AuthScreen';
import { NameField } from './credentialFields';

/** Creates the profile of a new account. A name that was typed at sign-up is not asked again. */
export function ProfileSetup() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signUpSchema.pick({ displayName: true })),
    defaultValues: { displayName: getSignUpName() ?? '' },
  });
  const { submit, isSubmitting, submitError } = useSubmit(
    handleSubmit(({ displayName }) => createProfile(displayName)),
  );
  const submitSignUpName = useEffectEvent(submit);
  useEffect(() => {
    if (getSignUpName()) void submitSignUpName();
  }, []);

  return (
    <AuthScreen
      title="welcome"
      message="This is the name your partner will see."
      footer={
        <>
          <ErrorNotice message={submitError} />
          <ActionButton label="Continue" isBusy={isSubmitting} onPress={submit} />
          <ActionButton variant="text" label="Sign out" onPress={signOut} />
        </>
      }
    >
      <NameField
        control={control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </AuthScreen>
  );
}
