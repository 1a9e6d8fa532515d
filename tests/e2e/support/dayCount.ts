import { seedCouple } from '@/dev/seed/accounts';
import { addCalendarDays, toCalendarDate } from '@/lib/domain/calendar';

/** Seeds a couple for whom today is day `dayCount`. */
export function seedCoupleOnDay(dayCount, options = {}) {
  const startDate = addCalendarDays(toCalendarDate(Date.now()), 1 - dayCount);
  return seedCouple({ ...options, startDate });
}

const readRecording = (page, key) =>
  page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey)), key);

export const readWidget = (page) => readRecording(page, 'dev:widget');

export const readReminders = (page) => readRecording(page, 'dev:reminders');

export function openMilestones(page) {
  return page.getByRole('button', { name: /Together since/ }).click();
}
