import { expect, test } from 'vitest';
import { sidesOf } from '../../../evidence/question/sides.ts';
import { shapeOf } from '../shape.ts';
import { eventIn, lifeEvents } from './events.ts';
import { stepsIn } from './instructions.ts';

test.each([
  ['How do I descale a kettle?', 'steps'],
  ['how do you say thanks in Greek', 'plain'],
  ['how do we know the age of the Sun', 'plain'],
  ['walk me through the history of jazz', 'timeline'],
  ['how do I clear my browser history', 'steps'],
  ['animals other than birds that fly', 'plain'],
  ['frogs vs toads', 'comparison'],
  ['Where’s Santorini?', 'map'],
])('"%s" calls for: %s', (question, shape) => {
  expect(shapeOf(question)).toBe(shape);
});

test.each([
  'Oslo vs. New York',
  'Oslo or New York: which is bigger?',
  'which is colder Oslo or New York',
  'is Oslo more expensive than New York?',
  'what’s the difference between Oslo and New York',
  'how does Oslo compare to New York',
])('"%s" has two sides', (question) => {
  expect(sidesOf(question)).toEqual(['Oslo', 'New York']);
});

test.each([
  'It is quick. 1. Fill the pot. 2. Boil the water. 3. Add the tea.',
  'It is quick. Step 1 Fill the pot. Step 2 Boil the water. Step 3 Add the tea.',
  'It is quick.\n- Fill the pot.\n- Boil the water.\n- Add the tea.',
  'It is quick. · Fill the pot. · Boil the water. · Add the tea.',
  'It is quick. First, fill the pot. Then boil the water. Finally, add the tea.',
])('%j is three steps', (text) => {
  expect(stepsIn(text)).toEqual({
    before: 'It is quick.',
    steps: ['Fill the pot.', 'Boil the water.', 'Add the tea.'],
  });
});

test('a description is no method', () => {
  expect(stepsIn('Water is boiled for tea. Heat is needed. Light can harm the leaves. Tea is old.')).toBeUndefined();
});

test('a life needs both its ends, or the word "born"', () => {
  const datesIn = (brackets) => lifeEvents(`Ada (${brackets}) was a poet.`).map(({ date }) => date);
  expect(datesIn('384–322 BC')).toEqual(['384 BC', '322 BC']);
  expect(datesIn('born 3 May 1970')).toEqual(['3 May 1970']);
  expect(datesIn('428/427 or 424/423 – 348/347 BC')).toEqual([]);
});

test('an amount or a count is no event', () => {
  expect(['The wall is 1500 metres long.', 'The 1901 census found few people.'].flatMap(eventIn)).toEqual([]);
});
