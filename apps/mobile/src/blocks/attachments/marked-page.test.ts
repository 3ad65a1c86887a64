import { expect, test } from 'vitest';
import { excerptOf, markedLines } from './marked-page';

const passage = `Ending\nGive two months. ${'Send it to the agent. '.repeat(9)}\nKeys`;
const evidence = {
  source: { n: 4, passage, title: 'Lease.pdf', url: '', publisher: '', date: null },
  claim: { text: '', support: [{ n: 4, marks: [[7, 23] as [number, number]], found: [] }] },
};

test('the marked words are found again in the whole page', () => {
  expect(markedLines(evidence, 'Rent\n\n12.1 Give two months.')).toEqual([
    [{ text: 'Rent', marked: false }],
    [
      { text: '12.1 ', marked: false },
      { text: 'Give two months.', marked: true },
    ],
  ]);
});

test('an excerpt is the heading, the marked words and a few more', () => {
  const lines = excerptOf(evidence).map((line) => line.map(({ text }) => text).join(''));
  expect(lines).toEqual(['Ending', `Give two months. ${'Send it to the agent. '.repeat(3)}…`]);
});

test('an excerpt joins no lines that stand apart', () => {
  const quotes = 'Quote A\nNo battery.\nPhone only.\nQuote B\nIt takes a battery.';
  const marks = ['No battery.', 'It takes a battery.'].map((words) => [
    quotes.indexOf(words),
    quotes.indexOf(words) + words.length,
  ]);
  const lines = excerptOf({
    source: { ...evidence.source, passage: quotes },
    claim: { text: '', support: [{ n: 4, marks, found: [] }] },
  });
  expect(lines.flat().map(({ text }) => text)).toEqual(['Quote B', 'It takes a battery.']);
});
