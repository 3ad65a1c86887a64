import { LRUCache } from 'lru-cache';
import { isStopWord, plainWord, stem, writtenWords } from '../../../base/language/words.ts';
import { isOrdinaryWord, otherWordsFor } from './dictionary.ts';
import type { IndexReader } from './index-file.ts';
import { MOST_WORDS } from './postings.ts';

export interface QueryWord {
  /** Its term, and those that count as the same. */
  forms: string[];
  /** Of each form, in each index. */
  postings: Map<IndexReader, Uint32Array[]>;
  /** Its IDF: the logarithm of how many sections there are to each one that has it. */
  rarity: number;
  /** It is no ordinary word, or the query gives it a capital. */
  isName: boolean;
}

const dictionary = new LRUCache<string, Pick<QueryWord, 'forms' | 'isName'>>({
  max: 5000,
  memoMethod: (plain) => ({ forms: [plain, ...otherWordsFor(plain)].map(stem), isName: !isOrdinaryWord(plain) }),
});

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

export const rarityOf = (words: QueryWord[]) => sum(words.map(({ rarity }) => rarity));

export const sectionCountOf = (indexes: IndexReader[]) =>
  sum(indexes.map((index) => index.sectionIds()).map(({ first, last }) => last - first + 1));

/** The words of a query that carry meaning, each once. */
export function wordsOf(query: string, indexes: IndexReader[]): QueryWord[] {
  const distinct = new Map<string, Pick<QueryWord, 'forms' | 'isName'>>();
  for (const [at, written] of writtenWords(query).entries()) {
    const plain = plainWord(written);
    if (isStopWord(plain) || distinct.size === MOST_WORDS) continue;
    const { forms, isName } = dictionary.memo(plain);
    distinct.set(stem(plain), { forms, isName: isName || (at > 0 && /^\p{Lu}/u.test(written)) });
  }
  const sections = sectionCountOf(indexes);
  return Array.from(distinct.values(), (word) => {
    const postings = new Map(indexes.map((index) => [index, word.forms.map(index.postingsOf)]));
    const count = sum(Array.from(postings.values(), (lists) => Math.max(...lists.map(({ length }) => length))));
    return { ...word, postings, rarity: Math.log(1 + sections / (count + 1)) };
  });
}
