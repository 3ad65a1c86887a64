import { terms } from '../../../base/language/words.ts';
import { namesOf, type EntryDetails, type Section } from './index-file.ts';
import { rarityOf, type QueryWord } from './query-words.ts';

/** Which of a query's words a section bears out. */
export interface Match {
  held: QueryWord[];
  /** Those that make up a name of its entry, in full. */
  naming: QueryWord[];
  /** The entry's first lines, which say what it is, have the whole query. */
  isDescribed: boolean;
}

const OPENING_CHARS = 240;

export const among = (words: QueryWord[], found: string[]) =>
  words.filter(({ forms }) => forms.some((form) => found.includes(form)));

/** An ordinary word does not name a town or a film that is called after it: "split", "mobile". */
function wordsNaming(name: string, words: QueryWord[], text: string, { titles = [] }: EntryDetails): QueryWord[] {
  const own = [...new Set(terms(name))];
  const said = among(words, own);
  if (said.length < own.length) return [];
  const isMeant = said.length > 1 || said[0]?.isName || titles.includes(name) || text.includes(name.toLowerCase());
  return isMeant ? said : [];
}

/** `indexed` are the words that the index lists for the section. */
export function matchOf(words: QueryWord[], indexed: QueryWord[], section: Section, entry: EntryDetails): Match {
  const { text, isFirst } = section;
  const names = namesOf(entry).map((name) => wordsNaming(name, words, text, entry));
  const [naming = []] = names.sort((a, b) => rarityOf(b) - rarityOf(a));
  const unindexed = () => (naming.length > 0 ? [...new Set([...naming, ...among(words, terms(text))])] : []);
  const held = entry.isFoundByNameOnly ? unindexed() : indexed;
  const hasAll = (some: QueryWord[]) => some.length === words.length && words.length > 1;
  const isDescribed = isFirst === 1 && hasAll(held) && hasAll(among(words, terms(text.slice(0, OPENING_CHARS))));
  return { held, naming, isDescribed };
}
