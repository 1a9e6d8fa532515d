import { useLocalSearchParams } from 'expo-router';

import { EmailRequestScreen } from '@/components/account/EmailRequestScreen';
import { sendPasswordReset } from '@/lib/stores/authActions';

export default function ForgotPasswordScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <EmailRequestScreen
      title="reset password"
      message="We'll email you a link to choose a new one."
      initialEmail={email}
      sendLabel="Send reset link"
      onSend={sendPasswordReset}
      formatSentMessage={(recipient) =>
        `If ${recipient} has an account, a reset link is on its way.`
      }
    />
  );
}
