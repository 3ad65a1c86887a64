import { expect, it } from 'vitest';
import { checksMade, markPassage, readableDate } from './wording.ts';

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
  const shown = markPassage('aaa bbb ccc ddd eee fff ggg', [[12, 15]], 3);
  expect(shown.map(({ text }) => text).join('')).toBe('… ccc ddd eee …');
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
