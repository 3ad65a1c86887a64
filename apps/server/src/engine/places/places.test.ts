import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FoundPlace } from '@visual-ai-answer/contract';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { distinctSights } from './sights/known-sight.ts';

const pack = await mkdtemp(join(tmpdir(), 'sights-pack-'));
await writeFile(
  join(pack, 'sights.csv'),
  `title,lat,lon,page_bytes,description
  Ljubljana Castle,46.0489,14.5085,25000,
  Ljubljana Castle Chapel,46.0492,14.5088,9000,
  Dragon Bridge (Ljubljana),46.0519,14.5104,30000,
  St James's Parish Church,46.046,14.507,20000,
  Palace Hotel,46.055,14.505,90000,
  Lek,46.06,14.51,90000,Pharmaceutical company in Slovenia
  Spital Gate,46.051,14.506,90000,Demolished gate in Ljubljana
  Porta Nigra,49.7596,6.644,900,
  Cathedral of Trier,49.756,6.6433,900,
  St. Maximin's Abbey,49.759,6.652,30000,
  Koseze Business Park,46.07,14.47,90000,`,
);
const server = await startServer({ PACK_DIR: pack });
const ana = await server.signIn();
afterAll(async () => {
  await server.close();
  await rm(pack, { recursive: true });
});

const search = (text: string) => ana.json<FoundPlace[]>(`/places?q=${encodeURIComponent(text)}`);
const sights = async (query: string) => (await ana.json<{ name: string }[]>(`/poi?${query}`)).map(({ name }) => name);

test.for([
  ['sao paulo', 'São Paulo, Brazil'],
  ['München', 'Munich, Germany'],
  ['Munich', 'Munich, Germany'],
  ['fuji', 'Mount Fuji, Japan'],
  ['NYC', 'New York, United States'],
  ['paris tx', 'Paris, Texas, United States'],
  ['  PARIS,  france ', 'Paris, France'],
  ['lisb', 'Lisbon, Portugal'],
  ['janeiro', 'Rio de Janeiro, Brazil'],
  ['st. louis', 'St. Louis, Missouri, United States'],
  ['york', 'York, United Kingdom'],
  ['bali', 'Bali, Indonesia'],
  ['tuscany', 'Tuscany, Italy'],
  ['Killarney', 'Killarney, Ireland'],
  ['Padua', 'Padua, Italy'],
  ['Padova', 'Padua, Italy'],
  ['Mantua', 'Mantua, Italy'],
  ['Hanover', 'Hanover, Germany'],
  ['Mexico', 'Mexico'],
  ['california', 'California, United States'],
  ['東京', 'Tokyo, Japan'],
])('"%s" finds %s first', async ([text = '', name]) => {
  expect((await search(text))[0]).toMatchObject({ name, osmId: null });
});

test.for([
  ['Cambridge', 'lat=42.36&lon=-71.06', 'Cambridge, Massachusetts, United States'],
  ['Cambridge', 'lat=51.5&lon=-0.12', 'Cambridge, United Kingdom'],
  ['Syracuse', 'lat=41.9&lon=12.5', 'Syracuse, Italy'],
  ['Paris', 'lat=32.78&lon=-96.8', 'Paris, France'],
  ['London', 'lat=43.65&lon=-79.38', 'London, United Kingdom'],
])('"%s" near %s is %s', async ([text, near, name]) => {
  expect((await ana.json<FoundPlace[]>(`/places?q=${text}&${near}`))[0]).toMatchObject({ name });
});

test('a name is found as a model writes it, with areas that the index lacks', () => {
  const { named } = server.services.places;
  expect(named('Killarney, County Kerry, Ireland')?.name).toBe('Killarney, Ireland');
  expect(named('Lagos (Algarve)')?.name).toBe('Lagos, Portugal');
  expect(named('Canterbury, Kent')?.name).toBe('Canterbury, United Kingdom');
  expect(named('Hong Kong, China')?.name).toBe('Hong Kong');
  expect(named('Nowhereton, Ireland')).toBeUndefined();
});

