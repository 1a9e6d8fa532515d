import type { Coordinates } from '@/types/places';

const EARTH_RADIUS_METERS = 6_371_000;

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(first: Coordinates, second: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lng - first.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns `80 m`, `1.2 km` or `340 km`. */
export function formatMeters(meters: number): string {
  if (meters < 995) return `${Math.round(meters / 10) * 10} m`;
  const maximumFractionDigits = meters < 10_000 ? 1 : 0;
  return `${(meters / 1000).toLocaleString('en-US', { maximumFractionDigits })} km`;
}
