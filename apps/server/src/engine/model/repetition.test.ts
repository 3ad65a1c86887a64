import { expect, it } from 'vitest';
import { loopWatch } from './repetition.ts';

const isCut = (reply: string, isSmall: boolean, prompt = '') =>
  reply.match(/[^]{1,7}/g)?.some(loopWatch((text) => prompt.includes(text), isSmall));

const chorus = Array.from({ length: 12 }, (_, line) => `Line ${line} of the chorus goes round again\n`).join('');

it.each([
  ['empty table rows', '|      |      |      |\n'.repeat(700)],
  ['an array of zeros', '0x00, '.repeat(3_000)],
  ['a refrain', chorus.repeat(6)],
])('takes %s for no loop', (_, reply) => expect([isCut(reply, true), isCut(reply, false)]).toEqual([false, false]));

it('cuts a small model’s loop early, a large one’s late, and neither if the prompt repeats so', () => {
  const lines = (count: number) => 'I will not talk in class.\n'.repeat(count);
  expect([isCut(lines(200), true), isCut(lines(200), false), isCut(lines(600), false)]).toEqual([true, false, true]);
  expect(isCut(lines(600), true, lines(3))).toBe(false);
});
