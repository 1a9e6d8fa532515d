import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/components/shared/navigateBack';
import { dismissEndedCall, hangUpCall } from '@/lib/stores/callActions';
import { getCallStatus, useCallStore, useLatestCall } from '@/lib/stores/callStore';
import { requestNotificationPermission } from '@/lib/stores/pushRegistration';

import { describeEndedCall } from './callText';
import { EndedCall } from './EndedCall';
import { IncomingCall } from './IncomingCall';
import { OngoingCall } from './OngoingCall';
import { PermissionPrompt } from './PermissionPrompt';

/** After a return from the background, the listener needs a moment to deliver the call. */
const CALL_LOOKUP_TIMEOUT_MS = 6_000;

/** A call that the user stops before it connects has no result to show. */
function abandonCall() {
  hangUpCall();
  navigateBack();
}

function handleHangUp() {
  if (getCallStatus().phase === 'inCall') hangUpCall();
  else abandonCall();
}

/** After a call, the user knows what notifications are for, and the prompt interrupts nothing. */
function closeEndedCall() {
  navigateBack();
  requestNotificationPermission().catch(console.warn);
}

export function CallView() {
  const status = useCallStore((state) => state.status);
  const isIncoming = useCallStore((state) => state.isIncoming);
  const { isLoading } = useLatestCall();
  const [hasLookupTimedOut, setHasLookupTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasLookupTimedOut(true), CALL_LOOKUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    Keyboard.dismiss();
    return dismissEndedCall;
  }, []);

  switch (status.phase) {
    case 'idle':
      // A notification opens this screen before the call has loaded, or after it has ended.
      return (
        <EndedCall
          title={isLoading || !hasLookupTimedOut ? 'Looking for the call…' : 'This call has ended'}
          onClose={navigateBack}
        />
      );
    case 'incoming':
      return <IncomingCall onDecline={abandonCall} />;
    case 'permissionDenied':
      return <PermissionPrompt device={status.device} onCancel={abandonCall} />;
    case 'ended':
      return <EndedCall {...describeEndedCall(status, isIncoming)} onClose={closeEndedCall} />;
    default:
      return <OngoingCall onHangUp={handleHangUp} />;
  }
}
