import { z } from 'zod';

import type { Place, PlaceDetails, PlaceStatus, VisitSummary } from '@/types/places';

import { formatCoordinates, parseCoordinatePair, typedCoordinatesSchema } from './coordinates';
import { calculateDistanceMeters } from './distance';
import { createOptionalTextSchema, createRequiredTextSchema } from './fieldSchemas';
import { placeGradeLabels } from './placeGrade';
import { sortVisits } from './placeVisits';

export const MAX_PLACE_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 200;
const DUPLICATE_RADIUS_METERS = 100;

/** Parses the place form's values. Both coordinates may be typed into the latitude field. */
export const placeFormSchema = z
  .object({
    providerPlaceId: z.string().nullable(),
    name: z.string(),
    address: z.string(),
    lat: z.string(),
    lng: z.string(),
  })
  .transform((values) => {
    const pair = parseCoordinatePair(values.lat);
    return pair ? { ...values, ...formatCoordinates(pair) } : values;
  })
  .pipe(
    typedCoordinatesSchema.extend({
      providerPlaceId: z.string().nullable(),
      name: createRequiredTextSchema(MAX_PLACE_NAME_LENGTH, 'Enter the name of the place.'),
      address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    }),
  );

export type PlaceFormValues = z.input<typeof placeFormSchema>;

export function toPlaceFormValues(place: PlaceDetails): PlaceFormValues {
  const { providerPlaceId, name, address, lat, lng } = place;
  return { providerPlaceId, name, address: address ?? '', lat: String(lat), lng: String(lng) };
}

/** Returns the fields that `edited` changes. Coordinates change as a pair, so edits never mix them. */
export function getPlaceChanges(original: PlaceDetails, edited: PlaceDetails) {
  const { name, address, lat, lng } = edited;
  return {
    ...(name !== original.name && { name }),
    ...(address !== original.address && { address }),
    ...((lat !== original.lat || lng !== original.lng) && { lat, lng }),
  };
}

/** Drops letter case, accents, spaces and punctuation that people leave out when they type a name. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s'’.,-]/g, '')
    .toLowerCase();
}

export function findDuplicatePlace(places: Place[], candidate: PlaceDetails): Place | undefined {
  const name = normalizeSearchText(candidate.name);
  return places.find(
    (place) =>
      (candidate.providerPlaceId !== null && place.providerPlaceId === candidate.providerPlaceId) ||
      (calculateDistanceMeters(place, candidate) <= DUPLICATE_RADIUS_METERS &&
        normalizeSearchText(place.name) === name),
  );
}

export const placeStatusLabels: Record<PlaceStatus, string> = {
  ...placeGradeLabels,
  yourTurn: 'Verify your visit',
  waiting: 'Waiting for partner',
  wantToTry: 'Want to try',
};

export function getPlaceStatus({ latestVisits, grade }: Place, userId: string): PlaceStatus {
  const visitorCount = Object.keys(latestVisits).length;
  if (visitorCount === 0) return 'wantToTry';
  if (visitorCount === 1) return userId in latestVisits ? 'waiting' : 'yourTurn';
  return grade;
}

export function getLatestVisit(place: Place): VisitSummary | undefined {
  return sortVisits(Object.values(place.latestVisits))[0];
}

/** Returns the reason, for the user, why a place cannot be deleted, or `null` if it can. */
export function getPlaceDeletionRefusal(place: {
  partnerName: string;
  isAddedByPartner: boolean;
  isVerifiedByPartner: boolean;
}): string | null {
  const { partnerName, isAddedByPartner, isVerifiedByPartner } = place;
  if (isAddedByPartner) return `${partnerName} added this place, so only they can delete it.`;
  if (!isVerifiedByPartner) return null;
  return `${partnerName} has verified a visit here. You can delete the place once they remove their visits.`;
}
