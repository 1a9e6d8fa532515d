import { randomUUID } from 'node:crypto';

import { addCalendarDays, parseCalendarDate } from '@/lib/domain/calendar';
import { createPhotoPath, getThumbnailPath } from '@/lib/domain/mediaPath';
import { getRecordPath, splitRecordPath } from '@/lib/domain/paths';
import { countTripDays, listMonthDays } from '@/lib/domain/trips';
import type { Trip, TripPhoto } from '@/types/trips';

import type { SeededCouple } from './accounts';
import { drawLandscape, drawMeal } from './illustrations';
import { renderJpeg, seedRecords } from './records';
import { drawTravelScene } from './travelScenes';

type SeededTrip = Omit<Trip, 'documentPath'>;
type SeededPhoto = Omit<TripPhoto, 'documentPath'>;

interface AlbumOptions {
  photoCount?: number;
  /** Photos take these in turn. By default, both members. */
  uploaderIds?: string[];
  /** By photo index. */
  captions?: Record<number, string>;
  /** Photos take these SVGs in turn. Without any, no bytes are stored. */
  drawings?: string[];
}

const HOUR_MS = 3_600_000;
/** Keeps a batch of photos below Firestore's request size limit. */
const MEDIA_BATCH_SIZE = 50;

/** Returns `count` varied pictures. Equal seeds give equal pictures. */
export function drawAlbum(count: number, seed: number): string[] {
  const drawFunctions: ((seed: number) => string)[] = [
    drawLandscape,
    (value) => drawTravelScene('lighthouse', value),
    (value) => drawTravelScene('forest', value),
    drawMeal,
    (value) => drawTravelScene('boat', value),
    drawLandscape,
    (value) => drawTravelScene('city', value),
  ];
  return Array.from({ length: count }).flatMap(
    (_, index) => drawFunctions[index % drawFunctions.length]?.(seed + index) ?? [],
  );
}

/** Spreads the photos evenly over the trip's days. */
function createPhotos(trip: SeededTrip, options: Required<Omit<AlbumOptions, 'drawings'>>) {
  const { photoCount, uploaderIds, captions } = options;
  return Array.from({ length: photoCount }, (_, index): SeededPhoto => {
    const id = randomUUID();
    const uploaderId = uploaderIds[index % uploaderIds.length] ?? '';
    const dayOffset = (index * countTripDays(trip)) / photoCount;
    const takenOn = addCalendarDays(trip.startDate, Math.floor(dayOffset));
    const hour = 7 + (dayOffset % 1) * 14;
    const takenAt = parseCalendarDate(takenOn).getTime() + Math.round(hour * HOUR_MS);
    const recordPath = getRecordPath(trip.coupleId, 'tripPhotos', id);
    return {
      id,
      tripId: trip.id,
      uploaderId,
      path: createPhotoPath(recordPath, uploaderId, randomUUID()),
      caption: captions[index] ?? null,
      takenAt,
      takenOn,
      createdAt: takenAt,
    };
  });
}

async function seedPhotoBytes(coupleId: string, photos: SeededPhoto[], drawings: string[]) {
  const images = await Promise.all(
    drawings.map(async (svg) => [await renderJpeg(svg), await renderJpeg(svg, 480)]),
  );
  const createdAt = Date.now();
  const mediaRecords = photos.flatMap(({ path }, index) => {
    const { id } = splitRecordPath(path);
    return (images[index % images.length] ?? []).map((bytes, sizeIndex) => ({
      id: sizeIndex === 0 ? id : getThumbnailPath(id),
      bytes,
      createdAt,
    }));
  });
  for (let start = 0; start < mediaRecords.length; start += MEDIA_BATCH_SIZE) {
    await seedRecords(coupleId, 'media', mediaRecords.slice(start, start + MEDIA_BATCH_SIZE));
  }
}

/** Returns a trip without photos, by default the first member's, from 93 to 90 days ago. */
export function createTripFields(couple: SeededCouple, overrides: Partial<Trip> = {}): SeededTrip {
  const {
    startDate = addCalendarDays(couple.today, -93),
    endDate = addCalendarDays(startDate, 3),
  } = overrides;
  return {
    id: randomUUID(),
    coupleId: couple.coupleId,
    title: 'Jeju',
    startDate,
    endDate,
    description: null,
    coverPhotoId: null,
    coverPath: null,
    photoCount: 0,
    monthDays: listMonthDays({ startDate, endDate }),
    createdBy: couple.first.id,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Writes a trip and its album, whose first photo is the chosen cover. */
export async function seedTrip(
  couple: SeededCouple,
  overrides: Partial<Trip> = {},
  options: AlbumOptions = {},
) {
  const { coupleId, first, second } = couple;
  const { photoCount = 0, uploaderIds = [first.id, second.id], captions = {} } = options;
  const fields = createTripFields(couple, overrides);
  const photos = createPhotos(fields, { photoCount, uploaderIds, captions });
  const [cover] = photos;
  const trip = {
    ...fields,
    photoCount,
    coverPhotoId: cover?.id ?? null,
    coverPath: cover?.path ?? null,
  };
  await seedRecords(coupleId, 'tripPhotos', photos);
  await seedPhotoBytes(coupleId, photos, options.drawings ?? []);
  await seedRecords(coupleId, 'trips', [trip]);
  return { trip: { ...trip, documentPath: getRecordPath(coupleId, 'trips', trip.id) }, photos };
}

/** Writes a six-photo trip for every 60 of the last `dayCount` days, and an upcoming trip. */
export async function seedTripHistory(couple: SeededCouple, dayCount: number): Promise<void> {
  const drawings = drawAlbum(1, 1);
  for (let daysAgo = 6; daysAgo < dayCount; daysAgo += 60) {
    const startDate = addCalendarDays(couple.today, -daysAgo);
    await seedTrip(
      couple,
      { title: `Trip of ${startDate}`, startDate },
      { photoCount: 6, drawings },
    );
  }
  await seedTrip(couple, { title: 'Next trip', startDate: addCalendarDays(couple.today, 23) });
}

export async function seedDemoTrips(couple: SeededCouple): Promise<void> {
  const getDate = (dayOffset: number) => addCalendarDays(couple.today, dayOffset);
  await seedTrip(
    couple,
    { title: 'Jeju, at last', description: 'Tangerines, wind, and one very long coastal walk.' },
    {
      photoCount: 48,
      drawings: drawAlbum(48, 1),
      captions: {
        0: 'Sunrise peak',
        1: 'Udo lighthouse',
        3: 'First lunch',
        4: 'Hyeopjae',
        6: 'Harbor lights',
        9: 'Saryeoni trail',
        18: 'The slow ferry',
        26: 'Tea fields',
        47: 'Last evening',
      },
    },
  );
  await seedTrip(
    couple,
    {
      title: 'Night train to Busan',
      description: 'Our first trip. We missed the stop and found the best soup.',
      startDate: getDate(-367),
      endDate: getDate(-364),
      createdBy: couple.second.id,
    },
    {
      photoCount: 24,
      drawings: drawAlbum(30, 100).slice(6),
      captions: { 0: 'Haeundae', 2: 'Taejongdae', 4: 'That soup', 12: 'Out to Oryukdo' },
    },
  );
  await seedTrip(couple, {
    title: 'Kyoto',
    description: 'Temples in the morning, noodles at night.',
    startDate: getDate(23),
    endDate: getDate(27),
  });
}
