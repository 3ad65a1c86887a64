import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { agrees } from './agreement.ts';
import { findFigures } from './figures.ts';

const same = (claimed, stated, english = true) => agrees(findFigures(claimed, english)[0], findFigures(stated)[0]);

test.each([
  ['8,849 m', '8,848.86 m', true],
  ['8,848 metres', '29,028 feet', true],
  ['about 9 km', '8,848 m', true],
  ['over 8,000 m', '8,848 m', true],
  ['100 °C', '212 degrees Fahrenheit', true],
  ['2.1 million', '2,102,650', true],
  ['$4bn', '4 billion dollars', true],
  ['twenty-one', '21', true],
  ['15th century', '1450', true],
  ['about 3 × 10⁸ m/s', '299,792,458 m/s', true],
  ['~84M', 'almost 84 million', true],
  ['75%', 'three-fourths of them', true],
  ['two-thirds', '65%', true],
  ['1½ cups', '1.5 cups', true],
  ['1 h 50 min', '110 minutes', true],
  ['4:30 pm', '16:30', true],
  ['112', '1-1-2', true],
  ['about 3 × 10⁹ m/s', '299,792,458 m/s', false],
  ['75%', 'two-thirds of them', false],
  ['1%', 'one of the longest', false],
  ['08:00', '08:30', false],
  ['4:30 pm', '04:30', false],
  ['300 m', '330 m', false],
  ['over 9,000 m', '8,848 m', false],
  ['8,849 m', '8,800 m', false],
  ['1890', '1889', false],
  ['5 MW', '5 mW', false],
  ['€4 million', '$4 million', false],
  ['-40 °C', '40 °C', false],
])('%s for %s: %s', (claimed, stated, expected) => {
  expect(same(claimed, stated)).toBe(expected);
});

test('a range shares its unit and scale', () => {
  expect(agrees(findFigures('10 million km')[0], findFigures('10 to 20 million km')[0])).toBe(true);
  expect(agrees(findFigures('1918')[0], findFigures('1914–18')[1])).toBe(true);
});

test('a number agrees with itself in any locale’s spelling', () => {
  const locales = fc.constantFrom('de', 'fr', 'es', 'pt', 'hi', 'en');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom(1, 10, 100), locales, (digits, divisor, locale) => {
      const value = digits / divisor;
      expect(same(`${value.toLocaleString(locale)} kg`, `${value.toLocaleString('en')} kg`, locale === 'en')).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

test('any text gives finite figures in order', () => {
  const pieces = fc.array(fc.constantFrom('1', '000', ',', '.', ' ', '-', 'km', 'million', 'two', '$', '٣', '%', 'to'));
  fc.assert(
    fc.property(pieces, (parts) => {
      const figures = findFigures(parts.join(''));
      expect(figures.flatMap(({ readings }) => readings).every(({ value }) => Number.isFinite(value))).toBe(true);
      expect(figures.map(({ start }) => start)).toEqual(figures.map(({ start }) => start).sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
