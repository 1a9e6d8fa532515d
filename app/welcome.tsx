import { AccountReview } from '@/components/account/AccountReview';
import { AuthScreen } from '@/components/account/AuthScreen';
import { ProfileSetup } from '@/components/account/ProfileSetup';
import { ActionButton } from '@/components/shared/ActionButton';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { Skeleton } from '@/components/shared/Skeleton';
import { useAccountStatus } from '@/lib/stores/accountStore';
import { signOut } from '@/lib/stores/authActions';
import { useCurrentUser } from '@/lib/stores/profile';

/** Between signing in and the journal: the profile is loading, missing or needs a review. */
export default function WelcomeScreen() {
  const status = useAccountStatus();
  const user = useCurrentUser();
  if (status === 'needsProfile') return <ProfileSetup />;
  // The review names the partner, so it waits for the couple.
  if (user?.needsReview && status !== 'loading') return <AccountReview user={user} />;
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
