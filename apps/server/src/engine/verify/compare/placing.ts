import { agrees, sameKind } from '../../../base/language/figures/agreement.ts';
import type { Assertion } from './assertion.ts';
import { chanceOf, models, type Signs } from './chances.ts';
import type { Detail } from './details.ts';
import { best, countIn, SUBJECT_WORTH, type Evidence } from './overlap.ts';
import { isWithin, type Extent, type Sentence } from './sentence.ts';
import { hasNearer, likeness, runOf, surroundingsOf, type Surroundings } from './surroundings.ts';

interface Place extends Extent {
  sentence: Sentence;
}

export interface Placing {
  detail: Detail;
  /** That the evidence says it of the same thing: 0 where it does not have it at all. */
  chance: number;
  /** What the chance was taken from. */
  signs?: Signs<'sentence'> & Signs<'bare'>;
  /** Where the evidence has it. */
  sentence?: Sentence;
  /** What stands in its place, if that is of its kind. */
  rival?: Place;
  /** How far the rival stands among the claim's words. */
  fit: number;
}

/** What a word counts for when it stands in the question. */
const ASKED_WEIGHT = 0.6;
const EVEN_CHANCE = 0.5;
/** A rival stands among the claim's words, so only the closest sentences can have one. */
const RIVAL_SENTENCES = 4;
/** From this fit, something else stands in a detail's place. */
export const RIVAL_FIT = 1;
/** How much better a figure of the same kind must fit to outdo the claim's. */
const OUTDOES = { times: 1.3, plus: 0.15 };

const askedBy = ({ about, labelNumbers = [] }: Assertion) => [...about, ...labelNumbers];

/** A bare answer is surrounded by its question, and a cell by its labels. */
function contextOf(detail: Detail, claim: Assertion): Surroundings {
  const sides = surroundingsOf(detail, claim);
  if (!claim.needsTopic) return sides;
  const asked = askedBy(claim).map((term) => [term, ASKED_WEIGHT] as const);
  const withAsked = (side: Surroundings[number]) => ({ ...side, weights: new Map([...side.weights, ...asked]) });
  return [withAsked(sides[0]), withAsked(sides[1])];
}

/**
 * A series names its measure once, beside its first figure: "The fare was $14 in 2009 and $36 in 2024". That figure is no
 * rival of one that stands nearer to a label of the cell, or to the word or year right beside the claim's figure.
 */
function withoutSetApart(rivals: Place[], own: Place, detail: Detail, claim: Assertion): Place[] {
  const isCell = claim.labelNumbers !== undefined;
  if (!isCell && !detail.figure) return rivals;
  const keys = isCell
    ? askedBy(claim)
    : surroundingsOf(detail, claim).flatMap(({ weights }) =>
        [...weights.keys()].filter((key) => weights.get(key) === 1),
      );
  const numbers = keys.filter((key) => /^\d/.test(key));
  const ownLabels = isCell ? countIn(claim.about, own.sentence) : 0;
  return rivals.filter((rival) => {
    const isSame = own.sentence === rival.sentence;
    if (!isSame && ownLabels >= Math.max(1, countIn(claim.about, rival.sentence))) return false;
    return !hasNearer(
      isSame ? keys : numbers,
      surroundingsOf(own, own.sentence),
      surroundingsOf(rival, rival.sentence),
    );
  });
}

/** A history gives a year once, and it holds for the sentences after it until another is given. */
function carriedYear(claim: Assertion, { sentences }: Evidence) {
  const yearsIn = ({ figures }: Sentence) => figures.filter(({ form }) => form === 'year');
  const closest = best(sentences, (sentence) => countIn(claim.wording, sentence)).item;
  let dated = closest;
  while (dated && yearsIn(dated).length === 0) dated = dated.previous;
  return dated && dated !== closest ? yearsIn(dated).at(-1) : undefined;
}

/** How far the sentences that have a detail speak of what the rest of the claim does. */
function topicSigns(detail: Detail, places: Place[], claim: Assertion, { sentences, heading }: Evidence) {
  const rest = claim.words.flatMap((word) => (isWithin(word, detail) ? [] : (word.term ?? [])));
  const topic = [...claim.wording.intersection(new Set(rest)), ...(claim.needsTopic ? claim.about : [])];
  const heldIn = ({ terms }: Sentence) =>
    topic.reduce((sum, term) => sum + (terms.has(term) ? (heading.terms.has(term) ? SUBJECT_WORTH : 1) : 0), 0);
  const closest = best(sentences, heldIn);
  const added = topic.filter((term) => !closest.item?.terms.has(term));
  const adds = best(places, ({ sentence }) => countIn(sentence === closest.item ? topic : added, sentence));
  return {
    topic: (best(places, ({ sentence }) => heldIn(sentence)).score + 0.1) / (closest.score + 0.1),
    addsWords: Math.log1p(adds.score),
  };
}

