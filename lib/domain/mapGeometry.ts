// Web Mercator, in a unit square whose origin is the north-west corner of the world.
import type { Coordinates, MapCamera, MapSize } from '@/types/places';

export interface Point {
  x: number;
  y: number;
}

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;

/** A single pin is shown with the streets around it. */
export const STREET_ZOOM = 15;

const MAX_LATITUDE = 85.051129;
const WORLD_CAMERA: MapCamera = { lat: 25, lng: 0, zoom: MIN_ZOOM };

const clamp = (value: number, minimum: number, maximum: number) =>
  Math.min(maximum, Math.max(minimum, value));

/** Returns the shortest horizontal offset in a world that repeats: from −0.5 to 0.5. */
const wrapOffset = (offset: number) => offset - Math.round(offset);

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** The width of the world in points. */
export function getWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function projectToWorld({ lat, lng }: Coordinates): Point {
  const latitudeRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

function unprojectFromWorld({ x, y }: Point): Coordinates {
  const latitudeRadians = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return { lat: (latitudeRadians * 180) / Math.PI, lng: wrapOffset(x - 0.5) * 360 };
}

/** Returns how many points `coordinates` lie to the right of and below the center of the map. */
export function getScreenOffset(coordinates: Coordinates, camera: MapCamera): Point {
  const point = projectToWorld(coordinates);
  const center = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  return { x: wrapOffset(point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize };
}

/** The inverse of `getScreenOffset`. */
export function getCoordinatesAtOffset(offset: Point, camera: MapCamera): Coordinates {
  const center = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectFromWorld({
    x: center.x + offset.x / worldSize,
    y: center.y + offset.y / worldSize,
  });
}

/** Returns the narrowest span that holds every x. It crosses the antimeridian if that is shorter. */
function findHorizontalSpan(points: Point[]): { start: number; length: number } {
  const xs = points.map(({ x }) => x).sort((first, second) => first - second);
  return xs
    .map((start, index) => ({ start, length: (xs.at(index - 1) ?? start) - start + (index && 1) }))
    .reduce((shortest, span) => (span.length < shortest.length ? span : shortest));
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `coordinates` within `size`. */
export function fitCamera(
  coordinates: Coordinates[],
  size: MapSize,
  maxZoom = STREET_ZOOM,
): MapCamera {
  if (coordinates.length === 0) return WORLD_CAMERA;
  const points = coordinates.map(projectToWorld);
  const { start, length } = findHorizontalSpan(points);
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));
  const worldSize = Math.min(size.width / length, size.height / (bottom - top));
  return {
    ...unprojectFromWorld({ x: start + length / 2, y: (top + bottom) / 2 }),
    zoom: clamp(Math.log2(worldSize / getWorldSize(0)), MIN_ZOOM, maxZoom),
  };
}

/** Groups each of `pins` with the first earlier group that starts within `radius` points of it. */
export function clusterPins<Pin extends Coordinates>(pins: Pin[], zoom: number, radius: number) {
  const worldRadius = radius / getWorldSize(zoom);
  const clusters: { point: Point; pins: [Pin, ...Pin[]] }[] = [];
  for (const pin of pins) {
    const point = projectToWorld(pin);
    const cluster = clusters.find(
      ({ point: { x, y } }) => Math.hypot(wrapOffset(x - point.x), y - point.y) < worldRadius,
    );
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ point, pins: [pin] });
  }
  return clusters.map((cluster) => cluster.pins);
}
