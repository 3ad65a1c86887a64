import { daysBetween } from '@visual-ai-answer/contract';
import type { Asker } from '../card.ts';
import { dayOf, noonOf, todayOf } from '../dates.ts';

const namedDays: [RegExp, string][] = [
  [/\bchristmas eve\b/i, '24 December'],
  [/\b(?:christmas|xmas)(?: day)?\b/i, '25 December'],
  [/\bnew year['’]?s eve\b/i, '31 December'],
  [/\bnew year(?:['’]?s(?: day)?)?/i, '1 January'],
  [/\bhalloween\b/i, '31 October'],
  [/\bvalentine['’]?s(?: day)?/i, '14 February'],
  [/^(?:hoy|heute|now)$/i, 'today'],
  [/^(?:mañana|morgen|demain)$/i, 'tomorrow'],
];

/** The library's tags for a part of a day. */
const timeOfDay = /Time|tonight|evening/;

/** 5/3 is read in the order of the asker's locale. One that starts with the year does not tell, so both are tried. */
async function parsersFor({ locale = 'en' }: Asker) {
  const { casual: monthFirst, GB: dayFirst } = await import('chrono-node/en');
  const first = new Intl.DateTimeFormat(locale).formatToParts(0)[0]?.type;
  return first === 'month' ? [monthFirst] : first === 'day' ? [dayFirst] : [monthFirst, dayFirst];
}

type Parser = Awaited<ReturnType<typeof parsersFor>>[number];

function parseDay(parser: Parser, said: string, today: string, which: 'next' | 'last'): string | undefined {
  const [found] = parser.parse(said, noonOf(today), { forwardDate: which === 'next' });
  if (!found || found.end || !/^(?:the)? ?$/i.test(said.replace(found.text, ''))) return undefined;
  const { start } = found;
  const tags = [...found.tags()].join();
  // The library steps past the end of a short month, so it may step by one day only.
  if (timeOfDay.test(tags) || (tags.includes('relativeDate') && !/^the day (?:after|before) /i.test(said)))
    return undefined;
  const weekday = start.isCertain('weekday') ? start.get('weekday') : null;
  // On its own a weekday must be written out: the SAT and the Sun are not days.
  if (!start.isCertain('day') && (weekday === null || !/day\b/i.test(said))) return undefined;
  // "Next Friday" is this week's to some and next week's to others.
  if (/\bnext\b/i.test(said) && weekday !== null && (weekday || 7) > (noonOf(today).getDay() || 7)) return undefined;

  const noon = noonOf(today);
  noon.setFullYear(start.get('year') ?? NaN, (start.get('month') ?? NaN) - 1, start.get('day') ?? NaN);
  if (Number.isNaN(noon.getTime())) return undefined;
  if (which === 'last' && dayOf(noon) > today && !start.isCertain('year')) {
    if (start.isCertain('day')) noon.setFullYear(noon.getFullYear() - 1);
    else noon.setDate(noon.getDate() - 7);
  }
  const isAsWritten = weekday === null ? start.get('day') === noon.getDate() : weekday === noon.getDay();
  return isAsWritten ? dayOf(noon) : undefined;
}

/**
 * As yyyy-MM-dd, if the words are one day and nothing else: "March" and "the May Revolution" are not.
 * A day without its year or week is the `next` or the `last` such day.
 */
export async function readDay(text: string, asker: Asker, which: 'next' | 'last'): Promise<string | undefined> {
  // In the past, a date without its year is often an event's name, as 9/11 is.
  if (which === 'last' && /^\d+\/\d+$/.test(text)) return undefined;
  const said = namedDays.reduce((rest, [name, day]) => rest.replace(name, day), text);
  const days = (await parsersFor(asker)).map((parser) => parseDay(parser, said, todayOf(asker), which));
  return new Set(days).size === 1 ? days[0] : undefined;
}

/** A day to count from, where nothing says whether it is over. It has two readings if the last such day is the nearer. */
export async function readStart(text: string, asker: Asker): Promise<string | undefined> {
  const [next, last] = [await readDay(text, asker, 'next'), await readDay(text, asker, 'last')];
  const today = todayOf(asker);
  return next && last && (next === last || daysBetween(today, next) < daysBetween(last, today)) ? next : undefined;
}
