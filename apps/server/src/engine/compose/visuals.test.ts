import { partsOf, photosIn } from '@visual-ai-answer/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { sampleLogo, samplePhoto } from '../../../testing/sample-pictures.ts';
import { articlePage, startSearchStandIn } from '../../../testing/search-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../testing/wikimedia-stand-in.ts';

const TEXT = 'Shakshuka is eggs poached in tomato sauce.';
const preview = (path) => `<meta property="og:image" content="${path}">`;
const data = (thing) => `<script type="application/ld+json">${JSON.stringify(thing)}</script>`;
const product = (name, price) => ({ '@type': 'Product', name, offers: { price, priceCurrency: 'EUR' } });
const picture = async (body) => ({ body: await body, type: 'image/jpeg' });
const pages = {
  '/dish': articlePage(
    'Easy shakshuka',
    TEXT,
    data({
      '@type': 'Recipe',
      name: 'Shakshuka',
      image: '/pan.jpg',
      totalTime: 'PT35M',
      aggregateRating: { ratingValue: 4.6 },
    }),
  ),
  '/copy': articlePage('Brunch', TEXT, preview('/pan-large.jpg')),
  '/brand': articlePage('Our kitchen', TEXT, preview('/a81f.png')),
  '/tiny': articlePage('Notes', TEXT, preview('/small.jpg')),
  '/method': articlePage('Method', TEXT, preview('/table.jpg')).replace(
    '</article>',
    '<img src="/eggs.jpg" alt="Cracking eggs into the wells"></article>',
  ),
  '/shop': articlePage('Pans', TEXT, data([product('Pan 28', 49.5), product('Pan 30 Pro', 99)])),
  '/own': articlePage('My notes', TEXT, preview('/own.jpg')),
  '/pan-large.jpg': await picture(samplePhoto('pan', 900)),
  '/small.jpg': await picture(samplePhoto('small', 120)),
  '/a81f.png': await picture(sampleLogo()),
};
for (const name of ['pan', 'table', 'eggs', 'own', 'car', 'cat'])
  pages[`/${name}.jpg`] = await picture(samplePhoto(name));
const results = ['/dish', '/copy', '/brand', '/tiny', '/method', '/shop'].map((url) => ({
  url,
  title: url === '/copy' ? 'Brunch' : `Page ${url}`,
  content: TEXT,
}));

let model, search, wiki, server, ana;
const pictureResults = () => [
  { url: 'https://cars.example/a', title: 'Jaguar', content: 'Saloons for sale', img_src: `${search.url}/car.jpg` },
  { url: 'https://zoo.example/a', title: 'A jaguar in the Pantanal', content: '', img_src: `${search.url}/cat.jpg` },
];

beforeAll(async () => {
  [model, search, wiki] = await Promise.all([
    startModelStandIn(),
    startSearchStandIn(),
    startWikimediaStandIn({
      pages: [
        {
          title: 'Varn',
          extract: 'Varn is a port city in Exampleland.',
          image: 'Varn.jpg',
          point: { lat: 50, lon: 5, type: 'city' },
        },
        {
          title: 'Oster',
          extract: 'The Oster is a desert in Exampleland.',
          image: 'Oster logo.png',
          point: { lat: 20, lon: 9, type: 'landmark' },
        },
        {
          title: 'Oster Gate',
          extract: 'Oster Gate is a ruin in the desert.',
          point: { lat: 20, lon: 9, type: 'landmark' },
        },
      ],
      files: { 'Varn.jpg': { artist: 'Ada', licence: 'CC BY 4.0' }, 'Oster logo.png': { licence: 'CC0' } },
    }),
  ]);
  server = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url, ...wiki.settings });
});
beforeEach(async () => {
  server.skipTime(120_000);
  search.set({ results, pages, pictures: pictureResults });
  search.requests.length = 0;
  ana = await server.signIn();
});
afterAll(() => Promise.all([server, model, search, wiki].map((each) => each.close())));

