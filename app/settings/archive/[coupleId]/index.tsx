import { router } from 'expo-router';

import { archiveSections } from '@/components/archive/archiveSections';
import { ExportRow } from '@/components/settings/ExportRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ButtonRow } from '@/components/settings/SettingsRow';
import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { Surface } from '@/components/shared/Surface';
import { TitleBar } from '@/components/shared/TitleBar';
import { DELETED_MEMBER_ID, formatPurgeDate } from '@/lib/domain/couple';
import { useCouple } from '@/lib/stores/coupleScope';

export default function ArchiveScreen() {
  const { couple, me, partner } = useCouple();
  const restoreClause = partner.id === DELETED_MEMBER_ID ? '' : ', unless you two link again';
  return (
    <Screen hue="partner" edges={['top', 'bottom']}>
      <TitleBar title="archive" navigation="back" />
      <ScrollContent>
        <Surface className="items-center gap-1.5 p-5">
          <AvatarPair me={me} partner={partner} size={52} />
          <AppText variant="heading" className="mt-1.5 text-center">
            You and {partner.displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            These records are read-only. They will be deleted on {formatPurgeDate(couple)}
            {restoreClause}.
          </AppText>
        </Surface>
        <SettingsGroup>
          <ExportRow coupleId={couple.id} />
        </SettingsGroup>
        <SettingsGroup title="Records">
          {Object.values(archiveSections).map(({ name, ...rowProps }) => (
            <ButtonRow
              key={name}
              {...rowProps}
              onPress={() => router.push(`/settings/archive/${couple.id}/${name}`)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
