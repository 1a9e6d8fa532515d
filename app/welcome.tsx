import { AuthScreen } from '@/components/account/AuthScreen';
import { ProfileSetup } from '@/components/account/ProfileSetup';
import { ActionButton } from '@/components/shared/ActionButton';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { Skeleton } from '@/components/shared/Skeleton';
import { useAccountStatus } from '@/lib/stores/accountStore';
import { signOut } from '@/lib/stores/authActions';

/** Between signing in and knowing the profile, or before there is one. */
export default function WelcomeScreen() {
  if (useAccountStatus() === 'needsProfile') return <ProfileSetup />;
  return (
    <AuthScreen
      title="welcome"
      message="Opening your journal…"
      footer={<ActionButton variant="text" label="Sign out" onPress={signOut} />}
    >
      <ConnectionNotice />
      <Skeleton heights={[52]} />
    </AuthScreen>
  );
}
