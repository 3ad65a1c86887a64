import { daysBetween, localTimeAt } from '@visual-ai-answer/contract';
import { lifetimes } from '../../lifetimes.ts';
import { firstMatch, resultBlock, type Asked, type Card, type Exact } from './card.ts';
import { readDate } from './read-date.ts';

/** Earlier dates are usually given in the Julian calendar, whose weekdays differ. */
const GREGORIAN_SINCE = '1752-09-14';
const COUNT =
  '(?:how many (?:days|weeks)|how long|(?:number of )?days|weeks)(?: (?:are there|is it|are left|left|has it been|have passed))?';
const spans = [
  `^${COUNT} (?:until|till?|to|before) (?<to>.+)$`,
  `^${COUNT} (?:since|ago was) (?<from>.+)$`,
  `^${COUNT} (?:between|from) (?<from>.+?) (?:and|to|until) (?<to>.+)$`,
].map((source) => new RegExp(source, 'i'));
const days = [
  /^(?:what|which) (?:day(?: of the week)?|weekday|date) (?:is|(?<past>was)|will)(?: it)?(?: be)? (?:on )?(?<day>.+?)(?: be| fall)?(?: on)?$/i,
  /^(?:what(?: is|['’]?s) |when is )?(?:the date )?(?<day>\w+ (?:days?|weeks?|months?) (?:from|after|before) .+|\w+ (?:days|weeks) ago)$/i,
];

/** Only if the words are nothing but a day: "the May Revolution" is not. */
async function dayIn(text: string, asked: Asked, forward: boolean): Promise<string | undefined> {
  const read = await readDate(text, asked, { forward });
  return read && /^(?:the)?$/i.test(read.rest) ? read.date : undefined;
}

function written(date: string, { request }: Asked): string {
  return new Date(date).toLocaleDateString(request.locale ?? 'en-GB', { timeZone: 'UTC', dateStyle: 'full' });
}

function spanOf(from: string, to: string, asked: Asked): Exact {
  const count = Math.abs(daysBetween(from, to));
  const counted = (amount: number, unit: string) => `${amount.toLocaleString('en')} ${unit}${amount === 1 ? '' : 's'}`;
  const weeks =
    count < 7 ? undefined : [counted(Math.floor(count / 7), 'week'), count % 7 && counted(count % 7, 'day')];
  const range = [from, to]
    .sort()
    .map((date) => written(date, asked))
    .join(' to ');
  return {
    sentence: `It is **${counted(count, 'day')}** from ${range}.`,
    blocks: [resultBlock('clock', range, counted(count, 'day'), weeks?.filter(Boolean).join(' and '))],
    lifetimeMs: lifetimes.aboutNow,
  };
}

export const datesCard: Card = async (asked) => {
  const today = localTimeAt(asked.now.getTime(), asked.request.timeZone ?? 'UTC').date;
  const span = firstMatch(spans, asked.text);
  if (span) {
    const from = span.from ? await dayIn(span.from, asked, span.to !== undefined) : today;
    // An end without a year is the first such day after the start.
    const start = {
      ...asked,
      now: new Date(`${from ?? today}T12:00Z`),
      request: { ...asked.request, timeZone: 'UTC' },
    };
    const to = span.to
      ? await dayIn(span.to, /\b(?:today|now|tomorrow)\b/i.test(span.to) ? asked : start, true)
      : today;
    if (!from || !to) return undefined;
    // "Since Christmas" means the last one.
    const isAhead = !span.to && from > today && !/\d{4}/.test(span.from ?? '');
    return spanOf(isAhead ? `${Number(from.slice(0, 4)) - 1}${from.slice(4)}` : from, to, asked);
  }
  const { day, past } = firstMatch(days, asked.text) ?? {};
  const date = day && (await dayIn(day, asked, !past && !/\b(?:ago|before)\b/.test(day)));
  if (!date || date < GREGORIAN_SINCE) return undefined;
  return {
    sentence: `That ${date < today ? 'was' : 'is'} **${written(date, asked)}**.`,
    blocks: [resultBlock('clock', day, written(date, asked))],
    lifetimeMs: lifetimes.aboutNow,
  };
};
