import { findFigures } from '../../../base/language/figures/figures.ts';

interface Conversion {
  amount: number;
  from: string;
  to: string;
}

const fractions: Record<string, number> = {
  '½': 0.5,
  '¼': 0.25,
  '¾': 0.75,
  '⅓': 1 / 3,
  '⅔': 2 / 3,
  half: 0.5,
  a: 1,
  an: 1,
  the: 1,
};
const AMOUNT = String.raw`(?:\d+ )?\d+/\d+|-?\d[\d,. ]*(?:thousand|million|billion|lakhs?|crores?|bn\b|k\b(?= ?[\p{L}\p{Sc}]))?|-?\.\d+|[½¼¾⅓⅔]|(?:half|an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?:[ -](?:one|two|three|four|five|six|seven|eight|nine))?)(?: hundred| thousand| million)?\b`;
const quantity = new RegExp(
  String.raw`^([a-z]{0,3}\$|\p{Sc}|(?:[a-z]{3}|rs\.?)(?= ?\d[\d,. ]*$))? ?(?:minus )?(${AMOUNT})? ?(?:(?:of )?an? |of )?(.*)$`,
  'iu',
);

/** Whether the locale writes 1.500 for fifteen hundred. */
export function groupsWithDots(locale = 'en'): boolean {
  return (1500000).toLocaleString(locale).includes('.') || (1.5).toLocaleString(locale).includes(',');
}

function amountOf(written: string, locale?: string): number | undefined {
  const [, whole = '0', over, under] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(written) ?? [];
  if (over) return Number(whole) + Number(over) / Number(under);
  if (/[⅓⅔]/.test(written)) return fractions[written];
  const [first = '', ...scale] = written.toLowerCase().split(' ');
  const plain = first in fractions ? [fractions[first], ...scale].join(' ') : written.replace(/^(-?)\./, '$10.');
  const [figure, another] = findFigures(plain, !groupsWithDots(locale));
  const reading = groupsWithDots(locale) && plain.includes(',') ? figure?.readings.at(-1) : figure?.readings[0];
  return reading && !another ? reading.value * (written.startsWith('-') ? -1 : 1) : undefined;
}

/** Each way to read "5 km in miles", "how many feet are in a mile" or "$20 to euros". */
export function readConversions(typed: string, locale?: string): Conversion[] {
  const text = typed
    .replaceAll('−', '-')
    .replace(/ ?(?:->|→|=(?: ?\?| how many)?) ?| (?:is|are|equals?) how (?:many|much) /i, ' to ')
    .replace(/^([a-z]{3}) ?\/ ?([a-z]{3})\b/i, '$1 to $2')
    .replace(/(?<=\d)['’](?=\d{3}\b)/g, '')
    .replace(/(?<=\p{Sc}[\d.]+)m\b/iu, ' million')
    .replace(/(?<=\p{Sc}[\d.]+)k\b/iu, ' thousand')
    .replace(/(?<=\d)k(?= (?:in|to) mi)/i, ' km')
    .replace(/(?<=\d)m(?= (?:dollars|euros|yen|usd|eur|gbp)\b)/i, ' million')
    .replace(/\b(\w+) and a half\b/i, (all, whole: string) => `${(amountOf(whole) ?? NaN) + 0.5}`.replace('NaN', all))
    .replace(
      /(\d) ?([½¼¾⅓⅔])/g,
      (_, whole: string, part: string) => `${whole} ${part.normalize('NFKC').replace('⁄', '/')}`,
    );
  const howMany = /^how (?:many|much) (.+?) (?:are there in|are in|is in|is|are|in|to|make|per|for) (.+)$/i.exec(text);
  const rest = text.replace(
    /^(?:convert|change|what(?: is|['’]?s)|how \w+ (?:is|are))(?: the)? |(?:exchange )?rate (?:of |from )?| (?:(?:exchange |conversion )?rate|conversion|converter)(?: today)?$| worth(?= in )/gi,
    '',
  );
  const splits = Array.from(rest.matchAll(/(?= (to|in|into|as|en|a|em) )/gi), ({ index, 1: word = '' }) => [
    rest.slice(0, index),
    rest.slice(index + word.length + 2),
  ]);

  return [...(howMany ? [[howMany[2], howMany[1]]] : []), ...splits].flatMap(([source = '', to = '']) => {
    const [, symbol, written, unit = ''] = quantity.exec(source.trim()) ?? [];
    const amount = written === undefined ? 1 : amountOf(written.trim(), locale);
    if (amount === undefined || !Number.isFinite(amount)) return [];
    return [{ amount: /^minus /i.test(source) ? -amount : amount, from: unit.trim() || (symbol ?? ''), to: to.trim() }];
  });
}

/** Two decimals, or more where a small amount needs them. */
export function formatAmount(value: number, locale = 'en'): string {
  return value.toLocaleString(locale, {
    maximumFractionDigits: 2,
    maximumSignificantDigits: 4,
    roundingPriority: 'morePrecision',
  });
}
