import { PartnerLocalTime } from '@/components/shared/PartnerLocalTime';
import { joinCall } from '@/lib/stores/callActions';

import { CallFrame } from './CallFrame';
import { CallStatusText } from './CallStatusText';
import { PartnerPortrait } from './PartnerPortrait';
import { RoundButton } from './RoundButton';

export function IncomingCall({ onDecline }: { onDecline(): void }) {
  return (
    <CallFrame
      actions={
        <>
          <RoundButton isLarge icon="close" label="Decline" tone="negative" onPress={onDecline} />
          <RoundButton isLarge icon="videocam" label="Accept" tone="positive" onPress={joinCall} />
        </>
      }
    >
      <PartnerPortrait isPulsing>
        <CallStatusText color="textSecondary" />
        <PartnerLocalTime />
      </PartnerPortrait>
    </CallFrame>
  );
}
