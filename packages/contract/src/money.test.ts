import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertMoney, formatMoney, minorUnits, rateBetween, sumMoney } from './money.ts';

const rates = { base: 'USD', fetchedAt: '2030-01-01T00:00:00Z', rates: { EUR: 0.8, JPY: 160 } };

test('a rate is crossed through the base, and is absent for an unknown currency', () => {
  expect([rateBetween(rates, 'EUR', 'JPY'), rateBetween(rates, 'EUR', 'USD')]).toEqual([200, 1.25]);
  expect(rateBetween(rates, 'EUR', 'XTS')).toBeUndefined();
});

test('amounts are rounded to the minor units of their currency, halves up', () => {
  expect(['USD', 'JPY', 'KWD'].map((currency) => convertMoney(1.005, 1, currency))).toEqual([1.01, 1, 1.005]);
  expect([formatMoney(1180, 'EUR'), formatMoney(36.5, 'EUR'), formatMoney(499.6, 'JPY')]).toEqual([
    '€1,180',
    '€36.50',
    '¥500',
  ]);
});

test('a total is exactly the sum of its rounded rows', () => {
  const amounts = fc.array(fc.double({ min: 0, max: 1e6, noNaN: true }));
  const property = fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD'), (rows, currency) => {
    const inMinorUnits = (amount: number) => Math.round(amount * 10 ** minorUnits(currency));
    const shown = rows.reduce((sum, row) => sum + inMinorUnits(convertMoney(row, 1, currency)), 0);
    expect(inMinorUnits(sumMoney(rows, currency))).toBe(shown);
  });
  fc.assert(property, { seed: 1 });
});
