import { randomUUID } from 'node:crypto';
import { formulaKey, newAnswer, type Answer, type Block } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerPage } from './page.ts';

const block = (type: Block['type'], payload: object) =>
  ({ type, id: type, icon: 'info', sourceRefs: [], payload }) as Block;

function pageWith(blocks: Block[], more: Partial<Answer> = {}): string {
  const answer = newAnswer({ id: randomUUID(), kind: 'ask', text: 'How long is the bridge?' }, new Date(0));
  const source = { n: 1, title: 'Bridge', url: 'https://example.org/', publisher: 'Example', passage: '', date: null };
  return answerPage(
    { ...answer, status: 'complete', sources: [source], blocks, ...more },
    new URL('https://a.test/s/x'),
  );
}

test('a citation links to its source, and one without a source is left out', () => {
  const page = pageWith([block('text', { text: 'It is **2 km** long [1][7].' })]);
  expect(page).toMatch(/<strong>2 km<\/strong> long\.<a class="cite" href="#source-1"[^>]*>1<\/a>/);
  expect(page).toContain('<meta property="og:description" content="It is 2 km long."');
  expect(page).not.toMatch(/\[7]|source-7/);
});

test('the marks of the check are on the page, and a source’s words stay text', () => {
  const text = 'It is 9 km long.';
  const claims = [{ text, support: [], unfound: ['9 km'], conflict: { n: 1, quote: 'It is <b>2 km</b> long.' } }];
  const page = pageWith([{ ...block('text', { text }), claims }]);
  expect(page).toMatch(/<u class="unfound"[^>]*>9 km<\/u>/);
  expect(page).toMatch(/<b>Example says otherwise:<\/b> It is &[^<]+2 km/);
  expect(page).toContain('0 of 1 claim found in the sources');
});

test('a citation that was not confirmed does not look like one that was', () => {
  const claims = [
    { text: 'It is old [1].', support: [{ n: 1, marks: [], found: ['wording' as const] }] },
    { text: 'Es alto [1].', support: [{ n: 1, marks: [], found: [] }] },
  ];
  const page = pageWith([{ ...block('text', { text: 'It is old [1]. Es alto [1].' }), claims }]);
  expect(page).toMatch(/old\.<a class="cite" .*alto\.<a class="cite unconfirmed" [^>]*not confirmed/s);
});

test("the preview card shows the answer's photo, which is credited on the page", () => {
  const photo = { url: '/media/abc', width: 4, height: 3, credit: 'Ana · CC BY', sourceUrl: 'https://example.org/p' };
  const page = pageWith([block('photo', photo)]);
  expect(page).toContain('<meta property="og:image" content="https://a.test/media/abc"');
  expect(page).toContain('Ana · CC BY');
});

test('a news page has its timeline and coverage', () => {
  const article = { title: 'Ferries go electric', url: 'https://example.org/ferries', publishedAt: '', extract: '' };
  const page = pageWith([
    block('timeline', { events: [{ date: '2027-01-05T09:30:12.000Z', label: 'First crossing [1]', detail: '' }] }),
    block('coverage', { outlets: [{ publisher: 'Harbour Post', articles: [article] }] }),
  ]);
  expect(page).toMatch(/5 Jan 2027, 09:30 UTC.*First crossing.*href="https:\/\/example.org\/ferries".*Harbour Post/s);
});

test('a translation is shown as it was written, and not read as Markdown', () => {
  const text = '# 1 fan\n  2*3*4';
  const request = { id: randomUUID(), kind: 'skill', skill: 'translate', text: 'Hola' } as const;
  expect(pageWith([block('text', { text })], { request })).toContain(`<p class="plain">${text}</p>`);
});

test('facts and headlines from a source are not read as Markdown', () => {
  const value = 'M*A*S*H [1]';
  expect(pageWith([block('facts', { facts: [{ label: 'Known for', value }] })])).toContain(`<dd>${value}</dd>`);
  expect(pageWith([block('story', { publisher: 'Example', title: value })])).toContain(`<dd>${value}</dd>`);
});

test('code, formulas and step numbers are shown as they were written', () => {
  const formula = {
    width: 500,
    ascent: 250,
    descent: 0,
    path: 'M0 0h9',
    labels: [{ text: '<b>', x: 0, y: 0, size: 9 }],
  };
  const text = 'Solve \\(x^2\\)\n```\nkill <PID> [1]\n```';
  const formulas = { [formulaKey({ tex: 'x^2', display: false })]: formula };
  const page = pageWith([{ ...block('steps', { steps: [{ number: 4, text }] }), formulas }]);
  expect(page).toMatch(/<li value="4">.*aria-label="x²".*d="M0 0h9".*&lt;b&gt;.*>kill &lt;PID&gt; \[1]<\/pre>/s);
});

test.each(['line', 'bar'])('a %s chart has its table, with the citations', (kind) => {
  const rows = ['2013', '2024'].map((label) => ({ label, cells: [{ text: '$5 [1]' }] }));
  const chart = { kind, positions: [2013, 2024], series: [{ column: 0, values: [5, 5] }] };
  const page = pageWith([block('comparison', { corner: 'Year', columns: ['Price'], rows, chart })]);
  expect(page).toMatch(/<svg.*Show as table.*Year.*2013.*\$5.*Based on<a class="cite"/s);
  expect(page).not.toContain('NaN');
});

test('says when an answer is incomplete or has no sources', () => {
  expect(pageWith([block('text', { text: 'Long.' })], { status: 'incomplete', sources: [] })).toMatch(
    /incomplete.*Written by AI, no sources found/s,
  );
});

test('no text can add a tag, a link or a picture', () => {
  const pieces = ['<script>', '<img src=//evil.test>', '](//evil.test)', '![', '[', '[1]', '<https://evil.test>', '"'];
  const more = ['\n\n', '\n', '```', '`', '[1]: //evil.test', '<!--', '<pre>', '|', '-|-', '# ', '**', '&lt;', '\\'];
  const hostile = fc.array(fc.constantFrom(...pieces, ...more), { maxLength: 10 }).map((parts) => parts.join(''));
  return fc.assert(
    fc.property(hostile, (text) => {
      const page = pageWith(
        [
          { ...block('text', { text }), title: text },
          block('steps', { steps: [{ title: text, text }] }),
          block('timeline', { events: [{ date: text, label: text, detail: text }] }),
          block('comparison', { columns: [text], rows: [{ label: text, cells: [{ text }] }] }),
          block('facts', { facts: [{ label: text, value: text }] }),
        ],
        { title: text },
      );
      expect(page).not.toMatch(/<script|<img|<!--|<a [^>]*evil/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('cards keep their words, photos and details, and a map has its land and places', () => {
  const photo = { url: '/media/abc', width: 4, height: 3, credit: '<b>Ana', sourceUrl: 'https://example.org/p' };
  const details = { publisher: 'shop.example', price: { amount: 12, currency: 'EUR' } };
  const page = pageWith([
    block('cards', { cards: [{ name: 'Tram 28', text: 'A slow ride [1]', photo, details }] }),
    block('map', { center: [-9.1, 38.7], zoom: 9, markers: [{ label: '<i>Lisbon', lat: 38.7, lon: -9.1 }] }),
  ]);
  expect(page).toMatch(/src="\/media\/abc".*&lt;b&gt;Ana.*Tram 28.*A slow ride.*#source-1.*€12.*shop\.example/s);
  expect(page).toMatch(/<path d="M[^"]{1000,}".*>Spain<.*mlat=38\.7[^>]*>&lt;i&gt;Lisbon/s);
});
