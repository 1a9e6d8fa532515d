import type { CalendarDate } from '@/types/records';
import type { Trip, TripPhoto } from '@/types/trips';

import { createOptionalTextSchema } from './fieldSchemas';
import { formatCount } from './text';

export const MAX_ALBUM_PHOTO_COUNT = 300;
export const MAX_CAPTION_LENGTH = 200;
export const ALBUM_COLUMN_COUNT = 3;
export const ALBUM_FULL_MESSAGE = `This album is full: it holds ${MAX_ALBUM_PHOTO_COUNT} photos. Remove one to make room.`;

export const captionSchema = createOptionalTextSchema(MAX_CAPTION_LENGTH);

const LATEST_DATE = '9999-12-31';

/** Orders by the date and time taken. Undated photos come last, in the order of adding. */
export function sortAlbumPhotos(photos: TripPhoto[]): TripPhoto[] {
  return [...photos].sort((first, second) => {
    const firstDate = first.takenOn ?? LATEST_DATE;
    const secondDate = second.takenOn ?? LATEST_DATE;
    if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
    return (first.takenAt ?? 0) - (second.takenAt ?? 0) || first.createdAt - second.createdAt;
  });
}

export type AlbumRow =
  | { kind: 'heading'; key: string; date: CalendarDate | null }
  | { kind: 'photos'; key: string; photos: TripPhoto[]; startIndex: number };

/** Splits sorted `photos` into grid rows under a heading for each date, if any photo has one. */
export function createAlbumRows(photos: TripPhoto[]): AlbumRow[] {
  const rows: AlbumRow[] = [];
  let previousDate: CalendarDate | null = null;
  for (const [index, photo] of photos.entries()) {
    const date = photo.takenOn ?? null;
    if (date !== previousDate) rows.push({ kind: 'heading', key: date ?? 'undated', date });
    previousDate = date;
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'photos' && lastRow.photos.length < ALBUM_COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ kind: 'photos', key: photo.id, photos: [photo], startIndex: index });
    }
  }
  return rows;
}

/** The trip's own cover lags behind photos that were just added or removed on this phone. */
export function selectCoverPath({ coverPath }: Trip, photos: TripPhoto[]): string | null {
  return (photos.find(({ path }) => path === coverPath) ?? photos[0])?.path ?? null;
}

export interface ImportResult {
  addedCount: number;
  unreadableCount: number;
  /** Photos that were left out because the album was full. */
  overflowCount: number;
}

/** Returns what the user must know about an import, or `null` if every photo was added. */
export function describeImportProblems(result: ImportResult): string | null {
  const { addedCount, unreadableCount, overflowCount } = result;
  if (unreadableCount + overflowCount === 0) return null;
  const pickedCount = addedCount + unreadableCount + overflowCount;
  const sentences = [`Added ${addedCount} of ${formatCount(pickedCount, 'photo')}.`];
  if (overflowCount > 0) sentences.push(`An album holds up to ${MAX_ALBUM_PHOTO_COUNT}.`);
  if (unreadableCount > 0) {
    sentences.push(`We couldn't read ${unreadableCount}. Try JPEG, PNG or HEIC pictures.`);
  }
  return sentences.join(' ');
}
