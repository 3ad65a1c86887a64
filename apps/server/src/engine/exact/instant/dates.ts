import type { Asker } from '../card.ts';
import { daysApart, namedDay, todayOf } from '../dates.ts';
import { readDay } from './read-day.ts';
import { wholeText, type Reader } from './reader.ts';

const COUNT =
  '(?:how many (?:days|weeks)|how long|(?:number of )?days|weeks)(?: (?:are there|is it|are left|left|has it been|have passed))?';
const span = wholeText(
  `${COUNT} (?:until|till?|to) (?<to>.+)`,
  `${COUNT} (?:since|ago was) (?<from>.+)`,
  `${COUNT} (?:between|from) (?<from>.+?) (?:and|to|until) (?<to>.+)`,
);
const oneDay = wholeText(
  '(?:what|which) (?:day(?: of the week)?|weekday|date) (?:is|(?<past>was)|will)(?: it)?(?: be)? (?:on )?(?<day>.+?)(?: be| fall)?(?: on)?',
  String.raw`(?:what(?: is|['’]?s) |when is )?(?:the date )?(?<day>\d+ (?:days?|weeks?|months?) (?:from|after|before) .+|\d+ (?:days|weeks) ago)`,
);

async function readSpan(words: { from?: string; to?: string }, asker: Asker) {
  const today = todayOf(asker);
  const endsNow = !words.to || /^(?:today|now)$/i.test(words.to);
  // A year that only the end has is the start's too.
  const year = /\b\d{4}\b/.test(words.from ?? '') ? undefined : /\b\d{4}\b/.exec(words.to ?? '')?.[0];
  const start = (text: string) => readDay(text, asker, endsNow ? 'last' : 'next');
  const inThatYear = words.from && year ? await start(`${words.from} ${year}`) : undefined;
  const from = inThatYear ?? (words.from ? await start(words.from) : today);
  if (!from) return undefined;
  // An end without a year is the first such day after the start.
  const isRelative = /\b(?:today|now|tomorrow|yesterday|next|last|this|ago|in)\b/i.test(words.to ?? '');
  const atStart = { ...asker, now: new Date(from), timeZone: 'UTC' };
  if (Number.isNaN(atStart.now.getTime())) return undefined;
  const to = words.to ? await readDay(words.to, isRelative ? asker : atStart, 'next') : today;
  return to && from <= to ? daysApart(from, to, asker) : undefined;
}

export const readDates: Reader = async (text, asker) => {
  const ends = span(text);
  if (ends) return readSpan(ends, asker);
  const { day, past } = oneDay(text) ?? {};
  const date = day && (await readDay(day, asker, past ? 'last' : 'next'));
  if (!date) return undefined;
  // "5 days before Christmas" would count from the nearer one, which may be over.
  const mayBeNextYear = !past && /\b(?:from|after|before)\b(?!.*\d{4})/i.test(day) && date < todayOf(asker);
  return mayBeNextYear ? undefined : namedDay(date, day, asker);
};
