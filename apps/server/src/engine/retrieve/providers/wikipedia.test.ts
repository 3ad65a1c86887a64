import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startWikimediaStandIn } from '../../../../testing/wikimedia-stand-in.ts';
import { SECOND } from '../../../base/time.ts';
import { createWikimedia } from '../../wikimedia/client.ts';
import { commonsPictures } from '../../wikimedia/commons.ts';
import { QuotaError } from '../../wikimedia/quota.ts';
import { queryOf } from '../query.ts';
import { wikipedia } from './wikipedia.ts';

const pages = [
  { title: 'Belém Tower', extract: 'It is a fort.\n\n== History ==\nBuilt in 1519.', point: { lat: 38.7, lon: -9.2 } },
  { title: 'Eiffelturm', wiki: 'de', extract: 'Er ist 330 Meter hoch.\n\n== Bau ==\n1889.', image: 'Turm.jpg' },
];
const standIn = await startWikimediaStandIn();
afterAll(standIn.close);

const { signal } = new AbortController();
let time, wikimedia, provider, kept;
const search = (text, how = {}) => provider.search(queryOf(text, how), signal);

beforeEach(() => {
  [time, kept] = [0, []];
  const now = () => new Date(time);
  wikimedia = createWikimedia({ config: { ...standIn.settings, OPERATOR_CONTACT: undefined }, now });
  provider = wikipedia(wikimedia, now, async (articles) => void kept.push(...articles));
  standIn.set({ pages });
  standIn.requests.length = 0;
});

test.each([
  ['The Who first album', 'The Who first album'],
  ['“to be or not to be” meaning', '"to be or not to be" meaning'],
  ['why do cicadas make that noise?', 'cicadas make noise'],
  ['who is the who', 'who is the who'],
  ['tea OR -coffee insource:/x/', 'tea coffee insource x'],
])('%s is searched once, as %s', async (text, sent) => {
  await search(text);
  expect(standIn.requests.map(({ params }) => params.get('gsrsearch'))).toEqual([sent]);
});

test.each([
  ['Where is Belém Tower?', { point: { lat: 38.7 }, wiki: { language: 'en' } }, '1519'],
  ['Wie hoch ist der Eiffelturm?', { wiki: { language: 'de', image: 'Turm.jpg' } }, '1889'],
])('"%s" finds an introduction in its language, and the rest can be read', async (text, details, later) => {
  const [found] = await search(text);
  expect(found).toMatchObject({ ...details, isExcerpt: true, text: expect.not.stringContaining(later) });
  expect((await provider.read(found.url, signal)).text).toContain(later);
  expect(kept.map(({ isExcerpt }) => isExcerpt)).toEqual([true, false]);
});

test('nothing is sent for another site’s page, or a question kept to other sites', async () => {
  expect(await provider.read('https://example.com/wiki/Lisbon', signal)).toBeUndefined();
  expect([await search('tower site:example.com'), standIn.requests]).toEqual([[], []]);
});

describe('without a contact', () => {
  const credit = () => commonsPictures(wikimedia.forExtras(), ['Turm.jpg']);

  test('ten questions in a minute all get their search, and the next waits for its turn', async () => {
    for (let asked = 0; asked < 10; asked++, time += 5 * SECOND) expect(await search('Belém Tower')).toHaveLength(1);
    await expect(search('Belém Tower')).rejects.toMatchObject({ retryAfterMs: 10 * SECOND });
    expect(standIn.requests).toHaveLength(10);
    time += 10 * SECOND;
    expect(await search('Belém Tower')).toHaveLength(1);
  });

  test('photos take two requests a minute at most, and none once searches come fast', async () => {
    for (let asked = 0; asked < 10; asked++)
      await search('Belém Tower')
        .then(credit)
        .catch(() => {});
    expect(standIn.requests.map(({ wiki }) => wiki[0]).join('')).toBe('ececeeeeee');

    time += 60 * SECOND;
    for (let asked = 0; asked < 5; asked++) await search('Belém Tower');
    await expect(credit()).rejects.toBeInstanceOf(QuotaError);
  });

  test('further queries leave the last three requests to the next questions', async () => {
    const further = () => provider.search({ ...queryOf('Belém Tower'), isFurther: true }, signal);
    expect((await Promise.all(Array.from({ length: 12 }, further))).flat()).toHaveLength(7);
    for (let asked = 0; asked < 3; asked++) expect(await search('Belém Tower')).toHaveLength(1);
  });

  test('Retry-After is obeyed', async () => {
    standIn.set({ fault: 'status-429' });
    await expect(search('Belém Tower')).rejects.toMatchObject({ status: 429 });
    standIn.set({ pages });
    time += 29 * SECOND;
    await expect(search('Belém Tower')).rejects.toBeInstanceOf(QuotaError);
    time += SECOND;
    expect([(await search('Belém Tower')).length, standIn.requests.length]).toEqual([1, 2]);
  });
});
