import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Alternative } from '@visual-ai-answer/contract';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { articlePage, startSearchStandIn } from '../../../../testing/search-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../../testing/wikimedia-stand-in.ts';
import { DAY, MINUTE } from '../../../base/time.ts';
import { openEditor, planOf } from '../editing/editor.ts';
import { sightNames, stopsOfKind } from '../testing/planning.ts';
import { gatherSights } from './gather.ts';
import { surroundingsOf } from './surroundings.ts';

const pack = await mkdtemp(join(tmpdir(), 'sights-pack-'));
await writeFile(
  join(pack, 'sights.csv'),
  `title,lat,lon,page_bytes,wikivoyage_langs
  First Cathedral of Lamar,33.662,-95.556,16000,0
  Lamar Doll Museum,33.663,-95.556,9000,0
  Lamar Art Museum,33.664,-95.556,9000,0
  Bywaters Park,33.665,-95.556,9000,1
  Frost Square,33.666,-95.556,20000,0
  Hall's Croft,33.667,-95.556,9000,0
  Cameron Park Zoo,31.57,-97.14,9000,0
  Brazos Castle,31.56,-97.15,9000,0`,
);
const lead = 'Waco is a city in Texas. It is home to the Cameron Park Zoo. Brazos Castle was its tallest building.';
await writeFile(
  join(pack, 'articles.jsonl'),
  JSON.stringify({ title: 'Waco, Texas', url: 'https://en.wikipedia.org/wiki/Waco', publisher: 'Wikipedia', lead }),
);
const [wikimedia, search, model] = await Promise.all([
  startWikimediaStandIn(),
  startSearchStandIn({}),
  startModelStandIn({ reply: 'none' }),
]);
const server = await startServer({
  ...wikimedia.settings,
  PACK_DIR: pack,
  MODEL_URL: model.url,
  SEARXNG_URL: search.url,
});
const ana = await server.signIn();
beforeEach(() => {
  // Each test gets a whole Wikimedia quota.
  server.skipTime(MINUTE);
  wikimedia.set({});
  search.set({});
  model.play({ reply: 'none' });
});
afterAll(async () => {
  await Promise.all([server, wikimedia, search, model].map((each) => each.close()));
  await rm(pack, { recursive: true });
});

function town(name: string) {
  const found = server.services.places.named(name);
  if (!found) throw new Error(`${name} is not in the gazetteer`);
  return found;
}

async function plan(name: string, startDate = '2030-05-14', days = 2, more = {}) {
  const trip = {
    origin: town(name),
    destination: town(name),
    startDate,
    days,
    travelers: 2,
    pace: 'packed',
    currency: 'USD',
    ...more,
  };
  const { id, answer } = await ana.answer({ kind: 'trip', refresh: true, trip });
  return { ...answer, id, stops: stopsOfKind('sight', answer.days ?? []), seen: sightNames(answer.days ?? []).sort() };
}
const modelLists = (...listings: object[]) =>
  model.play({ reply: listings.map((each) => JSON.stringify(each)).join('\n') });

test('a title alone is not enough to be sent somewhere, and a failed source is named', async () => {
  wikimedia.set({ fault: 'status-500' });
  const { seen, notices } = await plan('paris tx');
  expect(seen).toEqual(['Bywaters Park']);
  expect(notices[0]?.message).toMatch(/Wikipedia, Wikivoyage/);
});

test('the town’s own article vouches for what it speaks of in the present', async () => {
  expect((await plan('Waco', '2030-05-14', 1)).seen).toEqual(['Cameron Park Zoo']);
});

test('the model vouches for a sight, which keeps the point that the data has, and rules out another', async () => {
  modelLists({ name: "Hall's Croft", kind: 'museum', at: [33.7, -95.5] }, { name: 'Bywaters Park', gone: true });
  expect((await plan('paris tx')).stops).toMatchObject([{ title: "Hall's Croft", place: { lat: 33.667 } }]);
});

test('notes are asked for in the language of About me, whose words stay here, and reach no one else', async () => {
  const ben = await server.signIn();
  await ben.patch('/me', { preferences: { language: 'es', units: 'metric', style: 'I knit', homeTown: 'Vigo' } });
  modelLists({ name: "Hall's Croft", note: 'An old house.' });
  const { id, trip, stops } = await plan('paris tx');
  modelLists({ name: "Hall's Croft", note: 'Una casa antigua.' });
  const { answer } = await ben.answer({ kind: 'trip', trip });
  expect(stopsOfKind('sight', answer.days ?? []).map(({ note }) => note)).toContain('Una casa antigua.');
  expect(model.requests.at(-1)?.lastMessage).toContain('in Spanish, with metric units');
  expect(model.requests.at(-1)?.prompt).not.toMatch(/knit|Vigo/);

  const stopId = stops.find(({ title }) => title === "Hall's Croft")?.id;
  await ana.post(`/answers/${id}/edits`, { type: 'remove', stopId });
  expect(JSON.stringify(await ana.json(`/answers/${id}/alternatives?day=0`))).toContain('An old house.');
});

