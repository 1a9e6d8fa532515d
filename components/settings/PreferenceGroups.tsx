import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { updateProfile } from '@/lib/stores/profile';
import { setNotificationPreference } from '@/lib/stores/settingsActions';
import type { Preferences } from '@/types/account';

import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SettingsRow';

const NOTIFICATION_ROWS = [
  { name: 'notifyMessages', title: 'Messages', icon: 'chatbubble', color: 'partner' },
  { name: 'notifyCalls', title: 'Calls', icon: 'videocam', color: 'trips' },
  { name: 'notifyCheers', title: 'Cheers', icon: 'flame', color: 'workouts' },
  { name: 'notifyMilestones', title: 'Milestones', icon: 'heart', color: 'places' },
] as const;

export function PreferenceGroups({ preferences }: { preferences: Preferences }) {
  return (
    <>
      <SettingsGroup title="Notifications" notice={<NotificationPermissionNotice />}>
        {NOTIFICATION_ROWS.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            isOn={preferences[name]}
            onChange={(isOn) => setNotificationPreference(name, isOn)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Privacy">
        <SwitchRow
          icon="restaurant"
          color="meals"
          title="Meal analysis"
          subtitle="Send my meal photos to an AI model for nutrition estimates"
          isOn={preferences.mealAnalysisConsent === true}
          onChange={(mealAnalysisConsent) => updateProfile({ mealAnalysisConsent })}
        />
      </SettingsGroup>
    </>
  );
}