async function answerWith(reply, more = {}) {
  model.play({ reply });
  const { answer } = await ana.ask('What is good in a pan?', { refresh: true, ...more });
  const payloadOf = (type) => answer.blocks.find((block) => block.type === type)?.payload;
  return {
    ...answer,
    payloadOf,
    types: answer.blocks.map(({ type }) => type),
    photos: photosIn(answer.blocks.flatMap(partsOf)),
  };
}
const pagesOf = ({ photos }) => photos.map(({ sourceUrl }) => new URL(sourceUrl).pathname);
const pictureSearches = () => search.requests.filter(({ params }) => params.get('categories') === 'images');

describe('photos', () => {
  test('a title gets its Commons photo, credited and served from the cache', async () => {
    const photo = (await answerWith('Varn.\n::photo[Varn]')).payloadOf('photo');
    expect(photo).toMatchObject({ title: 'Varn', caption: 'Port city in Exampleland', credit: 'Ada, CC BY 4.0' });
    expect((await server.anonymous.get(photo.url)).headers.get('content-type')).toBe('image/jpeg');
    expect(pictureSearches()).toEqual([]);
  });

  test('a strip leaves out logos, tiny pictures and sources that do not exist', async () => {
    expect(pagesOf(await answerWith('Eggs.\n::photo[1; 3; 4; 5; 77; Oster]'))).toEqual(['/dish', '/method']);
  });

  test('a follow-up can show an earlier source’s photo, but none that the thread has shown in any size', async () => {
    const { id: parentId } = await answerWith('Eggs.\n::photo[1]');
    expect(pagesOf(await answerWith('More.\n::photo[2, 5]', { parentId }))).toEqual(['/method']);
  });

  test('a name with no article gets the picture that a source gives for it', async () => {
    expect(pagesOf(await answerWith('Eggs.\n::photo[Shakshuka; Menemen]'))).toEqual(['/dish']);
  });

  test('image search is strict, passes over a namesake, and holds to blocked sites', async () => {
    const reply = 'It hunts in the Pantanal.\n::photo[Jaguar]';
    expect((await answerWith(reply)).photos).toMatchObject([{ credit: 'zoo.example' }]);
    expect(pictureSearches().map(({ query, params }) => [query, params.get('safesearch')])).toEqual([['Jaguar', '2']]);
    await ana.patch('/me', { preferences: { block: ['zoo.example'] } });
    expect((await answerWith(reply)).photos).toEqual([]);
  });

  test('a step gets the picture whose caption fits it', async () => {
    const { steps } = (
      await answerWith('So.\n\n1. Simmer.\n2. Crack the eggs into wells.\n::photo[5]\n3. Serve.')
    ).payloadOf('steps');
    const eggs = await server.services.media.examine(`${search.url}/eggs.jpg`);
    expect(steps.map(({ photo }) => photo?.url)).toEqual([undefined, eggs.url, undefined]);
  });

  test('no name leaves a private thread', async () => {
    model.play({ reply: 'Hello.' });
    const draft = await ana.answer({ kind: 'skill', skill: 'rephrase', text: 'Hi there.' });
    wiki.requests.length = 0;
    const { types } = await answerWith('So.\n::photo[Ada Quill]\n::map[Quill Farm]\n::facts[Ada Quill]', {
      parentId: draft.answer.id,
    });
    expect([types, wiki.requests, search.requests]).toEqual([['text'], [], []]);
  });

  test('no picture of a page that the user named is copied', async () => {
    model.play({ reply: 'Eggs [1].\n::photo[1]' });
    await ana.ask(`Sum up ${search.url}/own`);
    expect(search.pageRequests.filter((path) => path.startsWith('/own'))).toEqual(['/own']);
  });

  test.each([
    ['Shakshuka [1], with bread [5].\n\nMore.', ['/dish']],
    ['Try shakshuka.\n\nIt is eggs in sauce [1].', ['/dish']],
    ['**Brunch** is [2].', ['/copy']],
    ['Eggs in sauce [1].', []],
    ['Shakshuka, for brunch [2].', []],
    ['**Our kitchen** [3].', []],
    ['Shakshuka.', []],
    ['Shakshuka [1].\n::photo[none]', []],
    ['Shakshuka [1].\n\n```sh\nls\n```', []],
    ['::help[crisis]\nShakshuka [1].', []],
  ])('with no photo asked for, %j shows %j', async (reply, shown) => {
    expect(pagesOf(await answerWith(reply))).toEqual(shown);
  });
});

