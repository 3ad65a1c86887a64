import { currencyNames, distanceKm, shortName } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { sightId } from '../../../features/trips/destination/guide-sights.ts';
import { openPlanner, sightNames } from '../../../features/trips/testing/planning.ts';
import { readCsv } from '../../pack/rows.ts';
import { countryName } from '../names.ts';
import type { Station } from '../rail.ts';
import { guideTable } from './entry.ts';
import { readGuide, readRailNetwork, readTownEntries } from './read.ts';

const guide = readGuide();
const { places, place, solveFor, requestFor, destinationAt } = await openPlanner();

test('the guide has 120 destinations, 30 of them with 40 sights', () => {
  expect(guide.length).toBeGreaterThanOrEqual(120);
  expect(guide.filter(({ sights }) => sights.length >= 40).length).toBeGreaterThanOrEqual(30);
});

test.for(guide)('$name is complete, is found first, and is planned with its best sight', async (entry) => {
  const { name, center, sights, dayTrips, foodAreas, tips } = entry;
  expect([sights.length >= 15, foodAreas.length >= 5, dayTrips.length >= 2, tips.length >= 6]).not.toContain(false);
  expect(new Set([...sights, ...dayTrips].map((sight) => sightId(sight.name))).size).toBe(
    sights.length + dayTrips.length,
  );
  expect(sights.filter(({ at }) => distanceKm(at, center) > 60)).toEqual([]);
  expect(currencyNames).toHaveProperty(entry.currency);
  expect(entry.airports.some((code) => places.airport(code))).toBe(true);
  expect(distanceKm(places.search(name)[0] ?? { lat: 0, lon: 0 }, center)).toBeLessThan(1);

  const request = requestFor(name, name, { days: 4 });
  expect(destinationAt(request.destination).name).toBe(name);
  const seen = sightNames((await solveFor(request)).days);
  expect(seen.length).toBeGreaterThanOrEqual(4);
  expect(seen).toContain(sights[0]?.name);
});

test.for(readTownEntries())('the town of $name is suggested, and its best sight is planned', async (entry) => {
  const { name, country, center, sights } = entry;
  expect(sights.filter((sight) => distanceKm(sight, center) > 25)).toEqual([]);
  expect(places.search(name, 4).some((place) => distanceKm(place, center) < 1)).toBe(true);
  const { days } = await solveFor(requestFor(`${name} ${country}`, `${name} ${country}`, { days: 2 }));
  expect(sightNames(days)).toContain(sights[0]?.name);
});

test('every area is found by its name, and each of its bases is a place to sleep', async () => {
  const row = z.object({ country: z.string(), area: z.string().optional(), bases: z.string() });
  for await (const { country, area = countryName(country), bases } of readCsv(guideTable('bases'), row)) {
    const found = places.basesIn(place(area));
    expect(found, area).toHaveLength(bases.split(';').length);
    expect(found.filter((base) => places.basesIn(base.place).length > 0)).toEqual([]);
  }
});

test('an area that the table lacks is toured by the guide’s towns in it', () => {
  expect(places.basesIn(place('Queensland')).map((base) => shortName(base.place))).toEqual(['Brisbane', 'Cairns']);
});

test('every station is on a line, and no train outruns the fastest there is', async () => {
  const { stations, lines } = await readRailNetwork();
  expect(new Set(lines.flatMap(({ stops }) => stops.map(({ station }) => station))).size).toBe(stations.length);
  const speeds = lines.flatMap(({ stops }) =>
    stops.slice(1).map((to, at) => {
      const from = stops[at] ?? to;
      const km = distanceKm(stations[from.station] as Station, stations[to.station] as Station);
      return (km / (to.minutes - from.minutes)) * 60;
    }),
  );
  expect(Math.max(...speeds)).toBeLessThan(270);
});
