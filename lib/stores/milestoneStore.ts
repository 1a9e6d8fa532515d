import { useEffect } from 'react';

import { createLatestTaskQueue } from '@/lib/domain/latestTaskQueue';
import { listMilestoneReminders } from '@/lib/domain/milestoneReminders';
import { formatTimeTogether, getNextMilestone } from '@/lib/domain/milestones';
import { getServices } from '@/lib/services/registry';

import { useAccountStatus } from './accountStore';
import { useToday } from './clockStore';
import { useLinkedCouple } from './coupleScope';
import { showCelebration, useFeedbackStore } from './feedbackStore';
import { useIsForeground } from './foregroundState';
import { readCachedValue, writeCachedValue } from './localCache';
import { useCurrentUser } from './profile';
import { useNotificationPermission } from './pushRegistration';

const CELEBRATION_CACHE_NAME = 'celebratedMilestone';

/** Lets the splash screen fade and the first screen draw before the celebration covers it. */
const CELEBRATION_DELAY_MS = 700;

const enqueueTask = createLatestTaskQueue(console.warn);

/** Celebrates a milestone once on its date, when the app is visible and no celebration is showing. */
export function useMilestoneCelebration(): void {
  const scope = useLinkedCouple();
  const today = useToday();
  const isForeground = useIsForeground();
  const isCelebrating = useFeedbackStore(({ celebration }) => celebration !== null);

  useEffect(() => {
    if (!scope || !isForeground || isCelebrating) return;
    const milestone = getNextMilestone(scope.couple.startDate, today);
    const milestoneId = `${scope.couple.id}/${milestone.date}/${milestone.dayCount}`;
    if (milestone.date !== today || readCachedValue(CELEBRATION_CACHE_NAME) === milestoneId) return;
    const timer = setTimeout(() => {
      writeCachedValue(CELEBRATION_CACHE_NAME, milestoneId);
      showCelebration({
        title: formatTimeTogether(milestone),
        message: `Here's to you and ${scope.partner.displayName}.`,
      });
    }, CELEBRATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scope, today, isForeground, isCelebrating]);
}

/** Keeps the phone's pending reminders equal to those of the linked couple's next milestones. */
export function useReminderSync(): void {
  const isAccountLoading = useAccountStatus() === 'loading';
  const permission = useNotificationPermission();
  const scope = useLinkedCouple();
  const isEnabled = useCurrentUser()?.notifyMilestones === true && permission === 'granted';
  const isLoading = isAccountLoading || permission === null;
  const startDate = scope?.couple.startDate;
  const partnerName = scope?.partner.displayName;
  const timeZone = scope?.me.timeZone;
  const today = useToday();

  useEffect(() => {
    if (isLoading) return;
    void enqueueTask(() =>
      getServices().reminderScheduler.replaceReminders(
        isEnabled && startDate && partnerName
          ? listMilestoneReminders(startDate, partnerName, Date.now())
          : [],
      ),
    );
  }, [isLoading, isEnabled, startDate, partnerName, timeZone, today]);
}
