import { useLocalSearchParams } from 'expo-router';

import { StartDateFields, useStartDateForm } from '@/components/pairing/StartDateFields';
import { ActionButton } from '@/components/shared/ActionButton';
import { FormBody } from '@/components/shared/form/FormBody';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { toOwnMember } from '@/lib/domain/couple';
import { acceptInvite } from '@/lib/stores/pairingActions';
import { useCurrentUser } from '@/lib/stores/profile';

export default function StartDateScreen() {
  const {
    inviteCode,
    partnerName = '',
    archivedStartDate,
  } = useLocalSearchParams<{
    inviteCode: string;
    partnerName: string;
    archivedStartDate?: string;
  }>();
  const user = useCurrentUser();
  const form = useStartDateForm(archivedStartDate);
  const { submit, isSubmitting, submitError } = useSubmit(
    form.handleSubmit(({ startDate }) => acceptInvite(inviteCode, startDate)),
  );
  if (!user) return null;
  const me = toOwnMember(user);

  return (
    <Screen hue="accent">
      <TitleBar title="your first day" navigation="back" />
      <FormBody
        footer={
          <>
            <ErrorNotice message={submitError} />
            <ActionButton label="Link us" isBusy={isSubmitting} onPress={submit} />
          </>
        }
      >
        {archivedStartDate ? (
          <Notice
            icon="archive-outline"
            color="success"
            message="You two were linked before. Linking brings your records back."
          />
        ) : null}
        <StartDateFields
          control={form.control}
          me={me}
          partner={{ ...me, displayName: partnerName, avatarPath: null, role: 'partner' }}
        />
      </FormBody>
    </Screen>
  );
}
