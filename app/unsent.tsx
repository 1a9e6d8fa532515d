import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { MessagePanel } from '@/components/shared/MessagePanel';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { TitleBar } from '@/components/shared/TitleBar';
import { useOutboxItems } from '@/lib/stores/outboxStore';

export default function UnsentScreen() {
  const failedItems = useOutboxItems((items) => items.filter(({ status }) => status === 'failed'));
  return (
    <Screen hue="danger" edges={['top', 'bottom']}>
      <TitleBar title="not sent" navigation="back" />
      <ScrollContent>
        {failedItems.map(({ id, label, failureMessage, recordPath }) => (
          <Surface key={id}>
            <View className="gap-1">
              <AppText variant="heading" selectable>
                {label}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {failureMessage}
              </AppText>
            </View>
            <SyncStatus recordPath={recordPath} />
          </Surface>
        ))}
        {failedItems.length === 0 && (
          <MessagePanel icon="checkmark-done" hue="success" title="Nothing needs your attention" />
        )}
      </ScrollContent>
    </Screen>
  );
}
