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
  ['Then me and Tom left.', 'Then Tom and I left.', ['me and Tom|Tom and I|']],
  ['So Ann pays Tom.', 'So Tom pays Ann.', ['Ann pays Tom|Tom pays Ann|name']],
  ['It is -5 outside', 'It is 5 outside', ['-||amount']],
  ['Due in 3 days, 5 miles off', 'Due in 3 weeks, 5 km off', ['days|weeks|amount', 'miles|km|amount']],
  ['We owe 50 usd', 'We owe 50 EUR', ['usd|EUR|amount']],
  ['Pay $5 now', 'Pay 5 dollars now', ['$||amount', '|dollars |amount']],
  ['Just one seat', 'Just two seat', ['one|two|amount']],
  ['In 3 day at 5pm for 50 usd', 'In 3 days at 5 p.m. for 50 USD', ['day|days|', 'pm | p.m. |', 'usd|USD|']],
  ['See you on Wensday', 'See you on Wednesday', ['Wensday|Wednesday|']],
  ['See you on Tuesday', 'See you on Thursday', ['Tuesday|Thursday|name']],
  ['Ask smtih@a.example, https://a.example/recieve', 'Ask smith@a.example, https://a.example/receive', []],
  ['It’s “fine”', `It's "fine"`, []],
  ['我门去学校', '我们去学校', ['门|们|']],
])('%s → %s', (original, corrected, edits) => expect(summary(original, corrected)).toEqual(edits));

it('keeps line breaks, indents and list marks as the writer had them', () => {
  const original = '\n Hi,\r\n\r\n* one aple\n  * two pears\n1) Done\n';
  const edits = findEdits(original, 'Hi,\n- one apple\n- two pears\n1. Done') ?? [];
  expect(applyEdits(original, edits)).toBe(original.replace('aple', 'apple'));
});

it.each([
  ['we discuss about\nthe invoice', 'we discuss the invoice', 'we discuss\nthe invoice'],
  ['we discuss about \r\nthe invoice', 'we discuss\nthe invoice', 'we discuss \r\nthe invoice'],
  ['we discuss\nabout the invoice', 'we discuss the invoice', 'we discuss\nthe invoice'],
  ['send the\nthe invoice', 'send the invoice', 'send the\ninvoice'],
  ['send\ninvoice now', 'send the\ninvoice now', 'send\nthe invoice now'],
  ['it is some\nthing else', 'it is something else', 'it is something\nelse'],
  ['where are you\nat? Call me', 'where are you? Call me', 'where are you?\nCall me'],
  ['Hi Sam,\nthanks a lot', 'thanks a lot', 'Hi Sam,\nthanks a lot'],
  ['See you soon\nMikael', 'See you soon', 'See you soon\nMikael'],
  ['All is well', 'Corrected:\n\nAll is well.\n\nI added a stop', 'All is well.'],
])('makes a correction at a line’s end in %j', (original, corrected, result) => {
  expect(applyEdits(original, findEdits(original, corrected) ?? [])).toBe(result);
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
