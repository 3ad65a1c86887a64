import { findFigures } from '../../../base/language/figures/figures.ts';
import { lifetimes } from '../../lifetimes.ts';
import { resultBlock, type Card, type Exact } from './card.ts';
import { groupsWithDots } from './conversion.ts';

const asking =
  /^(?:what(?: is|['’]?s| does)|how much is|calc(?:ulate)?|compute|solve|work out|find|cu[aá]nto es|combien font|was ist) (?:the )?| ?=$| equals?$/gi;

const shares: Record<string, number> = {
  half: 2,
  third: 3,
  quarter: 4,
  fourth: 4,
  fifth: 5,
  sixth: 6,
  eighth: 8,
  tenth: 10,
};
const listed = (numbers: string) => numbers.split(/,? and |, | (?=\d)/);

/** Turns a sum in words into one in symbols, in this order. One whose result is a percentage ends in "as %". */
const wordings: [RegExp, string | ((...parts: string[]) => string)][] = [
  [/ ?per ?cent(?:age)?\b/g, '%'],
  [/^what% of (.+) is (.+)$/, '$2 ÷ $1 × 100 as %'],
  [/^(.+?) (?:is what%|as a%) of (.+)$/, '$1 ÷ $2 × 100 as %'],
  [/^(.+?)(?: out of |\/)(.+?) (?:as a|as|in|to)%$/, '$1 ÷ $2 × 100 as %'],
  [/^% (?:change|increase) from (.+) to (.+)$/, '($2 − $1) ÷ $1 × 100 as %'],
  [/^% decrease from (.+) to (.+)$/, '($1 − $2) ÷ $1 × 100 as %'],
  [/^(?:an? )?(.+%) (?:off|discount)(?: of| on)? (.+)$/, '$2 − $1'],
  [/^(.+) with (?:an? )?(.+%) (?:off|discount)$/, '$1 − $2'],
  [/^(.+) (?:with|plus|\+) (?:an? )?(.+%) (?:tip|tax|vat)$/, '$1 + $2'],
  [/^(?:an? )?(.+%) (?:tip|tax|vat) (?:on|for|of) (?:an? )?(.+?)(?: bill)?$/, '$1 × $2'],
  [/^(?:average|mean) of (.+)$/, (_, all = '') => `(${listed(all).join(' + ')}) ÷ ${listed(all).length}`],
  [/^(?:sum of|add) (.+)$/, (_, all = '') => listed(all.replace(' to ', ' and ')).join(' + ')],
  [/^subtract (.+) from (.+)$/, '$2 − $1'],
  [/^multiply (.+) (?:by|and) (.+)$/, '$1 × $2'],
  [/^(?:divide|split) (.+?) (?:(?:by|between|among|into) (.+?)(?: people)?|(\w+) ways)$/, '$1 ÷ $2$3'],
  [
    /\b(?:(?:an?|one)[ -]|(\w+)[ -](?=\w+s ))?(half|third|quarter|fourth|fifth|sixth|eighth|tenth)s? of\b/g,
    (_, count = '1', share = '') => `${count} ÷ ${shares[share]} ×`,
  ],
  [/^(?:double|twice) /, '2 × '],
  [/^triple /, '3 × '],
  [/(%|\/\d+) (?:of|on|de|von)\b/g, '$1 ×'],
  [/\bsquare root(?: of)?\b|\bsqrt(?: of)?/g, '√'],
  [/\bcube root(?: of)?\b|\bcbrt/g, '∛'],
  [/\bpi\b/g, 'π'],
  [/ squared\b|²/g, '^2'],
  [/ cubed\b|³/g, '^3'],
  [/ factorial\b/g, '!'],
  [/\b(?:raised )?to the power(?: of)?\b|\*\*/g, '^'],
  [/\bto the (\d+)(?:st|nd|rd|th)(?: power)?\b/g, '^ $1'],
  [/(?<=\d)e(-?\d+)\b/g, '×10^$1'],
  [/\bplus\b|\bmás\b/g, '+'],
  [/\bminus\b|\bmenos\b|[-–]/g, '−'],
  [/\b(?:times|multiplied by|por|fois|mal)\b|(?<![a-z])x(?![a-z])|[*·]/g, '×'],
  [/\b(?:divided by|over)\b|\//g, '÷'],
  [/(?<=\d)(?=[×÷+−])|(?<=[×÷+])(?=\S)|(?<=\d ?−)(?=\S)/g, ' '],
];

/** Dates, years, phone numbers and names such as 9/11, 24/7 and 4x4 are written like sums. */
const lookalike = /^(?:\d+([-/])\d+\1\d+|\d{3,4}[-–]\d{2,4}|9\/11|24\/7|4x4|20\/20|50\/50|7-11|\+[\d ()-]+)$/i;

/** "1,200", "2.5 million" and "twelve" as plain digits, and 1.200,5 too where that is how numbers are written. */
function withPlainNumbers(written: string, locale?: string): string {
  const text = groupsWithDots(locale)
    ? written.replace(/(?<=\d)\.(?=\d{3}\b)/g, '').replace(/(?<=\d),(?=\d)/g, '.')
    : written;
  return findFigures(text)
    .filter(({ start, end, unit }) => !unit && !/^[\d.]+$/.test(text.slice(start, end)))
    .reduceRight((rest, { start, end, readings }) => rest.slice(0, start) + readings[0]?.value + rest.slice(end), text);
}

/** A tip or tax is money, and comes with the total. */
function billOf(expression: string, bill: number, charge: number, locale = 'en'): Exact {
  const [added = '', total] = [charge, bill + charge].map((amount) =>
    amount.toLocaleString(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  );
  return {
    sentence: `${expression} is **${added}**, which makes ${total} in all.`,
    blocks: [resultBlock('calculator', expression, added, `${total} in all`)],
    lifetimeMs: lifetimes.lasting,
  };
}

export const arithmeticCard: Card = async ({ text, request: { locale } }) => {
  const written = text.replace(asking, '').toLowerCase();
  if (lookalike.test(written)) return undefined;
  const symbolic = wordings.reduce(
    (rest, [words, symbols]) =>
      typeof symbols === 'string' ? rest.replace(words, symbols) : rest.replace(words, symbols),
    written.replace(/\p{Sc}| (?:dollars|euros|pounds)\b/gu, ''),
  );
  const [sum = '', unit = ''] = symbolic.split(' as ');
  if (!/[+−×÷^√∛!(]/.test(sum) || !/^%?$/.test(unit)) return undefined;
  const expression = withPlainNumbers(sum, locale);
  if (/[^\d\s.+−×÷^√∛π%!()]/.test(expression) || !/[\d)%π] ?[+−×÷^!(]|[√∛]/.test(expression)) return undefined;

  const { evaluate, formatResult } = await import('./expression.ts');
  const result = evaluate(expression);
  if (!result) return undefined;
  if (!result.isFinite()) {
    return { sentence: `${expression} has no result that can be shown: it is undefined or too large.` };
  }
  const [, bill] = /^[\d.]+% × ([\d.]+)$/.exec(expression) ?? [];
  if (bill && /tip|tax|vat/.test(written)) return billOf(expression, Number(bill), result.toNumber(), locale);
  const { digits, isExact } = formatResult(result, groupsWithDots(locale));
  return {
    sentence: `${bill ? expression.replace('×', 'of') : expression} ${isExact ? '=' : '≈'} **${digits}${unit}**`,
    blocks: [resultBlock('calculator', expression, digits + unit)],
    lifetimeMs: lifetimes.lasting,
  };
};
