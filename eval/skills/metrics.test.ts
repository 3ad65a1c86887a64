import { expect, it } from 'vitest';
import { chrF, gleu, rouge } from './metrics.ts';

it('chrF weighs recall above precision', () => {
  const [short, long] = ['abcdefgh', 'abcdefghijklmnop'];
  expect(chrF([{ output: short, reference: 'abcd efgh' }])).toBe(100);
  expect(chrF([{ output: '', reference: short }])).toBe(0);
  expect(chrF([{ output: long, reference: short }])).toBeGreaterThan(chrF([{ output: short, reference: long }]));
});

it('GLEU punishes a fault that is left in more than a wrong change', () => {
  const sentence = (verb: string) => `every day after lunch she ${verb} to the old market by the river.`;
  const score = (verb: string) =>
    gleu([{ source: sentence('go'), output: sentence(verb), references: [sentence('goes')] }]);
  expect(score('goes')).toBeCloseTo(100);
  expect(score('go')).toBeLessThan(score('went'));
});

it('ROUGE is the F1 of shared n-grams', () => {
  expect(rouge(1, 'The cat sat down', 'the cat, asleep here')).toBe(50);
  expect(rouge(2, 'The cat sat down', 'the cat, asleep here')).toBeCloseTo(100 / 3);
});
