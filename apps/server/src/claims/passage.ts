import type { Source } from '@visual-ai-answer/contract';
import { findFigures, type Figure } from '../quantities/figures.ts';
import { sentenceSpans } from '../text/sentences.ts';
import { tokenize, type Token } from './tokens.ts';
import { commonness } from './vocabulary.ts';

/** A stretch of a source, ready to be compared. Offsets count from the start of `text`. */
export interface Stretch {
  text: string;
  tokens: Token[];
  keys: Set<string>;
  figures: Figure[];
}

export interface Sentence extends Stretch {
  passage: IndexedPassage;
  /** Where it starts in the passage. */
  start: number;
}

export interface IndexedPassage {
  n: number;
  text: string;
  english: boolean;
  /** The title, publisher and date, which hold for every sentence. */
  heading: Stretch;
  sentences: Sentence[];
}

const monthName = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

/** Keys that no single word gives: "NASA" for its long form, "May" for 2024-05-01, "August" for "Aug". */
function impliedKeys(text: string, tokens: Token[]): string[] {
  const initials = tokens
    .map((token) => (token.keys.length === 0 ? '' : token.capital ? token.plain[0] : ' '))
    .join('');
  const acronyms = initials
    .split(' ')
    .flatMap((run) => [...run].flatMap((_, at) => [2, 3, 4, 5].map((length) => `=${run.slice(at, at + length)}`)));
  const months = Array.from(text.matchAll(/\b\d{4}-(0[1-9]|1[0-2])\b/g), ([, month]) =>
    monthName.format(new Date(`2000-${month}`)),
  );
  const shortMonths = [...months, ...tokens.filter((token) => token.capital).map((token) => token.plain)].flatMap(
    (word) => monthKey(word) ?? [],
  );
  return [...acronyms, ...shortMonths];
}

export function monthKey(word: string): string | undefined {
  const month =
    /^(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/i;
  return month.test(word) ? `#${word.slice(0, 3).toLowerCase()}` : undefined;
}

export function stretchOf(text: string, english: boolean): Stretch {
  const tokens = tokenize(text);
  const keys = new Set([...tokens.flatMap((token) => token.keys), ...impliedKeys(text, tokens)]);
  return { text, tokens, keys, figures: findFigures(text, english) };
}

function looksEnglish(text: string): boolean {
  const lowerCase = text.slice(0, 1500).match(/(?<!\p{L})[\p{Ll}\p{Lo}]{2,}/gu) ?? [];
  return lowerCase.filter((word) => commonness(word) !== undefined).length >= lowerCase.length * 0.6;
}

export function indexPassage({ n, title, publisher, date, passage: text }: Omit<Source, 'url'>): IndexedPassage {
  const english = looksEnglish(text);
  const heading = stretchOf([title, publisher, date?.slice(0, 10)].filter(Boolean).join('. '), english);
  const passage: IndexedPassage = { n, text, english, heading, sentences: [] };
  passage.sentences = sentenceSpans(text).map((span) => ({
    ...stretchOf(span.text, english),
    passage,
    start: span.start,
  }));
  return passage;
}
