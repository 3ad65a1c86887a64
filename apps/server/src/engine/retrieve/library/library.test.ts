import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { libraryAt, libraryWith } from '../../../../testing/library.ts';
import { guidePublisher } from '../../places/guide/source.ts';
import { openKeptArticles } from './kept-articles.ts';

const tower = {
  title: 'Varn Tower',
  year: 2020,
  lat: 57.1,
  lon: 11.2,
  qid: 'Q7',
  lead: 'Varn Tower is a stone lighthouse.',
  text: `Varn Tower is a stone lighthouse.
== Keepers ==
Its last keeper was Ingrid Solheim, who had to fix a tap each winter.
== Lamp ==
The lamp burned paraffin until 1931.
== References ==
Lighthouses of the North, 1988.`,
};
const [bare, packed] = await Promise.all([libraryWith(), libraryWith([tower])]);
afterAll(() => Promise.all([bare.close(), packed.close()]));

const onTopic = async (query, { library } = bare) =>
  (await library.search(query)).filter(({ isDoubtful }) => !isDoubtful);
const titlesFor = async (query, held = bare) => (await onTopic(query, held)).map(({ title }) => title);
const article = (title, text, more = {}) => {
  return { title, text, url: `https://wiki.example/${title}`, publisher: 'Wikipedia', date: '2027-01-01', ...more };
};

describe('with no pack', () => {
  test.each([
    ['how tall is the tallest mountain', 'Mount Everest'],
    ['what is the biggest planet', 'Jupiter'],
    ['capital of australia', 'Australia'],
    ['melting point of gold', 'Gold'],
    ['things to do in Rome', 'Visiting Rome'],
    ['population of Paris, Texas', 'Paris, Texas'],
    ['who was marie curie', 'Marie Curie'],
  ])('"%s" finds %s', async (query, title) => {
    expect(await titlesFor(query)).toContain(title);
  });

  test.each([
    ['Where is Lisbon?', 39, -9],
    ['where is paris', 49, 2],
    ['Where is Split?', 44, 16],
    ['where is the eiffel tower', 49, 2],
    ['where is machu picchu', -13, -73],
  ])('"%s" finds the place first, with its point', async (query, lat, lon) => {
    const [{ point }] = await bare.library.search(query);
    expect([Math.round(point.lat), Math.round(point.lon)]).toEqual([lat, lon]);
  });

  test.each([
    'split a string',
    'best mobile phone',
    'write a letter',
    'good morning',
    'serendipity',
    'How long is the Kessel Bridge?',
    'who is it',
    '"',
  ])('"%s" finds nothing', async (query) => expect(await titlesFor(query)).toEqual([]));
});

test('WordNet is left out where a table says as much', async () => {
  expect((await onTopic('Eiffel Tower')).map(({ publisher }) => publisher)).toEqual([guidePublisher]);
});

describe('a pack', () => {
  test('gives the introduction and the sections that match, and the rest when read', async () => {
    const [found] = await packed.library.search('Who was Ingrid Solheim?');
    expect(found).toMatchObject({ date: '2020', point: { lat: 57.1 }, wiki: { qid: 'Q7' }, isExcerpt: true });
    expect(found.text).toMatch(/^Varn Tower is a stone lighthouse.\nKeepers\nIts last keeper[^\n]*$/);
    expect((await packed.library.wholeAt(found.url)).text).toMatch(/keeper.*paraffin until 1931.$/s);
  });

  test('offers nothing for a question whose words it only mentions', async () => {
    expect(await titlesFor('how do I fix a dripping kitchen tap', packed)).toEqual([]);
  });
});

describe('articles read before', () => {
  test('are found, in their newest copy only', async () => {
    await packed.library.keep([article('Quillfort', 'Quillfort has 900 people.')]);
    await packed.library.keep([article('Quillfort', 'Quillfort has 950 people.', { date: '2027-02-01' })]);
    await packed.library.keep([article('東京タワー', '東京タワーは港区にある電波塔である。')]);
    expect(await packed.library.search('Quillfort')).toMatchObject([{ text: 'Quillfort has 950 people.' }]);
    expect(await titlesFor('東京タワー', packed)).toEqual(['東京タワー']);
  });

  test('are not cut back to their introduction by a search on the same day', () => {
    const { keep, index } = openKeptArticles(':memory:');
    keep([article('Orm', 'Orm is a bay.\n== Fish ==\nIt has cod.')]);
    keep([article('Orm', 'Orm is a bay.', { isExcerpt: true })]);
    expect(index.wholeAt('https://wiki.example/Orm').text).toContain('cod');
  });

  test('make room for new ones, and leave nothing in the index', () => {
    const { keep, index } = openKeptArticles(':memory:', 10);
    for (let n = 1; n <= 25; n++) keep([article(`Isle${n}`, 'It has puffins.')]);
    expect(['puffin', 'isle15', 'isle16'].map((term) => index.postingsOf(term).length)).toEqual([10, 0, 1]);
  });
});

test('damaged files are replaced, while the server runs and at a start', async () => {
  const running = await libraryWith([tower]);
  onTestFinished(running.close);
  const damage = (name) => {
    const folder = join(running.DATA_DIR, 'library');
    for (const file of readdirSync(folder).filter((each) => each.startsWith(name)))
      writeFileSync(join(folder, file), Buffer.alloc(statSync(join(folder, file)).size, 'x'), { flag: 'r+' });
  };
  await running.library.define('ready');
  damage('pack');
  expect(await titlesFor('Varn Tower', running)).toEqual(['Varn Tower']);
  expect(running.logs.join()).toContain('damaged');

  await running.stop();
  damage('kept');
  const restarted = await libraryAt({ DATA_DIR: running.DATA_DIR });
  onTestFinished(restarted.stop);
  expect(await titlesFor('Varn Tower', restarted)).toEqual(['Varn Tower']);
});

test.each([
  ['“Serendipity”?', 'serendipity', 'good luck'],
  ['cities', 'city', 'urban area'],
  ['wrote', 'write', '(verb)'],
  ['ad hoc', 'ad hoc', 'purpose'],
  ['zyrian', 'zyrian', 'language'],
])('the dictionary has %s under %s', async (word, title, meaning) => {
  const url = `https://en-word.net/lemma/${encodeURI(title)}`;
  expect(await bare.library.define(word)).toMatchObject({ title, url, text: expect.stringContaining(meaning) });
});

test.each(['', '?', 'zzzzz', 'why is the sky blue'])('the dictionary lacks "%s"', async (word) => {
  expect(await bare.library.define(word)).toBeUndefined();
});
