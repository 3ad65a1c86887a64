import type { Assertion } from './assertion.ts';
import type { Sentence } from './sentence.ts';

const CLOSEST = 16;
/** A long page has nearly any word somewhere, so a claim may rest on only a few sentences, and the last count for less. */
const SENTENCE_WORTH = [1, 1, 0.5, 0.5];
/** Naming the subject proves little. */
export const SUBJECT_WORTH = 0.25;

/** What a claim is compared with. */
export interface Evidence {
  sentences: Sentence[];
  /** Titles, publishers and dates, which every sentence is read under. */
  heading: Sentence;
}

export function best<Item>(items: Item[], scoreOf: (item: Item) => number): { item?: Item; score: number } {
  let top: { item?: Item; score: number } = { score: 0 };
  for (const item of items) {
    const score = scoreOf(item);
    if (top.item === undefined || score > top.score) top = { item, score };
  }
  return top;
}

export function countIn(wanted: Iterable<string>, sentence?: Sentence): number {
  let count = 0;
  for (const term of wanted) if (sentence?.terms.has(term)) count++;
  return count;
}

/** The sentences that have most of the claim's words and numbers. Only these are read closely, however long the page. */
export function closestTo(claim: Assertion, sentences: Sentence[]): Sentence[] {
  const numbers = claim.text.match(/\d+(?:[.,]\d+)*/g) ?? [];
  const scored = sentences.map((sentence) => {
    const shared = countIn(claim.terms, sentence) + numbers.filter((number) => sentence.text.includes(number)).length;
    return {
      sentence,
      score: shared + countIn(claim.about, sentence) / 3 + countIn(claim.terms, sentence.previous) / 3,
    };
  });
  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, CLOSEST)
    .map(({ sentence }) => sentence);
}

/** The few sentences that hold most of the claim, and their share of its words, among which each detail found is one. */
export function overlapOf(claim: Assertion, { sentences, heading }: Evidence, detailsFound: number) {
  const worthOf = (term: string) => (heading.terms.has(term) || claim.asked.has(term) ? SUBJECT_WORTH : 1);
  const weigh = (terms: Set<string>) => terms.values().reduce((sum, term) => sum + worthOf(term), 0);

  const chosen: Sentence[] = [];
  let missing = claim.wording;
  let held = detailsFound + weigh(missing.intersection(heading.terms));
  for (const worth of SENTENCE_WORTH) {
    const { item, score } = best(sentences, ({ terms }) => weigh(missing.intersection(terms)));
    if (!item || score === 0) break;
    held += worth * weigh(missing.intersection(item.terms).difference(heading.terms));
    missing = missing.difference(item.terms);
    chosen.push(item);
  }
  return { sentences: chosen, share: held / (detailsFound + weigh(claim.wording) || 1) };
}
