import * as fc from 'fast-check';

import {
  clusterPins,
  fitCamera,
  getCoordinatesAtOffset,
  getScreenOffset,
  projectToWorld,
  STREET_ZOOM,
} from '@/lib/domain/mapGeometry';

const size = { width: 520, height: 600 };
const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -179.9, max: 179.9, noNaN: true }),
});

test('Seoul projects into its OpenStreetMap tile at zoom 10', () => {
  const { x, y } = projectToWorld({ lat: 37.5665, lng: 126.978 });
  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([873, 396]);
});

test('a screen offset converts back to its coordinates', () => {
  const property = fc.property(coordinatesArbitrary, coordinatesArbitrary, (point, center) => {
    const camera = { ...center, zoom: 12 };
    const { lat, lng } = getCoordinatesAtOffset(getScreenOffset(point, camera), camera);
    expect(Math.hypot(lat - point.lat, lng - point.lng)).toBeLessThan(1e-8);
  });
  fc.assert(property, { seed: 1 });
});

test('a fitted camera shows every pin', () => {
  const property = fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), (pins) => {
    const camera = fitCamera(pins, size);
    for (const { x, y } of pins.map((pin) => getScreenOffset(pin, camera))) {
      expect(Math.abs(x)).toBeLessThan(size.width / 2 + 0.01);
      expect(Math.abs(y)).toBeLessThan(size.height / 2 + 0.01);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a single pin is shown at street level', () => {
  expect(fitCamera([{ lat: 1, lng: 2 }], size).zoom).toBe(STREET_ZOOM);
});

test('pins on both sides of the antimeridian are fitted across it', () => {
  const pins = [
    { lat: -17, lng: 178 },
    { lat: -17, lng: -179 },
  ];
  expect(fitCamera(pins, size).lng).toBeCloseTo(179.5);
});

test.each([
  [10, 1],
  [16, 2],
])('at zoom %i, pins 110 m apart form %i clusters', (zoom, expectedCount) => {
  const pins = [
    { lat: 37.5, lng: 127 },
    { lat: 37.501, lng: 127 },
  ];
  expect(clusterPins(pins, zoom, 46)).toHaveLength(expectedCount);
});
