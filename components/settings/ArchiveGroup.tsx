import { router } from 'expo-router';

import { formatPurgeDate } from '@/lib/domain/couple';
import { useArchives } from '@/lib/stores/archiveStore';
import { useIsOnline } from '@/lib/stores/connectionStore';

import { SettingsGroup } from './SettingsGroup';
import { ButtonRow, SettingsRow } from './SettingsRow';

const ARCHIVE_ICON = { icon: 'archive', color: 'partner' } as const;

export function ArchiveGroup() {
  const { status, archives, retry } = useArchives();
  const isOnline = useIsOnline();
  if (status === 'ready' && archives.length === 0) return null;
  return (
    <SettingsGroup title="Archive">
      {archives.map(({ couple, partner }) => (
        <ButtonRow
          key={couple.id}
          {...ARCHIVE_ICON}
          title={`You and ${partner.displayName}`}
          subtitle={`Read-only until ${formatPurgeDate(couple)}`}
          onPress={() => router.push(`/settings/archive/${couple.id}`)}
        />
      ))}
      {status === 'loading' && (
        <SettingsRow
          {...ARCHIVE_ICON}
          title="Earlier records"
          subtitle={isOnline ? 'Loading…' : 'Reconnect to open them'}
        />
      )}
      {status === 'error' && (
        <ButtonRow
          {...ARCHIVE_ICON}
          title="Earlier records"
          subtitle="We couldn't load them. Try again."
          onPress={retry}
        />
      )}
    </SettingsGroup>
  );
}
