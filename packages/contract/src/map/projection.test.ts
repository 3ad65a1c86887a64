import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { cameraFor, regionOf, scaleOf, toScreen } from './projection.ts';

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

it('gives a phone’s map bounds that hold every place and stay on the globe', () => {
  const places = [
    { lat: 69.6, lon: 19 },
    { lat: -33.9, lon: 18.4 },
    { lat: 40.7, lon: -74 },
  ];
  const screen = { width: 390, height: 844 };
  const { latitude, latitudeDelta } = regionOf(cameraFor({ markers: [], route: places }, screen), screen);
  expect(latitude + latitudeDelta / 2).toSatisfy((north: number) => north > 69.6 && north < 90);
  expect(latitude - latitudeDelta / 2).toSatisfy((south: number) => south < -33.9 && south > -90);
});

it('draws a scale bar as long as its distance is on the map', () => {
  const camera = { lat: 60, lon: 10, zoom: 12 };
  const { metres, px } = scaleOf(camera, 80);
  const halfKmNorth = toScreen({ lat: 60 + 0.5 / 111.32, lon: 10 }, camera, size);
  expect(metres).toBe(500);
  expect(px).toBeCloseTo(size.height / 2 - halfKmNorth.y, 0);
});
