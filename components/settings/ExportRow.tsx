import { router } from 'expo-router';

import { ButtonRow } from './SettingsRow';

export function ExportRow({
  coupleId,
  subtitle = 'Every record and photo, to keep',
}: {
  coupleId: string;
  subtitle?: string;
}) {
  return (
    <ButtonRow
      icon="download-outline"
      color="trips"
      title="Export journal"
      subtitle={subtitle}
      onPress={() => router.push({ pathname: '/settings/export', params: { coupleId } })}
    />
  );
}
