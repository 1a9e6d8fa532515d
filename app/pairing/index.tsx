import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { InviteCodeField } from '@/components/pairing/InviteCodeField';
import { OwnCodeCard } from '@/components/pairing/OwnCodeCard';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { FormBody } from '@/components/shared/form/FormBody';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { toOwnMember } from '@/lib/domain/couple';
import { parseUserInput } from '@/lib/domain/fieldSchemas';
import { extractInviteCode, inviteCodeSchema } from '@/lib/domain/inviteCode';
import { previewInvite } from '@/lib/stores/pairingActions';
import { useCurrentUser } from '@/lib/stores/profile';

export default function PairingScreen() {
  const user = useCurrentUser();
  const [typedCode, setTypedCode] = useState('');
  const { submit, isSubmitting, submitError } = useSubmit(async () => {
    const inviteCode = parseUserInput(inviteCodeSchema, extractInviteCode(typedCode));
    const { partnerName, archivedStartDate } = await previewInvite(inviteCode);
    router.push({
      pathname: '/pairing/start-date',
      params: { inviteCode, partnerName, archivedStartDate: archivedStartDate ?? undefined },
    });
  });
  if (!user) return null;

  return (
    <Screen hue="accent">
      <View className="flex-row items-center justify-between px-6 pb-2 pt-4">
        <AppText
          variant="heading"
          weight="light"
          color="accent"
          style={{ fontSize: 20, lineHeight: 26 }}
        >
          twofold
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      </View>
      <FormBody footer={<ActionButton label="Continue" isBusy={isSubmitting} onPress={submit} />}>
        <ConnectionNotice />
        {Boolean(user.archivedCoupleIds?.length) && (
          <Notice
            icon="archive-outline"
            message="You're no longer linked. Your records are in Settings."
            onPress={() => router.push('/settings')}
          />
        )}
        <View className="items-center">
          <View className="mb-3 flex-row">
            <Avatar member={toOwnMember(user)} size={84} />
            <View className="-ml-3.5 h-[84px] w-[84px] items-center justify-center rounded-full border border-dashed border-partner bg-background">
              <Icon name="heart-outline" color="partner" size={28} />
            </View>
          </View>
          <AppText role="heading" variant="title" className="text-center">
            link your partner
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            One of you shares a code. The other enters it.
          </AppText>
        </View>
        <OwnCodeCard inviteCode={user.inviteCode} />
        <InviteCodeField
          value={typedCode}
          error={submitError ?? undefined}
          onChange={setTypedCode}
          onSubmit={submit}
        />
      </FormBody>
    </Screen>
  );
}
