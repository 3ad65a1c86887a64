import { regionOf, type Asker } from '../card.ts';
import { dayOf, noonOf, todayOf } from '../dates.ts';

const namedDays: [RegExp, string][] = [
  [/\bchristmas eve\b/i, '24 December'],
  [/\b(?:christmas|xmas)(?: day)?\b/i, '25 December'],
  [/\bnew year['’]?s eve\b/i, '31 December'],
  [/\bnew year(?:['’]?s(?: day)?)?/i, '1 January'],
  [/\bhalloween\b/i, '31 October'],
  [/\bvalentine['’]?s(?: day)?/i, '14 February'],
  [/^(?:hoy|heute)$/i, 'today'],
  [/^(?:mañana|morgen|demain)$/i, 'tomorrow'],
  [/\bfrom today\b/i, 'from now'],
];

/**
 * As yyyy-MM-dd, if the words are one day and nothing else: "March" and "the May Revolution" are not.
 * A day without its year or week is the `next` or the `last` such day. 5/3 is read as the asker's region writes it.
 */
export async function readDay(text: string, asker: Asker, which: 'next' | 'last'): Promise<string | undefined> {
  const chrono = await import('chrono-node/en');
  const parser = ['US', ''].includes(regionOf(asker)) ? chrono.casual : chrono.GB;
  const said = namedDays.reduce((rest, [name, day]) => rest.replace(name, day), text);
  const today = todayOf(asker);
  const [found] = parser.parse(said, noonOf(today), { forwardDate: which === 'next' });
  if (!found || found.end || !/^(?:the)? ?$/i.test(said.replace(found.text, ''))) return undefined;
  const { start } = found;
  // "Next Friday" is this week's to some and next week's to others.
  const isLaterThisWeek = (start.get('weekday') || 7) > (noonOf(today).getDay() || 7);
  if (/\bnext\b/i.test(said) && start.isCertain('weekday') && isLaterThisWeek) return undefined;
  if (!start.isCertain('day') && !start.isCertain('weekday') && !/\d (?:months?|years?)\b/i.test(said))
    return undefined;

  const noon = noonOf(today);
  noon.setFullYear(start.get('year') ?? NaN, (start.get('month') ?? NaN) - 1, start.get('day') ?? NaN);
  if (Number.isNaN(noon.getTime())) return undefined;
  if (which === 'last' && dayOf(noon) > today && !start.isCertain('year')) {
    if (start.isCertain('day')) noon.setFullYear(noon.getFullYear() - 1);
    else noon.setDate(noon.getDate() - 7);
  }
  return dayOf(noon);
}
