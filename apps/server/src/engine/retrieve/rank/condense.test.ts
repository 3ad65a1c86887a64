import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { condensed } from './condense.ts';

test('a cut passage fits, and keeps the sentence that was looked for wherever it stands', () => {
  const finding = 'A car pays a toll of 14 euros.';
  const others = fc.array(
    fc.constantFrom('The piers are of stone.', 'Мост открыт.', '橋は長い。', 'Gulls nest there.\n'),
    { maxLength: 40 },
  );
  return fc.assert(
    fc.property(others, others, fc.integer({ min: finding.length, max: 400 }), (before, after, maxChars) => {
      const kept = condensed([...before, finding, ...after].join(' '), 'tolls for cars', maxChars);
      expect(kept.length).toBeLessThanOrEqual(maxChars);
      expect(kept).toContain(finding);
    }),
    { seed: 5 },
  );
});
