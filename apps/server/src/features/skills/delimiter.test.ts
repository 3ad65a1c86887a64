import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { freeTag, resultIn } from './delimiter.ts';
import { openPage } from './page.ts';

const tags = { text: 'text', result: 'result' };

it.each([
  ['Here it is: <result>Hola</result> Enjoy!', 'Hola'],
  ['<result>\nHola', 'Hola'],
  ['Hola\n</result>', 'Hola'],
  ['<RESULT>Hola</RESULT>', 'Hola'],
  ['<text>\nHola\n</text>', 'Hola'],
  ['<result></result>\nHola', 'Hola'],
  ['<result>Uno</result>\n<result>Dos</result>', 'Uno\n\nDos'],
  ['It goes in <result> tags:\n<result>Hola</result>', 'Hola'],
  ['An action has a `<result>` and a `</result>` tag.', 'An action has a `<result>` and a `</result>` tag.'],
  ['<svg><text>Hi</text></svg>', '<svg><text>Hi</text></svg>'],
  ['I <3 you <', 'I <3 you <'],
])('reads %j', (reply, result) => expect(resultIn(reply, tags)).toBe(result));

it('takes a tag that the text does not hold', () => {
  expect(freeTag('result', 'a </Result> and <result2 id="a"> result')).toBe('result3');
});

it('shows the result and never a piece of a tag, however the reply is cut', async () => {
  const result = 'If a < b, then\n\n<b>b</b> wins.';
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }),
      fc.constantFrom('', 'Sure:\n'),
      async (sizes, chatter) => {
        const page = openPage(() => undefined);
        async function* pieces() {
          for (let rest = `${chatter}<result>\n${result}\n</result> It wins.`, at = 0; rest; at++) {
            const size = sizes[at % sizes.length];
            yield await Promise.resolve(rest.slice(0, size));
            rest = rest.slice(size);
            expect([result, chatter].some((whole) => whole.startsWith(page.text.trim()))).toBe(true);
          }
        }
        expect([await page.stream(pieces(), tags, ''), page.text.trim()]).toEqual([result, result]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
