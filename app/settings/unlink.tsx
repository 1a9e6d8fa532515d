import { View } from 'react-native';

import { confirmUnlinking } from '@/components/account/accountPrompts';
import { ExportRow } from '@/components/settings/ExportRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ActionButton } from '@/components/shared/ActionButton';
import { Avatar } from '@/components/shared/Avatar';
import { FormBody } from '@/components/shared/form/FormBody';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { Icon } from '@/components/shared/Icon';
import { ErrorNotice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { ARCHIVE_DAY_COUNT } from '@/lib/domain/couple';
import { useLinkedCouple } from '@/lib/stores/coupleScope';

export default function UnlinkScreen() {
  const scope = useLinkedCouple();
  const { submit, isSubmitting, submitError } = useSubmit(confirmUnlinking);
  if (!scope) return null;
  const { couple, me, partner } = scope;

  return (
    <Screen hue="partner">
      <TitleBar title="unlink partner" navigation="back" />
      <FormBody
        footer={
          <>
            <ErrorNotice message={submitError} />
            <ActionButton
              variant="danger"
              label="Unlink us"
              isBusy={isSubmitting}
              onPress={() => submit(scope)}
            />
          </>
        }
      >
        <View className="flex-row items-center justify-center gap-4 py-2">
          <Avatar member={me} size={72} />
          <Icon name="unlink" color="textTertiary" size={24} />
          <Avatar member={partner} size={72} />
        </View>
        <SettingsGroup>
          <SettingsRow
            icon="eye-off"
            color="partner"
            title="Sharing stops now"
            subtitle={`Chat, calls and notifications end. ${partner.displayName} sees only that you're no longer linked.`}
          />
          <SettingsRow
            icon="archive"
            color="partner"
            title={`Records stay for ${ARCHIVE_DAY_COUNT} days`}
            subtitle="You can both read and export them in Settings. Then they are deleted for good."
          />
          <SettingsRow
            icon="refresh"
            color="partner"
            title="You can come back"
            subtitle="Link with each other again before then, and everything returns."
          />
        </SettingsGroup>
        <SettingsGroup>
          <ExportRow coupleId={couple.id} />
        </SettingsGroup>
      </FormBody>
    </Screen>
  );
}
