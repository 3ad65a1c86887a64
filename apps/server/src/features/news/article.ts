import { isStopWordIn } from '../../base/language/stop-words.ts';
import { stem, words } from '../../base/language/words.ts';
import { DAY, HOUR } from '../../base/time.ts';

/** A story is one of today's while its latest report is younger than this. */
export const TODAY_MS = 36 * HOUR;
export const KEEP_MS = 7 * DAY;
export const MOST_ARTICLES = 12_000;

/** An article as its feed gave it, in plain text. */
export interface Report {
  id: string;
  /** The feed's id. */
  feed: string;
  publisher: string;
  url: string;
  title: string;
  /** The first sentences of the feed's description; may be empty. */
  summary: string;
  imageUrl: string | null;
  publishedAt: string;
  /** From `termsOf`, so that only the worker ever has to read the text. */
  titleTerms: string;
  summaryTerms: string;
}

export interface Article extends Report {
  storyId: string;
  /** The lead gives the story its title. A copy repeats an earlier article's text. */
  role: 'lead' | 'report' | 'copy';
}

/** Words that outlets use in turn for one thing. */
const sameAs = new Map(
  Object.entries({ quake: 'earthquake', blast: 'explosion', blaze: 'fire', hurt: 'injured', wounded: 'injured' }).map(
    ([word, usual]) => [stem(word), stem(usual)],
  ),
);

/** The stems of the words that carry meaning, in order, separated by spaces. */
export function termsOf(text: string, language: string): string {
  return words(text)
    .filter((word) => !isStopWordIn(language, word))
    .map(stem)
    .map((term) => sameAs.get(term) ?? term)
    .join(' ');
}

export function splitTerms(terms: string): string[] {
  return terms ? terms.split(' ') : [];
}

export function oldestFirst(a: Pick<Report, 'id' | 'publishedAt'>, b: Pick<Report, 'id' | 'publishedAt'>): number {
  if (a.publishedAt !== b.publishedAt) return a.publishedAt < b.publishedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}
