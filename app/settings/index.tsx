import { ActionButton } from '@/components/shared/ActionButton';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { signOut } from '@/lib/stores/authActions';

export default function SettingsScreen() {
  return (
    <Screen hue="accent" edges={['top', 'bottom']}>
      <TitleBar title="settings" navigation="back" />
      <ScrollContent>
        <ActionButton variant="secondary" label="Sign out" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
