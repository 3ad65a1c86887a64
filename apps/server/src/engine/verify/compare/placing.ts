import { agrees, sameKind } from '../../../base/language/figures/agreement.ts';
import type { Assertion } from './assertion.ts';
import type { Detail } from './details.ts';
import { best, countIn, type Evidence } from './overlap.ts';
import { isWithin, type Extent, type Sentence } from './sentence.ts';
import { hasNearer, likeness, shareNeighbour, surroundingsOf, type Surroundings } from './surroundings.ts';

interface Place extends Extent {
  sentence: Sentence;
}

export interface Placing {
  detail: Detail;
  /** `rivalled`: a source has another in its place. `elsewhere`: the sources say it of something else. */
  status: 'found' | 'rivalled' | 'elsewhere' | 'absent';
  /** Where it was found. */
  sentence?: Sentence;
  /** What stands in its place, if that is of its kind and sure enough to show a reader. */
  rival?: Place;
  /** How far what stands in its place does so among the claim's words. */
  fit: number;
}

/** A rival wins when it fits this many times as well as the detail itself, and this much more. */
const MARGINS = { figures: [1.3, 0.2], names: [1.3, 0.7], wording: [1, 0], subject: [2, 1.5] } as const;
/** What a word counts for when it stands in the question, or in the sentence before. */
const [ASKED_WEIGHT, IN_PREVIOUS] = [0.6, 0.6];
/** What is left of a rival's fit when it is of another kind, as a price is for a year. */
const UNLIKE = 0.6;
/** The share of the best sentence's topic words that a bare answer's own sentence must have. */
const BARE_TOPIC_SHARE = 0.8;

const pointsBack = /\b(?:s?he|it|they|his|her|its|their)\b/i;

const askedBy = ({ about, labelNumbers = [] }: Assertion) => [...about, ...labelNumbers];

/** A bare answer is surrounded by its question. */
function contextOf(detail: Detail, claim: Assertion): Surroundings {
  const sides = surroundingsOf(detail, claim);
  if (!claim.isBare) return sides;
  const asked = askedBy(claim).map((term) => [term, ASKED_WEIGHT] as const);
  const withAsked = (side: Surroundings[number]) => ({ ...side, weights: new Map([...side.weights, ...asked]) });
  return [withAsked(sides[0]), withAsked(sides[1])];
}

/** Whether a sentence that has the detail speaks of what the rest of the claim does, beyond the sources' subject. */
function isOnTopic(detail: Detail, places: Place[], claim: Assertion, { sentences, heading }: Evidence): boolean {
  if (!claim.isBare && !detail.figure) return true;
  const hasLabel = ({ sentence }: Place) => sentence.words.some(({ plain }) => claim.labelNumbers?.includes(plain));
  if (claim.isBare && places.some(hasLabel)) return true;
  const rest = claim.words.flatMap((word) => (isWithin(word, detail) ? [] : (word.term ?? [])));
  const topic = claim.wording
    .intersection(new Set(rest))
    .union(claim.isBare ? claim.about : new Set<string>())
    .difference(heading.terms);
  const heldIn = ({ sentence }: Place) =>
    countIn(topic, sentence) + countIn(topic.difference(sentence.terms), sentence.previous) * IN_PREVIOUS;
  const held = best(places, heldIn).score;
  const most = best(sentences, (sentence) => countIn(topic, sentence)).score;
  if (claim.isBare) return held >= most * BARE_TOPIC_SHARE && (held > 0 || topic.size <= 2);

  // A figure of three digits or more is seldom there by chance.
  const isRare = /[1-9][\d.,]+[1-9]|^\d{4}$|\d:\d/.test(claim.text.slice(detail.start, detail.end));
  if (isRare) return topic.size === 0 || held > 0;
  const isClose = (place: Place) =>
    shareNeighbour(topic, surroundingsOf(detail, claim), surroundingsOf(place, place.sentence));
  return topic.size === 0 || held > Math.min(1.5, topic.size / 2) || places.some(isClose);
}

/**
 * A series names its measure once, beside its first figure: "The fare was $14 in 2009 and $36 in 2024". That figure is no
 * rival of one that stands nearer to a label of the cell, or to the word or year right beside the claim's figure.
 */
