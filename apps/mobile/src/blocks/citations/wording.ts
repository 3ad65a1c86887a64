import { instant, plainInline, type Claim, type Source, type Support } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { citationLabel, isPicture } from '../attachments/labels';
import type { Evidence } from './context';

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

function sourceName(source: Source): string {
  const { n, title, page } = source;
  if (isPicture(source)) return `Source: the photo ${title}`;
  return page ? `${citationLabel(source)} of ${title}` : `Source ${n}: ${title}`;
}

export const evidenceName = ({ source, unchecked }: Evidence) =>
  sourceName(source) + (unchecked ? ', not confirmed' : '');

export const callableName = (phone: string) => `${phone}, phone number`;
export const unfoundName = (words: string) => `${words}, not found in the sources`;

export function claimInWords({ labels = [], text }: Claim): string {
  // Emphasis may reach over several sentences, and leave half of its marks in this one.
  return plainInline([labels.join(', '), text].filter(Boolean).join(': ')).replaceAll('**', '');
}

export function reasonForDoubt({ support, unfound, conflict }: Claim): string {
  if (unfound) return `No source gives ${unfound.map((words) => `“${words}”`).join(' or ')} for this.`;
  if (conflict) return 'A source says something else.';
  return support.length > 0
    ? 'The check could not tell whether the source that it cites says this.'
    : 'No source was found to say this.';
}

/** Says what was compared and no more: a passage can match a claim and still be wrong. */
export function checksMade({ found }: Support): string[] {
  const facts = (['figures', 'names'] as const).filter((kind) => found.includes(kind)).join(' and ');
  return [
    facts && `${facts.charAt(0).toUpperCase()}${facts.slice(1)} found in this passage`,
    found.includes('calculation') && 'A figure is worked out from the marked ones, and the arithmetic holds',
    found.includes('wording') && 'Its key words appear in this passage',
    found.includes('meaning') && 'The AI read these words as saying the same',
  ].filter((line): line is string => Boolean(line));
}

export interface Stretch {
  text: string;
  marked: boolean;
}

/** Of the words between marks, those that lead into a mark or out of it. */
function shortened(text: string, context: number, side: { afterMark: boolean; beforeMark: boolean }): string {
  const head = side.afterMark ? (text.slice(0, context).split('\n')[0] ?? '') : '';
  const tail = side.beforeMark ? (text.slice(-context).split('\n').at(-1) ?? '') : '';
  if (text.slice(head.length, text.length - tail.length).trim() === '') return text;
  const wholeWords = [
    head.length < context ? head : head.replace(/ \S*$/, ''),
    tail.length < context ? tail : tail.replace(/^\S* /, ''),
  ];
  return `${wholeWords[0]}${side.afterMark ? ' ' : ''}…${side.beforeMark ? ' ' : ''}${wholeWords[1]}`;
}

/** A passage without marks opens at about the length of one with them. */
const OPENING_CONTEXTS = 4;

/** What is only a little longer stays whole. */
const openingOf = (text: string, length: number) =>
  text.length <= 1.5 * length ? text : `${text.slice(0, length).replace(/\s+\S{0,30}$|[\ud800-\udbff]$/, '')} …`;

/** The passage in stretches. Given `context`, only about that many characters are kept on each side of each mark, or else its start. */
export function markPassage(passage: string, marks: Support['marks'], context?: number): Stretch[] {
  const stretches: Stretch[] = [];
  let position = 0;
  const addUpTo = (end: number, marked: boolean) => {
    if (end > position) stretches.push({ text: passage.slice(position, end), marked });
    position = Math.max(position, end);
  };
  for (const [start, end] of [...marks].sort(([a], [b]) => a - b)) {
    addUpTo(start, false);
    addUpTo(end, true);
  }
  addUpTo(passage.length, false);
  if (!context) return stretches;
  if (marks.length === 0) return [{ text: openingOf(passage, OPENING_CONTEXTS * context), marked: false }];
  return stretches.map(({ text, marked }, at) => {
    const side = { afterMark: at > 0, beforeMark: at < stretches.length - 1 };
    return { marked, text: marked ? text : shortened(text, context, side) };
  });
}

function wordsFor({ source: { n }, claim, phone, quoted }: Evidence): Partial<Support> {
  if (claim?.conflict?.n === n) return { quote: claim.conflict.quote.replace(/^…|…$/g, '') };
  return phone ?? claim?.support.find((each) => each.n === n) ?? { quote: quoted };
}

/** A source's passage with the words that bear on the claim. Words from elsewhere in its page stand before it. */
export function passageFor(evidence: Evidence): { passage: string; marks: Support['marks'] } {
  const { passage } = evidence.source;
  const { marks = [], quote } = wordsFor(evidence);
  if (!quote) return { passage, marks };
  const whole = passage.includes(quote) ? passage : `${quote}\n\n${passage}`;
  const [shift, at] = [whole.length - passage.length, whole.indexOf(quote)];
  return {
    passage: whole,
    marks: [[at, at + quote.length], ...marks.map(([start, end]): [number, number] => [start + shift, end + shift])],
  };
}
