// While the app is open, its listeners announce the partner's messages and cheers.
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { CHAT_ROUTE, describeMessage, isCallMessage } from '@/lib/domain/chat';
import { useMessages } from '@/lib/stores/chatStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { showToast } from '@/lib/stores/feedbackStore';
import { getCurrentUser } from '@/lib/stores/profile';
import type { RecordList } from '@/lib/stores/recordList';
import { useCheers } from '@/lib/stores/workoutStore';
import type { Instant } from '@/types/records';

interface ArrivalOptions<T> {
  isFromPartner(record: T): boolean;
  getTime(record: T): Instant;
  onArrival(record: T): void;
}

/**
 * Reports each record of the partner's that is newer than any before it; `list` is newest first.
 * The server's first result is history, and so is an older record that a later page brings.
 */
function useArrivals<T>(list: RecordList<T>, options: ArrivalOptions<T>) {
  const { isFromServer, hasMore, records } = list;
  const latestRecord = records.find(options.isFromPartner);
  const knownTime = useRef<Instant | null>(null);

  const checkLatestRecord = useEffectEvent((record: T | undefined) => {
    if (knownTime.current === null) {
      const boundaryRecord = record ?? (hasMore ? records.at(-1) : undefined);
      knownTime.current = boundaryRecord ? options.getTime(boundaryRecord) : 0;
    } else if (record && options.getTime(record) > knownTime.current) {
      knownTime.current = options.getTime(record);
      options.onArrival(record);
    }
  });

  useEffect(() => {
    if (isFromServer) checkLatestRecord(latestRecord);
  }, [isFromServer, latestRecord]);
}

export function useMessageBanners(): void {
  const { partner } = useCouple();
  const isChatOpen = usePathname() === CHAT_ROUTE;
  useArrivals(useMessages(), {
    isFromPartner: (message) => message.senderId === partner.id && !isCallMessage(message),
    getTime: ({ sentAt }) => sentAt,
    onArrival(message) {
      if (isChatOpen || !getCurrentUser()?.notifyMessages) return;
      showToast({
        title: partner.displayName,
        message: describeMessage(message),
        route: CHAT_ROUTE,
      });
    },
  });
}

export function useCheerBanners(): void {
  const { partner } = useCouple();
  useArrivals(useCheers(), {
    isFromPartner: ({ fromUserId }) => fromUserId === partner.id,
    getTime: ({ createdAt }) => createdAt,
    onArrival({ emoji, text }) {
      if (!getCurrentUser()?.notifyCheers) return;
      const message = `Cheered your workout: ${emoji ?? text}`;
      showToast({ title: partner.displayName, message, route: '/workouts' });
    },
  });
}
