import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAllowed, queryOf } from './query.ts';
import { statedDay } from './stated-day.ts';

test.each([
  'The Who first album',
  '"to be or not to be" meaning',
  'x² + ½ -cats',
  '東京の人口は？',
  'error 0x80070005 after KB5034441',
  'CVE-2024-30078 patch',
  'cannot reach 192.168.100.254',
  'chrome 120.0.6099.109 crash',
  'ISBN 978-0-14-044913-6',
  'tax year 2025-2026, filed 04/15/2026 or 2026-04-15',
  'flats for 1500-2000 a month or $1250000 or 1 000 000',
  'npm i @types/node react@18.2.0',
  'is 3.1415926 pi',
])('goes as typed: %s', (typed) => expect(queryOf(typed)).toMatchObject({ text: typed, withOperators: typed }));

test.each([
  "ana.o'b+x@mail.example.co.uk",
  '+44 20 7946 0958',
  '(415) 555-0132',
  '415.555.0132',
  '4155550132',
  '555‑0132',
  '06.12.34.56.78',
  '06\u00a012\u00a034\u00a056\u00a078',
  '030/12345678',
  '０９０－１２３４－５６７８',
])('leaves out %s', (contact) => expect(queryOf(`who is ${contact} anyway`).withOperators).toBe('who is anyway'));

test('leaves out contact details in a script without spaces', () => {
  expect(queryOf('请问ana@example.com和13800138001是谁').text).toBe('请问 和 是谁');
});

test('a typed site goes to the engine as it is, and binds the results', () => {
  const typed = 'kettle site:www.Forum.example/r/tea OR site:.gov -site:spam.gov';
  const { text, withOperators, sites } = queryOf(typed);
  expect([text, withOperators]).toEqual(['kettle', typed]);
  const urls = ['old.forum.example', 'tea.gov', 'spam.gov.', 'myforum.example'].map((host) => `https://${host}/`);
  expect(urls.map((url) => isAllowed(url, sites))).toEqual([true, true, false, false]);
});

test('a typed site can narrow the chosen ones, and never widen them', () => {
  const sites = { only: ['a.example', 'bücher.example'] };
  expect(queryOf('tea site:shop.a.example', { sites }).sites.only).toEqual(['shop.a.example']);
  expect(queryOf('tea site:c.example', { sites }).withOperators).toBe(
    'tea site:a.example OR site:xn--bcher-kva.example',
  );
});

test('any text makes a short query on one line', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 600, size: 'max' }), (text) =>
      /^.{0,400}$/.test(queryOf(text).withOperators),
    ),
    { seed: 1, numRuns: 50 },
  ));

test.each([
  ['2026-01-05T23:30:00-05:00', '2026-01-05'],
  ['Mon, 05 Jan 2026 23:30:00 GMT', '2026-01-05'],
  ['January 5, 2026', '2026-01-05'],
  ['0001-01-01', null],
  ['2026-13-45', null],
  ['page 3', null],
  [undefined, null],
])('the day of %s is %s', (stated, day) => expect(statedDay(stated)).toBe(day));
