import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sizeOf } from './room.ts';
import { messagesOf } from './transcript.ts';

const text = (most) =>
  fc
    .tuple(fc.constantFrom('word ', 'слово ', '言葉'), fc.integer({ min: 1, max: most }))
    .map(([word, times]) => word.repeat(times).trim());
const source = fc
  .record({ n: fc.integer({ min: 1, max: 99 }), passage: text(600) })
  .map((given) => ({ ...given, title: 'Title', publisher: 'site.example', url: 'https://site.example/', date: null }));
const sources = fc.array(source, { maxLength: 6 });
const transcripts = fc.record({
  earlier: fc.array(fc.record({ question: text(30), answer: text(400), cited: sources, uncited: sources }), {
    maxLength: 12,
  }),
  situation: fc.constant('Today is 2027-01-09.'),
  question: text(30),
  evidence: fc.record({ sources }),
  rounds: fc.array(
    sources.map((found) => ({
      words: '',
      calls: [{ call: { id: 'a', name: 'search', input: '{}' }, result: { sources: found } }],
    })),
    { maxLength: 3 },
  ),
});

test('any conversation fits its room, and keeps the question and the last answer’s beginning', () =>
  fc.assert(
    fc.property(transcripts, fc.integer({ min: 3_000, max: 60_000 }), (transcript, room) => {
      const contents = messagesOf(transcript, room, room).map(({ content }) => content);
      const last = transcript.earlier.at(-1)?.answer ?? '';
      expect(sizeOf(contents.join(''))).toBeLessThanOrEqual(room);
      expect(contents.at(-1 - 2 * transcript.rounds.length).endsWith(transcript.question)).toBe(true);
      expect(contents.join('')).toContain(sizeOf(last) < room / 3 ? last : last.slice(0, 100));
    }),
    { seed: 11, numRuns: 200 },
  ));

test('an old answer stays while there is no room for its sources', () => {
  const passage = 'A long passage. '.repeat(300);
  const turn = (n) => ({
    question: `Question ${n}`,
    answer: `Answer ${n}`,
    cited: [{ n, title: `Source ${n}`, publisher: 'site.example', url: 'https://site.example/', date: null, passage }],
    uncited: [],
  });
  const transcript = { earlier: [1, 2, 3].map(turn), situation: '', question: 'Next', evidence: {}, rounds: [] };
  const prompt = JSON.stringify(messagesOf(transcript, 4_000, 4_000));
  expect(prompt.match(/(?:Answer|Source) \d/g)).toEqual(['Answer 1', 'Answer 2', 'Source 3', 'Answer 3']);
});

test('a page that is this turn’s evidence is not given with an earlier turn too', () => {
  const page = { n: 1, title: 'Lease', publisher: '', url: 'attachment:a', date: null, passage: 'The rent is due.' };
  const earlier = [{ question: 'When?', answer: 'Soon [1].', cited: [page], uncited: [] }];
  const transcript = { earlier, situation: '', question: 'Next', evidence: { sources: [page] }, rounds: [] };
  const holders = messagesOf(transcript, 4_000, 4_000).map(({ content }) => content.includes(page.passage));
  expect(holders).toEqual([false, false, true]);
});
