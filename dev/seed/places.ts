import { randomUUID } from 'node:crypto';

import { addCalendarDays, parseCalendarDate } from '@/lib/domain/calendar';
import { createPhotoPath, getThumbnailPath } from '@/lib/domain/mediaPath';
import { getRecordPath, splitRecordPath } from '@/lib/domain/paths';
import { deriveGradeFields, summarizeVerifications } from '@/lib/domain/placeVisits';
import type { Place, PlaceDetails, PlaceVerification } from '@/types/places';
import type { CalendarDate } from '@/types/records';

import { fictionalRestaurants } from '../fakes/fakePlaceSearch';
import type { SeededCouple } from './accounts';
import { drawMeal } from './illustrations';
import { createRandom } from './random';
import { renderJpeg, seedPhoto, seedRecords } from './records';

type VisitPlan = [member: 'first' | 'second', score: number, daysAgo: number, comment?: string];

/** Keyed by the name of a fictional restaurant. The visit to Harbor Grill is during the demo trip. */
const DEMO_VISITS: Record<string, VisitPlan[]> = {
  'Morning Table': [['second', 5, 1, 'The pancakes. You have to come with me next time.']],
  'Stone Pot House': [
    ['first', 5, 13, 'Still the best crispy rice in the city. Corner table again.'],
    ['second', 5, 13, 'I would eat here every week.'],
    ['first', 4, 210, 'Long queue, worth it.'],
    ['second', 5, 210],
  ],
  'Noodle Alley': [
    ['first', 5, 27, 'That broth on a cold night.'],
    ['second', 4, 27, 'Great noodles, tiny stools.'],
  ],
  'Berry & Oat': [['first', 4, 7, 'Bright and quiet. Good for a slow Sunday.']],
  'Harbor Grill': [
    ['first', 5, 92, 'Sunset, grilled fish and sand in our shoes.'],
    ['second', 5, 92, 'Best meal of the trip.'],
  ],
  'Little Fig': [
    ['first', 3, 44, 'Lovely room, small plates.'],
    ['second', 3, 44],
  ],
  '달빛 만두': [
    ['first', 4, 3, '김치만두 최고!'],
    ['second', 4, 3, 'Ordered a second basket before finishing the first.'],
  ],
  'Midnight Taco': [
    ['first', 2, 61, 'Cold by the time it came.'],
    ['second', 2, 61],
  ],
  'Café Lumière': [],
  'The Copper Kettle': [],
};

export function createPlaceFields(
  coupleId: string,
  createdBy: string,
  overrides: Partial<Place> = {},
) {
  return {
    id: randomUUID() as string,
    coupleId,
    providerPlaceId: null,
    name: 'Corner Bistro',
    address: null,
    lat: 37.5665,
    lng: 126.978,
    ...deriveGradeFields({}),
    createdBy,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** The photo that `photoPath` names is not stored. */
export function createVerificationFields(
  coupleId: string,
  fields: {
    placeId: string;
    userId: string;
    score: number;
    visitedOn: CalendarDate;
  } & Partial<PlaceVerification>,
) {
  const id = randomUUID();
  const recordPath = getRecordPath(coupleId, 'placeVerifications', id);
  return {
    id: id as string,
    photoPath: createPhotoPath(recordPath, fields.userId, randomUUID()),
    comment: null,
    createdAt: Math.min(Date.now(), parseCalendarDate(fields.visitedOn).setHours(20)),
    ...fields,
  };
}

/** Builds a place with its verifications and the grade fields that the trigger would write. */
function createVisitedPlace(couple: SeededCouple, details: PlaceDetails, plans: VisitPlan[]) {
  const { coupleId, today } = couple;
  const place = createPlaceFields(coupleId, couple[plans[0]?.[0] ?? 'first'].id, details);
  const verifications = plans.map(([member, score, daysAgo, comment]) =>
    createVerificationFields(coupleId, {
      placeId: place.id,
      userId: couple[member].id,
      score,
      visitedOn: addCalendarDays(today, -daysAgo),
      comment: comment ?? null,
    }),
  );
  return { place, verifications };
}

function seedVisitedPlaces(coupleId: string, entries: ReturnType<typeof createVisitedPlace>[]) {
  const places = entries.map(({ place, verifications }) => ({
    ...place,
    ...summarizeVerifications(verifications),
    createdAt: Math.min(place.createdAt, ...verifications.map(({ createdAt }) => createdAt)),
  }));
  return Promise.all([
    seedRecords(coupleId, 'places', places),
    seedRecords(
      coupleId,
      'placeVerifications',
      entries.flatMap(({ verifications }) => verifications),
    ),
  ]);
}

export async function seedDemoPlaces(couple: SeededCouple): Promise<void> {
  const entries = fictionalRestaurants.flatMap((restaurant) => {
    const plans = DEMO_VISITS[restaurant.name];
    return plans ? [createVisitedPlace(couple, restaurant, plans)] : [];
  });
  await Promise.all(
    entries.flatMap(({ place, verifications }, placeIndex) =>
      verifications.map(async (verification, index) => {
        const path = getRecordPath(couple.coupleId, 'placeVerifications', verification.id);
        const drawing = drawMeal(placeIndex * 10 + index, place.name);
        verification.photoPath = await seedPhoto(path, verification.userId, drawing);
      }),
    ),
  );
  await seedVisitedPlaces(couple.coupleId, entries);
}

/**
 * Writes `placeCount` places named `Restaurant 1` and up, each verified by both members and with
 * thumbnails only, for use while triggers are off.
 */
export async function seedPlaceHistory(couple: SeededCouple, placeCount: number, seed = 1) {
  const random = createRandom(seed);
  const entries = Array.from({ length: placeCount }, (_, index) => {
    const details = {
      providerPlaceId: null,
      name: `Restaurant ${index + 1}`,
      address: 'Seoul',
      lat: random.getInteger(37_450, 37_650) / 1000,
      lng: random.getInteger(126_850, 127_150) / 1000,
    };
    return createVisitedPlace(couple, details, [
      ['first', random.getInteger(2, 5), index * 3],
      ['second', random.getInteger(2, 5), index * 3],
    ]);
  });
  await seedVisitedPlaces(couple.coupleId, entries);
  const bytes = await renderJpeg(drawMeal(seed), 240);
  const thumbnails = entries
    .flatMap(({ verifications }) => verifications)
    .map(({ photoPath, createdAt }) => ({
      id: splitRecordPath(getThumbnailPath(photoPath)).id,
      bytes,
      createdAt,
    }));
  await seedRecords(couple.coupleId, 'media', thumbnails);
}
