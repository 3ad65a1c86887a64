import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculate } from './calculate.ts';
import { NoCard } from './card.ts';
import { dayAfter, daysApart } from './dates.ts';
import { evaluate } from './expression.ts';
import { withPlainNumbers } from './instant/plain-numbers.ts';
import { convertUnits } from './units.ts';

const asker = { now: new Date('2027-01-06T12:00:00Z') };

test.each([
  ['100+10%+10%', '100 + 10% + 10% = **121**'],
  ['100 + 10% - 5', '100 + 10% − 5 = **105**'],
  ['10% + 5%', '10% + 5% = **15%**'],
  ['8 % 3', '8 mod 3 = **2**'],
  ['sum(1:100)', '1 + … + 100 = **5,050**'],
  ['1/3*3', '1 ÷ 3 × 3 = **1**'],
  ['6/2(1+2)', '6 ÷ 2 × (1 + 2) = **9**'],
  ['sin(30 deg) + sin(pi)', 'sin(30°) + sin(π) = **0.5**'],
  ['log(100)', 'ln(100) ≈ **4.605170186**'],
  ['round(2/3, 2)', 'round(2 ÷ 3, 2) = **0.67**'],
  ['combinations(49, 6)', 'combinations(49, 6) = **13,983,816**'],
  ['100!', '100! ≈ **9.332621544 × 10^157**'],
])('%s is shown as it was read', (expression, sentence) => {
  expect(calculate(expression, asker).sentence).toBe(sentence);
});

test.each([
  '1/0',
  'sqrt(-4)',
  'tan(90 deg)',
  '9^9^9^9',
  '99999999!',
  '1e999999999 mod 7',
  'sin(1e900)',
  'combinations(1e12, 5e11)',
  'zeros(1e5, 1e5)',
  'max(1:1e12)',
  'f(x) = f(x)',
  'evaluate("1")',
  'config({precision: 1e9})',
  'sqrt.constructor("x")',
  '('.repeat(400),
  '1+'.repeat(300) + '1',
])('%.30s is refused', (expression) => {
  expect(() => evaluate(expression)).toThrow(NoCard);
});

test('sums and chains of percentages agree with integer arithmetic', async () => {
  const natural = fc.bigInt({ min: 0n, max: 10n ** 12n });
  await fc.assert(
    fc.property(natural, natural, natural, (a, b, c) => {
      expect(evaluate(`${a} - ${b} * (${c} + 1)`).value.toFixed()).toBe(String(a - b * (c + 1n)));
      expect(evaluate(`(${a} + ${b}% - ${c}%) * 10000`).value.toFixed()).toBe(String(a * (100n + b) * (100n - c)));
    }),
    { seed: 1 },
  );
});

test('a number is read as its locale writes it', async () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'es-ES');
  await fc.assert(
    fc.property(fc.nat(), fc.constantFrom(1, 10, 1000), locales, (digits, divisor, locale) => {
      const written = (digits / divisor).toLocaleString(locale).replace(/\s/g, ' ');
      expect(withPlainNumbers(written, { locale })).toBe(String(digits / divisor));
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('converting there and back gives the amount', async () => {
  const pairs = fc.constantFrom(['F', 'C'], ['cups', 'ml'], ['knots', 'mph'], ['sq ft', 'acres'], ['UK pints', 'tsp']);
  const convert = (amount, from, to) => Number(convertUnits({ amount, from, to }, asker).details[0].split(' ')[1]);
  await fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), pairs, (amount, [one, other]) => {
      expect(convert(convert(amount, one, other), other, one)).toBeCloseTo(amount, 5);
    }),
    { seed: 3 },
  );
});

test('a month after 31 January ends with February, and a long span is also given in years', () => {
  expect(dayAfter('2028-01-31', { months: 1 }, asker).sentence).toContain('29 February 2028');
  expect(daysApart('1963-02-17', '2027-01-06', asker).details).toEqual(['63 years, 10 months and 20 days']);
  expect(() => dayAfter('2027-01-06', { days: 1e12 }, asker)).toThrow(NoCard);
});
