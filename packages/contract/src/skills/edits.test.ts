import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyEdits, findEdits } from './edits.ts';

const summary = (original: string, corrected: string) =>
  findEdits(original, corrected)?.map(({ before, after, touches }) => [before, after, touches].join('|'));

it.each([
  ['She go too school.', 'She goes to school.', ['go|goes|', 'too|to|']],
  ['Teh end', 'The end.', ['Teh|The|', '|.|']],
  ['I met john in Spring.', 'I met John in spring.', ['john|John|', 'Spring|spring|']],
  ['It cost 1450 euro.', 'It cost 1,450 euros.', ['1450|1,450|', 'euro|euros|']],
  ['Pay fifteen euros', 'Pay fifty dollars', ['fifteen|fifty|amount', 'euros|dollars|amount']],
  ['Take 5 mg now', 'Take 5 g now', ['mg|g|amount']],
  ['Ask Dr. Okafor now.', 'Ask Dr. Okafur now.', ['Okafor|Okafur|name']],
  ['我门去学校', '我们去学校', ['门|们|']],
])('%s → %s', (original, corrected, edits) => expect(summary(original, corrected)).toEqual(edits));

it('keeps line breaks, indents and list marks as the writer had them', () => {
  const original = '\n Hi,\r\n\r\n* one aple\n  * two pears\n1) Done\n';
  const edits = findEdits(original, 'Hi,\n- one apple\n- two pears\n1. Done') ?? [];
  expect(applyEdits(original, edits)).toBe(original.replace('aple', 'apple'));
});

it('finds no edits in a different text', () => {
  expect(findEdits('one two three four five six seven eight nine', 'I cannot help with that')).toBeUndefined();
});

it('keeps the lines whichever edits are taken, and reaches a one-line correction when all are', () => {
  const textOf = (...extra: string[]) =>
    fc
      .array(fc.constantFrom('a', 'cat', 'Bo', '12', 'sat,', '🙂', ...extra), { minLength: 1 })
      .map((words) => words.join(' '));
  const lines = (text: string) => text.match(/\n\s*/g)?.length;
  fc.assert(
    fc.property(textOf('\n'), textOf('\n'), fc.nat(), (original, corrected, mask) => {
      const edits = findEdits(original, corrected) ?? [];
      for (const { start, before } of edits) expect(original.startsWith(before, start)).toBe(true);
      const result = applyEdits(
        original,
        edits.filter((_, index) => (mask >> index) & 1),
      );
      expect(result.split('\n').length).toBeGreaterThan(lines(original) ?? 0);
    }),
    { seed: 1, numRuns: 500 },
  );
  fc.assert(
    fc.property(textOf(), textOf(), (original, corrected) => {
      const edits = findEdits(original, corrected);
      if (edits) expect(applyEdits(original, edits)).toBe(corrected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
