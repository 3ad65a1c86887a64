import { expect, it } from 'vitest';
import { evidenceCharsFor, traitsOf } from './traits.ts';

it('gives more evidence to a larger context, and less to a slower machine', () => {
  const contexts = [1_000, 8_000, 32_000, 128_000, 1e6];
  expect(contexts.map((tokens) => evidenceCharsFor(tokens))).toEqual([1_350, 6_000, 11_200, 14_000, 14_000]);
  expect([50, 500, 5_000].map((speed) => evidenceCharsFor(32_000, speed))).toEqual([1_500, 3_000, 11_200]);
});

it.each([
  [{}, undefined, true],
  [{}, 'off', false],
  [{ parameters: 1.7e9 }, undefined, false],
  [{ parameters: 1.7e9 }, 'on', true],
  [{ takesTools: false }, 'on', false],
] as const)('a model with %o and MODEL_TOOLS=%s gets tools: %s', (facts, MODEL_TOOLS, callsTools) => {
  expect(traitsOf(facts, { MODEL_TOOLS })).toMatchObject({ callsTools });
});
