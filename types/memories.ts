import type { Meal } from './meals';
import type { PlaceVerification } from './places';
import type { CalendarDate } from './records';
import type { Trip } from './trips';
import type { Workout, WorkoutType } from './workouts';

/** A record of any feature, reduced to what a list of memories shows. */
export type Memory = {
  id: string;
  date: CalendarDate;
  title: string;
  detail: string;
  photoPath: string | null;
  authorIds: string[];
} & (
  | { kind: 'trip'; tripId: string }
  | { kind: 'place'; placeId: string }
  | { kind: 'meal' }
  | { kind: 'workout'; workoutType: WorkoutType }
);

export interface MemorySources {
  visits: PlaceVerification[];
  /** The names of the visited places, by place ID. */
  placeNames: Record<string, string>;
  meals: Meal[];
  workouts: Workout[];
}

export interface OnThisDaySources extends MemorySources {
  trips: Trip[];
}
