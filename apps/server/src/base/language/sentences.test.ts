import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sentenceSpans, shorten, splitSentences } from './sentences.ts';

const pieces = fc.constantFrom('Mt.', 'J.', '3.5', 'It', 'is', '. ', '? ', '!"', ' [2]', '\n', ' ', '。', '🌋');
const texts = fc.array(fc.oneof(pieces, fc.string()), { maxLength: 40 }).map((parts) => parts.join(''));

test.each([
  [['Dr. J. Quill climbed Mt. Varn.', 'It took 3.5 days.']],
  [['It is tall. [1][2]', 'It is old [3].']],
  [['It rises 330 m.', 'The U.S. Army measured it.']],
  [['She asked "Why?"', 'Nobody knew.']],
  [['富士山は高い。', '火山です。']],
])('splits into %j', (sentences) => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});

test('spans point at their sentences, in order, and leave out only white space', () => {
  fc.assert(
    fc.property(texts, (text) => {
      let from = 0;
      for (const span of sentenceSpans(text)) {
        expect(span.start).toBeGreaterThanOrEqual(from);
        expect(text.slice(from, span.start).trim()).toBe('');
        expect(text.slice(span.start, span.end)).toBe(span.text);
        expect(span.text).toMatch(/^.+$/);
        from = span.end;
      }
      expect(text.slice(from).trim()).toBe('');
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a shortened text fits, and holds no half of a character', () => {
  expect(shorten('one two three four', 12)).toBe('one two…');
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 60 }), (text, maxChars) => {
      const short = shorten(text, maxChars);
      return short.length <= maxChars && short.isWellFormed();
    }),
    { seed: 7, numRuns: 300 },
  );
});
