import type { Place } from './places';
import type { CalendarDate } from './records';

export interface ActivityTotals {
  minutes: number;
  distanceKm: number;
}

export interface DayActivity {
  date: CalendarDate;
  /** By user ID; a member without a workout has no entry. */
  minutesByUser: Record<string, number>;
  isCounted: boolean;
}

export interface WeekSummary {
  /** Monday to Sunday. */
  days: DayActivity[];
  countedDayCount: number;
  /** By user ID; a member without a workout has no entry. */
  activityByUser: Record<string, ActivityTotals>;
  mealCount: number;
  cheerCount: number;
  gradedPlaces: Pick<Place, 'id' | 'name' | 'grade'>[];
}

export interface WeekRecap {
  week: WeekSummary;
  previousWeek: WeekSummary;
}
