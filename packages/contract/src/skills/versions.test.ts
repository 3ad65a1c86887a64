import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { changesBetween } from './differences.ts';
import { applyEdits } from './edits.ts';
import { versionsUpTo } from './versions.ts';

it('shows changes that lead from one version to the next', () => {
  const text = fc
    .array(fc.constantFrom('a', 'cat', 'sleeps,', '12', '語'), { minLength: 1 })
    .map((words) => words.join(' '));
  fc.assert(
    fc.property(text, text, (earlier, later) => applyEdits(earlier, changesBetween(earlier, later)) === later),
    { seed: 1, numRuns: 300 },
  );
});

it.each(['Come at 3. Bring tea.\n\nAna', 'Come at 3.\n\nBring tea.\n\nAna'])(
  'shows an addition in its paragraph: %j',
  (later) => {
    const earlier = 'Come at 3.\n\nAna';
    expect(applyEdits(earlier, changesBetween(earlier, later))).toBe(later);
  },
);

it('lets the oldest versions go, by number and by size', () => {
  const many = Array.from({ length: 30 }, (_, n) => ({ text: `No. ${n}` }));
  expect(versionsUpTo({ text: 'Last', versions: many })).toEqual([...many.slice(11), { text: 'Last' }]);
  const large = { text: 'x'.repeat(100_000) };
  expect(versionsUpTo({ ...large, versions: [large, { text: 'Small' }] })).toEqual([{ text: 'Small' }, large]);
});
