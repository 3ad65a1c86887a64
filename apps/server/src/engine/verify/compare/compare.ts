import type { Support } from '@visual-ai-answer/contract';
import type { Assertion } from './assertion.ts';
import { detailsOf, type Detail } from './details.ts';
import { closestTo, countIn, overlapOf, type Evidence } from './overlap.ts';
import { placeAll, RIVAL_FIT, type Placing } from './placing.ts';
import { isReversedBy } from './reversal.ts';
import type { Sentence } from './sentence.ts';
import { mayBeSpeltOut } from './translation.ts';
import { isSum, isWorkedOut, type Given } from './worked-out.ts';

/** The share of its words that the sources must have for a claim to keep the model's citation, in doubt, and to be found. */
const LEAST_SHARE = { doubted: 0.4, found: 0.6 };
/** The chances of being said of the same thing below which a figure or name is a fault, and is in doubt. */
const LEAST_CHANCE = { sentence: { doubted: 0.38, found: 0.6 }, bare: { doubted: 0.5, found: 0.65 } };
/** A rival that fits this well counts even against the user's own figure or name: the premise was false. */
export const OVERRULING_FIT = 2;
/** A sentence with less of the claim's words may well be saying the reverse of something else. */
const REVERSING_SHARE = 0.5;

export interface Comparison {
  /** How much of the claim's wording the evidence has, from 0 to 1. */
  share: number;
  /** The sentences that the claim rests on, best first. */
  sentences: Sentence[];
  found: Support['found'];
  placings: Placing[];
  /** The figures and names that the evidence does not have for this. */
  faults: Placing[];
  /** Nothing rules the claim out, but the evidence has few of its words, or may say them of something else. */
  isUnsure: boolean;
  /** It has a figure or name that the evidence lacks but need not have, such as the user's own. */
  takesForGranted: boolean;
  /** A sentence that says the reverse. */
  reversal?: Sentence;
}

/** Whether another name of the claim stands in this one's place, word for word. Two of these have changed places. */
const isDisplaced = ({ detail, contest }: Placing) =>
  detail.kind === 'names' &&
  contest?.rivals.some(({ isTaken, run }) => isTaken > 0 && contest.own.every((own) => own.run < run));

export function compare(claim: Assertion, whole: Evidence, given: Given): Comparison {
  const evidence = { ...whole, sentences: closestTo(claim, whole.sentences) };
  const placings = placeAll(detailsOf(claim), claim, evidence);
  const least = LEAST_CHANCE[claim.answersQuestion ? 'bare' : 'sentence'];
  const placed = placings.filter(({ chance }) => chance >= least.found);
  const unplaced = placings.filter(({ chance }) => chance < least.found);
  const mayBeSum = ({ detail }: Placing) => detail.figure !== undefined && isSum(detail.figure, evidence.sentences);
  const workedOut = unplaced
    .filter(({ detail }) => detail.figure && isWorkedOut(detail.figure, claim, evidence.sentences, given))
    .filter((placing) => !(placing.contest && mayBeSum(placing)));
  const isGiven = ({ detail }: Placing) => given.sentences.some((sentence) => detail.placesIn(sentence).length > 0);
  const isExcused = (placing: Placing) =>
    placing.fit < OVERRULING_FIT &&
    !(claim.isBare && placings.length === 1) &&
    (placing.detail.isOptional || isGiven(placing));
  // The source may have it in other words, or the answer may have worked it out in several steps.
  const mayBeRight = ({ detail: { figure }, contest, fit }: Placing) =>
    figure && fit < RIVAL_FIT && (mayBeSpeltOut(figure, evidence.sentences) || (given.hasFigures && !contest));
  const doubted = unplaced.filter((placing) => !workedOut.includes(placing) && !isExcused(placing));
  const faults = doubted.filter((placing) => placing.chance < least.doubted && !mayBeRight(placing));

  // A figure is not among the words, and a name in a title counts for little there, though it may be the answer.
  const mayBeAnswer = (detail: Detail) =>
    claim.asked.size > 0 && !claim.isAsked(detail) && detail.placesIn(whole.heading).length > 0;
  const isNews = ({ detail, chance }: Placing) => chance >= least.doubted && (detail.figure ?? mayBeAnswer(detail));
  const { sentences, share } = overlapOf(claim, evidence, placings.filter(isNews).length + workedOut.length);
  const holders = placed.flatMap(({ detail, sentence }) => ((detail.figure ?? claim.isBare) && sentence) || []);
  // A sentence that only names the subject shows a reader nothing.
  const beyondSubject = claim.wording.difference(whole.heading.terms);
  const telling = [...sentences.filter((each) => !claim.isBare && countIn(beyondSubject, each) > 0), ...holders];
  const [closest] = sentences;
  const isReversed = closest && claim.language === 'en' && isReversedBy(claim, closest);
  const isSame = countIn(claim.wording, closest) >= claim.wording.size * REVERSING_SHARE;
  const found = new Set<Support['found'][number]>(placed.map(({ detail }) => detail.kind));
  if (workedOut.length > 0) found.add('calculation');
  if (!claim.isBare) found.add('wording');
  // That the user named a thing does not show that the source is about it.
  const isOfDoubtfulSubject = unplaced.some(({ detail }) => detail.kind === 'names' && claim.isAsked(detail));
  return {
    share,
    sentences: telling.length > 0 ? [...new Set(telling)] : sentences,
    found: [...found],
    placings,
    faults,
    isUnsure:
      share < LEAST_SHARE.found ||
      doubted.length > faults.length ||
      workedOut.some(mayBeSum) ||
      isOfDoubtfulSubject ||
      placings.filter(isDisplaced).length > 1 ||
      Boolean(isReversed),
    takesForGranted: unplaced.length > doubted.length + workedOut.length,
    reversal: isReversed && isSame ? closest : undefined,
  };
}

export function bearsOut({ share, faults, reversal }: Comparison, needed = LEAST_SHARE.doubted): boolean {
  return share >= needed && faults.length === 0 && !reversal;
}
