import type { CalendarDate } from './records';

/** A 100th day or an anniversary of a couple's start date. */
export interface Milestone {
  date: CalendarDate;
  /** The D-day number on `date`. */
  dayCount: number;
  /** The number of years on an anniversary; `null` on a 100th day. */
  yearCount: number | null;
}

export interface MilestoneProgress {
  milestone: Milestone;
  /** 0 on the milestone's date. */
  remainingDayCount: number;
  /** The elapsed part of the interval since the previous milestone, from 0 to 1. */
  fraction: number;
}