test('a seasonal sight is planned only in its months', async () => {
  modelLists({ name: 'Frost Square', months: [12] }, { name: 'Lamar Winter Fair' });
  expect((await plan('paris tx')).seen).toEqual(['Bywaters Park']);
  expect((await plan('paris tx', '2030-12-10')).seen).toEqual(['Bywaters Park', 'Frost Square']);
});

test('articles and Wikidata tell what stands from what was pulled down, has closed or is an event', async () => {
  const closed = {
    rank: 'normal',
    mainsnak: { datavalue: { value: { time: '+2019-00-00T00:00:00Z', precision: 9 } } },
  };
  wikimedia.set({
    pages: [
      { title: 'First Cathedral of Lamar', extract: 'The First Cathedral of Lamar was a log church.' },
      { title: 'Lamar Doll Museum', extract: 'The Lamar Doll Museum is a museum in Texas.', qid: 'Q1' },
      { title: 'Lamar Art Museum', extract: 'The Lamar Art Museum is a museum in a former school.', qid: 'Q2' },
      { title: 'Frost Square', extract: 'Frost Square is an annual winter fair held in Texas.' },
      { title: "Hall's Croft", extract: "Hall's Croft is a historic house museum in Texas." },
    ],
    entities: { Q1: { claims: { P3999: [closed] } }, Q2: { claims: {} } },
  });
  expect((await plan('paris tx')).seen).toEqual(['Bywaters Park', "Hall's Croft", 'Lamar Art Museum']);
});

test('Wikivoyage’s listings and Wikipedia’s articles nearby are sights, without the junk', async () => {
  const { lat, lon } = town('Lubbock');
  const wikitext = `* {{see | name=[[Maxey House]] | lat=${lat + 0.004} | long=${lon} | hours=9AM-4PM | content=A senator's '''home''' of 1868. Tours daily. }}
    * {{see | name=Old Jail | lat=${lat} | long=${lon} | content=Permanently closed. }} {{see | name=No Point | lat= | long= }}`;
  const nearby = ['Plains Museum', 'Gibraltar Palace Hotel'].map((title, at) => ({
    title,
    length: 20_000,
    coordinates: [{ lat: lat - (at + 1) / 300, lon }],
  }));
  wikimedia.set({
    pages: [
      { wiki: 'voyage', title: 'Lubbock', extract: '', wikitext },
      { title: 'Plains Museum', extract: 'The Plains Museum is a museum of ranching.' },
    ],
    answer: (params, wiki) =>
      params.get('generator') === 'geosearch'
        ? { query: { pages: wiki === 'voyage' ? [{ title: 'Lubbock' }] : nearby } }
        : undefined,
  });
  modelLists({ name: 'Maxey House', opens: '09:00', closes: '16:00' });
  const { seen, stops, sources } = await plan('Lubbock');
  expect(seen).toEqual(['Maxey House', 'Plains Museum']);
  expect(stops.find(({ title }) => title === 'Maxey House')).toMatchObject({
    note: "A senator's home of 1868.",
    sight: { hours: { opens: '09:00', closes: '16:00' } },
  });
  expect(sources.map(({ publisher }) => publisher)).toEqual(['Wikivoyage', 'Wikipedia']);
});

