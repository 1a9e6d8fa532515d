import { useLocalSearchParams } from 'expo-router';

import { MagicLinkRequest } from '@/components/account/MagicLinkRequest';

export default function EmailLinkScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <MagicLinkRequest
      title="no password"
      message="We'll email you a link that signs you in. New here? It makes your account too."
      initialEmail={email}
      sendLabel="Send link"
    />
  );
}
