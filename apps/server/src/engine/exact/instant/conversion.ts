import { Ambiguous, NoCard, NoResult } from '../card.ts';
import { convert } from '../convert.ts';
import { currenciesNamed } from '../currency-names.ts';
import { isEverydayUnit } from '../unit-names.ts';
import type { Conversion } from '../units.ts';
import { withPlainNumbers } from './plain-numbers.ts';
import { wholeText, type Reader } from './reader.ts';

const AMOUNT = String.raw`(?<minus>-|minus )?(?:(?:(?<whole>\d+) )?(?<over>\d+)/(?<under>\d+)|(?<digits>\d*\.?\d+))`;
const quantity = wholeText(
  String.raw`(?<sign>[a-z]{0,2}\p{Sc}|[a-z]{3}|rs\.?) ?${AMOUNT}(?: (?<unit>\D+))?`,
  String.raw`${AMOUNT} ?(?<unit>[a-z]+ |['’′] ?|ft|st|lb)(?:and )?(?<rest>\d*\.?\d+) ?(?<restUnit>\D+)?`,
  String.raw`${AMOUNT} ?(?:(?:of )?an? )?(?<unit>[^\d ].*)`,
  String.raw`(?:(?<half>half) an? |an? |one )?(?<unit>\D.*)`,
);
const howMany = wholeText(
  'how (?:many|much) (?<to>.+?) (?:are there in|are in|is in|is|are|in|to|make|per) (?<source>.+)',
  '(?<source>.+) (?:is|are|equals?) how (?:many|much) (?<to>.+)',
  '(?<source>[a-z]{3}) ?/ ?(?<to>[a-z]{3})',
);
const asking =
  /^(?:convert|what(?: is|['’]?s)|how much (?:is|are))(?: the)? |(?: (?:exchange )?rate)?(?: today| now)?$/gi;

function conversionOf(source: string, to: string): Conversion[] {
  const { sign, minus, whole = 0, over, under, digits, half, unit, rest, restUnit } = quantity(source.trim()) ?? {};
  const from = (unit ?? sign)?.trim();
  // "$20 CAD" names one currency twice; "top 10 miles" is no amount.
  const agree = !sign || !unit || currenciesNamed(sign).codes.includes(currenciesNamed(unit).usual ?? '');
  if (!from || !agree) return [];
  // After a number, am and pm are times of day, and Gb is as often a gigabyte unless the other side minds its case.
  if (/^[ap]m$/.test(from) || (/^[KMGT]b$/.test(from) && !/[A-Z]/.test(to))) return [];
  // Without a number, "link to chain" is about other things than surveyors' units.
  if (!over && !digits && !isEverydayUnit(from) && currenciesNamed(from).codes.length === 0) return [];
  // People write 5.10 for five foot ten, and 2.30 for two and a half hours.
  if (/\.(?:[1-5]0|11)$/.test(digits ?? '') && /^(?:f(?:ee|oo)?t|h(?:ou)?rs?)$/i.test(from)) return [];
  const size = over ? Number(whole) + Number(over) / Number(under) : Number(digits ?? (half ? 0.5 : 1));
  const more = rest ? { rest: { amount: Number(rest), unit: restUnit } } : {};
  return [{ amount: minus ? -size : size, from, to: to.trim().replace(/^an? /i, ''), ...more }];
}

/** Each way to part the text: "12 in in cm" has two. */
function conversionsIn(typed: string): Conversion[] {
  const { source, to } = howMany(typed) ?? {};
  const text = typed.replace(asking, '').replace(/ ?(?:->|→|=) ?/, ' to ');
  const splits = Array.from(text.matchAll(/(?= (to|in|into|as|en|a|em) )/gi), ({ index, 1: word = '' }) =>
    conversionOf(text.slice(0, index), text.slice(index + word.length + 2)),
  );
  return [...(source && to ? conversionOf(source, to) : []), ...splits.flat()];
}

export const readConversion: Reader = async (text, asker, { rates }) => {
  for (const conversion of conversionsIn(withPlainNumbers(text, asker))) {
    try {
      return await convert(conversion, asker, rates);
    } catch (error) {
      if (error instanceof Ambiguous || error instanceof NoResult || !(error instanceof NoCard)) throw error;
    }
  }
  return undefined;
};
