import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startSearchStandIn } from '../../../testing/search-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../testing/wikimedia-stand-in.ts';
import { MINUTE, SECOND } from '../../base/time.ts';

const section = (heading, sentence) => `\n\n== ${heading} ==\n${`${sentence} `.repeat(40)}`;
const pages = [
  { title: 'Varn Tower', extract: 'Varn Tower is a stone tower in Exampleland.', image: 'Varn_Tower.jpg', qid: 'Q901' },
  { title: 'Kessel Bridge', extract: 'The Kessel Bridge is a suspension bridge. It is 1,991 metres long.' },
  { title: 'Torre Quelmo', wiki: 'es', extract: 'La Torre Quelmo es una torre de piedra. Su altura es de 87 metros.' },
  {
    title: 'Drumlow Abbey',
    extract: [
      'Drumlow Abbey is a monastery in Exampleland.',
      section('Gardens', 'Pear trees line the southern wall.'),
      section('Library', 'Monks copied books through the winter.'),
      '\n\n== Bells ==\nThe great bell of the abbey was cast by Ilse Brandt in 1604.',
      section('Visitors', 'Guided walks leave from the gate.'),
    ].join(''),
  },
  { title: 'Mercury (planet)', extract: 'Mercury is the first planet from the Sun.', image: 'Planet.jpg' },
  {
    title: 'Mercury (element)',
    extract: 'Mercury is a chemical element; it has symbol Hg and atomic number 80.',
    image: 'Droplet.jpg',
  },
];
const files = {
  'Varn_Tower.jpg': { artist: '<a href="https://wiki.example/User:Ada">Ada Quill</a>', licence: 'CC BY-SA 4.0' },
  'Planet.jpg': { artist: 'A probe', licence: 'Public domain' },
  'Droplet.jpg': { artist: 'A chemist', licence: 'CC BY 3.0' },
};
const claim = (value) => [{ rank: 'normal', mainsnak: { datavalue: { value } } }];
const entities = {
  Q901: {
    claims: {
      P2048: claim({ amount: '+112', unit: 'http://www.wikidata.org/entity/Q11573' }),
      P571: claim({ time: '+1402-00-00T00:00:00Z', precision: 9 }),
    },
  },
};

let model, search, wiki, server;

beforeAll(async () => {
  [model, search, wiki] = await Promise.all([startModelStandIn(), startSearchStandIn(), startWikimediaStandIn()]);
  const settings = { MODEL_URL: model.url, SEARXNG_URL: search.url, OPERATOR_CONTACT: 'ops@example.com' };
  server = await startServer({ ...wiki.settings, ...settings });
});
beforeEach(async () => {
  server.skipTime(2 * MINUTE);
  search.set({});
  wiki.set({ pages, files, entities });
  // A reply from each source clears the failures of the test before.
  await gather(unknown);
  search.requests.length = wiki.requests.length = model.requests.length = 0;
});
afterAll(() => Promise.all([server, model, search, wiki].map((each) => each.close())));

const unknown = 'Who designed the Zorvath Viaduct?';
const gather = (text, earlier = []) =>
  server.services.evidence.gather({ text, earlier, maxChars: 3_000, signal: new AbortController().signal });
const ask = async (question) => (await (await server.signIn()).ask(question)).answer;
const blockOf = (answer, type) => answer.blocks.find((block) => block.type === type);

test('the web search is told to reply before the answer goes on without it', async () => {
  await gather(`!! :de ${unknown}`);
  const { q, ...options } = Object.fromEntries(search.requests[0].params);
  expect(options).toMatchObject({ format: 'json', timeout_limit: '2', safesearch: '1' });
  // In SearXNG's syntax, these marks choose an engine or redirect to another site.
  expect(q).not.toMatch(/[!:]/);
});

