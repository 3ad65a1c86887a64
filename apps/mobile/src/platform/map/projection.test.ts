import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { cameraFor, toScreen } from './projection.ts';

const size = { width: 350, height: 210 };
const fit = (route: { lat: number; lon: number }[]) => cameraFor({ markers: [], route }, size);

it('keeps every place inside the card', () => {
  const point = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.integer({ min: -179, max: 179 }) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 6 }), (points) =>
      points
        .map((place) => toScreen(place, fit(points), size))
        .every(({ x, y }) => x > 20 && x < size.width - 20 && y > 20 && y < size.height - 20),
    ),
    { seed: 1 },
  );
});

it('centres places on both sides of the date line on the date line', () => {
  const camera = fit([
    { lat: -17, lon: 178 },
    { lat: -14, lon: -172 },
  ]);
  expect(camera.lon).toBeCloseTo(-177);
  expect(camera.zoom).toBeGreaterThan(3);
});
