// Coordinates as people type and paste them.
import { z } from 'zod';

import type { Coordinates } from '@/types/places';

import { parseDecimal } from './decimal';

type Axis = keyof Coordinates;

const axes = {
  lat: { name: 'latitude', limit: 90, hemispheres: 'NS', example: '37.5665' },
  lng: { name: 'longitude', limit: 180, hemispheres: 'EW', example: '126.978' },
} as const;

/** `37.5°`, `37.5 N` or `37°33'59.4"N`, in the form that `normalizeAngle` gives. */
const ANGLE_PATTERN = /^([+-]?)([\d.,]+) ?(?:° ?(?:([\d.,]+) ?' ?(?:([\d.,]+) ?" ?)?)?)?([NSEW]?)$/;

/** The pin of a Google Maps link, then the position in any other maps link or `geo:` URI. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:[@=]|^geo:)(-?\d+\.\d+)(?:,|%2C)[+ ]?(-?\d+\.\d+)/i,
];

function normalizeAngle(text: string): string {
  return text
    .replace(/[″”]/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/º/g, '°')
    .replace(/−/g, '-')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Parses one coordinate to degrees, without checking its range. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const match = ANGLE_PATTERN.exec(normalizeAngle(text));
  if (!match) return null;
  const [, sign, degreesText = '', minutesText = '0', secondsText = '0', hemisphere = ''] = match;
  const degrees = parseDecimal(degreesText);
  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  if (degrees === null || minutes === null || seconds === null) return null;
  if (minutes >= 60 || seconds >= 60 || !axes[axis].hemispheres.includes(hemisphere)) return null;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1);
}

/** Parses a latitude followed by a longitude, or a maps link. `37,5` is one number, not a pair. */
export function parseCoordinatePair(text: string): Coordinates | null {
  for (const pattern of LINK_PATTERNS) {
    const [, lat, lng] = pattern.exec(text.trim()) ?? [];
    if (lat && lng) return { lat: Number(lat), lng: Number(lng) };
  }
  const pair = normalizeAngle(text).replace(/^[([]|[)\]]$/g, '');
  if (parseCoordinate(pair, 'lat') !== null || parseCoordinate(pair, 'lng') !== null) return null;
  // A comma separates the two only where it cannot be a decimal comma.
  const separator = /[.°]/.test(pair) ? /[,;] ?| /g : /[,;]? |;/g;
  for (const match of pair.matchAll(separator)) {
    const lat = parseCoordinate(pair.slice(0, match.index), 'lat');
    const lng = parseCoordinate(pair.slice(match.index + match[0].length), 'lng');
    if (lat !== null && lng !== null) return { lat, lng };
  }
  return null;
}

/** Six decimals are about 10 cm. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

export function formatCoordinates({ lat, lng }: Coordinates) {
  return { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
}

function createCoordinateSchema(axis: Axis) {
  const { name, limit, example } = axes[axis];
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis))
    .pipe(
      z
        .number(`Enter the ${name} as a number, like ${example}.`)
        .refine(
          (degrees) => Math.abs(degrees) <= limit,
          `Enter a ${name} from -${limit} to ${limit}.`,
        ),
    );
}

/** Parses the latitude and longitude fields. */
export const typedCoordinatesSchema = z.object({
  lat: createCoordinateSchema('lat'),
  lng: createCoordinateSchema('lng'),
});
