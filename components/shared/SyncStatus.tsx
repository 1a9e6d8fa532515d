import { View } from 'react-native';

import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import { discardFailedItems, retryRecord, useSyncState } from '@/lib/stores/outboxStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pill } from './Pill';

const appearances = {
  pending: { icon: 'time-outline', label: 'Pending', color: 'textTertiary' },
  uploading: { icon: 'cloud-upload-outline', label: 'Uploading photo', color: 'textTertiary' },
  failed: { icon: 'alert-circle', label: 'Not sent', color: 'danger' },
} as const;

async function confirmDiscard(recordPath: string) {
  const isConfirmed = await getServices().requestConfirmation({
    title: 'Discard this change?',
    message: "It hasn't been sent, and will be removed from this phone.",
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await discardFailedItems(recordPath);
}

/** Marks a record that is still in the outbox; a failed one gets retry and discard buttons. */
export function SyncStatus({ recordPath }: { recordPath: string }) {
  const syncState = useSyncState(recordPath);
  if (syncState === 'synced') return null;
  const { icon, label, color } = appearances[syncState];
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="flex-row items-center gap-1">
        <Icon name={icon} color={color} size={13} />
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      </View>
      {syncState === 'failed' && (
        <View className="flex-row gap-2">
          <Pill
            label="Retry"
            color="accent"
            onPress={() => retryRecord(recordPath).catch(showErrorToast)}
          />
          <Pill label="Discard" onPress={() => confirmDiscard(recordPath).catch(showErrorToast)} />
        </View>
      )}
    </View>
  );
}
