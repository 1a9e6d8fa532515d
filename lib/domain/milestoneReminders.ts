import { setHours } from 'date-fns/setHours';

import type { Milestone } from '@/types/milestones';
import type { CalendarDate, Instant } from '@/types/records';
import type { Reminder } from '@/types/reminders';

import { addCalendarDays, formatCalendarDate, parseCalendarDate, toCalendarDate } from './calendar';
import { formatMilestoneTitle, formatTimeTogether, listUpcomingMilestones } from './milestones';

const REMINDER_HOUR = 9;
const REMINDER_ROUTE = '/milestones';

/** Covers more than a year with 16 of the 64 pending notifications that iOS allows an app. */
const SCHEDULED_MILESTONE_COUNT = 8;

function getTriggerTime(date: CalendarDate): Instant {
  return setHours(parseCalendarDate(date), REMINDER_HOUR).getTime();
}

function createReminders(milestone: Milestone, partnerName: string): Reminder[] {
  const { date } = milestone;
  return [
    {
      id: `${date}-advance`,
      title: `${formatMilestoneTitle(milestone)} is a week away`,
      body: `It's on ${formatCalendarDate(date, 'EEEE, MMM d')}. Plan something with ${partnerName}?`,
      route: REMINDER_ROUTE,
      triggerAt: getTriggerTime(addCalendarDays(date, -7)),
    },
    {
      id: `${date}-day`,
      title: formatTimeTogether(milestone),
      body: `Today's the day. Celebrate it with ${partnerName}.`,
      route: REMINDER_ROUTE,
      triggerAt: getTriggerTime(date),
    },
  ];
}

/** Returns the reminders after `now`: a week before each milestone and on its date, local time. */
export function listMilestoneReminders(
  startDate: CalendarDate,
  partnerName: string,
  now: Instant,
): Reminder[] {
  return listUpcomingMilestones(startDate, toCalendarDate(now), SCHEDULED_MILESTONE_COUNT)
    .flatMap((milestone) => createReminders(milestone, partnerName))
    .filter(({ triggerAt }) => triggerAt > now);
}
