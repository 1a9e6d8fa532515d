import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { FormDateField } from '@/components/shared/form/DateField';
import { FormBody } from '@/components/shared/form/FormBody';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { ErrorNotice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { Surface } from '@/components/shared/Surface';
import { TitleBar } from '@/components/shared/TitleBar';
import { toOwnMember } from '@/lib/domain/couple';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { createPastDateSchema } from '@/lib/domain/fieldSchemas';
import { useToday } from '@/lib/stores/clockStore';
import { acceptInvite } from '@/lib/stores/pairingActions';
import { useCurrentUser } from '@/lib/stores/profile';

export default function StartDateScreen() {
  const { inviteCode, partnerName = '' } = useLocalSearchParams<{
    inviteCode: string;
    partnerName: string;
  }>();
  const user = useCurrentUser();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ startDate: createPastDateSchema(today) })),
    defaultValues: { startDate: today },
  });
  const startDate = useWatch({ control, name: 'startDate' });
  const { submit, isSubmitting, submitError } = useSubmit(
    handleSubmit((values) => acceptInvite(inviteCode, values.startDate)),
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
        <Surface className="items-center gap-2 px-5 py-7">
          <AvatarPair
            me={me}
            partner={{ ...me, displayName: partnerName, avatarPath: null, role: 'partner' }}
            size={64}
          />
          <AppText variant="heading" className="mt-2 text-center">
            You and {partnerName}
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={1}>
            D+{calculateDayCount(startDate, today)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            When did it all begin? That day is D+1.
          </AppText>
        </Surface>
        <FormDateField control={control} name="startDate" label="Start date" latestDate={today} />
      </FormBody>
    </Screen>
  );
}
