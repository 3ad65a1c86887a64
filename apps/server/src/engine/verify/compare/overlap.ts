import type { Assertion } from './assertion.ts';
import type { Sentence } from './sentence.ts';

const CLOSEST = 16;
/** A long page has nearly any word somewhere, so a claim may rest on only this many sentences. */
const MOST_SENTENCES = 4;
/** Naming the subject proves little: what each of its words counts for, and all of them together against the other words. */
const SUBJECT_WORTH = { each: 0.4, most: 0.5 };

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
  const subject = claim.wording.intersection(heading.terms.union(claim.asked));
  const own = claim.wording.size - subject.size;
  const subjectWorth = Math.min(SUBJECT_WORTH.each, (SUBJECT_WORTH.most * Math.max(1, own)) / subject.size);
  const weigh = (terms: Set<string>) =>
    terms.values().reduce((sum, term) => sum + (subject.has(term) ? subjectWorth : 1), 0);

  const chosen: Sentence[] = [];
  let missing = claim.wording;
  while (chosen.length < MOST_SENTENCES) {
    const { item, score } = best(sentences, ({ terms }) => weigh(missing.intersection(terms)));
    if (!item || score === 0) break;
    missing = missing.difference(item.terms);
    chosen.push(item);
  }
  const lacking = missing.difference(heading.terms);
  const held = weigh(claim.wording.difference(lacking)) + detailsFound;
  return { share: held / (held + lacking.size || 1), sentences: chosen };
}
