import { useMilestoneCelebration, useReminderSync } from '@/lib/stores/milestoneStore';

export function MilestoneObserver() {
  useMilestoneCelebration();
  useReminderSync();
  return null;
}
