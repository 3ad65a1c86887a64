import { expect, it } from 'vitest';
import { payloadsOf, testComposition } from '../../../../testing/composing.ts';
import { SourceList } from '../../retrieve/source-list.ts';

const passage =
  'The field is marked with lines. There is no offside offence from a goal kick *or* a throw-in. I give my toddler 12.5 mg of it at night. For us it was 7.5 ml.';

async function quoted(direction) {
  const sources = new SourceList(() => {});
  sources.recall({ n: 1, title: 'Laws', url: 'https://laws.example/11', publisher: 'Laws', passage, date: null });
  const payloads = await payloadsOf(`No.\n\n${direction}\n\nThat is all.`, testComposition({ sources }));
  return payloads.slice(1, -1);
}

it.each(['::quote[1; offside offence from a goal kick]', '::quote[1: "There is no Offside offence…"]'])(
  '%s shows the source’s whole sentence, as text',
  async (direction) => {
    const text = 'There is no offside offence from a goal kick \\*or\\* a throw-in. [1]';
    expect(await quoted(direction)).toEqual([{ text, quote: true }]);
  },
);

it.each([
  ['words that the source lacks', '::quote[1; There is an offside offence]'],
  ['a source that there is not', '::quote[2; There is no offside offence]'],
  ['a dose that no authority gives', '::quote[1; I give my toddler]'],
  ['a terse amount that may be one', '::quote[1; For us it was]'],
  ['no words', '::quote[1]'],
])('shows nothing for %s', async (_, direction) => {
  expect(await quoted(direction)).toEqual([]);
});
