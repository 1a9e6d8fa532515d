import type { Instant } from '@/types/records';

/** Parses EXIF's `YYYY:MM:DD HH:MM:SS`, which has no zone, as local time. */
export function parseExifDate(value: unknown): Instant | null {
  if (typeof value !== 'string') return null;
  const instant = new Date(value.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T')).getTime();
  return Number.isNaN(instant) ? null : instant;
}