test('a thin town is searched for; hours and fees count only where the page states them', async () => {
  const text = `The Wind Museum has forty windmills from all over the plains. It is open 11am to 4pm, and adults pay $9.
    Prairie Dog Town lies beside the creek on the north side, and is a favourite with children of every age.`;
  search.set({
    results: [{ url: '/see', title: 'Things to do in Amarillo', content: 'Attractions in Amarillo' }],
    pages: { '/see': articlePage('Things to do in Amarillo', text) },
  });
  modelLists(
    { name: 'Wind Museum', kind: 'museum', opens: '11:00', closes: '16:00', fee: 9 },
    { name: 'Prairie Dog Town', kind: 'zoo', minutes: 40, opens: '11:00', closes: '16:00', fee: 9 },
    { name: 'Cotton Gallery', note: 'Open 09:00 for $5.' },
    { name: 'Louvre', at: [48.86, 2.34] },
  );
  const { id, stops, sources, trip } = await plan('Amarillo');
  const [cotton, prairie, wind, ...others] = stops.toSorted((a, b) => a.title.localeCompare(b.title));
  const page = sources.find(({ url }) => url.endsWith('/see'));
  expect(wind).toMatchObject({ priceBase: 18, sight: { hours: { opens: '11:00' } }, sourceRefs: [page?.n] });
  expect(page?.passage).toContain('adults pay $9');
  expect([prairie?.priceBase, prairie?.sight?.hours, prairie?.sourceRefs]).toEqual([null, undefined, [page?.n]]);
  expect(cotton).toMatchObject({ note: 'Art gallery.', sight: { unconfirmed: true } });
  expect(others).toEqual([]);
  expect(trip?.warnings.join()).toMatch(/only roughly where to find [^.]*Wind Museum/);

  const asked = model.requests.length;
  await ana.post(`/answers/${id}/edits`, { type: 'remove', stopId: wind?.id });
  const offered = await ana.json<Alternative[]>(`/answers/${id}/alternatives?day=0`);
  expect([offered.map(({ place }) => place.name), model.requests.length]).toEqual([['Wind Museum'], asked]);
});

test('the model’s order decides, though its first choice is far out and its last next door', async () => {
  const { lat, lon } = town('Topeka');
  const museum = (name: string, north: number) => ({ name, kind: 'museum', minutes: 300, at: [lat + north, lon] });
  modelLists(museum('Prairie Mansion', 0.1), museum('Button Hall', 0.002));
  const { seen, trip } = await plan('Topeka', '2030-05-14', 1);
  expect(seen).toEqual(['Prairie Mansion']);
  expect(trip?.warnings).toContain('The map shows only roughly where to find Prairie Mansion.');
});

test('a far choice is a day out and a night market waits for the evening, also in an edit with no list at hand', async () => {
  const { lat, lon } = town('Wichita');
  modelLists(
    { name: 'Salt Caves', kind: 'nature', minutes: 200, at: [lat + 0.5, lon] },
    { name: 'Lantern Market', kind: 'market', minutes: 90, evening: true, at: [lat + 0.004, lon] },
    { name: 'Cowtown Hall', kind: 'museum', at: [lat - 0.004, lon] },
  );
  const { stops, ...answer } = await plan('Wichita', '2030-05-14', 3);
  const daysOut = (days = answer.days) => days?.filter(({ kind }) => kind === 'excursion').map(({ title }) => title);
  expect(daysOut()).toEqual(['Salt Caves']);
  expect(stops.find(({ title }) => title === 'Lantern Market')?.start).toMatch(/^(19|2\d):/);

  vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 2 * DAY);
  onTestFinished(() => void vi.restoreAllMocks());
  const editor = await openEditor(planOf(answer), server.services, new AbortController().signal);
  const { days } = await editor.replan({ request: { ...editor.request, travelers: 3 }, open: [] });
  expect([daysOut(days), sightNames(days).sort()]).toEqual([['Salt Caves'], answer.seen]);
});

test('a must-see that no list has is placed by its article, with no help from the model', async () => {
  const point = { lat: 38.7355, lon: -9.2 };
  wikimedia.set({ pages: [{ title: 'Cork House', extract: 'Cork House is a museum in Lisbon.', point }] });
  const { stops, trip } = await plan('Lisbon', '2030-05-14', 2, { mustSee: ['Cork House'] });
  const stop = stops.find(({ title }) => title === 'Cork House');
  expect([stop?.place.lat, stop?.sight?.unconfirmed, trip?.conflicts]).toEqual([38.7355, undefined, []]);
});

test('a small model’s places are kept only if a page names them', async () => {
  search.set({ results: [{ url: '/abilene', title: 'Abilene', content: 'In Abilene, see the Grace Museum.' }] });
  model.play({ reply: 'Here you are:\n1. **Grace Museum**: art.\n2. Abilene Castle - a castle.' });
  const small = Object.create(server.services.model, { isSmall: { value: true } });
  const around = surroundingsOf(server.services.places, town('Abilene TX'));
  const { sights } = await gatherSights(
    around,
    { ...server.services, model: small },
    new AbortController().signal,
    true,
  );
  expect(sights.map(({ name }) => name)).toEqual(['Grace Museum']);
});
