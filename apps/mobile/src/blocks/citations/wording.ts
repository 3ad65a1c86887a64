import { instant, type Source, type Support } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** An ISO day or month as people write it. A year, or anything else, stays as it is. */
export function readableDate(date: string): string {
  const [iso, day] = /^\d{4}-\d\d(-\d\d)?(?=T|$)/.exec(date) ?? [];
  if (!iso || !isValid(parseISO(iso))) return date;
  return format(parseISO(iso), day ? 'd MMM yyyy' : 'MMM yyyy');
}

/** News is timed to the minute, which shows in the phone's zone. */
export function readableMoment(date: string): string {
  return instant.safeParse(date).success ? format(date, 'd MMM yyyy, HH:mm') : readableDate(date);
}

export function dateAndLicence({ date, licence }: Source): string {
  return [date ? readableDate(date) : 'Undated', licence && `Extract, ${licence}`].filter(Boolean).join(' · ');
}

export function evidenceName(source?: Source): string {
  return source ? `Source ${source.n}: ${source.title}` : 'Unsourced claim';
}

/** Says what was compared and no more: a passage can match a claim and still be wrong. */
export function checksMade({ found }: Support): string[] {
  const facts = (['figures', 'names'] as const).filter((kind) => found.includes(kind)).join(' and ');
  return [
    facts && `${facts.charAt(0).toUpperCase()}${facts.slice(1)} found in this passage`,
    found.includes('calculation') && 'A figure is worked out from the marked ones, and the arithmetic holds',
    found.includes('wording') && 'Its key words appear in this passage',
    found.includes('meaning') && 'A checking model read this passage as saying the same',
  ].filter((line): line is string => Boolean(line));
}

export interface Stretch {
  text: string;
  marked: boolean;
}

/** The passage in stretches. Given `context`, it is cut to about that many characters around the marks. */
export function markPassage(passage: string, marks: Support['marks'], context = Infinity): Stretch[] {
  const sorted = [...marks].sort(([a], [b]) => a - b);
  const from = passage.lastIndexOf(' ', (sorted[0]?.[0] ?? 0) - context) + 1;
  const space = passage.indexOf(' ', Math.max(context, ...sorted.map(([, end]) => end)) + context);
  const to = space < 0 ? passage.length : space;

  const stretches: Stretch[] = from > 0 ? [{ text: '… ', marked: false }] : [];
  let position = from;
  const addUpTo = (end: number, marked: boolean) => {
    if (end > position) stretches.push({ text: passage.slice(position, end), marked });
    position = Math.max(position, end);
  };
  for (const [start, end] of sorted) {
    addUpTo(start, false);
    addUpTo(end, true);
  }
  addUpTo(to, false);
  return to < passage.length ? [...stretches, { text: ' …', marked: false }] : stretches;
}
