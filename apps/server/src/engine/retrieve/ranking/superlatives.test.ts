import { expect, test } from 'vitest';
import { recordTestFor } from './superlatives.ts';

test.each([
  ['It has been the tallest structure and building in the world since 2009.', true],
  ['It is the world’s highest building.', true],
  ['It was the tallest building in the world until 1931.', false],
  ['It is the tallest brick building in the world.', false],
  ['It is the tallest building in Peru, and the sixth-tallest in the world.', false],
  ['It is one of the tallest buildings in the world.', false],
])('"%s" states the record: %s', (sentence, states) => {
  expect(recordTestFor('what is the tallest building in the world')(sentence)).toBe(states);
});

test('a question about a runner-up wants the runner-up, and a forest is no record', () => {
  const states = recordTestFor('the second largest lake');
  expect(['It is the largest lake.', 'It is the second-largest lake.'].map(states)).toEqual([false, true]);
  expect(recordTestFor('what lives on the forest floor')).toBeUndefined();
});
