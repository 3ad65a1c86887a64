import { localTimeAt } from '@visual-ai-answer/contract';
import { onOneLine } from '../../../base/language/sentences.ts';
import { regionOf, type Asked } from './card.ts';

const namedDays: [RegExp, string][] = [
  [/\bchristmas eve\b/i, '24 December'],
  [/\b(?:christmas|xmas)(?: day)?\b/i, '25 December'],
  [/\bnew year['’]?s eve\b/i, '31 December'],
  [/\bnew year(?:['’]?s(?: day)?)?/i, '1 January'],
  [/\bhalloween\b/i, '31 October'],
  [/\bvalentine['’]?s(?: day)?/i, '14 February'],
  [/\b(?:mañana|morgen|demain|amanhã|domani)(?!\p{L})/iu, 'tomorrow'],
  [/\bfrom today\b/i, 'from now'],
  [/\bnext week\b/i, 'Monday'],
  [/\b(?:this |the |at the )?weekend\b/i, 'Saturday'],
];

interface DateRead {
  /** yyyy-MM-dd. */
  date: string;
  /** The text without it. */
  rest: string;
}

/** The first day that a text names, in any usual spelling. 5/3 is read as the asker's region writes it. */
export async function readDate(
  text: string,
  { now, request }: Asked,
  { timeZone = request.timeZone ?? 'UTC', forward = true } = {},
): Promise<DateRead | undefined> {
  const chrono = await import('chrono-node/en');
  const parser = (regionOf(request.locale) ?? 'US') === 'US' ? chrono.casual : chrono.GB;
  const said = namedDays.reduce((rest, [name, day]) => rest.replace(name, day), text);
  // Noon of the asker's day, in this process's zone, which is the one that chrono counts days in.
  const today = new Date(`${localTimeAt(now.getTime(), timeZone).date}T12:00`);
  const [found] = parser.parse(said, today, { forwardDate: forward });
  if (!found) return undefined;
  const [year, month, day] = (['year', 'month', 'day'] as const).map((part) => found.start.get(part) ?? 1);
  const date = [String(year).padStart(4, '0'), ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  return { date, rest: onOneLine(said.replace(found.text, ' ')) };
}
