import type { CalendarDate, Instant, StoredRecord } from './records';

export interface Trip extends StoredRecord {
  coupleId: string;
  title: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  description: string | null;
  /** The photo that a member chose as the cover. */
  coverPhotoId: string | null;
  /** The path of the chosen cover or, without one, of a photo that the server picked. */
  coverPath: string | null;
  /** Written by the server. */
  photoCount: number;
  /** Each `MM-DD` that the trip covers, for "On this day". Written by the server. */
  monthDays: string[];
  /** `null` once the creator's account has been deleted. */
  createdBy: string | null;
  createdAt: Instant;
}

export type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

export interface TripPhoto extends StoredRecord {
  tripId: string;
  uploaderId: string;
  path: string;
  caption: string | null;
  takenAt: Instant | null;
  /** The date on the camera's clock, which is the same in every time zone. */
  takenOn: CalendarDate | null;
  /** When the photo was added on its uploader's phone. */
  createdAt: Instant;
}
