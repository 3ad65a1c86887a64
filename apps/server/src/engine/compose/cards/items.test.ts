import { plainText } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cardsOf } from './items.ts';

test.each([
  ['- **Alien**: tense [1]', { name: 'Alien', text: 'tense [1]' }],
  ['- **Alien:** tense', { name: 'Alien', text: 'tense' }],
  ['3. ***Alien*** (1979) [2] – tense', { number: 3, name: '*Alien* (1979)', text: 'tense [2]' }],
  ['- **Alien** is tense', { name: 'Alien', text: 'is tense' }],
  ['- **Oslo** -5 °C', { name: 'Oslo', text: '-5 °C' }],
  ['- Alien: tense\n  - and short', { name: 'Alien', text: 'tense\n- and short' }],
  ['- **Alien** [1]', { name: 'Alien [1]', text: '' }],
  ['- Anything by that director', { name: '', text: 'Anything by that director' }],
])('%j is read as a card', (item, card) => {
  expect(cardsOf([item], true)).toEqual([card]);
});

test('a name shows while it is still being written', () => {
  expect(cardsOf(['- **Ali'], false)).toEqual([{ name: 'Ali', text: '' }]);
});

test('no word of an item is lost', () => {
  const piece = fc.constantFrom('**', ': ', ' - ', ' (x) ', ' one ', ' 42 ', ' two ', '. ', '\n  three ');
  const wordsIn = (text) => text.match(/\w+/g) ?? [];
  return fc.assert(
    fc.property(fc.array(piece, { maxLength: 9 }), (pieces) => {
      const [{ name, text }] = cardsOf([`- ${pieces.join('')}`], true);
      expect(wordsIn(plainText(`${name}\n\n${text}`))).toEqual(wordsIn(pieces.join('')));
    }),
    { seed: 1 },
  );
});
