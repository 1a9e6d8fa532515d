import type { CalendarDate, Instant, StoredRecord } from './records';

export type PlaceGrade = 'none' | 'one' | 'two' | 'three';

export interface Place extends StoredRecord {
  coupleId: string;
  providerPlaceId: string | null;
  name: string;
  address: string | null;
  lat: number;
  lng: number;
  grade: PlaceGrade;
  /** The date of the visit that gave the place its current grade. */
  gradedOn: CalendarDate | null;
  /** Each member's latest verification, by user ID. Written by the server with `grade`. */
  latestVisits: Record<string, VisitSummary>;
  /** `null` once the creator's account has been deleted. */
  createdBy: string | null;
  createdAt: Instant;
}

export type VisitSummary = Pick<PlaceVerification, 'score' | 'visitedOn' | 'photoPath'>;

export interface PlaceVerification extends StoredRecord {
  placeId: string;
  userId: string;
  score: number;
  photoPath: string;
  comment: string | null;
  visitedOn: CalendarDate;
  createdAt: Instant;
}

export type PlaceServices = Record<never, never>;
