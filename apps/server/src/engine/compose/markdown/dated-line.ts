import type { BlockOf } from '@visual-ai-answer/contract';
import { withoutEmphasis } from './inline.ts';

export type TimelineEvent = BlockOf<'timeline'>['payload']['events'][number];

/** The months' first letters in English, Spanish, French, German, Portuguese and Italian. */
const MONTH =
  '(?:jan|ene|gen|feb|f[eé]v|m[aä]r|a[pbv]r|ma[yig]|ju[nli]|giu|lug|a[ou]?g|août|se[pt]|o[ckut]t|nov|d[eéi][cz])\\p{L}{0,7}\\.?';
const VAGUE = '(?:c|ca|circa|about|around|early|mid|late|spring|summer|autumn|fall|winter|from|since|by|in)';
const ERA = '(?:BCE?|B\\.C\\.|CE|AD|A\\.D\\.|[av]\\. ?C(?:hr)?\\.|(?:million |billion )?years ago)';
const DAY = '\\d{1,2}(?:st|nd|rd|th|er|\\.)?';
const YEAR = '(?:1\\d|20|21)\\d\\d';
const POINT = [
  '\\d{4}-\\d\\d(?:-\\d\\d)?',
  '\\d{1,2}[./]\\d{1,2}[./]\\d{4}',
  `(?:${DAY}(?:[–-]${DAY})? (?:de )?)?${MONTH}(?: ${DAY}(?:[–-]${DAY})?,?)? (?:de )?\\d{3,4}`,
  `${DAY} (?:de )?${MONTH}`,
  `(?:January|February|March|April|May|June|July|August|September|October|November|December) ${DAY}`,
  `\\d[\\d,.]{0,9}(?: ?[–-] ?\\d[\\d,.]{0,9})? ?${ERA}`,
  'AD \\d{1,4}',
  `\\d{1,2}(?:st|nd|rd|th) century(?: ${ERA})?`,
  `${YEAR}(?:s|年(?:\\d{1,2}月)?(?:\\d{1,2}日)?)?`,
].join('|');
const DATE = `(?:${VAGUE}[. -]{1,2}|~ ?){0,2}(?:${POINT})(?:(?: ?[–—/-] ?| to )(?:${POINT}|\\d{2}|present|today))?`;
const datedStart = new RegExp(
  `^(?:\\*\\*(${DATE})[:：]?\\*\\* ?[:：–—-]?|(${DATE})(?: ?[:：]|\\s[–—-]|—(?!\\d)))\\s*`,
  'iu',
);

/** Words that a date can start with. */
export const dateWord = new RegExp(`^(?:${MONTH}|${VAGUE}|AD)$`, 'iu');

export const startsWithDate = (line: string) => datedStart.test(line);

/** A leading bold phrase names what follows it. */
export function splitLead(text: string): { lead?: string; rest: string } {
  const match = /^\*\*([^*]{1,120})(?:[:.]\*\*|\*\*(?: ?[:.]| [–—-]|$))\s*/.exec(text);
  return match ? { lead: withoutEmphasis(match[1] ?? ''), rest: text.slice(match[0].length) } : { rest: text };
}

export function readDatedLine(line: string): TimelineEvent | undefined {
  const match = datedStart.exec(line);
  if (!match) return undefined;
  const { lead, rest } = splitLead(line.slice(match[0].length));
  return { date: match[1] ?? match[2] ?? '', label: lead ?? rest, detail: lead ? rest : '' };
}
