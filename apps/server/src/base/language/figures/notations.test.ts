import { expect, test } from 'vitest';
import { agrees } from './agreement.ts';
import { findClaimFigures } from './notations.ts';

test.each([
  ['about 3 × 10⁸ m/s', '299,792,458 m/s', true],
  ['3.00 x 10^8 m/s', '299,792,458 m/s', true],
  ['about 3 × 10⁹ m/s', '299,792,458 m/s', false],
  ['2 × 10⁻³ m', '2 mm', true],
  ['~84M', 'almost 84 million', true],
  ['84B', 'almost 84 million', false],
  ['476 CE', 'until 476 AD', true],
  ['753 BCE', 'the kingdom (753–509 BC)', true],
  ['44 AD', 'in 44 BC', false],
  ['It fell in 480.', 'It fell in 476.', false],
  ['around 2600 BC', 'in 2560 BC', true],
  ['nearly 1,000 years', 'another thousand years', true],
  ['1,000 years', 'five thousand years', false],
  ['the 100th anniversary', 'the centennial', true],
  ['50%', 'half of them', true],
  ['75%', 'three-fourths of them', true],
  ['67%', 'two thirds of them', true],
  ['75%', 'two-thirds of them', false],
  ['1%', 'one of the longest', false],
  ['5 times as wide', 'five points of light', false],
  ['5 times as wide', 'a five-fold width', true],
])('%s against %s: %s', (claim, passage, holds) => {
  const [claimed, ...others] = findClaimFigures(claim);
  expect(others).toEqual([]);
  expect(claimed && findClaimFigures(passage).some((stated) => agrees(claimed, stated))).toBe(holds);
});
