import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ColorName } from '@/constants/colors';

import { ActionButton } from '../ActionButton';
import { confirmDiscard } from '../confirmDiscard';
import { navigateBack } from '../navigateBack';
import { ErrorNotice } from '../Notice';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { FormBody } from './FormBody';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  hue: ColorName;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolving with `false` keeps the form open; a rejection also shows its message. */
  onSave(values: Output): Promise<void | false>;
  /** Runs after a save instead of going back. */
  onSaved?(): void;
  saveLabel?: string;
  /** For input that is not a changed form field, such as a photo picked before the form opened. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

function useDiscardConfirmation(isEnabled: boolean) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await confirmDiscard({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** A modal form: it validates, saves once, closes, and asks before changes are dropped. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
) {
  const { title, hue, form, onSave, onSaved = navigateBack, saveLabel = 'Save', children } = props;
  const [isSaved, setIsSaved] = useState(false);
  useDiscardConfirmation((form.formState.isDirty || Boolean(props.hasUnsavedInput)) && !isSaved);

  const { submit, isSubmitting, submitError } = useSubmit(
    form.handleSubmit(async (values) => {
      if (!isSaved && (await onSave(values)) !== false) setIsSaved(true);
    }),
  );

  // Leaving waits for the render in which the discard confirmation is off.
  const leaveForm = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leaveForm();
  }, [isSaved]);

  return (
    <Screen hue={hue}>
      <TitleBar title={title} navigation="close" />
      <FormBody
        footer={
          <>
            <ErrorNotice message={submitError} />
            <ActionButton label={saveLabel} isBusy={isSubmitting || isSaved} onPress={submit} />
          </>
        }
      >
        {children}
      </FormBody>
    </Screen>
  );
}