/** Any text has some figure by chance. It is astray if no sentence that has it says anything more of the claim. */
function chanceIfAstray({ start, end }: Detail, places: Place[], claim: Assertion, { sentences, heading }: Evidence) {
  const topic = claim.wording.difference(heading.terms);
  const isOnTopic = ({ sentence }: Place) => countIn(topic, sentence) + countIn(topic, sentence.previous) > 0;
  if (topic.size === 0 || places.some(isOnTopic)) return 1;
  const isRare = /[1-9][\d.,]+\d|\d:\d/.test(claim.text.slice(start, end));
  const isSaidWithoutIt = sentences.some((sentence) => countIn(topic, sentence) >= topic.size / 2);
  return isSaidWithoutIt && !isRare ? 0 : EVEN_CHANCE;
}

const areListed = (a: Extent, b: Extent, { text }: Sentence) =>
  /^(?:,|,? and|,? or) $/.test(text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start)));

/** Finds each of a claim's details in the evidence, and weighs whether it is said there of the same thing. */
export function placeAll(details: Detail[], claim: Assertion, evidence: Evidence): Placing[] {
  const everywhere = (find: Detail['placesIn'], sentences = evidence.sentences) =>
    sentences.flatMap((sentence) => find(sentence).map(({ start, end }): Place => ({ start, end, sentence })));
  const sought = details.map((detail) => {
    const context = contextOf(detail, claim);
    const fitOf = (place: Place) => likeness(context, surroundingsOf(place, place.sentence));
    return { detail, context, fitOf, places: everywhere(detail.placesIn) };
  });

  return sought.map(({ detail, context, fitOf, places }): Placing => {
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
    const likes = everywhere(detail.likesIn, evidence.sentences.slice(0, RIVAL_SENTENCES)).filter(
      (like) => !isSpokenFor(like),
    );
    const rivals = own.item ? withoutSetApart(likes, own.item, detail, claim) : likes;
    const isTitle = detail.placesIn(evidence.heading).length > 0;
    const like = best(rivals.filter(isLike), fitOf);
    if (!own.item && !isTitle) return { detail, chance: 0, rival: like.item, fit: like.score };
    const year = figure?.form === 'year' && !claim.needsTopic && carriedYear(claim, evidence);
    if (year && agrees(figure, year)) return { detail, chance: 1, sentence: own.item?.sentence, fit: 0 };
    if (year && !isTitle && places.every(({ sentence }) => countIn(claim.wording, sentence) === 0))
      return { detail, chance: 0, fit: RIVAL_FIT };

    const longestRun = (all: Place[]) => best(all, (place) => runOf(context, surroundingsOf(place, place.sentence)));
    const { score: fit } = best(rivals, fitOf);
    const signs = {
      ...topicSigns(detail, places, claim, evidence),
      fit: Math.log1p(own.score),
      rivalry: Math.max(0, Math.log1p(fit) - Math.log1p(own.score)),
      ownRun: longestRun(places).score,
      rivalRun: longestRun(rivals).score,
      isAsked: Number(claim.isAsked(detail)),
      isTitle: Number(isTitle),
    };
    const beside = sought.filter(
      (other) => other.detail !== detail && other.places.some(({ sentence }) => sentence === own.item?.sentence),
    );
    let chance = chanceOf(models[claim.answersQuestion ? 'bare' : 'sentence'], signs);
    // The likeliest slip is another figure of the same kind, which the model's examples seldom show.
    if (figure && like.score > own.score * OUTDOES.times + OUTDOES.plus) chance /= 2;
    // Two of a claim's figures are not in one sentence by chance.
    if (figure && !isTitle && !claim.needsTopic && signs.ownRun < 2 && !beside.some((other) => other.detail.figure))
      chance = Math.min(chance, chanceIfAstray(detail, places, claim, evidence));
    // Names that the claim lists may stand in any order in the source's sentence.
    if (!figure && beside.some((other) => !other.detail.figure && areListed(detail, other.detail, claim)))
      chance = Math.max(chance, EVEN_CHANCE);
    return { detail, chance, signs, sentence: own.item?.sentence, fit };
  });
}
