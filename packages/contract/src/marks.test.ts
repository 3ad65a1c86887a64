import { expect, test } from 'vitest';
import { newAnswer } from './answer.ts';
import { claimTally, markedSpans, withDoubts } from './marks.ts';
import { markdownFileOf } from './outline/markdown-file.ts';
import { outlineOf } from './outline/outline.ts';
import { outlineText } from './outline/text.ts';

const underlined = (text, claims) =>
  markedSpans(text, { claims }).flatMap((span) => (span.kind === 'words' && span.claim ? span.text : []));

test('only the unfound figure of its own claim is underlined', () => {
  const claims = [{ text: 'In 1950 it had **50** gates.', support: [], unfound: ['50'] }];
  const spans = markedSpans('It is 50 m high. In 1950 it had **50** gates.', { claims });
  expect(spans.filter(({ claim }) => claim)).toMatchObject([{ text: '50', bold: true }]);
});

test('a date is underlined in its label, and a cell nowhere but in itself', () => {
  const claims = [
    { text: 'It closes', labels: ['May 2006'], support: [], unfound: ['2006'] },
    { text: '4 h', labels: ['Bus', 'Time'], support: [], unfound: ['4 h'] },
  ];
  expect(['May 2006', '4 h', '14 h', 'About 4 h'].map((text) => underlined(text, claims))).toEqual([
    ['2006'],
    ['4 h'],
    [],
    [],
  ]);
});

const found = { text: 'It is old [1].', support: [{ n: 1, marks: [], found: ['wording'] }] };
const contradicted = {
  text: 'It held 90,000.',
  support: [],
  unfound: ['90,000'],
  conflict: { n: 1, quote: 'It held *20,000*.' },
};

function answerWith(claims, status = 'complete') {
  const block = {
    type: 'text',
    id: 'opening',
    icon: '',
    sourceRefs: [1],
    payload: { text: 'It is old [1]. It held 90,000.' },
    claims,
  };
  const sources = [{ n: 1, title: 'Hall', url: 'https://example.org/', publisher: 'Almanac', passage: '', date: null }];
  return { ...newAnswer({ id: 'a', kind: 'ask', text: 'The hall' }, new Date(0)), status, blocks: [block], sources };
}

test('a copy keeps the marks', () => {
  const text = outlineText(outlineOf(answerWith([found, contradicted])));
  expect(text).toContain('It held 90,000.\n\nNot in the sources: 90,000\nAlmanac says otherwise: “It held *20,000*.”');
  expect(text).toContain('1 of 2 claims found in the sources');
});

test('a copy and a file tell a citation that was not confirmed from one that was', () => {
  const doubted = { text: 'It is old [1].', support: [{ n: 1, marks: [], found: [] }] };
  for (const write of [outlineText, (outline) => markdownFileOf(outline, String)]) {
    expect(write(outlineOf(answerWith([doubted])))).toContain('It is old [1?].');
    expect(write(outlineOf(answerWith([found])))).toContain('It is old [1].');
  }
});

test('a doubt stays off a confirmed claim that ends in the same words', () => {
  const claim = (text, ...found) => ({ text, support: [{ n: 1, marks: [], found }] });
  const claims = [claim('5 km [1]'), claim('15 km [1]', 'figures'), claim('About 5 km [1]', 'figures')];
  expect(withDoubts('| 15 km [1] | 5 km [1] | About 5 km [1] | 2.5 km [1] | 5 km [1] |', claims)).toBe(
    '| 15 km [1] | 5 km [1?] | About 5 km [1] | 2.5 km [1] | 5 km [1?] |',
  );
  const cells = [claim('Yes [1]', 'names'), claim('Yes [1]'), claim('Yes [1]', 'names')];
  expect(withDoubts('| Yes [1] | Yes [1] | Yes [1] |', cells)).toBe('| Yes [1] | Yes [1?] | Yes [1] |');
});

test('what the check never saw is shared without citations, and says so', () => {
  const text = outlineText(outlineOf(answerWith(undefined, 'incomplete')));
  expect(text).toContain('It is old. It held 90,000.');
  expect(text).toContain('Not checked against the sources');
});

test('a citation that could not be confirmed does not count as found', () => {
  const translated = { text: 'Es antiguo [1].', support: [{ n: 1, marks: [], found: [] }] };
  expect(claimTally(answerWith([found, translated]))).toBe(
    '1 of 2 claims found in the sources; 1 could not be confirmed',
  );
  expect(claimTally(answerWith([translated]))).toBe('1 claim could not be checked');
  expect(claimTally(answerWith([found, { ...translated, isDerived: true }]))).toBe('1 of 1 claim found in the sources');
});
