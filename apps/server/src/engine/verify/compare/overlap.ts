import type { Assertion } from './assertion.ts';
import type { Sentence } from './sentence.ts';

const CLOSEST = 12;
const PAIR_WORDS = 3;
/** A long page has nearly any word somewhere, so each further sentence counts for less. */
const SENTENCE_WORTH = [1, 0.7, 0.5, 0.5];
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

/** For each two words that follow each other in the claim, whether a sentence has them close together too. */
function pairsHeld(claim: Assertion, sentences: Sentence[], subject: Set<string>): boolean[] {
  const areClose = (a: string, b: string, { terms, words }: Sentence) =>
    terms.has(a) &&
    terms.has(b) &&
    words.some(
      ({ term }, at) =>
        term === a && words.slice(Math.max(0, at - PAIR_WORDS), at + PAIR_WORDS + 1).some((word) => word.term === b),
    );
  return claim.words
    .flatMap(({ term }) => (term && claim.wording.has(term) ? term : []))
    .flatMap((term, at, all) => {
      const next = all[at + 1];
      return next && !(subject.has(term) && subject.has(next))
        ? sentences.some((each) => areClose(term, next, each))
        : [];
    });
}

/**
 * The few sentences that hold most of the claim, and their share of it: half for its words, among which each detail
 * found counts as one, and half for its pairs of words.
 */
export function overlapOf(claim: Assertion, { sentences, heading }: Evidence, detailsFound: number) {
  const subject = claim.wording.intersection(heading.terms.union(claim.asked));
  const own = claim.wording.size - subject.size;
  const subjectWorth = Math.min(SUBJECT_WORTH.each, (SUBJECT_WORTH.most * Math.max(1, own)) / subject.size);
  const weigh = (terms: Set<string>) =>
    terms.values().reduce((sum, term) => sum + (subject.has(term) ? subjectWorth : 1), 0);

  const chosen: Sentence[] = [];
  let [missing, held] = [claim.wording, detailsFound];
  for (const worth of SENTENCE_WORTH) {
    const { item, score } = best(sentences, ({ terms }) => weigh(missing.intersection(terms)));
    if (!item || score === 0) break;
    held += worth * score;
    missing = missing.difference(item.terms);
    chosen.push(item);
  }
  held += weigh(missing.intersection(heading.terms)) / 2;
  const ofWords = held / (weigh(claim.wording) + detailsFound || 1);
  const pairs = pairsHeld(claim, sentences, subject);
  const ofPairs =
    pairs.length > 0 ? (pairs.filter(Boolean).length + detailsFound) / (pairs.length + detailsFound) : ofWords;
  return { share: (ofWords + ofPairs) / 2, sentences: chosen };
}
