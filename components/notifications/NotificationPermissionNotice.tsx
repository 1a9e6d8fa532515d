import { Notice } from '@/components/shared/Notice';
import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/lib/stores/pushRegistration';

/** Shows nothing once the phone allows notifications. */
export function NotificationPermissionNotice() {
  const permission = useNotificationPermission();
  if (permission === 'undecided') {
    return (
      <Notice
        icon="notifications-outline"
        color="partner"
        message="Turn on notifications to hear from your partner while Twofold is closed."
        onPress={requestNotificationPermission}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off-outline"
        color="meals"
        message="Notifications are off for Twofold. Allow them in your phone's Settings."
        onPress={() => getServices().openSystemSettings().catch(showErrorToast)}
      />
    );
  }
  return null;
}
