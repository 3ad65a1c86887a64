import { shorten } from '../../../text/sentences.ts';

export interface Event {
  sentence: string;
  /** As the sentence writes it. */
  date: string;
  /** Negative before Christ. A month adds a fraction. */
  year: number;
  label: string;
}

const LABEL_CHARS = 170;
const months = 'January February March April May June July August September October November December'.split(' ');
const ERA = '(?:BCE?|CE|AD)';
const DAY = String.raw`(?:(?:\d{1,2} )?(?:${months.join('|')})(?: \d{1,2},)? )`;
const notAYear = String.raw`(?![\d%]|,\d| (?:km|m|ft|metres|meters|feet|miles|people|years|men|soldiers)\b)`;
const datePattern = new RegExp(
  [
    String.raw`\b\d{1,2}(?:st|nd|rd|th)[ -]century(?: ${ERA})?\b`,
    String.raw`\b${DAY}?(?<![\d,.])(?:\d{1,2},\d{3}|\d{1,4}) ${ERA}\b|\bAD \d{1,4}\b`,
    String.raw`\b${DAY}?(?<![\d,.$£€])(?:1\d|20)\d\ds?\b${notAYear}`,
    String.raw`(?<=\b[Ii]n )[3-9]\d\d(?=[,.] )`,
  ].join('|'),
  'g',
);
/** Dates a count, or a scholar's opinion, not an event. */
const noEvent =
  /\b(?:as of|population|census|estimated?|ranked|per capita|GDP|historians?|scholars?|proponents|argue[sd]|according to|production of|produced|^the (?:work|book))\b/i;

export function yearOf(date: string): number {
  const number = Number(
    date
      .replace(/(?<=\d),(?=\d)/, '')
      .match(/\d+/g)
      ?.at(-1),
  );
  const year = date.includes('century') ? number * 100 - 50 : number;
  return (date.includes('BC') ? -year : year) + (months.findIndex((month) => date.includes(month)) + 1) / 13;
}

export function withoutAsides(sentence: string): string {
  return sentence.replace(/ ?\([^()]*\)/g, '').replace(/ ?\([^()]*\)/g, '');
}

/** A life's first sentence gives its ends in brackets. */
export function lifeEvents(sentence: string): Event[] {
  const [, brackets = ''] = /\((.*)\),? (?:[^()]{0,80}, )?(?:was|is)\b/.exec(sentence) ?? [];
  const dates = brackets.replace(/\b(\d+)(?= ?[–-] ?\d+ (BCE?)\b)/, '$1 $2').match(datePattern) ?? [];
  if (dates.length !== (/\bborn\b/.test(brackets) && dates.length < 2 ? 1 : 2)) return [];
  return dates.map((date, index) => ({ sentence, date, year: yearOf(date), label: index === 0 ? 'Born' : 'Died' }));
}

export function eventIn(sentence: string): Event[] {
  const plain = withoutAsides(sentence);
  const [date] = plain.match(datePattern) ?? [];
  if (!date || noEvent.test(plain) || plain.search(datePattern) > LABEL_CHARS - 20) return [];
  const label = plain.replace(new RegExp(`^(?:In|On) (?:the )?${date},? (.)`), (_, first: string) =>
    first.toUpperCase(),
  );
  return [{ sentence, date, year: yearOf(date), label: shorten(label.replace(/\.$/, ''), LABEL_CHARS) }];
}