test('a name is not found in another state than the one given', () => {
  const { named } = server.services.places;
  const elsewhere = ['Sedona, Maine', 'Sedona, Maine, USA', 'Moab, New York', 'Bamberg, Saxony'];
  expect(elsewhere.flatMap((name) => named(name) ?? [])).toEqual([]);
  expect(named('Sedona, Coconino County, Arizona, USA')?.name).toMatch(/^Sedona, Arizona/);
  expect(named('Grand Canyon, Arizona')?.name).toMatch(/^Grand Canyon/);
  expect(named('Versailles, Paris')?.name).toBe('Versailles, France');
});

test.for(['', '   ', '"*', 'zzqqxx', 'qq" OR word:"l'])('"%s" finds nothing', async (text) => {
  expect(await search(text)).toEqual([]);
});

test('a point is named by its town, and one in mid-ocean is not', async () => {
  expect(await ana.json('/places/nearest?lat=38.74&lon=-9.16')).toMatchObject({ name: 'Lisbon, Portugal' });
  expect((await ana.get('/places/nearest?lat=-40&lon=-130')).status).toBe(404);
});

test('sights come best first and within the radius', async () => {
  const names = await sights('lat=38.6979&lon=-9.2067&r=1200');
  expect(names.slice(0, 2)).toEqual(['Jerónimos Monastery', 'Belém Tower']);
  expect(names).not.toContain('São Jorge Castle');
});

test('a pack’s firms, parish churches, lost buildings and duplicates are left out', async () => {
  const fromPack = server.services.places.packSightsAround({ lat: 46.05, lon: 14.5 }, 8);
  expect(distinctSights(fromPack, 10).map(({ name }) => name)).toEqual(['Ljubljana Castle', 'Dragon Bridge']);
  expect(await sights('lat=46.05&lon=14.5&r=8000')).toEqual([
    'Ljubljana Castle',
    'Triple Bridge',
    'Ljubljana Central Market',
    'Dragon Bridge',
    'Tivoli City Park',
    'Ljubljana Cathedral',
    'Metelkova',
  ]);
});

test('the guide’s list of open sights vouches for a pack’s rows, however their titles are worded', () => {
  const rows = server.services.places.packRowsAround({ lat: 49.756, lon: 6.641 }, 3);
  expect(Object.fromEntries(rows.map(({ name, standing }) => [name, standing]))).toEqual({
    'Porta Nigra': 'vouched',
    'Cathedral of Trier': 'vouched',
    "St. Maximin's Abbey": 'likely',
  });
});

test.for([
  '/poi?lat=&lon=1',
  '/poi?lat=91&lon=1',
  '/poi?lat=1&lon=1&r=9999999',
  '/places?q=a&lat=1',
  `/places?q=${'a'.repeat(201)}`,
])('bad input is refused: %#', async (path) => expect((await ana.get(path)).status).toBe(400));

async function overlandKm(from: string, to: string) {
  const [[start], [end]] = await Promise.all([search(from), search(to)]);
  return start && end && server.services.places.overlandKm(start, end);
}

test.for([
  ['Miami', 'Key West', 200, 280],
  ['Halifax', 'Charlottetown', 190, 330],
  ['Cardiff', 'Minehead', 70, 160],
] as const)('a road leads from %s to %s, over bridges and round bays', async ([from, to, least, most]) => {
  expect(await overlandKm(from, to)).toSatisfy((km: number) => km > least && km < most);
});

test.for([
  ['Helsinki', 'Tallinn'],
  ['Naples', 'Capri'],
] as const)('no road leads from %s to %s', async ([from, to]) => {
  expect(await overlandKm(from, to)).toBeUndefined();
});

test('a place that has only a short entry has points of interest', async () => {
  expect((await sights('lat=36.41&lon=25.43&r=15000')).join()).toContain('Akrotiri');
});
