import { expect, it } from 'vitest';
import { checksMade, markPassage, passageFor, readableDate } from './wording.ts';

it('marks overlapping and unordered ranges once each', () => {
  expect(
    markPassage('one two three', [
      [4, 9],
      [0, 2],
      [6, 13],
    ]),
  ).toEqual([
    { text: 'on', marked: true },
    { text: 'e ', marked: false },
    { text: 'two t', marked: true },
    { text: 'hree', marked: true },
  ]);
});

it('cuts a long passage at word boundaries around its marks', () => {
  const shown = markPassage('aaa bbb ccc ddd eee fff ggg', [[12, 15]], 6);
  expect(shown.map(({ text }) => text).join('')).toBe('… ccc ddd eee …');
});

it('opens at each mark, also far apart, after many lines and in a script without spaces', () => {
  const passage = `${'行\n'.repeat(50)}一二${'字'.repeat(500)}三四`;
  const marks: [number, number][] = [
    [100, 102],
    [602, 604],
  ];
  expect(markPassage(passage, marks, 2).map(({ text }) => text)).toEqual(['… ', '一二', '字字 … 字字', '三四']);
});

it('opens a long passage without marks at its start, and leaves a short one whole', () => {
  expect(markPassage('aaa bbb ccc ddd eee fff ggg hhh', [], 3)).toEqual([{ text: 'aaa bbb ccc …', marked: false }]);
  expect(markPassage('aaa bbb ccc ddd', [], 3)).toEqual([{ text: 'aaa bbb ccc ddd', marked: false }]);
});

it('puts words from elsewhere in the page before the passage', () => {
  const source = { n: 1, title: '', url: '', publisher: '', date: null, passage: 'It is old.' };
  const { passage, marks } = passageFor({
    source,
    claim: { text: '', support: [{ n: 1, marks: [[6, 9]], quote: 'It is red.', found: [] }] },
  });
  expect(marks.map((mark) => passage.slice(...mark))).toEqual(['It is red.', 'old']);
});

it('names only the checks that were made', () => {
  expect(checksMade({ n: 1, marks: [], found: ['names', 'figures'] })).toEqual([
    'Figures and names found in this passage',
  ]);
  expect(checksMade({ n: 1, marks: [], found: ['wording'] })).toEqual(['Its key words appear in this passage']);
});

it.each([
  ['2026-03-14T23:30:00Z', '14 Mar 2026'],
  ['2026-03', 'Mar 2026'],
  ['1450', '1450'],
  ['1914-18', '1914-18'],
  ['c. 1450', 'c. 1450'],
])('writes the date %s as %s', (date, written) => expect(readableDate(date)).toBe(written));
