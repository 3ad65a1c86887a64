import { afterAll, beforeEach, expect, test } from 'vitest';
import { libraryWith } from '../../../testing/library.ts';
import { startWikimediaStandIn } from '../../../testing/wikimedia-stand-in.ts';
import { createWikimedia } from '../wikimedia/client.ts';
import { createSubjects } from './subjects.ts';

const photos = `file,group,place,subject,width,height,author,licence,source_url
a.jpg,article,Apple,,4,3,Ana,CC0,https://commons.example/apple
a.jpg,city,rome,Colosseum Rome,4,3,Bo,CC0,https://commons.example/colosseum`;
const { library, close } = await libraryWith(
  [
    { title: 'Apple', lead: 'An apple is a fruit. It grows on trees.' },
    { title: 'Sydney', lead: 'Sydney is a harbour in Nova Scotia.', lat: 46.1, lon: -60.2 },
  ],
  { 'photos.csv': photos, 'a.jpg': '', 'sights.csv': 'title,lat,lon,geo_type\nMount Orm,61,8,mountain' },
);

const born = (time) => ({
  claims: { P569: [{ rank: 'normal', mainsnak: { datavalue: { value: { time, precision: 9 } } } }] },
});
const behaviour = {
  pages: [
    { title: 'Marie Curie', extract: 'Marie Curie was a physicist.', image: 'Marie.jpg', qid: 'Q1' },
    { title: 'Mark Twain', extract: 'Mark Twain was a writer.', image: 'Twain.jpg', qid: 'Q2' },
    { title: 'Amazon River', extract: 'The Amazon is a river.', point: { lat: 0.7, lon: -50, type: 'river' } },
    { title: 'Mercury', extract: 'Mercury may refer to:', disambiguation: true },
    { title: 'Tycho (crater)', extract: 'Tycho is a crater.', point: { lat: -43, lon: -11, globe: 'moon' } },
  ],
  redirects: { 'Samuel Clemens': 'Mark Twain', 'Langdon Clemens': 'Mark Twain#Children' },
  files: { 'Marie.jpg': { artist: 'Henri', licence: 'CC0' }, 'Twain.jpg': { artist: 'A. Bradley', licence: 'CC0' } },
  entities: { Q1: born('+1867'), Q2: born('+1835') },
};
const standIn = await startWikimediaStandIn();
afterAll(() => Promise.all([close(), standIn.close()]));

let subjects;
beforeEach(() => {
  const platform = { config: standIn.settings, now: () => new Date() };
  subjects = createSubjects({ platform, library, wikimedia: createWikimedia(platform) });
  standIn.set(behaviour);
  standIn.requests.length = 0;
});

const everything = { wanted: ['picture', 'point', 'facts'], signal: new AbortController().signal };
const titled = async (titles, more = {}) =>
  Object.fromEntries(await subjects.titled(titles, { ...everything, ...more }));

test('offline, the pack and the tables answer and nothing is sent', async () => {
  const titles = ['apple', 'Colosseum', 'Mount_Orm', 'Mercury (element)', 'Canberra', 'Georgia (country)', 'Sintra'];
  expect(await titled(titles, { offline: true })).toMatchObject({
    apple: { title: 'Apple', description: 'An apple is a fruit.', picture: { credit: 'Ana, CC0' } },
    Colosseum: { picture: { credit: 'Bo, CC0' }, extentKm: 1 },
    Mount_Orm: { point: { lat: 61, lon: 8 }, extentKm: 30 },
    'Mercury (element)': { facts: { items: expect.arrayContaining([{ label: 'Symbol', value: 'Hg' }]) } },
    Canberra: { point: { lat: expect.closeTo(-35.3, 1) }, facts: { source: { publisher: 'GeoNames' } } },
    'Georgia (country)': { point: { lat: 42 } },
    Sintra: { point: { lat: expect.closeTo(38.8, 1) } },
  });
  expect(standIn.requests).toEqual([]);
});

test('a namesake never stands in', async () => {
  const titles = ['Apple Inc.', 'Apples', 'Mercury', 'Georgia', 'Darwin', 'Bath', 'Amazon (company)'];
  expect(await titled(titles, { offline: true })).toEqual({});
  const { Sydney } = await titled(['Sydney'], { offline: true });
  expect([Sydney.point.lat, Sydney.facts]).toEqual([46.1, undefined]);
  // India has a Bāri.
  expect((await titled(['Bari'], { offline: true })).Bari.point.lon).toBeCloseTo(16.9, 1);
});

test('a batch takes one request to each site, and none the next time', async () => {
  const expected = {
    'Marie Curie': {
      picture: { credit: 'Henri, CC0' },
      facts: { source: { publisher: 'Wikidata', text: 'Born: 1867' } },
    },
    'Samuel Clemens': { title: 'Mark Twain', facts: { items: [{ label: 'Born', value: '1835' }] } },
  };
  for (let round = 0; round < 2; round++) expect(await titled(Object.keys(expected))).toMatchObject(expected);
  expect(standIn.requests.map(({ wiki }) => wiki).sort()).toEqual(['commons', 'en', 'wikidata']);
});

test('a list of meanings, a section of another article and a point on the Moon give nothing', async () => {
  const found = await titled(['Amazon River', 'Mercury', 'Langdon Clemens', 'Tycho (crater)', 'A|Marie Curie']);
  expect(Object.keys(found)).toEqual(['Amazon River', 'Tycho (crater)']);
  expect([found['Amazon River'].extentKm, found['Tycho (crater)'].point]).toEqual([300, undefined]);
});

test.each(['status-500', 'hang'])('when Wikipedia fails (%s), what the library knows is still given', async (fault) => {
  standIn.set({ fault });
  expect((await titled(['Oslo'], { signal: AbortSignal.timeout(50) })).Oslo.point.lat).toBeCloseTo(59.9, 1);
});

test('a source in another language has its own picture, and a web page is no subject', async () => {
  const page = { title: 'Apple', url: 'https://example.com/', publisher: 'Example', date: null, text: 'Text.' };
  const german = { ...page, wiki: { title: 'Apple', language: 'de', image: 'Marie.jpg' } };
  expect((await subjects.of(german, everything)).picture.credit).toBe('Henri, CC0');
  expect(await subjects.of(page, everything)).toBeUndefined();
});