describe('live Wikipedia', () => {
  test('gives an answer its source, a credited photo and key facts', async () => {
    model.play({ reply: 'Varn Tower is a stone tower in Exampleland [1].' });
    const answer = await ask('What is Varn Tower?');

    expect(answer.sources[0]).toMatchObject({ title: 'Varn Tower', url: `${wiki.url}/en/wiki/Varn_Tower` });
    expect(JSON.stringify(blockOf(answer, 'photo'))).toContain('"Ada Quill, CC BY-SA 4.0"');
    expect(JSON.stringify(blockOf(answer, 'facts'))).toMatch(/Height.*112 m.*Dates from.*1402/);
  });

  test('is read down to the section that answers', async () => {
    const { passages } = await gather('Who cast the great bell of Drumlow Abbey?');
    expect(passages[0].text).toContain('Ilse Brandt');
    expect(JSON.stringify(passages)).not.toContain('Pear trees');
  });

  test('is asked in the edition of the question’s language', async () => {
    const { passages } = await gather('¿Cuál es la altura de la Torre Quelmo?');
    expect(new Set(wiki.requests.map((request) => request.wiki))).toEqual(new Set(['es']));
    expect(passages[0].text).toContain('87 metros');
  });

  test('leaves articles that still answer when it is down', async () => {
    await gather('What is the Kessel Bridge?');
    wiki.set({ fault: 'status-500' });
    const { passages } = await gather('How long is the Kessel Bridge?');
    expect(passages[0]).toMatchObject({ title: 'Kessel Bridge', text: expect.stringContaining('1,991 metres') });
  });

  test('gets at most three requests at once, each naming the product and its operator', async () => {
    wiki.set({ delayMs: 40 });
    await Promise.all(Array.from({ length: 8 }, (_, index) => gather(`Who designed Zorvath${index}?`)));
    expect(wiki.requests.length).toBeGreaterThanOrEqual(8);
    expect(Math.max(...wiki.requests.map(({ inFlight }) => inFlight))).toBeLessThanOrEqual(3);
    for (const { userAgent } of wiki.requests) expect(userAgent).toMatch(/^VisualAiAnswer\/\S+ \(ops@example\.com\)/);
  });

  test.each([
    ['Tell me about Mercury, the element', 'Droplet.jpg'],
    ['Tell me about Mercury, the planet', 'Planet.jpg'],
  ])('pictures the right namesake: %s', async (question, file) => {
    await gather('Is Mercury the first planet from the Sun now?');
    await gather('Is Mercury a chemical element now?');
    model.play({ reply: 'Mercury is described in the sources.' });
    const photo = blockOf(await ask(question), 'photo');
    expect(JSON.stringify(photo)).toContain(file);
  });
});

describe('a source', () => {
  test('that finds nothing has not failed', async () => {
    expect(await gather(unknown)).toMatchObject({ passages: [], failed: [] });
  });

  test.each(['status-500', 'status-403', 'html', 'blocked'])('has failed when the search gives %s', async (fault) => {
    search.set({ fault });
    expect((await gather(unknown)).failed).toEqual(['Web search']);
  });

  test.each(['status-500', 'api-error', 'status-429'])('has failed when Wikipedia gives %s', async (fault) => {
    wiki.set({ fault });
    expect((await gather(unknown)).failed).toEqual(['Wikipedia']);
  });

  test.each([
    ['Wikipedia', 'status-429', 30, () => wiki],
    ['Web search', 'reset', 60, () => search],
  ])('is left alone, and still counts as failed: %s after %s, for %i s', async (name, fault, seconds, standIn) => {
    standIn().set({ fault });
    await gather(unknown);
    standIn().set({});
    standIn().requests.length = 0;

    server.skipTime((seconds - 10) * SECOND);
    expect((await gather(unknown)).failed).toEqual([name]);
    expect(standIn().requests).toEqual([]);
    server.skipTime(10 * SECOND);
    expect((await gather(unknown)).failed).toEqual([]);
  });

  test.each([
    ['Who designed Zorvath? Mail ana.brill@post.example or call +44 (0)20 7946 0958', []],
    ['Is (415) 555-0958 or ANA.BRILL@post.example the contact for Zorvath?', []],
    ['Is it in Zorvath?', [{ question: 'who owns ana.brill@post.example', answer: '' }]],
    ['Is it in Zorvath?', [{ question: 'who owns 020 7946 0958', answer: '' }]],
  ])('is sent no email address or phone number: %s %j', async (text, earlier) => {
    await gather(text, earlier);
    const sent = [...search.requests, ...wiki.requests].map(({ params }) => [...params.values()].join(' '));
    expect(search.requests[0].query).toContain('Zorvath');
    expect(sent.join('\n')).not.toMatch(/brill|post|7946|0958/i);
  });

  test('that hangs is not waited for when the library clearly answers', async () => {
    search.set({ fault: 'hang' });
    wiki.set({ fault: 'hang' });
    // Had the deadline been waited for, both would be listed as failed.
    expect(await gather('What is the capital of Kenya?')).toMatchObject({
      failed: [],
      lead: { sentence: expect.stringContaining('Nairobi') },
    });
    model.play({ reply: 'The capital of Kenya is **Nairobi** [1].' });
    expect((await ask('What is the capital of Kenya?')).blocks[0].payload.text).toContain('**Nairobi**');
  });
});
