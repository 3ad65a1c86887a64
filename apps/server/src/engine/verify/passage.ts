import type { Source } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import type { Figure } from '../../base/language/figures/figures.ts';
import { findClaimFigures } from '../../base/language/figures/notations.ts';
import { sentenceSpans } from '../../base/language/sentences.ts';
import { isStopWord } from '../../base/language/words.ts';
import { tokenize, type Token } from './tokens.ts';
import { commonness } from '../../base/language/vocabulary.ts';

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

/** Keys that no single word gives: "NASA" or "WWI" for its long form, "May" for 2024-05-01, "August" for "Aug". */
function impliedKeys(text: string, tokens: Token[]): string[] {
  const initials = tokens
    .map((token) => (token.keys.length === 0 ? '' : token.capital ? token.plain[0] : ' '))
    .join('');
  const acronyms = initials
    .split(' ')
    .filter((run) => run.length > 1)
    .flatMap((run) => [...run].flatMap((_, at) => [2, 3, 4, 5].map((length) => `=${run.slice(at, at + length)}`)));
  const months = Array.from(text.matchAll(/\b\d{4}-(0[1-9]|1[0-2])\b/g), ([, month]) =>
    monthName.format(new Date(`2000-${month}`)),
  );
  const shortMonths = [...months, ...tokens.filter((token) => token.capital).map((token) => token.plain)].flatMap(
    (word) => monthKey(word) ?? [],
  );
  const numbered = Array.from(text.matchAll(/\b([A-Z])[a-z]+ ([A-Z])[a-z]+ (I{1,3})\b/g)).flatMap(
    ([, first, second, numeral = '']) =>
      [numeral, numeral.length].map((number) => `=${first}${second}${number}`.toLowerCase()),
  );
  return [...acronyms, ...numbered, ...shortMonths];
}

export function monthKey(word: string): string | undefined {
  const month =
    /^(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/i;
  return month.test(word) ? `#${word.slice(0, 3).toLowerCase()}` : undefined;
}

export function stretchOf(text: string, english: boolean): Stretch {
  const tokens = tokenize(text);
  const keys = new Set(impliedKeys(text, tokens));
  for (const token of tokens) for (const key of token.keys) keys.add(key);
  return { text, tokens, keys, figures: findClaimFigures(text, english) };
}

function looksEnglish(text: string): boolean {
  const lowerCase = text.slice(0, 1500).match(/(?<!\p{L})[\p{Ll}\p{Lo}]{2,}/gu) ?? [];
  // A list of facts, such as "Capital: Berlin. Area: 357,114 km²", shows its language only in its labels.
  const labels = text.slice(0, 1500).match(/\p{L}{2,}(?=: )/gu) ?? [];
  const sample = lowerCase.length < labels.length ? labels.map((label) => label.toLowerCase()) : lowerCase;
  const reaches = (share: number, test: (word: string) => boolean) =>
    sample.filter(test).length >= sample.length * share;
  return reaches(0.3, isStopWord) || reaches(0.6, (word) => commonness(word) !== undefined);
}

/** A passage that many ask about at once is read once. Entries go soon, so an idle server holds none. */
const readings = new LRUCache<string, (Stretch & { start: number })[]>({
  maxSize: 100_000,
  sizeCalculation: (_, text) => text.length + 1,
  ttl: 5_000,
  ttlAutopurge: true,
  memoMethod: (text) => {
    const english = looksEnglish(text);
    return sentenceSpans(text).map((span) => ({ ...stretchOf(span.text, english), start: span.start }));
  },
});

/** Each part is read when it is first needed: most claims need only the passage that they cite. */
export function indexPassage({ n, title, publisher, date, passage: text }: Omit<Source, 'url'>): IndexedPassage {
  let english: boolean | undefined;
  let heading: Stretch | undefined;
  let sentences: Sentence[] | undefined;
  return {
    n,
    text,
    get english() {
      return (english ??= looksEnglish(text));
    },
    get heading() {
      return (heading ??= stretchOf([title, publisher, date?.slice(0, 10)].filter(Boolean).join('. '), this.english));
    },
    get sentences() {
      return (sentences ??= readings.memo(text).map((stretch) => ({ ...stretch, passage: this })));
    },
  };
}