describe('cards', () => {
  test('have the photo, price, rating and time of that very item, and are checked', async () => {
    const list =
      '- **Shakshuka**: eggs poached in tomato sauce [1]\n- **Pan 28**: weighs 987 g [6]\n- **Pan 30**: wide [6]';
    const block = (await answerWith(`These.\n::cards\n${list}`)).blocks.at(-1);
    const [dish, pan, other] = block.payload.cards;
    expect(dish).toMatchObject({
      text: 'Eggs poached in tomato sauce [1]',
      photo: { sourceUrl: `${search.url}/dish` },
      details: { minutes: 35, rating: { value: 4.6 } },
    });
    expect(pan.details.price).toEqual({ amount: 49.5, currency: 'EUR' });
    expect([other.details, other.photo, block.growing]).toEqual([undefined, undefined, undefined]);
    expect(block.claims.flatMap(({ unfound = [] }) => unfound).join()).toContain('987');
  });

  test('take a name for a title only when the model gives it as one', async () => {
    expect((await answerWith('Watch.\n::cards\n- **Varn**: a sad film')).photos).toEqual([]);
    expect((await answerWith('Geh.\n::cards[Varn]\n- **Warn**: ein Hafen')).photos).toMatchObject([
      { credit: 'Ada, CC BY 4.0' },
    ]);
  });

  test('leave a list without names as it is', async () => {
    expect((await answerWith('So.\n::cards\n- one thing\n- another')).types).toEqual(['text', 'text']);
  });
});

describe('maps and facts', () => {
  test('a title finds just its own place, and one that no data has is named as missing', async () => {
    const { markers, missing } = (
      await answerWith('Here.\n::map[Paris, Texas; Rome; Sedona, Arizona; Sedona, Maine; Varn]')
    ).payloadOf('map');
    expect(markers.map(({ label, lon }) => [label, Math.round(lon)])).toEqual([
      ['Paris', -96],
      ['Rome', 13],
      ['Sedona', -112],
      ['Varn', 5],
    ]);
    expect(missing).toEqual(['Sedona, Maine']);
    expect((await answerWith('Here.\n::map[Varn; Amazon; Rome]')).types).toEqual(['text']);
    expect((await answerWith('Here.\n::map[Nowhere Much; Varn; Rome; Paris, Texas]')).types).toEqual(['text']);
    expect((await answerWith('Here.\n::map[Nowhere Much]')).types).toEqual(['text']);
  });

  test('a name in the answer’s language is the one shown, with no English beside it', async () => {
    const { payloadOf } = await answerWith('Hier.\n::photo[Varn = Warn]\n::map[Varn = Warn; Oster]');
    expect([payloadOf('photo').title, payloadOf('photo').caption]).toEqual(['Warn', undefined]);
    expect(payloadOf('map').markers.map(({ label, detail }) => detail ?? label)).toEqual(['Warn', 'Oster']);
  });

  test('a desert is seen from afar, and a ruin from close by', async () => {
    const zoomOf = async (title) => (await answerWith(`Here.\n::map[${title}]`)).payloadOf('map').zoom;
    expect(await zoomOf('Oster')).toBeLessThan(3);
    expect(await zoomOf('Oster Gate')).toBeGreaterThan(11);
  });

  test('with no direction, a source about a place gives its photo and map', async () => {
    search.set({});
    model.play({ reply: 'It is a port [1].' });
    const { answer } = await ana.ask('Where is Varn?');
    expect(answer.blocks.map(({ type }) => type)).toEqual(['text', 'photo', 'map']);
  });

  test('facts list the source that states them', async () => {
    const { blocks, sources } = await answerWith('So.\n::facts[Portugal]');
    expect(blocks[1].payload.facts).toContainEqual({ label: 'Capital', value: 'Lisbon' });
    expect(sources.find(({ n }) => n === blocks[1].sourceRefs[0]).passage).toContain('Lisbon');
  });
});
