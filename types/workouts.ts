import type { CalendarDate, Instant, StoredRecord } from './records';

export type WorkoutType = 'run' | 'walk' | 'gym' | 'cycling' | 'swim' | 'yoga' | 'other';

export interface Workout extends StoredRecord {
  coupleId: string;
  userId: string;
  type: WorkoutType;
  durationMin: number;
  distanceKm: number | null;
  note: string | null;
  photoPath: string | null;
  performedOn: CalendarDate;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Cheer extends StoredRecord {
  workoutId: string;
  fromUserId: string;
  emoji: string | null;
  text: string | null;
  createdAt: Instant;
}

/** Consecutive dates; both ends are included. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export interface StreakSummary {
  current: number;
  best: number;
  lastCountedDate: CalendarDate | null;
  /** Every date on which both partners have a workout, ascending and with no adjacent ranges. */
  countedRanges: DateRange[];
  /** Each member's latest workout dates, by user ID, for the 30-day graph. */
  recentDates: Record<string, CalendarDate[]>;
}

export interface Streak extends StoredRecord, StreakSummary {
  coupleId: string;
}
