import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunksOf } from './chunks.ts';
import { pickExcerpts } from './excerpts.ts';
import { pickPassages } from './passages.ts';

function chunked(text, snippet) {
  const document = {
    url: `https://a.example/${crypto.randomUUID()}`,
    title: 'T',
    publisher: 'P',
    date: null,
    text,
    snippet,
  };
  return { document, chunks: chunksOf(document), weight: 1 };
}
const lines = (count, write) => Array.from({ length: count }, (_, at) => write(at)).join('\n');
const excerpt = (text, query, maxChars) => pickExcerpts([chunked(text)], [query], maxChars)[0].passage;

test('a table row comes with its header', () => {
  const table = `Town | People | Founded\n${lines(300, (at) => `Town${at}x | ${at}00 | 1${at}`)}`;
  const text = `${lines(30, (at) => `An introduction in ${at} parts.`)}\n${table}`;
  expect(excerpt(text, 'town250x', 1200)).toMatch(/…\nTown \| People \| Founded\n[^]*Town250x \| 25000/);
});

test('a section is found by its heading', () => {
  const section = (name) =>
    `${name}\n${lines(20, (at) => `Rule ${name.length}.${at} holds for every member, without any exception.`)}`;
  expect(excerpt(['Membership', 'Fees', 'Refunds', 'Disputes'].map(section).join('\n'), 'refund', 1500)).toContain(
    'Refunds\nRule 7.0',
  );
});

test('a script without spaces is ranked too', () => {
  const filler = '港には小さな船がたくさん並んでいる。'.repeat(200);
  expect(excerpt(`${filler}灯台の高さは四十メートルです。${filler}`, '灯台の高さは？', 1200)).toContain('四十メートル');
});

test('with nothing to look for, a text is sampled from start to end', () => {
  const passage = excerpt(
    lines(1000, (at) => `Line ${at} of the report says little.`),
    'summarise this',
    5000,
  );
  const fifths = passage.match(/\d+/g).map((at) => Math.floor(at / 200));
  expect([...new Set(fifths)]).toEqual([0, 1, 2, 3, 4]);
});

test('words that several pages share are given once', () => {
  const wire = lines(5, (at) => `The ferry sank at dawn, said witness ${at}.`);
  const passages = pickPassages([chunked(wire, 'One.'), chunked(wire, 'Two.')], ['ferry'], 5000);
  expect(passages).toEqual([`One.\n…\n${wire}`, 'Two.']);
});

test('any text is whole when it fits, and within the room when it does not', () => {
  const piece = fc.constantFrom(
    'tide ',
    'Moon. ',
    '\n',
    '\n\n',
    ' | ',
    'Heading\n',
    '😀'.repeat(150),
    'sand and salt '.repeat(20),
  );
  const text = fc.array(piece, { maxLength: 80, size: 'max' }).map((pieces) => pieces.join(''));
  return fc.assert(
    fc.property(text, text, fc.integer({ min: 200, max: 5000 }), (first, second, maxChars) => {
      const documents = [chunked(first, 'A snippet.'), chunked(second, second)];
      const passagesIn = (room) => pickExcerpts(documents, ['tide'], room).map(({ passage }) => passage);
      expect(passagesIn(Infinity)).toEqual([first.trim(), second.trim()].filter(Boolean));
      for (const passages of [passagesIn(maxChars), pickPassages(documents, ['tide'], maxChars)]) {
        expect(passages.join('').length).toBeLessThanOrEqual(maxChars);
        expect(passages.every((passage) => passage.isWellFormed())).toBe(true);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
