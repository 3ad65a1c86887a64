import { wordList } from '../../../base/language/vocabulary.ts';
import { stem } from '../../../base/language/words.ts';
import { splitList, type Report } from '../../../engine/feeds/report.ts';

/** From a term's number to its weight. */
export type Vector = Map<number, number>;
export type Worded = Pick<Report, 'titleTerms' | 'summaryTerms'>;

const TITLE_WEIGHT = 2;
/** A word this far into the summary counts half. */
const HALF_WEIGHT_AT = 20;
/** A term that no other article has says little about what this one is unlike. */
const LONE_TERM_SHARE = 0.7;
/** Every article is taken to hold one more rare word, so that a very short one does not match on nothing. */
const UNSEEN_TERMS = 1;

/** A few articles cannot tell which words are common, so counts start from those of this many imagined ones. */
const IMAGINED_ARTICLES = 1000;
const imaginedCounts = () =>
  new Map([
    ...wordList(20).map((familiar) => [stem(familiar), 3] as const),
    ...wordList(10).map((common) => [stem(common), 15] as const),
  ]);

/** TF-IDF vectors of about length one. */
export function vectorsOf(articles: Worded[]): Vector[] {
  const vocabulary = new Map<string, { number: number; articles: number }>();

  const vectors = articles.map(({ titleTerms, summaryTerms }) => {
    const counts: Vector = new Map();
    function add(term: string, weight: number): void {
      let entry = vocabulary.get(term);
      if (!entry) vocabulary.set(term, (entry = { number: vocabulary.size, articles: 0 }));
      const count = counts.get(entry.number) ?? 0;
      if (count === 0) entry.articles++;
      counts.set(entry.number, count + weight);
    }
    for (const term of splitList(titleTerms)) add(term, TITLE_WEIGHT);
    splitList(summaryTerms).forEach((term, at) => add(term, HALF_WEIGHT_AT / (HALF_WEIGHT_AT + at)));
    return counts;
  });

  const imagined = imaginedCounts();
  const rarity = (holders: number) => Math.log((articles.length + IMAGINED_ARTICLES) / holders);
  const rarities = Array.from(
    vocabulary,
    ([term, entry]) =>
      rarity(entry.articles + (imagined.get(term) ?? 1)) * (entry.articles === 1 ? LONE_TERM_SHARE : 1),
  );
  for (const vector of vectors) {
    let squares = UNSEEN_TERMS * rarity(1) ** 2;
    vector.forEach((count, term) => (squares += count * (rarities[term] ?? 0) ** 2));
    vector.forEach((count, term) => vector.set(term, Math.sqrt(count / squares) * (rarities[term] ?? 0)));
  }
  return vectors;
}

/** The dot product, and the most that one term gives to it. */
export function overlapOf(a: Vector, b: Vector): { total: number; largest: number } {
  if (a.size > b.size) return overlapOf(b, a);
  let total = 0;
  let largest = 0;
  // Few terms are shared, and reading only their weights is faster.
  for (const term of a.keys()) {
    const other = b.get(term);
    if (other === undefined) continue;
    const product = other * (a.get(term) ?? 0);
    total += product;
    if (product > largest) largest = product;
  }
  return { total, largest };
}

export function addTo(sum: Vector, vector: Vector): void {
  vector.forEach((weight, term) => sum.set(term, weight + (sum.get(term) ?? 0)));
}
