import { useEffect, useRef, useState } from 'react';

import { observePresence, writePresence } from '@/lib/firestore/chat';
import { getServices } from '@/lib/services/registry';
import type { Instant } from '@/types/records';

import { useMessages } from './chatStore';
import { getIsOnline } from './connectionStore';
import { useCouple } from './coupleScope';

const TYPING_THROTTLE_MS = 3_000;
const TYPING_TIMEOUT_MS = 6_000;

/** Presence bypasses the outbox, because a late typing signal would be wrong. */
export function useTypingReporter() {
  const { couple, me } = useCouple();
  const lastReportTime = useRef(0);
  return {
    reportTyping() {
      if (!getIsOnline() || Date.now() - lastReportTime.current < TYPING_THROTTLE_MS) return;
      lastReportTime.current = Date.now();
      writePresence(getServices().database, couple.id, me.id).catch(console.warn);
    },
    /** A sent message ends the typing state, so the next keystroke has to report it again. */
    resetThrottle() {
      lastReportTime.current = 0;
    },
  };
}

/**
 * Observes the partner's presence while `isEnabled`. The state starts when `typedAt` changes and
 * ends on a local timer or with the partner's next message, so no phone's clock is involved.
 */
export function useIsPartnerTyping(isEnabled: boolean): boolean {
  const { couple, partner } = useCouple();
  const [typedAt, setTypedAt] = useState<Instant>(0);
  const latestMessage = useMessages().records.find(({ senderId }) => senderId === partner.id);

  useEffect(() => {
    if (!isEnabled) return;
    let knownTime: Instant | undefined;
    return observePresence(getServices().database, couple.id, partner.id, (presence) => {
      const time = presence?.typedAt ?? 0;
      if (knownTime !== undefined && time !== knownTime) setTypedAt(time);
      knownTime = time;
    });
  }, [isEnabled, couple.id, partner.id]);

  useEffect(() => {
    if (typedAt === 0) return;
    const timer = setTimeout(() => setTypedAt(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typedAt]);

  return typedAt > (latestMessage?.sentAt ?? 0);
}
