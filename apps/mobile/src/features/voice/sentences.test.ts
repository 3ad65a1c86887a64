import { applyEvent, newAnswer, type Answer, type AnswerEvent } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { speechLocale } from './locales.ts';
import { answerSentences, createSentenceTaker, sentencesIn } from './sentences.ts';

const text = (markdown: string, more = {}): AnswerEvent => ({
  type: 'text',
  id: 'opening',
  icon: '',
  payload: { text: markdown },
  sourceRefs: [],
  ...more,
});
const done: AnswerEvent = { type: 'done', status: 'complete' };

/** What a voice says that is always ready for more. */
function heard(events: AnswerEvent[]): string[] {
  const take = createSentenceTaker();
  const said: string[] = [];
  let answer: Answer = newAnswer({ id: 'a', kind: 'ask', text: 'Why?' }, new Date(0));
  for (const event of events) {
    answer = applyEvent(answer, event);
    for (let next; (next = take(answerSentences(answer)));) said.push(next.text);
  }
  return said;
}

it('reads the same sentences however the stream is cut, and none again when the check sends the block', async () => {
  const markdown = [
    '**Mt. Fuji** is 3,776.2 m high [1]. It is *active. Really* so.[2] Yes. Yes.',
    'Run `climb` from [the hut](https://hut.example/a.b) today:',
    '```sh\nclimb --up. Now\n```',
    '$$x^2$$',
    '1. Pack water [1].\n2. Start early.',
    '- 富士山です。高いです。',
  ].join('\n\n');
  const expected = [
    'Mt. Fuji is 3,776.2 m high.',
    'It is active.',
    'Really so.',
    'Yes.',
    'Yes.',
    'Run climb from the hut today:',
    '1: Pack water.',
    '2: Start early.',
    '富士山です。',
    '高いです。',
  ];
  const sizes = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  await fc.assert(
    fc.property(sizes, (cuts) => {
      const deltas: AnswerEvent[] = [];
      for (let at = 0; at < markdown.length;) {
        const from = at;
        at += cuts[deltas.length % cuts.length] ?? 1;
        deltas.push({ type: 'delta', id: 'opening', text: markdown.slice(from, at) });
      }
      const checked = text(markdown.replaceAll(' [1]', ''), { claims: [] });
      expect(heard([text('', { growing: true }), ...deltas, text(markdown), checked, done])).toEqual(expected);
    }),
    { seed: 14, numRuns: 15, examples: [[[1]]] },
  );
});

it('says what the check did not find', () => {
  const claims = [{ text: 'It held 150,000 people.', support: [], unfound: ['150,000'] }];
  expect(heard([text('It held 150,000 people.', { claims }), done])).toEqual([
    'It held 150,000 people.',
    'Not in the sources: 150,000',
  ]);
});

it('cuts a sentence that is too long for a voice between words', () => {
  const long = 'on and '.repeat(900).trim();
  const pieces = sentencesIn(long);
  expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThanOrEqual(300);
  expect(pieces.join(' ')).toBe(long);
});

const apple = ['de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US', 'ja-JP', 'pt-BR', 'pt-PT', 'zh-CN', 'zh-HK', 'zh-TW'];
it.each([
  ['en-GB', [], apple, 'en-GB'],
  ['en-DE', [], apple, 'en-US'],
  ['de', ['en-US'], apple, 'de-DE'],
  ['ja', [], apple, 'ja-JP'],
  ['pt', ['en-US', 'pt-BR'], apple, 'pt-BR'],
  ['zh-Hant-US', [], apple, 'zh-TW'],
  ['zh-Hans', [], undefined, 'zh-CN'],
  ['en-IE-u-fw-mon', [], undefined, 'en-IE'],
  ['sw', [], undefined, 'sw'],
])('names %s as speech services do', (tag, device, supported, expected) => {
  expect(speechLocale(tag, device, supported)).toBe(expected);
});
