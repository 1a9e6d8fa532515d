import sharp from 'sharp';

import { addCalendarDays } from '@/lib/domain/calendar';
import { splitRecordPath } from '@/lib/domain/paths';

import type { SeededCouple } from './accounts';
import { createMealFields } from './meals';
import { seedRecords } from './records';

const MEALS_PER_DAY = 5;

/** Keeps a commit below Firestore's 10 MiB limit. */
const PHOTO_BATCH_SIZE = 40;

/** Writes `photoCount` meals, each with a full-size JPEG of noise. */
export async function seedMealsWithPhotos(
  { coupleId, first, today }: SeededCouple,
  photoCount: number,
): Promise<void> {
  const noise = { type: 'gaussian', mean: 128, sigma: 7 } as const;
  const bytes = await sharp({
    create: { width: 1280, height: 960, channels: 3, background: '#000', noise },
  })
    .jpeg({ quality: 70 })
    .toBuffer();
  const meals = Array.from({ length: photoCount }, (_, index) =>
    createMealFields(
      coupleId,
      first.id,
      addCalendarDays(today, -1 - Math.floor(index / MEALS_PER_DAY)),
    ),
  );
  await seedRecords(coupleId, 'meals', meals);
  const media = meals.map(({ photoPath, createdAt }) => ({
    id: splitRecordPath(photoPath).id,
    bytes,
    createdAt,
  }));
  for (let start = 0; start < media.length; start += PHOTO_BATCH_SIZE) {
    await seedRecords(coupleId, 'media', media.slice(start, start + PHOTO_BATCH_SIZE));
  }
}
