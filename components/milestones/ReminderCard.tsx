import { View } from 'react-native';

import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { SwitchRow } from '@/components/settings/SettingsRow';
import { Notice } from '@/components/shared/Notice';
import { Surface } from '@/components/shared/Surface';
import { useCurrentUser } from '@/lib/stores/profile';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/lib/stores/pushRegistration';
import { setNotificationPreference } from '@/lib/stores/settingsActions';

export function ReminderCard() {
  const isEnabled = useCurrentUser()?.notifyMilestones ?? false;
  const permission = useNotificationPermission();
  return (
    <View className="gap-2">
      <Surface className="px-4">
        <SwitchRow
          icon="notifications"
          title="Reminders"
          subtitle="A week before and on the day"
          isOn={isEnabled}
          onChange={(isOn) => setNotificationPreference('notifyMilestones', isOn)}
        />
      </Surface>
      {isEnabled && permission === 'undecided' && (
        <Notice
          icon="notifications-outline"
          color="partner"
          message="Allow notifications to get reminders."
          onPress={requestNotificationPermission}
        />
      )}
      {isEnabled && permission === 'denied' && <NotificationPermissionNotice />}
    </View>
  );
}
