import type { ComponentType, ReactElement, Ref } from 'react';

import type { CalendarDate, Instant, StoredRecord } from './records';

export type PlaceGrade = 'none' | 'one' | 'two' | 'three';

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place extends StoredRecord, Coordinates {
  coupleId: string;
  providerPlaceId: string | null;
  name: string;
  address: string | null;
  grade: PlaceGrade;
  /** The date of the visit that gave the place its current grade. */
  gradedOn: CalendarDate | null;
  /** Each member's latest verification, by user ID. Written by the server with `grade`. */
  latestVisits: Record<string, VisitSummary>;
  /** `null` once the creator's account has been deleted. */
  createdBy: string | null;
  createdAt: Instant;
}

/** Being nested, `createdAt` is stored as a number and not as a timestamp. */
export type VisitSummary = Pick<
  PlaceVerification,
  'id' | 'score' | 'visitedOn' | 'photoPath' | 'createdAt'
>;

/** A place as one member sees it. It is a grade once both members have verified. */
export type PlaceStatus = PlaceGrade | 'yourTurn' | 'waiting' | 'wantToTry';

export interface PlaceVerification extends StoredRecord {
  placeId: string;
  userId: string;
  score: number;
  photoPath: string;
  comment: string | null;
  visitedOn: CalendarDate;
  createdAt: Instant;
}

/** What identifies a place, before or after it is in the guide. */
export type PlaceDetails = Pick<Place, 'providerPlaceId' | 'name' | 'address' | 'lat' | 'lng'>;

export interface PlaceSearch {
  /** The credit that the data's licence requires beside the results. */
  attribution: string;
  /** Finds restaurants by name, preferring those close to `origin`. */
  searchByText(text: string, origin: Coordinates | null): Promise<PlaceDetails[]>;
  /** Finds restaurants within walking distance of `origin`, nearest first. */
  searchNearby(origin: Coordinates): Promise<PlaceDetails[]>;
}

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

/** At `zoom`, the Web Mercator world is 512 × 2^zoom points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  /** Drawn with its center on the coordinates. */
  view: ReactElement;
  onPress?(): void;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  size: MapSize;
  initialCamera: MapCamera;
  markers: MapMarker[];
  onCameraChange(camera: MapCamera): void;
  /** A tap that is not on a marker. */
  onPress?(coordinates: Coordinates): void;
}

export interface PlaceServices {
  MapView: ComponentType<MapViewProps>;
  /** `null` when no search server is configured. */
  placeSearch: PlaceSearch | null;
  /** Asks for the location permission at first use. */
  requestLocation(): Promise<LocationResult>;
  openMapsApp(place: PlaceDetails): Promise<void>;
}
