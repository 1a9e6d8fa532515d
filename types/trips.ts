import type { CalendarDate, Instant, StoredRecord } from './records';

export interface Trip extends StoredRecord {
  coupleId: string;
  title: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  description: string | null;
  coverPhotoId: string | null;
  /** `null` once the creator's account has been deleted. */
  createdBy: string | null;
  createdAt: Instant;
}

export interface TripPhoto extends StoredRecord {
  tripId: string;
  uploaderId: string;
  path: string;
  caption: string | null;
  takenAt: Instant | null;
  createdAt: Instant;
}
