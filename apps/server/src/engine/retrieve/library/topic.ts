import { terms } from '../../../base/language/words.ts';
import { namesOf, type EntryDetails } from './index-file.ts';
import { rarityOf, type QueryWord } from './query-words.ts';

/** Which of a query's words a section bears out. */
export interface Match {
  held: QueryWord[];
  /** Those that make up a name of its entry, in full. */
  naming: QueryWord[];
}

/** Of the query's whole rarity. */
const LEAST_SHARE = 0.5;
/** What it counts for when a title is the whole query. */
const TITLE_RARITY = 8;
/** How far evidence must be above what some section would have by chance, on the scale of rarity. */
const MARGIN = 3;

const among = (words: QueryWord[], found: string[]) =>
  words.filter(({ forms }) => forms.some((form) => found.includes(form)));

/** An ordinary word does not name a town or a film that is called after it: "split", "mobile". */
function wordsNaming(name: string, words: QueryWord[], text: string): QueryWord[] {
  const own = [...new Set(terms(name))];
  const said = among(words, own);
  const isOnlyAWord = said.length === 1 && !said[0]?.isName && !text.includes(name.toLowerCase());
  return said.length < own.length || isOnlyAWord ? [] : said;
}

/** `indexed` are the words that the index lists for the section. */
export function matchOf(words: QueryWord[], indexed: QueryWord[], text: string, entry: EntryDetails): Match {
  const names = namesOf(entry).map((name) => wordsNaming(name, words, text));
  const [naming = []] = names.sort((a, b) => rarityOf(b) - rarityOf(a));
  if (!entry.isFoundByNameOnly) return { held: indexed, naming };
  const inText = naming.length > 0 ? among(words, terms(text)) : [];
  return { held: [...new Set([...naming, ...inText])], naming };
}

/**
 * A section is on the topic when it has most of the query, and chance does not explain that. A few common words
 * meet somewhere in any large library; names and titles do not, so they count again.
 */
export function isOnTopic({ held, naming }: Match, words: QueryWord[], sectionCount: number): boolean {
  const whole = rarityOf(words);
  const names = held.filter(({ isName }) => isName);
  const evidence = rarityOf(held) + rarityOf(names) + (TITLE_RARITY * rarityOf(naming)) / whole;
  return rarityOf(held) >= LEAST_SHARE * whole && evidence >= Math.log(sectionCount) + MARGIN;
}
