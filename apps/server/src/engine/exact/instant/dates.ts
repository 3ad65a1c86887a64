import type { Asker } from '../card.ts';
import { dayAfter, daysApart, namedDay, todayOf } from '../dates.ts';
import { readDay, readStart } from './read-day.ts';
import { WHAT_IS, wholeText, type Reader } from './reader.ts';

const COUNT =
  '(?:(?:how many |number of )?(?:days|(?<weeks>weeks))|how long)(?: (?:are there|is it|are left|left|has it been|have passed))?';
const span = wholeText(
  `${COUNT} (?:until|till?|to) (?<to>.+)`,
  `${COUNT} (?:since|ago was) (?<from>.+)`,
  `${COUNT} (?:between|from) (?<from>.+?) (?:and|to|until) (?<to>.+)`,
);
const oneDay = wholeText(
  '(?:what|which) (?:day(?: of the week)?|weekday|date) (?:is|(?<past>was)|will)(?: it)?(?: be)? (?:on )?(?<day>.+?)(?: be| fall)?(?: on)?',
  String.raw`(?:when is |${WHAT_IS})(?:the date )?(?<day>\d+ (?:days?|weeks?|months?) (?:from|after|before) .+|\d+ (?:days|weeks) ago)`,
);
const LENGTH = String.raw`(?<count>\d+|an?|one) (?<unit>day|week|month|year)s?`;
const step = wholeText(
  `${LENGTH} (?:from|after|(?<back>before)) (?<from>.+)`,
  `${LENGTH} (?<back>ago)`,
  `in ${LENGTH}`,
);
const lengths: Partial<Record<string, { days?: number; months?: number }>> = {
  day: { days: 1 },
  week: { days: 7 },
  month: { months: 1 },
  year: { months: 12 },
};

type Words = Partial<Record<string, string>>;

async function readSpan(words: Words, asker: Asker) {
  const today = todayOf(asker);
  const endsNow = !words.to || /^(?:today|now)$/i.test(words.to);
  // A year that only the end has is the start's too.
  const year = /\b\d{4}\b/.test(words.from ?? '') ? undefined : /\b\d{4}\b/.exec(words.to ?? '')?.[0];
  const start = (text: string) => (endsNow ? readDay(text, asker, 'last') : readStart(text, asker));
  const inThatYear = words.from && year ? await start(`${words.from} ${year}`) : undefined;
  const from = inThatYear ?? (words.from ? await start(words.from) : today);
  if (!from) return undefined;
  // An end without a year is the first such day after the start.
  const isRelative = /\b(?:today|now|tomorrow|yesterday|next|last|this)\b/i.test(words.to ?? '');
  const atStart = { ...asker, now: new Date(from), timeZone: 'UTC' };
  if (Number.isNaN(atStart.now.getTime())) return undefined;
  const to = words.to ? await readDay(words.to, isRelative ? asker : atStart, 'next') : today;
  return to && from < to ? daysApart(from, to, asker, words.weeks ? 'weeks' : 'days') : undefined;
}

async function readStep({ count, unit = '', back, from = 'today' }: Words, isPast: boolean, asker: Asker) {
  const start = await (isPast ? readDay(from, asker, 'last') : readStart(from, asker));
  const times = (/\d/.test(count ?? '') ? Number(count) : 1) * (back ? -1 : 1);
  const { days = 0, months = 0 } = lengths[unit.toLowerCase()] ?? {};
  return start ? dayAfter(start, { days: days * times, months: months * times }, asker) : undefined;
}

export const readDates: Reader = async (text, asker) => {
  const ends = span(text);
  if (ends) return readSpan(ends, asker);
  const { day, past } = oneDay(text) ?? {};
  if (!day) return undefined;
  const stepped = step(day);
  if (stepped) return readStep(stepped, Boolean(past), asker);
  const date = await readDay(day, asker, past ? 'last' : 'next');
  return date ? namedDay(date, day, asker) : undefined;
};