function isSetApart(detail: Detail, claim: Assertion, own: Place, rival: Place): boolean {
  const isCell = claim.isBare && claim.labelNumbers;
  if (!isCell && !detail.figure) return false;
  if (isCell && countIn(claim.about, own.sentence) > countIn(claim.about, rival.sentence)) return true;
  const adjacent = surroundingsOf(detail, claim)
    .flatMap(({ weights }) => [...weights.keys()].filter((key) => weights.get(key) === 1))
    .filter((key) => own.sentence === rival.sentence || /^\d/.test(key));
  return hasNearer(
    isCell ? askedBy(claim) : adjacent,
    surroundingsOf(own, own.sentence),
    surroundingsOf(rival, rival.sentence),
  );
}

/** A history gives a year once, and it holds for the sentences after it until another is given. */
function carriedYear(claim: Assertion, { sentences }: Evidence) {
  const yearsIn = ({ figures }: Sentence) => figures.filter(({ form }) => form === 'year');
  const closest = best(sentences, (sentence) => countIn(claim.wording, sentence)).item;
  let dated = closest;
  while (dated && yearsIn(dated).length === 0) dated = dated.previous;
  return dated && dated !== closest ? yearsIn(dated).at(-1) : undefined;
}

/** Finds each of a claim's details in the evidence, and tells whether it is said there of the same thing. */
export function placeAll(details: Detail[], claim: Assertion, evidence: Evidence): Placing[] {
  const { sentences, heading } = evidence;
  const everywhere = (find: Detail['placesIn']) =>
    sentences.flatMap((sentence) => find(sentence).map(({ start, end }): Place => ({ start, end, sentence })));
  const sought = details.map((detail) => {
    const context = contextOf(detail, claim);
    const fitOf = (place: Place) => likeness(context, surroundingsOf(place, place.sentence));
    return { detail, fitOf, places: everywhere(detail.placesIn) };
  });

  return sought.map(({ detail, fitOf, places }): Placing => {
    const { figure } = detail;
    // What the claim has too is no rival, unless two of its figures have changed places.
    const isSpokenFor = (like: Place) =>
      sought.some(
        (other) =>
          other.places.some((place) => place.sentence === like.sentence && isWithin(place, like)) &&
          (other.detail === detail || !figure || other.fitOf(like) >= fitOf(like) * 0.6),
      );
    const isLike = ({ sentence, start }: Place) =>
      !figure || sentence.figures.some((stated) => stated.start === start && sameKind(figure, stated));
    const own = best(places, fitOf);
    const year = figure?.form === 'year' && !claim.isBare && carriedYear(claim, evidence);
    if (year && own.item) {
      const { sentence } = own.item;
      if (agrees(figure, year)) return { detail, status: 'found', sentence, fit: 0 };
      const isApart = places.every((place) => countIn(claim.wording, place.sentence) === 0);
      if (isApart && detail.placesIn(heading).length === 0) return { detail, status: 'elsewhere', sentence, fit: 0 };
    }
    const rivals = everywhere(detail.likesIn).filter(
      (like) => !isSpokenFor(like) && !(own.item && isSetApart(detail, claim, own.item, like)),
    );
    const { item: rival, score: fit } = best(rivals, (like) => fitOf(like) * (isLike(like) ? 1 : UNLIKE));
    // Any sentence may speak of what the title names without naming it.
    const mayBeImplied = !claim.isBare || places.length === 0 || pointsBack.test(sentences[0]?.text ?? '');
    const isSubject = mayBeImplied && detail.placesIn(heading).length > 0;
    const isAsked = !claim.isBare && claim.isAsked(detail);
    const [times, plus] = MARGINS[isSubject || isAsked ? 'subject' : detail.kind];

    if (rival && fit > own.score * times + plus * (claim.isBare && figure ? ASKED_WEIGHT : 1)) {
      const hasBoth = claim.isBare && rival.sentence === own.item?.sentence;
      const hasValue = figure && rival.sentence.figures.some((stated) => agrees(figure, stated));
      return { detail, status: 'rivalled', fit, rival: isLike(rival) && !hasBoth && !hasValue ? rival : undefined };
    }
    if (!isSubject && !own.item) return { detail, status: 'absent', fit: 0 };
    // Two of a claim's figures are not in one sentence by chance.
    const isPaired = sought.some(
      (other) =>
        other.detail !== detail &&
        other.detail.figure &&
        other.places.some(({ sentence, start }) => sentence === own.item?.sentence && start !== own.item.start),
    );
    const isFound =
      isSubject || (figure !== undefined && !claim.isBare && isPaired) || isOnTopic(detail, places, claim, evidence);
    return { detail, status: isFound ? 'found' : 'elsewhere', sentence: own.item?.sentence, fit: 0 };
  });
}
