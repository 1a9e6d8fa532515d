// An invented city as SVG paths. Each shape is fixed in world coordinates, so it pans and zooms.
import { getWorldSize, projectToWorld, type Point } from '@/lib/domain/mapGeometry';
import type { MapCamera, MapSize } from '@/types/places';

export interface CityLayer {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** The visible square of the world, in axes that are rotated to follow the street grid. */
interface Viewport {
  center: Point;
  worldSize: number;
  radius: number;
}

const GRID_ANGLE = 0.3;

/** From the narrowest street to the widest. Each class is twice as far apart as the one before. */
const STREET_CLASSES = [
  { stroke: '#24202D', strokeWidth: 1.2, coverage: 0.5 },
  { stroke: '#2A2534', strokeWidth: 2, coverage: 0.75 },
  { stroke: '#332D3E', strokeWidth: 3, coverage: 1 },
  { stroke: '#3F374C', strokeWidth: 4.5, coverage: 1 },
  { stroke: '#4F4255', strokeWidth: 6, coverage: 1 },
];

/** Parks are laid out on grids of 2^level cells across the world. */
const PARK_LEVELS = [4, 6, 8, 10, 12, 14, 16];

const RIVER_SPACING = 2 ** -11;
const RIVER_WIDTH = 2 ** -15.6;

/** Returns a repeatable number from 0 to 1. */
function hashValues(...values: number[]): number {
  const seed = values.reduce((sum, value) => (sum * 31.7 + (value % 9973)) % 9973, 7);
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** The river follows the latitude of Seoul's, so that the sample restaurants are on land. */
const RIVER_ORIGIN = projectToWorld({ lat: 37.514, lng: 126.978 });

function listCellIndexes(center: number, radius: number, spacing: number): number[] {
  const first = Math.floor((center - radius) / spacing) - 1;
  return Array.from({ length: Math.ceil((2 * radius) / spacing) + 3 }, (_, index) => first + index);
}

function toScreen({ center, worldSize }: Viewport, point: Point): string {
  const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -GRID_ANGLE);
  return `${(x * worldSize).toFixed(1)} ${(y * worldSize).toFixed(1)}`;
}

/** Draws the streets at odd multiples of `spacing`; the even multiples belong to wider classes. */
function drawStreets(viewport: Viewport, spacing: number, coverage: number): string {
  const { center, radius, worldSize } = viewport;
  const level = Math.log2(spacing);
  const step = Math.min(spacing * 2, 2 ** Math.ceil(Math.log2(16 / worldSize)));
  let path = '';
  for (const [across, along] of [
    ['x', 'y'],
    ['y', 'x'],
  ] as const) {
    for (const line of listCellIndexes(center[across], radius, spacing).filter(
      (index) => index % 2,
    )) {
      const phase = hashValues(line, level) * 2 * Math.PI;
      let isDrawing = false;
      for (const position of listCellIndexes(center[along], radius, step).map(
        (index) => index * step,
      )) {
        const bend = Math.sin(position / spacing / 1.3 + phase) * 0.17;
        const point = { x: 0, y: 0, [across]: (line + bend) * spacing, [along]: position };
        path += `${isDrawing ? 'L' : 'M'}${toScreen(viewport, point)}`;
        isDrawing = hashValues(line, Math.floor(position / spacing / 4), level) < coverage;
      }
    }
  }
  return path;
}

function drawParks(viewport: Viewport, spacing: number): string {
  const { center, radius } = viewport;
  let path = '';
  for (const column of listCellIndexes(center.x, radius, spacing)) {
    for (const row of listCellIndexes(center.y, radius, spacing)) {
      if (hashValues(column, row) > 0.2) continue;
      const outline = Array.from({ length: 28 }, (_, index) => {
        const angle = (index / 28) * 2 * Math.PI;
        const phase = hashValues(row, column) * 9;
        const extent =
          0.3 + 0.08 * Math.sin(2 * angle + phase) + 0.05 * Math.sin(3 * angle - phase);
        const x = (column + extent * Math.cos(angle)) * spacing;
        return toScreen(viewport, { x, y: (row + extent * Math.sin(angle)) * spacing });
      });
      path += `M${outline.join('L')}Z`;
    }
  }
  return path;
}

function drawRivers(viewport: Viewport): string {
  const center = rotatePoint(viewport.center, -GRID_ANGLE);
  const step = 14 / viewport.worldSize;
  return listCellIndexes(center.y - RIVER_ORIGIN.y, viewport.radius, RIVER_SPACING)
    .map((river) => {
      const points = listCellIndexes(center.x, viewport.radius, step).map((index) => {
        const distance = (index * step - RIVER_ORIGIN.x) / RIVER_SPACING;
        const meander =
          0.035 * Math.cos(distance * 9) + 0.012 * Math.cos(distance * 23 + 1) - 0.035;
        const y = RIVER_ORIGIN.y + (river + meander) * RIVER_SPACING;
        return toScreen(viewport, rotatePoint({ x: index * step, y }, GRID_ANGLE));
      });
      return `M${points.join('L')}`;
    })
    .join('');
}

/** Returns the layers from bottom to top, in points from the center of the map. */
export function drawCity(camera: MapCamera, size: MapSize): CityLayer[] {
  const worldSize = getWorldSize(camera.zoom);
  const center = rotatePoint(projectToWorld(camera), GRID_ANGLE);
  const viewport = {
    center,
    worldSize,
    radius: Math.hypot(size.width, size.height) / 2 / worldSize,
  };
  const narrowestSpacing = 2 ** Math.ceil(Math.log2(9 / worldSize));
  const streets = STREET_CLASSES.map(({ coverage, ...style }, index) => ({
    ...style,
    path: drawStreets(viewport, narrowestSpacing * 2 ** index, coverage),
  }));
  const parks = PARK_LEVELS.map((level) => 2 ** -level)
    .filter((spacing) => spacing * worldSize > 40 && spacing * worldSize < 640)
    .map((spacing) => ({ fill: '#1B2924', path: drawParks(viewport, spacing) }));
  const riverWidth = RIVER_WIDTH * worldSize;
  const rivers =
    riverWidth > 4
      ? [{ stroke: '#1E2C45', strokeWidth: riverWidth, path: drawRivers(viewport) }]
      : [];
  return [...streets.slice(0, 2), ...parks, ...streets.slice(2, 3), ...rivers, ...streets.slice(3)];
}
