import type { Support } from '@visual-ai-answer/contract';
import type { Assertion } from './assertion.ts';
import { detailsOf } from './details.ts';
import { closestTo, countIn, overlapOf, type Evidence } from './overlap.ts';
import { placeAll, type Placing } from './placing.ts';
import { isReversedBy } from './reversal.ts';
import type { Sentence } from './sentence.ts';
import { isWorkedOut, type Given } from './worked-out.ts';

/** The share of its words that the sources must have for a claim to keep the citation that the model gave it. */
const KEEPS_CITATION = 0.5;
/** A rival that fits this well counts even against the user's own figure or name: the premise was false. */
const OVERRULING_FIT = 2;

export interface Comparison {
  /** How much of the claim's wording the evidence has, from 0 to 1. */
  share: number;
  /** The sentences that the claim rests on, best first. */
  sentences: Sentence[];
  found: Support['found'];
  /** The figures and names that the evidence does not have for this. */
  faults: Placing[];
  /** It has a figure or name that the evidence lacks but need not have, such as the user's own. */
  takesForGranted: boolean;
  /** A sentence that says the reverse. */
  reversal?: Sentence;
}

export function compare(claim: Assertion, whole: Evidence, given: Given): Comparison {
  const evidence = { ...whole, sentences: closestTo(claim, whole.sentences) };
  const placings = placeAll(detailsOf(claim), claim, evidence);
  const placed = placings.filter(({ status }) => status === 'found');
  const unplaced = placings.filter(({ status }) => status !== 'found');
  const workedOut = unplaced.filter(
    ({ detail }) => detail.figure && isWorkedOut(detail.figure, claim, evidence.sentences, given),
  );
  const isExcused = ({ detail, fit }: Placing) =>
    fit < OVERRULING_FIT &&
    !(claim.isBare && placings.length === 1) &&
    (detail.isOptional || given.sentences.some((sentence) => detail.placesIn(sentence).length > 0));
  const faults = unplaced.filter((placing) => !workedOut.includes(placing) && !isExcused(placing));

  // A figure is not among the words, and a name in a title counts for little there, though it may be the answer.
  const isNews = ({ detail }: Placing) =>
    detail.figure ??
    (detail.kind === 'names' &&
      claim.asked.size > 0 &&
      !claim.isAsked(detail) &&
      detail.placesIn(whole.heading).length > 0);
  const overlap = overlapOf(claim, evidence, placed.filter(isNews).length + workedOut.length);
  const holders = placed.flatMap(({ detail, sentence }) => ((detail.figure ?? claim.isBare) && sentence) || []);
  // A sentence that only names the subject shows a reader nothing.
  const beyondSubject = claim.wording.difference(whole.heading.terms);
  const telling = [
    ...overlap.sentences.filter((each) => !claim.isBare && countIn(beyondSubject, each) > 0),
    ...holders,
  ];
  const [closest] = overlap.sentences;
  const found = new Set<Support['found'][number]>(placed.map(({ detail }) => detail.kind));
  if (workedOut.length > 0) found.add('calculation');
  if (!claim.isBare) found.add('wording');
  return {
    share: overlap.share,
    sentences: telling.length > 0 ? [...new Set(telling)] : overlap.sentences,
    found: [...found],
    faults,
    takesForGranted: unplaced.length > faults.length + workedOut.length,
    reversal: closest && claim.language === 'en' && isReversedBy(claim, closest) ? closest : undefined,
  };
}

export function bearsOut({ share, faults, reversal }: Comparison, needed = KEEPS_CITATION): boolean {
  return share >= needed && faults.length === 0 && !reversal;
}
