import { shorten } from '../../base/language/sentences.ts';
import type { Assertion } from './compare/assertion.ts';
import { OVERRULING_FIT, type Comparison } from './compare/compare.ts';
import { best, countIn } from './compare/overlap.ts';
import type { Placing } from './compare/placing.ts';
import type { Sentence } from './compare/sentence.ts';
import type { Given } from './compare/worked-out.ts';
import { evidenceOf, type SourceText } from './source-text.ts';
import type { Verdict } from './types.ts';

/** How well a rival must fit the claim's words before a reader is told that the source says otherwise. */
const CONFLICTING_FIT = { figures: 0.6, names: 2.5, wording: Infinity };
/** The share that the source's sentence must have for that: of a claim's own words, a bare one's labels, or a reversed one's. */
const CONFLICTING_SHARE = { sentence: 0.5, bare: 0.6, reversed: 0.65 };
const QUOTE_CHARS = 220;

/** The sentence, or as much of it as a note can hold around the place that matters. */
function excerpt(text: string, at = 0): string {
  const from =
    text.length > QUOTE_CHARS
      ? text.lastIndexOf(' ', Math.min(at, text.length - QUOTE_CHARS / 2) - QUOTE_CHARS / 2) + 1
      : 0;
  return shorten(from > 0 ? `…${text.slice(from)}` : text, QUOTE_CHARS);
}

/**
 * What a reader is shown on a claim that `compared` do not bear out. A figure or name that stands `elsewhere` is too often
 * right to be marked, so it only costs the citation. So is a figure that may be worked out from the user's.
 */
export function marksOf(
  claim: Assertion,
  { faults, reversal }: Comparison,
  compared: SourceText[],
  elsewhere: Sentence[],
  { hasFigures }: Given,
) {
  const said = claim.isBare ? claim.about : claim.wording.difference(claim.asked);
  const own = said.difference(evidenceOf(compared, 'passage').heading.terms);
  const isOnTopic = (sentence: Sentence) =>
    countIn(own, sentence) >= own.size * CONFLICTING_SHARE[claim.isBare ? 'bare' : 'sentence'];
  const mayBeResult = ({ detail, rival, fit }: Placing) =>
    hasFigures && detail.figure && !(fit >= OVERRULING_FIT && countIn(own, rival?.sentence) === own.size);
  const nowhere = faults.filter(
    (fault) => !mayBeResult(fault) && !elsewhere.some((each) => fault.detail.placesIn(each).length > 0),
  );
  const rivalled = nowhere.filter(
    ({ detail, rival, fit }) => rival && fit >= CONFLICTING_FIT[detail.kind] && isOnTopic(rival.sentence),
  );
  const unfound = nowhere
    .filter((fault) => rivalled.includes(fault) || fault.detail.isTelling)
    .map(({ detail: { start, end } }) =>
      claim.text.slice(start - Number(/\p{Sc}/u.test(claim.text[start - 1] ?? '')), end),
    );

  const rival = best(rivalled, ({ fit }) => fit).item?.rival;
  const isReversed = countIn(claim.wording, reversal) >= claim.wording.size * CONFLICTING_SHARE.reversed;
  const sentence = rival?.sentence ?? (isReversed ? reversal : undefined);
  const n = sentence && compared.find((text) => text.holds(sentence))?.source.n;
  const marks: Pick<Verdict, 'unfound' | 'conflict'> = {};
  if (unfound.length > 0) marks.unfound = [...new Set(unfound)];
  if (n) marks.conflict = { n, quote: excerpt(sentence.text, rival?.start) };
  return marks;
}
