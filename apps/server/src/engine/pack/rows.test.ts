import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { articleRow, sightPointRow } from './layout.ts';
import { readCsv, readJsonLines } from './rows.ts';

const folder = mkdtempSync(join(tmpdir(), 'pack-rows-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const sights = (content, name = 'sights.csv') => Array.fromAsync(readCsv(saved(name, content), sightPointRow));
const articles = (content) => Array.fromAsync(readJsonLines(saved('articles.jsonl', content), articleRow));
const tower = (lead, more = {}) =>
  JSON.stringify({ title: 'Varn Tower', url: 'https://wiki.example/Varn_Tower', lead, ...more });

describe('a CSV file', () => {
  const cafe = [{ title: 'Café Varn', lat: 45.5, lon: -7.25 }];

  test.each([
    ['a title, blank rows and a repeated header', 'Sights\n\ntitle,lat,lon\n,,\nCafé Varn,45.5,-7.25\ntitle,lat,lon'],
    ['a row of totals', 'title,lat,lon\nCafé Varn,45.5,-7.25\nTotal,45.5,-7.25'],
    ['semicolons and decimal commas', 'title;lat;lon\nCafé Varn;45,5;−7,25\n'],
    ['other columns, in another order and case', ' LON ,Note,Title,Lat\n-7.25,x, Cafe\u0301 Varn ,45.5\n'],
  ])('is read with %s', async (_, content) => {
    expect(await sights(content)).toEqual(cafe);
  });

  test('is read gzipped', async () => {
    expect(await sights(gzipSync('title,lat,lon\nCafé Varn,45.5,-7.25'), 'sights.csv.gz')).toEqual(cafe);
  });

  test('gives the same rows however a spreadsheet saves it', async () => {
    const degrees = fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100);
    const title = fc.string({ unit: fc.constantFrom(...'aé山 ,;|\t"\n') }).map((middle) => `A${middle}z`);
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      ending: fc.constantFrom('\n', '\r\n', '\r'),
      mark: fc.constantFrom('', '\ufeff'),
      decimal: fc.constantFrom('.', ','),
    });
    const table = fc.array(fc.record({ title, lat: degrees, lon: degrees }));
    const property = fc.asyncProperty(table, style, async (rows, { delimiter, ending, mark, decimal }) => {
      const write = (value) => `"${String(value).replaceAll('"', '""').replace('.', decimal)}"`;
      const lines = [['title', 'lat', 'lon'], ...rows.map(Object.values)].map((row) => row.map(write).join(delimiter));
      expect(await sights(mark + lines.join(ending))).toEqual(rows);
    });
    await fc.assert(property, { seed: 7 });
  });

  test.each([
    ['Sights\ntitle,lat,lon\nA,1,2\nB,91,2', 'sights.csv, line 4: "lat" is "91": expected degrees from -90 to 90'],
    ['title,lat,lon\nA,,2', 'sights.csv, line 2: "lat" is missing'],
    ['title,lat,lon\nA,1,5,2,5', 'sights.csv, line 2: more values than columns'],
    ['name,lat,lon\nA,1,2', 'found no header row with the columns title, lat, lon'],
    [Buffer.from('title,lat,lon\nCafé,1,2\n', 'latin1'), 'sights.csv, line 2: this is not UTF-8 text'],
  ])('with a fault is refused by its line: case %#', async (content, message) => {
    await expect(sights(content)).rejects.toThrow(message);
  });
});

describe('a JSON-lines file', () => {
  test('is read with blank lines, nulls and figures in quotes', async () => {
    const content = `\ufeff\r\n${tower('A tower.', { Year: '2018', inlinks: '1,204', vital: 'TRUE', lat: null })}\r\n\r\n`;
    expect(await articles(content)).toMatchObject([{ year: 2018, inlinks: 1204, vital: true }]);
  });

  test.each(['1280', '1,280', '1.280', '1 280', '1,280.00', '1280.000', '1.280E+03'])(
    'has the count %s',
    async (inlinks) => {
      expect(await articles(tower('A tower.', { inlinks }))).toMatchObject([{ inlinks: 1280 }]);
    },
  );

  test('is refused when empty, as a failed export leaves it', async () => {
    await expect(articles('\n')).rejects.toThrow('articles.jsonl: is empty');
  });

  test.each([
    ['{"title": "Cut', 'not valid JSON'],
    ['[]', 'each line must hold one object'],
    [tower('A tower.', { url: 'Varn_Tower' }), '"url" is "Varn_Tower": expected a web address'],
  ])('is refused at the line %s', async (line, problem) => {
    await expect(articles(`${tower('A tower.')}\n\n${line}`)).rejects.toThrow(`articles.jsonl, line 3: ${problem}`);
  });
});

test('a bad pack leaves the old data in place, and a changed one loads again', { timeout: 60_000 }, async () => {
  const settings = { PACK_DIR: join(folder, 'pack'), DATA_DIR: join(folder, 'data') };
  for (const path of Object.values(settings)) mkdirSync(path);
  async function startWith(...lines) {
    saved('pack/articles.jsonl', lines.join('\n'));
    const server = await startServer(settings);
    const { article } = await server.services.library.titled('Varn Tower');
    await server.close();
    return { text: article?.text, log: server.logs.join('') };
  }
  const [stone, brick] = ['Varn Tower is a stone tower.', 'Varn Tower is a brick tower.'];

  expect((await startWith(tower(stone))).text).toBe(stone);
  expect(await startWith(tower(brick), '{"title":')).toEqual({
    text: stone,
    log: expect.stringContaining('articles.jsonl, line 2: not valid JSON'),
  });
  expect((await startWith(tower(brick))).text).toBe(brick);
});
