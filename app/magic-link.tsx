import { useLocalSearchParams } from 'expo-router';

import { MagicLinkRedemption } from '@/components/account/MagicLinkRedemption';

export default function MagicLinkScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // The key restarts the redemption when a resent link opens on this screen.
  return <MagicLinkRedemption key={token} token={token} />;
}
