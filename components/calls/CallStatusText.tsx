import { useEffect, useState } from 'react';

import { AppText, type AppTextProps } from '@/components/shared/AppText';
import { formatCallTimer } from '@/lib/domain/calls';
import { useCallStore, type CallState } from '@/lib/stores/callStore';
import type { Instant } from '@/types/records';

function CallTimer({ connectedAt, ...textProps }: { connectedAt: Instant } & AppTextProps) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText role="timer" style={{ fontVariant: ['tabular-nums'] }} {...textProps}>
      {formatCallTimer(now - connectedAt)}
    </AppText>
  );
}

function selectStatusLabel({ status, isIncoming }: CallState): string {
  switch (status.phase) {
    case 'incoming':
      return 'Incoming video call';
    case 'permissionDenied':
      return 'Permission needed';
    case 'starting':
      return isIncoming ? 'Connecting…' : 'Calling…';
    case 'ringing':
      return 'Ringing…';
    case 'connecting':
      return 'Connecting…';
    case 'inCall':
      return status.isReconnecting ? 'Reconnecting…' : 'In call';
    case 'idle':
    case 'ended':
      return 'Call ended';
  }
}

/** Shows the call's timer while it is connected, and otherwise its phase. */
export function CallStatusText(textProps: AppTextProps) {
  const status = useCallStore((state) => state.status);
  const label = useCallStore(selectStatusLabel);
  if (status.phase === 'inCall' && !status.isReconnecting) {
    return <CallTimer connectedAt={status.connectedAt} {...textProps} />;
  }
  return (
    <AppText aria-live="polite" {...textProps}>
      {label}
    </AppText>
  );
}
