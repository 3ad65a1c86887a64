import { isStopWordIn } from '../../base/language/stop-words.ts';
import { stem, words } from '../../base/language/words.ts';
import { DAY } from '../../base/time.ts';

export const KEEP_MS = 7 * DAY;
export const MOST_ARTICLES = 12_000;

/** An article as its feed gave it, in plain text. Its lists are separated by spaces. */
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
  /** When the server first had it in this wording. */
  arrivedAt: string;
  language: string;
  /** Its topics and regions. */
  sections: string;
  /** From `termsOf`, so that only the worker ever has to read the text. */
  titleTerms: string;
  summaryTerms: string;
  /** What its headline names: countries by their codes, anything else by its terms. */
  names: string;
  /** The codes of all the countries that it mentions. */
  countries: string;
}

/** Words that outlets use in turn for one thing. */
const sameAs = new Map(
  Object.entries({ quake: 'earthquake', blast: 'explosion', blaze: 'fire', hurt: 'injured', wounded: 'injured' }).map(
    ([word, usual]) => [stem(word), stem(usual)],
  ),
);

/** The stems of the words that carry meaning, in order. */
export function termsOf(text: string, language: string): string[] {
  return words(text)
    .filter((word) => !isStopWordIn(language, word))
    .map(stem)
    .map((term) => sameAs.get(term) ?? term);
}

export function splitList(list: string): string[] {
  return list ? list.split(' ') : [];
}
