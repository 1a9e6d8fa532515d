import { AppText } from '@/components/shared/AppText';
import { requestCall } from '@/lib/stores/callActions';
import { useCallStore } from '@/lib/stores/callStore';
import { useCouple } from '@/lib/stores/coupleScope';

import { CallFrame } from './CallFrame';
import type { EndedCallText } from './callText';
import { PartnerPortrait } from './PartnerPortrait';
import { RoundButton } from './RoundButton';

export function EndedCall({ title, detail, onClose }: EndedCallText & { onClose(): void }) {
  const scope = useCouple();
  const isMissed = useCallStore(
    ({ status, isIncoming }) =>
      status.phase !== 'ended' || (isIncoming && status.durationMs === null),
  );
  const closeButton = (
    <RoundButton key="close" isLarge icon="close" label="Close" onPress={onClose} />
  );
  const callButton = (
    <RoundButton
      key="call"
      isLarge
      icon="videocam"
      label={isMissed ? 'Call back' : 'Call again'}
      tone="positive"
      onPress={() => requestCall(scope)}
    />
  );
  // Close takes the position of Decline or Hang up, so a late tap on either never dials.
  return (
    <CallFrame actions={isMissed ? [closeButton, callButton] : [callButton, closeButton]}>
      <PartnerPortrait>
        <AppText role="alert" variant="heading" className="text-center">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="textSecondary" className="max-w-[300px] text-center">
            {detail}
          </AppText>
        ) : null}
      </PartnerPortrait>
    </CallFrame>
  );
}
