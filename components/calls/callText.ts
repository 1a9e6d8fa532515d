import { formatCallTimer } from '@/lib/domain/calls';
import type { EndedStatus } from '@/lib/stores/callStore';

export interface EndedCallText {
  title: string;
  /** Present when there is a cause to explain. */
  detail?: string;
}

export function describeEndedCall(
  { reason, durationMs, errorMessage }: EndedStatus,
  isIncoming: boolean,
): EndedCallText {
  if (durationMs !== null) {
    const duration = formatCallTimer(durationMs);
    return reason === 'connectionLost'
      ? {
          title: `Connection lost · ${duration}`,
          detail: "We tried to reconnect, but couldn't. Check your connection and call again.",
        }
      : { title: `Call ended · ${duration}` };
  }
  switch (reason) {
    case 'unanswered':
      return isIncoming
        ? { title: 'Missed call' }
        : { title: 'No answer', detail: "They'll see a missed call in your chat." };
    case 'declined':
      return { title: 'Call declined' };
    case 'answeredElsewhere':
      return { title: 'Answered on another device' };
    case 'requestFailed':
      return { title: "Couldn't connect", detail: errorMessage };
    case 'connectionLost':
      return {
        title: "Couldn't connect",
        detail: "Your phones couldn't reach each other. Try again, or switch to another network.",
      };
    case 'hangUp':
    case 'unlinked':
      return { title: 'Call ended' };
  }
}
