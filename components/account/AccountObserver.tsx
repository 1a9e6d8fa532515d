import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccountStatus, type AccountStatus } from '@/lib/stores/accountStore';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import { showCelebration } from '@/lib/stores/feedbackStore';
import { getFirstRoute } from '@/lib/stores/firstRoute';
import { getCurrentUser } from '@/lib/stores/profile';
import type { CoupleScope } from '@/types/account';

function celebrateLink({ couple, partner }: CoupleScope): void {
  showCelebration(
    couple.restoredAt
      ? { title: 'together again', message: 'Your records are back.' }
      : { title: "you're linked", message: `Your journal with ${partner.displayName} starts now.` },
  );
}

/** Reacts on both phones when a couple links or unlinks, including since the previous launch. */
export function AccountObserver() {
  const status = useAccountStatus();
  const scope = useLinkedCouple();
  const [rootSegment] = useSegments();
  const previousStatus = useRef(status);

  const handleStatusChange = useEffectEvent((previous: AccountStatus) => {
    const hasLinked = previous === 'unlinked' && status === 'linked';
    const hasUnlinked = previous === 'linked' && status === 'unlinked';
    if (hasLinked && scope) celebrateLink(scope);
    // Settings is open to both statuses, so no route guard leaves it. A deletion stays on its screen.
    if (
      (hasLinked || hasUnlinked) &&
      rootSegment === 'settings' &&
      !getCurrentUser()?.isBeingDeleted
    ) {
      router.dismissTo(getFirstRoute());
    }
  });

  useEffect(() => {
    handleStatusChange(previousStatus.current);
    previousStatus.current = status;
  }, [status]);

  return null;
}
