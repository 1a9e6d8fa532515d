import { useEffect, useMemo } from 'react';

import { createLatestTaskQueue } from '@/lib/domain/latestTaskQueue';
import { getInitial } from '@/lib/domain/text';
import { getServices } from '@/lib/services/registry';
import type { Member } from '@/types/account';
import type { WidgetAvatar } from '@/types/widget';

import { useAccountStatus } from './accountStore';
import { useToday } from './clockStore';
import { useLinkedCouple } from './coupleScope';
import { usePhotoUrl } from './photoStore';

const enqueueTask = createLatestTaskQueue(console.warn);

function useWidgetAvatar(member: Member | undefined): WidgetAvatar {
  const initial = getInitial(member?.displayName ?? '');
  const imageUri = usePhotoUrl(member?.avatarPath ?? null, 'thumbnail');
  return useMemo(() => ({ initial, imageUri }), [initial, imageUri]);
}

/** Publishes the widget's data whenever it, the date or the time zone changes. */
export function useWidgetSync(): void {
  const isLoading = useAccountStatus() === 'loading';
  const scope = useLinkedCouple();
  const startDate = scope?.couple.startDate;
  const timeZone = scope?.me.timeZone;
  const me = useWidgetAvatar(scope?.me);
  const partner = useWidgetAvatar(scope?.partner);
  const today = useToday();

  useEffect(() => {
    // An account that has not loaded is not "no couple": the widget keeps what it shows.
    if (isLoading) return;
    const data = startDate ? { startDate, me, partner } : null;
    void enqueueTask(() => getServices().widgetPublisher.publish(data));
  }, [isLoading, startDate, me, partner, today, timeZone]);
}
