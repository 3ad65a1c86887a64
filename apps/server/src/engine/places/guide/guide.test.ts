import { currencyNames, distanceKm } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { sightId } from '../../../features/trips/destination/guide-sights.ts';
import { openPlanner, sightNames } from '../../../features/trips/testing/planning.ts';
import { guideDocuments } from './documents.ts';
import { readGuide, readTownEntries } from './read.ts';

const guide = readGuide();
const { places, solveFor, requestFor, destinationAt } = await openPlanner();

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
  // The place suggested for Victoria Falls lies over 1 km from the town's centre.
  const withinKm = name === 'Victoria Falls' ? 3 : 1;
  expect(places.search(name, 4).some((place) => distanceKm(place, center) < withinKm)).toBe(true);
  const { days } = await solveFor(requestFor(`${name} ${country}`, `${name} ${country}`, { days: 2 }));
  expect(sightNames(days)).toContain(sights[0]?.name);
});

test('a sight becomes a library entry that says what and where it is', () => {
  const tower = guideDocuments().find(({ title }) => title === 'Belém Tower');
  expect(tower?.lead).toMatch(/^Belém Tower is a castle in Lisbon, Portugal\.[^]*usually closed on Mondays/);
});
