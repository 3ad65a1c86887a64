import { distanceKm } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { bundledRates } from '../../../engine/exact/rates.ts';
import { openPlanner, sightNames, stopsOfKind } from '../testing/planning.ts';
import { fromData } from './from-data.ts';
import { surroundingsOf } from './surroundings.ts';
import type { Candidate } from './usual-sight.ts';

const { places, place, plan } = await openPlanner();

function namesKept(town: string, names: string[], kind: Pick<Candidate, 'category' | 'renown'>): string[] {
  const around = surroundingsOf(places, place(town));
  const { lat, lon } = around.base;
  const found = names.map((name, at): Candidate => ({
    name,
    standing: 'vouched',
    lat: lat - (at + 1) / 300,
    lon,
    wiki: null,
    image: null,
    ...kind,
  }));
  return fromData(around, found, places, bundledRates).sights.flatMap(({ name }) => (names.includes(name) ? name : []));
}

test('a small town gets two of its little-known palaces, and all of its famous ones', () => {
  const palaces = ['Palazzo Rossi', 'Palazzo Bianchi', 'Palazzo Verdi', 'Palazzo Neri'];
  expect(namesKept('Orvieto', palaces, { category: 'palace', renown: 3000 })).toHaveLength(2);
  expect(namesKept('Orvieto', palaces, { category: 'palace', renown: 30_000 })).toHaveLength(4);
});

test('a sight across a border is not a stop', () => {
  const { lat, lon } = place('Macau');
  const known = {
    category: 'castle',
    renown: 50_000,
    standing: 'vouched',
    description: null,
    wiki: null,
    image: null,
  } as const;
  const around = surroundingsOf(places, place('Zhuhai'));
  const forts = [
    { ...known, lat, lon, name: 'Far Fort' },
    { ...known, ...around.base, name: 'Near Fort' },
  ];
  const names = fromData(around, forts, places, bundledRates).sights.map(({ name }) => name);
  expect(names).toEqual(['Zhuhai', 'Near Fort']);
});

test('a national park is not a stop of a trip to it', () => {
  const names = ['Grand Canyon National Park', 'Shoshone Point'];
  expect(namesKept('Grand Canyon', names, { category: 'nature', renown: 50_000 })).toEqual(['Shoshone Point']);
});

test.for([
  ['San Francisco', 'Berkeley'],
  ['Boston', 'Cambridge MA'],
  ['Milan', 'Monza'],
  ['Los Angeles', 'Santa Monica'],
  ['Berlin', 'Potsdam'],
] as const)('from %s, a day in %s goes there and is spent there', async ([from, to]) => {
  const { days } = await plan(from, to, { days: 1 });
  const [journey] = stopsOfKind('transfer', days);
  expect(journey?.transfer?.mode).toMatch(/rail|road/);
  for (const { place: at } of days[0]?.stops.slice(0, -1) ?? [])
    expect(distanceKm(at, place(to))).toBeLessThan(distanceKm(at, place(from)));
});

test('four days in Haarlem sleep there and see it first, then Amsterdam', async () => {
  const { days } = await plan('Brussels', 'Haarlem', { days: 4 });
  expect(new Set(stopsOfKind('lodging', days).map((stop) => stop.place.name))).toEqual(new Set(['central Haarlem']));
  expect(sightNames(days.slice(0, 2))).toContain('Frans Hals Museum');
  expect(sightNames(days)).toContain('Rijksmuseum');
});

test('a town that the guide has as a day trip gets that trip’s sights, with their hours', async () => {
  const stops = stopsOfKind('sight', (await plan('Porto', 'Sintra')).days);
  expect(stops.find(({ title }) => title === 'Pena Palace')?.sight?.hours).toBeDefined();
});

test.for([
  ['London', 'Stratford-upon-Avon', "Shakespeare's Birthplace"],
  ['Vienna', 'Hallstatt', 'Hallstatt Market Square'],
  ['Phoenix', 'Sedona', 'Cathedral Rock'],
  ['Ljubljana', 'Bled', 'Lake Bled'],
] as const)('from %s, %s has its days filled', async ([from, to, best]) => {
  const seen = sightNames((await plan(from, to)).days);
  expect(seen).toContain(best);
  expect(seen.length).toBeGreaterThanOrEqual(5);
});

test('a gorge that shuts for the winter is planned only in its season', async () => {
  const seenFrom = async (startDate: string) => sightNames((await plan('Bled', 'Bled', { startDate })).days);
  expect(await seenFrom('2030-06-11')).toContain('Vintgar Gorge');
  expect(await seenFrom('2030-01-15')).not.toContain('Vintgar Gorge');
});

test.for([
  ['London', 'Stratford-upon-Avon'],
  ['Zurich', 'Zermatt'],
  ['Paris', 'Bayeux'],
  ['Rome', 'Florence'],
] as const)('someone who takes the train from %s to %s never drives', async ([from, to]) => {
  const { days } = await plan(from, to, { days: 8 });
  expect(stopsOfKind('transfer', days)[0]?.transfer?.mode).toBe('rail');
  expect(days.flatMap(({ legs }) => legs.map(({ mode }) => mode))).not.toContain('car');
});
