import { expect, test } from 'vitest';
import { isPageOfModel, namesThing } from './naming.ts';

test.each([
  ['Acme TX-20', 'Acme TX-20 Cordless Drill, Blue', 'The TX-20 drives long screws.', true],
  ['Acme TX-20', 'Acme TX-20 Pro Cordless Drill', 'The TX-20 Pro beats the TX-20 at this.', false],
  ['Acme TX-20', 'Best drills: Acme TX-20 and more', 'The TX-20 wins.', false],
  ['Acme Drill', 'Acme Drill Bits', 'Every drill needs them.', false],
])('the page of %s is "%s", which says "%s": %s', (name, title, text, expected) => {
  expect(isPageOfModel(name, { title, text })).toBe(expected);
});

test.each([
  ['Shakshuka', 'Easy Shakshuka Recipe | Pan & Spoon', true],
  ['Shakshuka', 'How to make shakshuka (eggs in tomato sauce)', true],
  ['WH-1000XM5', 'Sony WH-1000XM5 review: still the best', true],
  ['Colosseum', 'The Colosseum at night', true],
  ['Colosseum', 'Colosseum, Rome', true],
  ['Dune (2021 film)', 'Dune (2021) - Film Index', true],
  ['Dune: Part Two', 'Dune: Part Two - Film Index', true],
  ['Paris, Texas', 'Visit Paris, Texas', true],
  ['Crème brûlée', 'Classic creme brulee', true],
  ['金閣寺', '金閣寺 | 京都観光', true],
  ['Apple', 'Apple vs Microsoft', false],
  ['Apple', 'Apple pie', false],
  ['Panda', 'Red panda facts', false],
  ['iPhone 15', 'iPhone 15 Pro review', false],
  ['iPhone 15', 'Leather case for iPhone 15', false],
  ['Titanic', 'Titanic (1997 film)', false],
  ['Dune (2021 film)', 'Dune (1984 film)', false],
  ['Paris', 'Paris, Texas', false],
  ['Paris, Texas', 'Paris at night', false],
  ['Canberra', 'Sydney or Canberra: which is the capital?', false],
  ['Colosseum', 'Hotels near the Colosseum', false],
  ['Colosseum', 'Cheap flights | Colosseum', false],
])('%s is named by "%s": %s', (name, label, expected) => {
  expect(namesThing(label, { name, context: 'What is worth seeing in Rome?' })).toBe(expected);
});
